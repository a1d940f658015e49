import {
  getBubble,
  getButton,
  getVisibleText,
  openConversation,
  sendReply,
  signIn,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { MockCustomer } from '../support/MockCustomer';

test.beforeEach(async ({ page, owner, customer }) => {
  await customer.sendText('How much is a haircut?');
  await signIn(page, owner.email);
  await openConversation(page, customer.name);
  await getBubble(page, '€30').waitFor();
});

test('check 6: the Unassigned filter hides an assigned conversation', async ({
  page,
  customer,
}) => {
  await new MockCustomer(customer.accountId, 'Jonas Berger').sendText('How much is a haircut?');
  await getButton(page, 'Assign').click();
  await getButton(page, 'Lena Hofer Owner').click();
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Unassigned 1' }).click();

  await expect(getButton(page, /Jonas Berger/)).toBeVisible();
  await expect(getButton(page, /Sofia Marin/)).toBeHidden();
});

test('a reply shows as delivered, then as read', async ({ page, customer }) => {
  await sendReply(page, 'See you soon');
  await expect(
    getBubble(page, 'See you soon').getByRole('img', { name: 'Delivered' }),
  ).toBeVisible();

  await customer.markThreadRead();

  await expect(getBubble(page, 'See you soon').getByRole('img', { name: 'Read' })).toBeVisible();
});

test('a reply that the platform refused is sent on Retry', async ({ page, customer }) => {
  await customer.failNextSend(131026);
  await sendReply(page, 'See you soon');
  await expect(getVisibleText(page, 'This customer can’t be reached')).toBeVisible();

  await getButton(page, 'Retry').click();

  await expect.poll(() => customer.listReceivedTexts()).toContain('See you soon');
});
