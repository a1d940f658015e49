import { buildAccessToken } from '../../dev/mock-server/meta/credentials';
import { grantPlan } from '../../dev/stack/server';
import { getButton, getField, getVisibleText, openSetting, signIn } from '../support/app';
import { config, createEmail, expect, test } from '../support/fixtures';

test('a new owner registers, creates a workspace and is read-only until a plan is granted', async ({
  page,
}) => {
  const email = createEmail();
  await page.goto('/');
  await getButton(page, 'Create workspace').click();
  await getField(page, 'Your name').fill('Lena Hofer');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill('a long password');
  await getButton(page, 'Create account').click();
  await getField(page, 'Business name').fill('Studio Lumen');
  await getButton(page, 'Create workspace').click();
  await expect(getVisibleText(page, 'No active plan')).toBeVisible();

  grantPlan(config, email, 1);

  await expect(getVisibleText(page, 'No active plan')).toBeHidden();
});

test('the inbox of a workspace without channels links to Channels', async ({ page, owner }) => {
  await signIn(page, owner.email);
  await expect(getVisibleText(page, 'No conversations yet — connect a channel')).toBeVisible();

  await getButton(page, 'Connect a channel').click();

  await expect(page.getByRole('heading', { name: 'Channels' })).toBeVisible();
});

test('the owner connects WhatsApp with a token', async ({ page, owner }) => {
  await signIn(page, owner.email);
  await openSetting(page, 'Channels');
  await getButton(page, 'Connect a number').click();

  await getField(page, 'Phone number ID').fill('7001234');
  await getField(page, 'WhatsApp Business account ID').fill('8001234');
  await getField(page, 'Access token').fill(buildAccessToken('7001234'));
  await getButton(page, 'Connect').click();

  await expect(getButton(page, '+43 1 555 1234 Connected')).toBeVisible();
});
