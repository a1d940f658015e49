import { getSampleMediaPath } from '../../dev/seed/sampleMedia';
import {
  getBubble,
  getButton,
  getField,
  getVisibleText,
  openConversation,
  signIn,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { addSticker, addToConversation, createCustomerOn, disableAi } from '../support/messaging';

const LOCATION = { name: 'Front door', address: 'Lindenhof 12', mapLink: '48.2, 16.35' };

test.beforeEach(async ({ page, owner, customer }) => {
  await disableAi(owner);
  await customer.sendText('Hello there');
  await signIn(page, owner.email);
});

test('a location saved from a map link arrives as a pin', async ({ page, customer }) => {
  await openConversation(page, customer.name);
  await addToConversation(page, 'Location');
  await getButton(page, 'Add a location').click();
  await getField(page, 'Name').fill('Front door');
  await getField(page, 'Address').fill('Lindenhof 12');
  await getField(page, 'Coordinates or map link').fill('https://maps.apple.com/?ll=48.2,16.35');
  await getButton(page, 'Save').click();

  await getButton(page, /^Front door/).click();

  await expect
    .poll(() => customer.listReceivedMessages())
    .toMatchObject([{ location: { latitude: 48.2, longitude: 16.35, name: 'Front door' } }]);
});

test('a location arrives on Instagram as text with a map link', async ({ page, owner }) => {
  await owner.api.post('/locations', LOCATION);
  const customer = await createCustomerOn(owner, 'instagram');
  await customer.sendText('Where are you?');
  await openConversation(page, customer.name);

  await addToConversation(page, 'Location');
  await getButton(page, /^Front door/).click();

  await expect
    .poll(() => customer.listReceivedTexts())
    .toEqual([expect.stringMatching(/^Front door\nLindenhof 12\nhttps:.*48\.2/)]);
});

test('a location chosen offline is queued, then sent', async ({
  page,
  context,
  owner,
  customer,
}) => {
  await owner.api.post('/locations', LOCATION);
  await openConversation(page, customer.name);
  await addToConversation(page, 'Location');
  await getButton(page, /^Front door/).waitFor();
  await context.setOffline(true);
  await getVisibleText(page, 'You’re offline').first().waitFor();

  await getButton(page, /^Front door/).click();
  await expect(getBubble(page, 'Lindenhof 12')).toContainText('Queued');
  await context.setOffline(false);

  await expect(
    getBubble(page, 'Lindenhof 12').getByRole('img', { name: 'Delivered' }),
  ).toBeVisible();
});

test('a deleted location leaves the list', async ({ page, owner, customer }) => {
  await owner.api.post('/locations', LOCATION);
  await openConversation(page, customer.name);
  await addToConversation(page, 'Location');

  await getButton(page, 'Edit Front door').click();
  await getButton(page, 'Delete').click();
  await getVisibleText(page, 'Delete this location?').waitFor();
  await getButton(page, 'Delete').last().click();

  await expect(getVisibleText(page, 'No locations yet')).toBeVisible();
});

test('a customer’s details arrive as a contact card', async ({ page, owner, customer }) => {
  await owner.api.post('/customers', { name: 'Mia Falk', phone: '+436605550100' });
  await openConversation(page, customer.name);
  await addToConversation(page, 'Contact');

  await getButton(page, 'Customer').click();
  await getButton(page, /Mia Falk/).click();
  await getButton(page, 'Send contact').click();

  await expect
    .poll(() => customer.listReceivedMessages())
    .toMatchObject([{ contact: { name: 'Mia Falk', phone: '+43 660 5550100' } }]);
});

test('a teammate’s details arrive as a contact card', async ({ page, owner, customer }) => {
  await openConversation(page, customer.name);
  await addToConversation(page, 'Contact');

  await getButton(page, 'Teammate').click();
  await getButton(page, new RegExp(owner.email)).click();
  await getButton(page, 'Send contact').click();

  await expect
    .poll(() => customer.listReceivedMessages())
    .toMatchObject([{ contact: { email: owner.email } }]);
});

test('a typed contact needs a phone number or an email address', async ({ page, customer }) => {
  await openConversation(page, customer.name);
  await addToConversation(page, 'Contact');

  await getField(page, 'Name').fill('City Taxi');
  await getButton(page, 'Send contact').click();

  await expect(getVisibleText(page, 'Fill this in to continue.')).toBeVisible();
});

for (const [platform, mediaType] of [
  ['whatsapp', 'sticker'],
  ['messenger', 'image'],
] as const) {
  test(`a sticker made from a picture arrives on ${platform} as type ${mediaType}`, async ({
    page,
    owner,
  }) => {
    const customer = await createCustomerOn(owner, platform);
    await customer.sendText('Thank you!');
    await openConversation(page, customer.name);
    await addToConversation(page, 'Sticker');
    await addSticker(page, getSampleMediaPath('photo'));

    await getButton(page, 'Send sticker 1').click();

    await expect.poll(() => customer.listReceivedMessages()).toMatchObject([{ mediaType }]);
    await expect(page.getByTestId('message-bubble').locator('img').last()).toHaveJSProperty(
      'naturalWidth',
      512,
    );
  });
}

test('a deleted sticker leaves the list', async ({ page, customer }) => {
  await openConversation(page, customer.name);
  await addToConversation(page, 'Sticker');
  await addSticker(page, getSampleMediaPath('photo'));

  await getButton(page, 'Delete stickers').click();
  await getButton(page, 'Delete sticker 1').click();
  await getButton(page, 'Delete').last().click();

  await expect(getVisibleText(page, 'No stickers yet')).toBeVisible();
});

for (const [platform, emoji] of [
  ['whatsapp', '👍'],
  ['messenger', '🙏'],
  ['instagram', '❤️'],
] as const) {
  test(`a reaction reaches the customer on ${platform}`, async ({ page, owner }) => {
    const customer = await createCustomerOn(owner, platform);
    await customer.sendText('Thank you!');
    await openConversation(page, customer.name);

    await getBubble(page, 'Thank you!').click({ delay: 900 });
    await getButton(page, emoji).click();

    await expect.poll(() => customer.listMessages()).toMatchObject([{ reaction: emoji }]);
  });
}
