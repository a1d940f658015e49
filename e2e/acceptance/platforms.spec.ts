import type { Page } from '@playwright/test';

import { buildAccessToken } from '../../dev/mock-server/meta/credentials';
import { PAIR_RATE_LIMIT } from '../../dev/mock-server/meta/MetaSimulator';
import {
  getBubble,
  getButton,
  getField,
  getVisibleText,
  openConversation,
  openSetting,
  sendReply,
  signIn,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { createCustomerOn, disableAi, openSignInPage } from '../support/messaging';
import { mockServer } from '../support/MockCustomer';

/** Longer than the assistant takes to answer. */
const ASSISTANT_TIMEOUT_MS = 3000;

async function connectThroughSignIn(page: Page, buttonName: string) {
  await openSetting(page, 'Channels');
  await getButton(page, buttonName).click();
  const signInPage = await openSignInPage(page);
  await signInPage.getByText('Continue with').click();
  await signInPage.getByRole('link', { name: 'Return to Deskbell' }).dispatchEvent('click');
  await getButton(page, 'Connect').click();
}

for (const platform of ['instagram', 'messenger'] as const) {
  test(`on ${platform}, the AI states the price until a person replies`, async ({
    page,
    owner,
  }) => {
    await owner.api.post('/catalog-items', { name: { en: 'Haircut' }, price: '30' });
    const customer = await createCustomerOn(owner, platform);
    await customer.sendText('How much is a haircut?');
    await expect.poll(() => customer.listReceivedTexts()).toEqual([expect.stringContaining('€30')]);
    await signIn(page, owner.email);
    await openConversation(page, customer.name);
    await expect(page.getByRole('switch', { name: 'AI replies' })).toBeChecked();

    await sendReply(page, 'Lena here');
    await expect(page.getByRole('switch', { name: 'AI replies' })).not.toBeChecked();
    await customer.sendText('And how much is a haircut on Sunday?');
    await page.waitForTimeout(ASSISTANT_TIMEOUT_MS);

    expect((await customer.listReceivedTexts()).slice(1)).toEqual(['Lena here']);
  });
}

for (const [buttonName, expectedName] of [
  ['Connect a number', /^\+43 1 555 \d+ Connected/],
  ['Connect an account', /^@studiolumen Connected/],
  ['Connect a page', /^Studio Lumen page Connected/],
] as const) {
  test(`"${buttonName}" connects through Meta’s sign-in`, async ({ page, owner }) => {
    await signIn(page, owner.email);

    await connectThroughSignIn(page, buttonName);

    await expect(getButton(page, expectedName)).toBeVisible();
  });
}

test('a number kept in the WhatsApp Business app imports its chats', async ({ page, owner }) => {
  await signIn(page, owner.email);
  await connectThroughSignIn(page, 'Connect a number');
  await getButton(page, /^\+43 1 555 \d+ Connected/).waitFor();

  await page.reload();

  await expect(getButton(page, /it’s at the front desk/)).toBeVisible();
});

test('an expired token holds a reply until the owner reconnects', async ({
  page,
  owner,
  customer,
}) => {
  await disableAi(owner);
  await customer.sendText('Hello');
  await mockServer.post('/customer/expired-tokens', {
    token: buildAccessToken(customer.accountId),
  });
  await signIn(page, owner.email);
  await openConversation(page, customer.name);
  await sendReply(page, 'See you soon');
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'WhatsApp sign-in expired')).toBeVisible();

  await getButton(page, 'Reconnect').click();
  await getButton(page, 'Use an access token').click();
  await getField(page, 'Access token').fill(`${buildAccessToken(customer.accountId)}-2`);
  await getButton(page, 'Connect').click();

  await expect.poll(() => customer.listReceivedTexts()).toEqual(['See you soon']);
});

test('a reply typed in the WhatsApp Business app is labelled with that app', async ({
  page,
  owner,
  customer,
}) => {
  await disableAi(owner);
  await customer.sendText('Hello');
  await signIn(page, owner.email);
  await openConversation(page, customer.name);

  await customer.receiveFromPlatformApp('On my way');

  await expect(getBubble(page, 'On my way')).toContainText('WhatsApp Business app');
});

test('a burst above WhatsApp’s rate limit arrives complete and in order', async ({
  owner,
  customer,
}) => {
  await disableAi(owner);
  await customer.sendText('Hello');
  const { items } = await owner.api.get<{ items: [{ id: string }] }>('/conversations');
  // Replies from the Business app count toward the limit, and fill it faster than the server can.
  const earlierTexts = Array<string>(PAIR_RATE_LIMIT.MESSAGE_COUNT).fill('Earlier');
  await Promise.all(earlierTexts.map(text => customer.receiveFromPlatformApp(text)));
  const texts = ['First', 'Second', 'Third'];

  for (const text of texts) {
    await owner.api.post(`/conversations/${items[0].id}/messages`, { clientId: text, text });
  }

  await expect
    .poll(() => customer.listReceivedTexts(), { timeout: 30_000 })
    .toEqual([...earlierTexts, ...texts]);
  const sendTimes = (await customer.listReceivedMessages()).map(message => message.sentAt);
  expect(Math.max(...sendTimes) - Math.min(...sendTimes)).toBeGreaterThanOrEqual(
    PAIR_RATE_LIMIT.PERIOD_MS,
  );
});
