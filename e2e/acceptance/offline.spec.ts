import { runQuery } from '../../dev/stack/database';
import {
  getBubble,
  getVisibleText,
  openConversation,
  sendReply,
  signIn,
  submitSignInForm,
} from '../support/app';
import { config, expect, test } from '../support/fixtures';

test.beforeEach(async ({ page, context, owner, customer }) => {
  await customer.sendText('How much is a haircut?');
  await signIn(page, owner.email);
  await openConversation(page, customer.name);
  await page.waitForFunction(
    key => localStorage.getItem(key)?.includes('€30'),
    `deskbell.${owner.id}.threads.v1`,
  );
  await context.setOffline(true);
  await getVisibleText(page, 'You’re offline').waitFor();
});

test('check 12: a message sent offline is queued, then sent on reconnection', async ({
  page,
  context,
}) => {
  await sendReply(page, 'See you soon');
  await expect(getBubble(page, 'See you soon').getByRole('img', { name: 'Queued' })).toBeVisible();

  await context.setOffline(false);

  await expect(
    getBubble(page, 'See you soon').getByRole('img', { name: /Sent|Delivered/ }),
  ).toBeVisible();
});

test('queued messages survive a restart and are sent once, in order', async ({
  page,
  context,
  customer,
}) => {
  await sendReply(page, 'First reply');
  await sendReply(page, 'Second reply');
  await page.reload();
  await openConversation(page, customer.name);
  await expect(getBubble(page, 'Queued')).toHaveCount(2);

  await context.setOffline(false);

  await expect(getBubble(page, 'Queued')).toHaveCount(0);
  expect((await customer.listReceivedTexts()).slice(1)).toEqual(['First reply', 'Second reply']);
});

test('a message that arrived while offline appears once in the open thread', async ({
  page,
  context,
  customer,
}) => {
  await customer.sendText('Are you there?');

  await context.setOffline(false);

  await expect(getBubble(page, 'Are you there?')).toHaveCount(1);
});

test('a revoked session returns to Sign in and keeps the outbox', async ({
  page,
  context,
  owner,
  customer,
}) => {
  await sendReply(page, 'See you soon');
  await runQuery(config.databaseUrl, 'DELETE FROM sessions WHERE user_id = $1', [owner.id]);
  await context.setOffline(false);
  await expect(getVisibleText(page, 'You’ve been signed out')).toBeVisible();

  await submitSignInForm(page, owner.email);

  await expect.poll(() => customer.listReceivedTexts()).toContain('See you soon');
});
