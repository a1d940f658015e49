import moment from 'moment';

import type { Appointment, Customer } from '../../src/core/api/generated';
import { expect, test } from '../support/fixtures';

/** An appointment starts on a whole minute, so its reminder can be up to a minute away. */
const REMINDER_TIMEOUT_MS = 80_000;

test('check 9: the customer is reminded 24 h before the appointment', async ({
  owner,
  customer,
}) => {
  test.slow();
  await customer.sendText('How much is a haircut?');
  await expect.poll(() => customer.listReceivedTexts()).toHaveLength(1);
  const [record] = await owner.api.listItems<Customer>('/customers');
  const dueAt = moment.utc().add(65, 'seconds').startOf('minute');

  const { id } = await owner.api.post<Appointment>('/appointments', {
    customerId: record?.id,
    start: dueAt.clone().add(24, 'hours').toISOString(),
    notifyCustomer: false,
  });

  const getReminderSentAt = async () =>
    Date.parse((await owner.api.get<Appointment>(`/appointments/${id}`)).reminderSentAt ?? '');
  await expect
    .poll(getReminderSentAt, { timeout: REMINDER_TIMEOUT_MS })
    .toBeGreaterThanOrEqual(dueAt.valueOf());
  expect((await customer.listReceivedTexts()).slice(1)).toEqual([
    expect.stringMatching(/reminder/i),
  ]);
});
