import { SAMPLE_MEMBERS } from '../../dev/seed/team';
import { getButton, openConversation, sendReply, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('sample inbox and conversations', async ({ page }) => {
  await signIn(page, SAMPLE_MEMBERS[0].email);
  await captureScreen(page, 'inbox-full');
  for (const [customerName, screenName] of [
    ['Nora Weiss', 'handoff'],
    ['Greta Lind', 'window-closed'],
    ['Amira Haddad', 'human'],
  ]) {
    await openConversation(page, customerName);
    await captureScreen(page, `conversation-${screenName}`);
    await getButton(page, 'Back').click();
  }
});

test('failed and queued messages', async ({ page, context, owner, customer }) => {
  await customer.sendText('Hi! How much is a haircut?');
  await signIn(page, owner.email);
  await openConversation(page, customer.name);
  await customer.failNextSend(131026);
  await sendReply(page, 'Hi Sofia! Lena here.');
  await getButton(page, 'Retry').waitFor();
  await context.setOffline(true);
  await sendReply(page, 'Does Friday at 10:00 work?');
  await captureScreen(page, 'conversation-offline');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'inbox-offline');
});

test('loading and error', async ({ page, owner }) => {
  await page.route('**/conversations**', () => undefined);
  await signIn(page, owner.email);
  await captureScreen(page, 'inbox-loading');
  await page.route('**/conversations?filter*', route =>
    route.fulfill({ status: 503, json: { code: 'database_unavailable' } }),
  );
  await page.reload();
  await captureScreen(page, 'inbox-error');
});

test('set-up checklist', async ({ page, owner }) => {
  await signIn(page, owner.email);
  await captureScreen(page, 'inbox-checklist');
});

test('an AI booking', async ({ page, owner, customer }) => {
  await customer.sendText('How much is a haircut? Is anything free on Thursday?');
  await signIn(page, owner.email);
  await openConversation(page, customer.name);
  const choices = page.getByRole('list', { name: 'Choices offered to the customer' });
  await customer.sendText(await choices.getByRole('listitem').first().innerText());
  await captureScreen(page, 'conversation-booking');
});
