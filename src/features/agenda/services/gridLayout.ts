import moment from 'moment-timezone';

import type { Agenda, Appointment } from '@core/api';
import { DATE_FORMAT } from '@core/services/dateTimePicker';

const MINUTES_PER_DAY = 24 * 60;
const DEFAULT_VISIBLE_RANGE: MinuteRange = { start: 9 * 60, end: 18 * 60 };

/** Wall-clock minutes since midnight in the workspace's time zone. */
export interface MinuteRange {
  start: number;
  end: number;
}

export interface GridBlock extends MinuteRange {
  appointment: Appointment;
  /** The number of earlier blocks that it overlaps, such as a no-show whose time was rebooked. */
  indentLevel: number;
}

/** One member's day. */
export interface GridColumn {
  date: string;
  ownerId: string;
  blocks: GridBlock[];
  openRanges: MinuteRange[];
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function getWeekStart(date: string): string {
  return moment.utc(date).startOf('isoWeek').format(DATE_FORMAT);
}

export function listWeekDates(date: string): string[] {
  return Array.from({ length: 7 }, (_, index) => addDays(getWeekStart(date), index));
}

/** Clamps an instant on another day to the start or the end of `date`. */
function toMinuteOfDay(instant: string, date: string, timeZone: string): number {
  const time = moment(instant).tz(timeZone);
  const localDate = time.format(DATE_FORMAT);
  if (localDate === date) {
    return time.hour() * 60 + time.minute();
  }
  return localDate < date ? 0 : MINUTES_PER_DAY;
}

export function buildGridColumn(
  agenda: Agenda,
  date: string,
  ownerId: string,
  timeZone: string,
): GridColumn {
  const dayStart = moment.tz(date, timeZone).valueOf();
  const dayEnd = moment.tz(addDays(date, 1), timeZone).valueOf();
  const isInColumn = (period: Agenda['openPeriods'][number]) =>
    period.ownerId === ownerId &&
    Date.parse(period.start) < dayEnd &&
    Date.parse(period.end) > dayStart;
  const toRange = ({ start, end }: { start: string; end: string }) => ({
    start: toMinuteOfDay(start, date, timeZone),
    end: toMinuteOfDay(end, date, timeZone),
  });

  const blocks = agenda.appointments.filter(isInColumn).map((appointment, index, appointments) => ({
    ...toRange(appointment),
    appointment,
    indentLevel: appointments
      .slice(0, index)
      .filter(
        earlierAppointment => Date.parse(earlierAppointment.end) > Date.parse(appointment.start),
      ).length,
  }));
  return { date, ownerId, blocks, openRanges: agenda.openPeriods.filter(isInColumn).map(toRange) };
}

/** Whole hours that cover every shift and appointment, with one more hour on each side. */
export function computeVisibleRange(columns: GridColumn[]): MinuteRange {
  const ranges = [
    DEFAULT_VISIBLE_RANGE,
    ...columns.flatMap(column => [...column.blocks, ...column.openRanges]),
  ];
  const firstHour = Math.floor(Math.min(...ranges.map(range => range.start)) / 60);
  const lastHour = Math.ceil(Math.max(...ranges.map(range => range.end)) / 60);
  return { start: Math.max(0, firstHour - 1) * 60, end: Math.min(24, lastHour + 1) * 60 };
}

export function listClosedRanges(
  { openRanges }: GridColumn,
  visibleRange: MinuteRange,
): MinuteRange[] {
  const starts = [visibleRange.start, ...openRanges.map(range => range.end)];
  return starts
    .map((start, index) => ({ start, end: openRanges[index]?.start ?? visibleRange.end }))
    .filter(range => range.start < range.end);
}

export function listMinutes({ start, end }: MinuteRange, step: number): number[] {
  return Array.from({ length: (end - start) / step }, (_, index) => start + index * step);
}

export function formatMinuteOfDay(minute: number, format: string): string {
  return moment.utc(0).add(minute, 'minutes').format(format);
}
