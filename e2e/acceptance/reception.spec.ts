import type { SeededMember } from '../../dev/seed/accounts';
import { addAgent } from '../support/accounts';
import { BOOKING_DATE, bookHaircut, openBookingDate } from '../support/agenda';
import { getButton, getVisibleText, openSetting, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { MockCustomer } from '../support/MockCustomer';
import { openCustomer } from '../support/sales';

async function addReceptionist(owner: SeededMember) {
  const member = await addAgent(owner, 'Rita Sommer');
  await owner.api.sendRequest('PUT', '/working-hours', { userId: member.id, intervals: [] });
  return member;
}

test('the assistant does not book a member who takes no appointments', async ({
  page,
  owner,
  customer,
}) => {
  await bookHaircut(owner, customer);
  await addAgent(owner, 'Rita Sommer');
  await signIn(page, owner.email);
  await openSetting(page, 'Team');
  await getButton(page, /^Rita Sommer/).click();
  await getButton(page, /^Working hours/).click();
  await page.getByRole('switch', { name: 'Takes appointments' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, /^Working hours/).waitFor();

  const laterCustomer = new MockCustomer(customer.accountId, 'Jonas Berger');
  await laterCustomer.sendText(`A haircut on ${BOOKING_DATE} at 10:00 please`);

  await expect
    .poll(() => laterCustomer.listReceivedTexts())
    .toEqual([expect.stringContaining("That time isn't available")]);
});

test('a member who takes no appointments has no agenda column', async ({ page, owner }) => {
  await signIn(page, (await addReceptionist(owner)).email);

  await openBookingDate(page);

  await expect(getButton(page, /^Book 10:00 with/)).toHaveAccessibleName(
    'Book 10:00 with Lena Hofer',
  );
});

test('a receptionist’s booking goes to the member who is free', async ({ page, owner }) => {
  await owner.api.post('/customers', { name: 'Petra Klein' });
  await signIn(page, (await addReceptionist(owner)).email);
  await openBookingDate(page);
  await getButton(page, 'New appointment').click();
  await getButton(page, /^Customer: /).click();
  await getButton(page, /Petra Klein/).click();
  await getButton(page, 'With: Anyone').waitFor();

  await getButton(page, '11:00').click();
  await getButton(page, 'Book appointment').click();

  await expect
    .poll(() => owner.api.listItems('/appointments'))
    .toMatchObject([{ ownerId: owner.id }]);
});

test('the booking form promises no message to a customer without a conversation', async ({
  page,
  owner,
}) => {
  await owner.api.post('/customers', { name: 'Petra Klein' });
  await signIn(page, owner.email);
  await openCustomer(page, 'Petra Klein');

  await getButton(page, 'Book').click();

  await expect(getVisibleText(page, 'You have no chat with them')).toBeVisible();
});
