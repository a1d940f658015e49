import type { Page } from '@playwright/test';
import moment from 'moment';

import { SAMPLE_MEMBERS } from '../../dev/seed/team';
import { grantPlan } from '../../dev/stack/server';
import { addAgent, openPaywall, purchasePlan, setStoreStatus } from '../support/accounts';
import { getButton, getField, getVisibleText, openSetting, openTab, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { config, test } from '../support/fixtures';

/** Each step presses a button and, if it has a name, captures the result. */
async function captureSteps(page: Page, steps: [string | RegExp, string?][]) {
  for (const [buttonName, screenName] of steps) {
    await getButton(page, buttonName).click();
    if (screenName) {
      await captureScreen(page, screenName);
    }
  }
}

test('signed-out screens', async ({ page }) => {
  await page.goto('/');
  await getField(page, 'Email').fill('nora@studiolumen.example');
  await captureSteps(page, [
    ['Join with a code', 'auth-join'],
    ['Back'],
    ['Forgot password?', 'auth-forgot'],
    ['Send code', 'auth-reset'],
  ]);
});

test('account screens', async ({ page }) => {
  await signIn(page, SAMPLE_MEMBERS[0].email);
  await openTab(page, 'Settings');
  await captureSteps(page, [
    [/^Studio Lumen/, 'account-business'],
    ['Back'],
    [/^Your profile/, 'account-profile'],
    ['Send code', 'account-verify'],
    ['Back'],
    ['Change password', 'account-password'],
    ['Back'],
    ['Back'],
    [/^Notifications/, 'account-notifications'],
    ['Back'],
    ['Delete account', 'account-delete-owner'],
    ['Delete workspace', 'account-delete-workspace'],
  ]);
});

test('team screens', async ({ page }) => {
  await signIn(page, SAMPLE_MEMBERS[0].email);
  await openTab(page, 'Settings');
  await captureSteps(page, [
    [/^Departments/, 'team-departments'],
    [/^Hair/, 'team-department'],
    ['Back'],
    ['Back'],
    [/^Team/, 'team-list'],
    ['Invite', 'team-seat-limit'],
    ['Not now'],
    [/^Marco/, 'team-member'],
    ['Deactivate', 'team-deactivate'],
  ]);
});

test('invite screens', async ({ page, owner }) => {
  await owner.api.post(`/users/${(await addAgent(owner)).id}/deactivate`);
  await signIn(page, owner.email);
  await openSetting(page, 'Team');
  await captureSteps(page, [[/^Aylin/, 'team-inactive'], ['Back'], ['Invite', 'team-invite']]);
  await getField(page, 'Email').fill('nora@example.com');
  await captureSteps(page, [
    ['Send invite', 'team-invited'],
    [/^nora@/, 'team-invite-code'],
  ]);
});

test('subscription screens', async ({ page }) => {
  const owner = await openPaywall(page);
  await purchasePlan(page, 5);
  await addAgent(owner);
  await addAgent(owner, 'Marco Ricci');
  await openSetting(page, 'Subscription');
  await page.getByRole('radio', { name: /^3 seats/ }).click();
  await captureSteps(page, [
    ['Switch to 3 seats', 'billing-downgrade'],
    ['Save', 'billing-subscription'],
    ['Back'],
  ]);
  await openTab(page, 'Inbox');
  await setStoreStatus(page, 'grace');
  await captureScreen(page, 'billing-grace');
  await setStoreStatus(page, 'expired');
  await getVisibleText(page, 'Your plan has ended').waitFor();
  await captureScreen(page, 'billing-expired');
});

test('screens of an agent without a plan or the notification permission', async ({
  page,
  owner,
}) => {
  await signIn(page, (await addAgent(owner)).email);
  await page.evaluate(
    "deskbell.notifications.isPermissionGranted = false; document.dispatchEvent(new Event('visibilitychange'))",
  );
  grantPlan(config, owner.email, 3, 0);
  await captureSteps(page, [
    ['Delete account', 'account-delete-member'],
    ['Back', 'billing-ask-owner'],
    ['View inbox', 'billing-read-only'],
  ]);
});

test('handover of an overlapping appointment', async ({ page, owner }) => {
  const customer = await owner.api.post<{ id: string }>('/customers', { name: 'Amira Haddad' });
  const start = moment().add(2, 'days').toISOString();
  for (const { id } of [owner, await addAgent(owner)]) {
    await owner.api.post('/appointments', { customerId: customer.id, ownerId: id, start });
  }
  await signIn(page, owner.email);
  await openSetting(page, 'Team');
  await captureSteps(page, [
    [/^Aylin/],
    ['Deactivate', 'team-handover'],
    ['Deactivate', 'team-handover-overlap'],
  ]);
});
