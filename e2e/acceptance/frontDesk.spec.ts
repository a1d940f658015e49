import { readFileSync } from 'node:fs';

import { BOOKING_DATE, pickDateOrTime } from '../support/agenda';
import {
  getBubble,
  getButton,
  getField,
  getVisibleText,
  openConversation,
  signIn,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { addToConversation, disableAi } from '../support/messaging';

test.beforeEach(async ({ page, owner, customer }) => {
  await disableAi(owner);
  await customer.sendText('How much is a haircut?');
  await signIn(page, owner.email);
  await openConversation(page, customer.name);
});

test('a suggested reply fills the composer', async ({ page }) => {
  await getButton(page, 'Suggest a reply').click();

  await expect(getField(page, 'Message')).toHaveValue(/^Haircut is €30/);
});

test('an appointment booked in a conversation is announced there', async ({ page }) => {
  await addToConversation(page, 'Appointment');
  await pickDateOrTime(page, 'Date', BOOKING_DATE);
  await getButton(page, '11:00').click();

  await getButton(page, 'Book appointment').click();

  await expect(getBubble(page, "You're booked")).toContainText('11:00–11:30', { timeout: 30_000 });
});

test('a note on the customer card can be edited', async ({ page }) => {
  await getButton(page, 'Customer card').click();
  await getVisibleText(page, /^Notes$/).click();
  await getButton(page, 'Add a note').click();
  await getField(page, 'Note').fill('Prefers mornings');
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit note').click();

  await getField(page, 'Note').fill('Prefers evenings');
  await getButton(page, 'Save').click();

  await getField(page, 'Note').waitFor({ state: 'detached' });
  await expect(getVisibleText(page, 'Prefers evenings')).toBeVisible();
});

test('a sent quote is shared as a PDF', async ({ page }) => {
  await addToConversation(page, 'Quote');
  await getButton(page, 'From catalog').click();
  await getButton(page, /^Haircut/).click();
  await getButton(page, 'Send quote').click();
  await getButton(page, /View quote$/).click();
  const download = page.waitForEvent('download');

  await getButton(page, 'Share PDF').click();

  expect(readFileSync(await (await download).path(), 'latin1')).toMatch(/^%PDF/);
});

test('Preview opens the customer’s page of a draft quote', async ({ page, context }) => {
  await addToConversation(page, 'Quote');
  await getButton(page, 'From catalog').click();
  await getButton(page, /^Haircut/).click();
  const previewPage = context.waitForEvent('page');

  await getButton(page, 'Preview').click();

  await expect((await previewPage).getByText('Haircut').first()).toBeVisible();
});
