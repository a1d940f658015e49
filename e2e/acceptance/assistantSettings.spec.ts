import { getButton, getField, getVisibleText, openSetting, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ page, owner, customer: _customer }) => {
  await signIn(page, owner.email);
  await openSetting(page, 'AI assistant');
});

test('Try your assistant reaches a booking and stores nothing', async ({ page, owner }) => {
  await getField(page, 'Write as a customer').fill('A haircut on Wednesday at 11am please');
  await getButton(page, 'Send to the assistant').click();

  await getButton(page, 'Yes').click();

  await expect(getVisibleText(page, 'Would book the appointment')).toBeVisible();
  expect(await owner.api.listItems('/appointments')).toEqual([]);
});

test('the next reply has the chosen tone', async ({ page, owner, customer }) => {
  await getVisibleText(page, 'Formal').click();
  await expect.poll(() => owner.api.get('/ai-settings')).toMatchObject({ tone: 'formal' });

  await customer.sendText('How much is a haircut?');

  await expect
    .poll(() => customer.listReceivedTexts())
    .toEqual([expect.stringContaining('Would you like to book an appointment?')]);
});

test('an unanswered question becomes an FAQ entry that the assistant uses', async ({
  page,
  customer,
}) => {
  await customer.sendText('Do you have parking?');
  await getButton(page, /^Unanswered questions/).click();
  await getButton(page, 'Add to FAQ').click();
  await getField(page, 'Answer (English)').fill('Yes, in the courtyard.');
  await getButton(page, 'Save').click();
  await getVisibleText(page, 'Nothing to teach').waitFor();

  await customer.sendText('Where can I park?');

  await expect.poll(() => customer.listReceivedTexts()).toContain('Yes, in the courtyard.');
});

test('an unknown word becomes another name of a catalog item', async ({ page, customer }) => {
  await customer.sendText('How much is a mullet?');
  await getButton(page, /^Unanswered questions/).click();
  await getButton(page, 'We already offer it').click();
  await getVisibleText(page, /^Haircut$/).click();
  await getVisibleText(page, 'Nothing to teach').waitFor();

  await customer.sendText('How much is a mullet?');

  await expect.poll(async () => (await customer.listReceivedTexts()).at(-1)).toContain('€30');
});
