import {
  BOOKING_DATE,
  bookHaircut,
  openBookingDate,
  pickDateOrTime,
  submitBookingForm,
} from '../support/agenda';
import { getButton, getVisibleText, openSetting, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

const BOOKED_HAIRCUT = /^Sofia Marin, Haircut, 10:00/;

// The workspace is in Vienna, so each expected time also shows that the phone's zone is ignored.
test.use({ timezoneId: 'Asia/Kolkata' });

test.beforeEach(async ({ page, owner, customer }) => {
  await signIn(page, owner.email);
  await openBookingDate(page);
  await bookHaircut(owner, customer);
});

test('an appointment booked elsewhere appears live, in workspace time', async ({ page }) => {
  await expect(getButton(page, BOOKED_HAIRCUT)).toBeVisible();
});

test('check 8: a booking at 10:15 is refused and names the appointment from 10:00', async ({
  page,
  owner,
  customer,
}) => {
  await submitBookingForm(page, customer.name, '10:15');

  await expect(getVisibleText(page, 'Overlaps Sofia Marin, 10:00–10:30')).toBeVisible();
  expect(await owner.api.listItems('/appointments')).toHaveLength(1);
});

test('a booking can start when the previous one ends', async ({ page, customer }) => {
  await submitBookingForm(page, customer.name, '10:30');

  await expect(getButton(page, /^Sofia Marin, .*10:30–11:00/)).toBeVisible();
});

test('one tap moves an appointment and tells the customer', async ({ page, customer }) => {
  await getButton(page, BOOKED_HAIRCUT).click();
  await getButton(page, 'Reschedule').click();

  await getButton(page, '14:00').click();

  await expect
    .poll(async () => (await customer.listReceivedTexts()).at(-1), { timeout: 30_000 })
    .toMatch(/has moved to .* 2:00/);
});

test('Undo restores the time of a moved appointment', async ({ page, owner }) => {
  const [original] = await owner.api.listItems<{ start: string }>('/appointments');
  await getButton(page, BOOKED_HAIRCUT).click();
  await getButton(page, 'Reschedule').click();
  await getButton(page, '14:00').click();

  await getButton(page, 'Undo').click();

  await expect
    .poll(() => owner.api.listItems('/appointments'))
    .toMatchObject([{ start: original?.start }]);
});

test('the agenda is readable after a restart without a connection', async ({ page, context }) => {
  await getButton(page, BOOKED_HAIRCUT).waitFor();
  await page.waitForFunction(
    date =>
      Object.values(localStorage).some(
        value => value.includes(`"start":"${date}`) && value.includes('reminders'),
      ),
    BOOKING_DATE,
  );
  await context.setOffline(true);

  await page.reload();
  await openBookingDate(page);

  await expect(getButton(page, BOOKED_HAIRCUT)).toBeVisible();
});

test('new time off lists the appointment that it affects', async ({ page }) => {
  await openSetting(page, 'Time off');
  await getButton(page, 'Add time off').first().click();
  await pickDateOrTime(page, 'From', BOOKING_DATE);
  await pickDateOrTime(page, 'Until', BOOKING_DATE);

  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '1 appointment is still booked')).toBeVisible();
});

test('tapping an empty time starts a booking at that time', async ({ page }) => {
  await page.getByLabel(/^Book 11:00 with/).click();

  await expect(getButton(page, 'Start: 11:00')).toBeVisible();
});

test('swiping left selects the next day', async ({ page }) => {
  await getButton(page, BOOKED_HAIRCUT).hover();

  await page.mouse.move(340, 550);
  await page.mouse.down();
  await page.mouse.move(80, 550, { steps: 10 });
  await page.mouse.up();

  await getButton(page, BOOKED_HAIRCUT).waitFor({ state: 'detached' });
  await getButton(page, 'New appointment').click();
  await expect(getButton(page, /^Date: Thu/)).toBeVisible();
});
