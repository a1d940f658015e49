import moment from 'moment-timezone';

import type { WorkingInterval } from '@core/api';

export const DEFAULT_SHIFT = { start: '09:00', end: '18:00' };
export const END_OF_DAY = '24:00';

const MIN_SPLITTABLE_HOURS = 6;

function formatHour(hour: number): string {
  return `${String(Math.min(hour, 24)).padStart(2, '0')}:00`;
}

/** Splits a long last shift with a one-hour break, or appends a shift after a short one. */
export function addShift(shifts: WorkingInterval[]): WorkingInterval[] {
  const lastShift = shifts.at(-1);
  if (!lastShift) {
    return shifts;
  }
  const startHour = moment.duration(lastShift.start).asHours();
  const endHour = Math.ceil(moment.duration(lastShift.end).asHours());
  if (endHour - startHour < MIN_SPLITTABLE_HOURS) {
    return [
      ...shifts,
      { ...lastShift, start: formatHour(Math.min(endHour + 1, 23)), end: formatHour(endHour + 3) },
    ];
  }
  const breakHour = Math.floor((startHour + endHour) / 2);
  return [
    ...shifts.slice(0, -1),
    { ...lastShift, end: formatHour(breakHour) },
    { ...lastShift, start: formatHour(breakHour + 1) },
  ];
}
