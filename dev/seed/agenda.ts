import type { CatalogItem, Customer } from '../../src/core/api/generated';
import type { StackConfig } from '../stack/config';
import { runQuery } from '../stack/database';
import type { SampleTeam } from './team';

const WORKING_HOURS = [1, 2, 3, 4, 5, 6].map(weekday => ({
  weekday,
  start: '09:00',
  end: weekday === 6 ? '15:00' : '18:00',
}));

/** Today has all of these; each later day has fewer. */
const DAILY_BOOKINGS = [
  { member: 'lena', time: '10:00', service: 'Colour' },
  { member: 'marco', time: '09:00', service: 'Haircut' },
  { member: 'aylin', time: '13:00', service: 'Signature facial' },
  { member: 'aylin', time: '09:30', service: 'Gel manicure' },
  { member: 'marco', time: '11:00', service: 'Balayage' },
  { member: 'lena', time: '12:30', service: 'Fresh look package' },
  { member: 'aylin', time: '11:30', service: 'Brow shaping' },
  { member: 'marco', time: '14:00', service: 'Haircut' },
] as const;

/** Lists `time` on each of the next `dayCount` days, without Sundays and the past. */
async function listFutureStarts(config: StackConfig, time: string, dayCount: number) {
  const rows = await runQuery<{ start_at: Date }>(
    config.databaseUrl,
    `SELECT start_at
     FROM generate_series(0, $2::int - 1) AS day_offset,
          LATERAL (SELECT timezone('Europe/Vienna', now())::date + day_offset AS day) AS days,
          timezone('Europe/Vienna', day + $1::time) AS start_at
     WHERE extract(isodow FROM day) < 7 AND start_at > now() + interval '5 minutes'`,
    [time, dayCount],
  );
  return rows.map(row => row.start_at.toISOString());
}

export async function seedAgenda(config: StackConfig, team: SampleTeam): Promise<void> {
  const { api } = team.lena;
  await api.sendRequest('PUT', '/working-hours', { intervals: WORKING_HOURS });
  const catalog = await api.listItems<CatalogItem>('/catalog-items');
  const customers = await api.listItems<Customer>('/customers');

  for (const [bookingIndex, { member, time, service }] of DAILY_BOOKINGS.entries()) {
    const starts = await listFutureStarts(config, time, DAILY_BOOKINGS.length - bookingIndex);
    for (const [dayIndex, start] of starts.entries()) {
      await team[member].api.post('/appointments', {
        start,
        customerId: customers[(bookingIndex + 5 * dayIndex) % customers.length]?.id,
        catalogItemId: catalog.find(item => item.name.en === service)?.id,
        notifyCustomer: false,
      });
    }
  }
}
