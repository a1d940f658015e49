import { SAMPLE_MEMBERS } from '../../dev/seed/team';
import { bookHaircut, openBookingDate, submitBookingForm } from '../support/agenda';
import { getButton, getVisibleText, openSetting, openTab, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('sample agenda and schedule', async ({ page }) => {
  await signIn(page, SAMPLE_MEMBERS[0].email);
  await openTab(page, 'Agenda');
  await captureScreen(page, 'agenda-day');
  await getVisibleText(page, /^Week$/).click();
  await captureScreen(page, 'agenda-week');
  await openSetting(page, 'Working hours');
  await captureScreen(page, 'agenda-working-hours');
  await getButton(page, 'Back').click();
  await openSetting(page, 'Who does what');
  await captureScreen(page, 'agenda-booking-rules');
  await getButton(page, 'Back').click();
  await openSetting(page, 'Time off');
  await captureScreen(page, 'agenda-time-off');
  await getButton(page, 'Add time off').first().click();
  await captureScreen(page, 'agenda-time-off-editor');
});

test('appointment', async ({ page, owner, customer }) => {
  await bookHaircut(owner, customer);
  await signIn(page, owner.email);
  await openBookingDate(page);
  await getButton(page, /^Sofia Marin, Haircut/).click();
  await captureScreen(page, 'agenda-appointment');
  await getButton(page, 'Reschedule').click();
  await captureScreen(page, 'agenda-reschedule');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await submitBookingForm(page, customer.name, '10:15');
  await captureScreen(page, 'agenda-overlap');
});
