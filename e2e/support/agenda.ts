import type { Page } from '@playwright/test';
import moment from 'moment';

import type { SeededMember } from '../../dev/seed/accounts';
import { getButton, openTab } from './app';
import { expect } from './fixtures';
import type { MockCustomer } from './MockCustomer';

/** A working day that is always in the future. */
export const BOOKING_DATE = moment().add(1, 'week').isoWeekday(3).format('YYYY-MM-DD');

/** Books a haircut on `BOOKING_DATE` from 10:00 to 10:30, workspace time. */
export async function bookHaircut({ api }: SeededMember, customer: MockCustomer) {
  await customer.sendText('How much is a haircut?');
  await expect.poll(() => customer.listReceivedTexts()).toHaveLength(1);
  const [record] = await api.listItems<{ id: string }>('/customers');
  const [item] = await api.listItems<{ id: string }>('/catalog-items');
  await api.post('/appointments', {
    customerId: record?.id,
    catalogItemId: item?.id,
    start: `${BOOKING_DATE}T10:00`,
    notifyCustomer: false,
  });
}

export async function pickDateOrTime(page: Page, label: string, value: string) {
  await getButton(page, new RegExp(`^${label}: `)).click();
  await page.locator('input[type=date], input[type=time]').fill(value);
  await getButton(page, 'Done').click();
}

export async function openBookingDate(page: Page) {
  await openTab(page, 'Agenda');
  await pickDateOrTime(page, 'Go to date', BOOKING_DATE);
}

export async function submitBookingForm(page: Page, customerName: string, time: string) {
  await getButton(page, 'New appointment').click();
  await getButton(page, /^Customer: /).click();
  await getButton(page, new RegExp(customerName)).last().click();
  await pickDateOrTime(page, 'Start', time);
  await getButton(page, 'Book appointment').click();
}
