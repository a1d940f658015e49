import { addAgent, submitRegistrationForm, waitForMailedCode } from '../support/accounts';
import { getButton, getField, getVisibleText, openSetting, signIn } from '../support/app';
import { createEmail, expect, test } from '../support/fixtures';

test('check 2: inviting a fourth user on a 3-seat plan shows "Seat limit reached"', async ({
  page,
  owner,
}) => {
  await addAgent(owner);
  await addAgent(owner, 'Marco Ricci');
  await signIn(page, owner.email);
  await openSetting(page, 'Team');
  await getVisibleText(page, '3 of 3 seats used').waitFor();

  await getButton(page, 'Invite').click();

  await expect(getVisibleText(page, 'Seat limit reached')).toBeVisible();
});

test('an invite reserves a seat', async ({ page, owner }) => {
  await signIn(page, owner.email);
  await openSetting(page, 'Team');
  await getButton(page, 'Invite').click();

  await getField(page, 'Email').fill(createEmail());
  await getButton(page, 'Send invite').click();

  await expect(getVisibleText(page, '2 of 3 seats used')).toBeVisible();
});

test('an invited person joins with the emailed code', async ({ page, owner, customer }) => {
  const email = createEmail();
  await customer.sendText('Hello');
  await owner.api.post('/invites', { email });
  await page.goto('/');

  await getButton(page, 'Join with a code').click();
  await getField(page, 'Invite code').fill(await waitForMailedCode(email));
  await getButton(page, 'Continue').click();
  await submitRegistrationForm(page, 'Marco Ricci', email);

  await expect(page.getByRole('button', { name: customer.name })).toBeVisible();
});

test('a department grants its permission to a member', async ({ page, owner }) => {
  const agent = await addAgent(owner);
  await signIn(page, owner.email);
  await openSetting(page, 'Departments');
  await getButton(page, 'Add').click();

  await getField(page, 'Department name').fill('Nails');
  await page.getByRole('switch', { name: 'Edit the catalog' }).click();
  await page.getByRole('checkbox', { name: 'Aylin Demir' }).click();
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '1 member · Edit the catalog')).toBeVisible();
  expect(await agent.api.get('/me')).toMatchObject({ permissions: { editCatalog: true } });
});

test('deactivating a member frees the seat', async ({ page, owner }) => {
  await addAgent(owner);
  await signIn(page, owner.email);
  await openSetting(page, 'Team');
  await getButton(page, /^Aylin Demir/).click();
  await getButton(page, 'Deactivate').click();
  await getVisibleText(page, 'Their current work').waitFor();

  await getButton(page, 'Deactivate').click();

  await expect(getVisibleText(page, '1 of 3 seats used')).toBeVisible();
});

test('a conversation leaves the open inbox of a member who loses its department', async ({
  page,
  owner,
  customer,
}) => {
  const agent = await addAgent(owner);
  await customer.sendText('Hello');
  await signIn(page, agent.email);
  const row = page.getByRole('button', { name: customer.name });
  await row.waitFor();

  await owner.api.patch(`/users/${agent.id}`, { departmentIds: [] });

  await expect(row).toBeHidden();
});

test('a deactivated member returns to Sign in', async ({ page, owner }) => {
  const agent = await addAgent(owner);
  await signIn(page, agent.email);

  await owner.api.post(`/users/${agent.id}/deactivate`);

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
