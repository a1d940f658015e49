import { addAgent, waitForMailedCode } from '../support/accounts';
import { getButton, getField, getVisibleText, openSetting, signIn } from '../support/app';
import { createEmail, expect, test } from '../support/fixtures';

test('a new user signs in with Google', async ({ page }) => {
  await page.goto('/');
  await page.evaluate(`deskbell.googleSignIn.selectAccount('${createEmail()}')`);

  await getButton(page, 'Continue with Google').click();

  await expect(getField(page, 'Business name')).toBeVisible();
});

test('an existing user links Google with an emailed code', async ({ page, owner }) => {
  await page.goto('/');
  await page.evaluate(`deskbell.googleSignIn.selectAccount('${owner.email}')`);
  await getButton(page, 'Continue with Google').click();

  await getField(page, '6-digit code').fill(await waitForMailedCode(owner.email));
  await getButton(page, 'Link and sign in').click();

  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
});

test('a user resets a forgotten password', async ({ page, owner }) => {
  await page.goto('/');
  await getField(page, 'Email').fill(owner.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();

  await getField(page, '6-digit code').fill(await waitForMailedCode(owner.email));
  await getField(page, 'New password').fill('a new long password');
  await getButton(page, 'Save and sign in').click();

  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
});

test('a user confirms the email address', async ({ page, owner }) => {
  await signIn(page, owner.email);
  await openSetting(page, 'Your profile');
  await getButton(page, 'Send code').click();

  await getField(page, '6-digit code').fill(await waitForMailedCode(owner.email));
  await getButton(page, 'Confirm email').click();

  await expect(getVisibleText(page, /^Confirmed$/)).toBeVisible();
});

test('the owner renames the business', async ({ page, owner }) => {
  await signIn(page, owner.email);
  await openSetting(page, 'Studio Lumen');

  await getField(page, 'Business name').fill('Salon Nord');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Salon Nord/)).toBeVisible();
});

test('the owner exports the workspace', async ({ page, owner }) => {
  await signIn(page, owner.email);
  await openSetting(page, 'Studio Lumen');
  const download = page.waitForEvent('download');

  await getButton(page, /^Export everything/).click();

  expect((await download).suggestedFilename()).toBe('deskbell-export.zip');
});

test('the owner deletes the account after transferring ownership', async ({ page, owner }) => {
  const agent = await addAgent(owner);
  await signIn(page, owner.email);
  await openSetting(page, 'Delete account');
  await getButton(page, 'Aylin Demir').click();
  await getButton(page, 'Transfer').click();

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await agent.api.get('/me')).toMatchObject({ user: { role: 'owner' } });
});

test('the owner deletes the workspace', async ({ page, owner }) => {
  await signIn(page, owner.email);
  await openSetting(page, 'Delete account');
  await getButton(page, 'Delete workspace').click();

  await getField(page, 'Business name').fill('Studio Lumen');
  await getButton(page, 'Delete everything').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(getVisibleText(page, 'You’ve been signed out')).toBeHidden();
  await expect(owner.api.get('/me')).rejects.toThrow('401');
});
