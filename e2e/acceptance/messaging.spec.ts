import { getSampleMediaPath } from '../../dev/seed/sampleMedia';
import {
  getBubble,
  getButton,
  getField,
  getVisibleText,
  openConversation,
  openSetting,
  openTab,
  signIn,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import {
  addToConversation,
  chooseFile,
  createCustomerOn,
  disableAi,
  FAKE_MICROPHONE_OPTIONS,
  swipeRow,
} from '../support/messaging';

const DAY_MS = 24 * 60 * 60 * 1000;

test.use(FAKE_MICROPHONE_OPTIONS);

test.beforeEach(async ({ page, owner, customer }) => {
  await disableAi(owner);
  await customer.sendText('Hello there');
  await signIn(page, owner.email);
});

test('check 7: a search for "invoice" opens the thread at a 3-month-old message', async ({
  page,
  customer,
}) => {
  for (let age = 120; age > 0; age -= 1) {
    await customer.sendText(age === 92 ? 'Can I get an invoice?' : `Day ${age}`, {
      sentAt: Date.now() - age * DAY_MS,
    });
  }

  await page.getByRole('searchbox').fill('invoice');
  await getButton(page, /Sofia Marin.*Can I get an invoice/).click();

  await expect(getBubble(page, 'invoice')).toBeInViewport();
  await getButton(page, 'Go to the latest message').click();
  await expect(getBubble(page, 'Hello there')).toBeInViewport();
});

test('scrolling up loads older messages', async ({ page, customer }) => {
  for (let age = 60; age > 0; age -= 1) {
    await customer.sendText(`Day ${age}`, { sentAt: Date.now() - age * DAY_MS });
  }
  await openConversation(page, customer.name);
  await getBubble(page, 'Hello there').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getBubble(page, 'Day 60')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 20_000 });
});

test('a channel chip hides the other platforms', async ({ page, owner }) => {
  await (await createCustomerOn(owner, 'instagram')).sendText('Hi');

  await getButton(page, 'Instagram').click();

  await expect(getButton(page, /Nora Weiss/)).toBeVisible();
  await expect(getButton(page, /Sofia Marin/)).toBeHidden();
});

test('a conversation closed by a swipe returns as unread after a reconnection', async ({
  page,
  context,
  customer,
}) => {
  await swipeRow(page, customer.name, -170);
  await getButton(page, 'Close chat').click();
  await expect(getVisibleText(page, 'No open conversations')).toBeVisible();

  await context.setOffline(true);
  await customer.sendText('One more thing');
  await context.setOffline(false);

  await expect(getButton(page, /One more thing 1/)).toBeVisible();
});

test('a quick reply from Settings is sent with one tap and the customer’s name', async ({
  page,
  customer,
}) => {
  await openSetting(page, 'Quick replies');
  await getButton(page, 'Add a quick reply').click();
  await getField(page, 'Shortcut').fill('thanks');
  await getField(page, 'English').fill('Thank you,');
  await getButton(page, 'Customer’s name').click();
  await getButton(page, 'Save').click();
  await getButton(page, /thanks/).waitFor();
  await getButton(page, 'Back').click();
  await openTab(page, 'Inbox');
  await openConversation(page, customer.name);

  await getField(page, 'Message').fill('/th');
  await getButton(page, /thanks Thank you/).click();

  await expect.poll(() => customer.listReceivedTexts()).toEqual(['Thank you, Sofia']);
});

test('a draft survives a restart', async ({ page, customer }) => {
  await openConversation(page, customer.name);
  await getField(page, 'Message').fill('Half a sentence');
  await getButton(page, 'Back').click();
  await getButton(page, /Draft Half a sentence/).waitFor();

  await page.reload();
  await openConversation(page, customer.name);

  await expect(getField(page, 'Message')).toHaveValue('Half a sentence');
});

test('an internal note does not reach the customer', async ({ page, customer }) => {
  await openConversation(page, customer.name);
  await addToConversation(page, 'Internal note');
  await getField(page, 'Internal note').fill('Prefers mornings');
  await getButton(page, 'Add note').click();

  await getField(page, 'Message').fill('Hi');
  await getButton(page, 'Send').click();

  await expect(getVisibleText(page, 'Note from Lena')).toBeVisible();
  await expect.poll(() => customer.listReceivedTexts()).toEqual(['Hi']);
});

test('a photo is uploaded and delivered with its caption', async ({ page, customer }) => {
  await openConversation(page, customer.name);

  await chooseFile(page, getSampleMediaPath('photo'));
  await getField(page, 'Message').fill('Our shades');
  await getButton(page, 'Send').click();

  await expect(getBubble(page, 'Our shades').getByRole('img', { name: 'Delivered' })).toBeVisible();
  await expect(getButton(page, 'Photo')).toBeVisible();
});

test('a photo above the limit is refused with the limit named', async ({ page, customer }) => {
  await openConversation(page, customer.name);

  await chooseFile(page, {
    name: 'large.png',
    mimeType: 'image/png',
    buffer: Buffer.alloc(6_000_000),
  });

  await expect(getVisibleText(page, 'up to 5 MB')).toBeVisible();
});

test('an Opus voice note plays', async ({ page, customer }) => {
  await customer.sendMedia('voiceNote');
  await openConversation(page, customer.name);

  await getButton(page, 'Play voice note').click();

  await expect(page.getByText('0:02', { exact: true })).toBeVisible();
});

test('a recorded voice note is delivered', async ({ page, customer }) => {
  await openConversation(page, customer.name);

  await getButton(page, 'Record a voice note').click();
  await page.getByText('0:01', { exact: true }).waitFor();
  await getButton(page, 'Send voice note').click();

  await expect(
    page.getByTestId('message-bubble').getByRole('img', { name: 'Delivered' }),
  ).toBeVisible();
});

test('a conversation with an imported customer starts with a template', async ({ page, owner }) => {
  await owner.api.post('/customers', { name: 'Mia Falk', phone: '+436605550100' });
  await getButton(page, 'New conversation').click();
  await getButton(page, /Mia Falk/).click();
  await getButton(page, 'Send a template').click();
  await getButton(page, 'Send template').click();
  await expect(getVisibleText(page, 'Fill this in to continue.')).toBeVisible();

  await getField(page, 'Topic').fill('balayage');
  await getButton(page, 'Send template').click();

  await expect(
    getBubble(page, 'Hi Mia, are you still thinking about balayage?').getByRole('img', {
      name: 'Delivered',
    }),
  ).toBeVisible();
});

test('a long press copies a message’s text', async ({ page, context, customer }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openConversation(page, customer.name);

  await getBubble(page, 'Hello there').click({ delay: 900 });
  await getButton(page, 'Copy text').click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Hello there');
});

test('a swipe assigns a conversation', async ({ page, customer }) => {
  await swipeRow(page, customer.name, -170);
  await getButton(page, 'Assign').click();
  await getButton(page, /Lena/).click();

  await expect(getButton(page, /Sofia Marin/).getByRole('img', { name: /Lena/ })).toBeVisible();
});

test('a swipe marks a read conversation as unread', async ({ page, owner, customer }) => {
  const getCounts = () => owner.api.get('/conversations/counts');
  await openConversation(page, customer.name);
  await expect.poll(getCounts).toMatchObject({ unread: 0 });
  await getButton(page, 'Back').click();

  await swipeRow(page, customer.name, 170);
  await getButton(page, 'Mark unread').click();

  await expect.poll(getCounts).toMatchObject({ unread: 1 });
});
