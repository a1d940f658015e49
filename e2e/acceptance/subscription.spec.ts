import { grantPlan } from '../../dev/stack/server';
import { addAgent, openPaywall, purchasePlan, setStoreStatus } from '../support/accounts';
import { getButton, getVisibleText, openSetting, signIn } from '../support/app';
import { config, expect, test } from '../support/fixtures';
import { mockServer } from '../support/MockCustomer';

test.describe('a purchased plan', () => {
  test.beforeEach(async ({ page }) => {
    await openPaywall(page);
    await purchasePlan(page, 3);
  });

  test('shows a banner in its grace period', async ({ page }) => {
    await setStoreStatus(page, 'grace');

    await expect(getVisibleText(page, 'Your plan didn’t renew')).toBeVisible();
  });

  test('opens the Paywall when it expires', async ({ page }) => {
    await setStoreStatus(page, 'expired');

    await expect(getVisibleText(page, 'Your plan has ended')).toBeVisible();
  });

  test('unlocks the inbox when it is renewed after expiry', async ({ page }) => {
    await setStoreStatus(page, 'expired');
    await getButton(page, 'View inbox').click();
    await getVisibleText(page, 'No active plan').waitFor();

    await setStoreStatus(page, 'active');

    await expect(getVisibleText(page, 'No active plan')).toBeHidden();
  });
});

test('a cancelled purchase changes nothing', async ({ page }) => {
  const owner = await openPaywall(page);
  await page.evaluate("deskbell.billing.setPurchaseOutcome('cancelled')");

  await getButton(page, /^Subscribe for/).click();

  await expect(getVisibleText(page, 'Purchase cancelled')).toBeVisible();
  expect(await owner.api.get('/workspace')).toMatchObject({ planSeats: 0 });
});

test('a downgrade keeps the chosen member at renewal', async ({ page }) => {
  const owner = await openPaywall(page);
  await purchasePlan(page, 5);
  for (const name of ['Marco Ricci', 'Aylin Demir', 'Nora Berger']) {
    await addAgent(owner, name);
  }
  await openSetting(page, 'Subscription');
  await page.getByRole('radio', { name: /^3 seats/ }).click();
  await getButton(page, 'Switch to 3 seats').click();
  await page.getByRole('checkbox', { name: 'Nora Berger' }).click();
  await getButton(page, 'Save').click();
  await getVisibleText(page, /^3 seats from/).waitFor();

  await setStoreStatus(page, 'active');

  await expect
    .poll(() => owner.api.listItems('/users'))
    .toMatchObject([
      { active: true },
      { active: true },
      { name: 'Aylin Demir', active: false },
      { name: 'Nora Berger', active: true },
    ]);
});

test('an agent is told to ask the owner when the plan expires', async ({ page, owner }) => {
  await signIn(page, (await addAgent(owner)).email);

  grantPlan(config, owner.email, 3, 0);

  await expect(page.getByRole('heading', { name: 'Ask your owner to renew' })).toBeVisible();
});

test('the server follows an App Store subscription', async ({ owner }) => {
  const workspace = await owner.api.get<{ id: string }>('/workspace');
  const accountPath = `/store/accounts/${owner.id}`;
  const order = { store: 'app_store', seats: 5, workspaceId: workspace.id };
  await owner.api.post(
    '/subscription/purchases',
    await mockServer.post<object>(`${accountPath}/purchases`, order),
  );

  await mockServer.post(accountPath, { status: 'grace' });

  await expect
    .poll(() => owner.api.get('/workspace'))
    .toMatchObject({ planSeats: 5, planStatus: 'grace' });
});
