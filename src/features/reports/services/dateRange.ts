import moment from 'moment-timezone';

/** Inclusive ISO dates in the workspace's time zone. */
export interface DateRange {
  from: string;
  to: string;
}

export const RANGE_PRESETS = [
  'today',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'last90Days',
  'thisYear',
] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

const MAX_RANGE_YEARS = 2;

/** Uses ASCII digits in every locale. */
export const formatIsoDate = (date: moment.Moment) =>
  date.clone().locale('en').format('YYYY-MM-DD');

export function resolvePreset(preset: RangePreset, today: string): DateRange {
  const date = moment.utc(today);
  const buildRange = (start: moment.Moment, to = today) => ({ from: formatIsoDate(start), to });
  switch (preset) {
    case 'today':
      return buildRange(date);
    case 'last7Days':
      return buildRange(date.subtract(6, 'days'));
    case 'last30Days':
      return buildRange(date.subtract(29, 'days'));
    case 'last90Days':
      return buildRange(date.subtract(89, 'days'));
    case 'thisMonth':
      return buildRange(date.startOf('month'));
    case 'thisYear':
      return buildRange(date.startOf('year'));
    case 'lastMonth': {
      const lastDay = formatIsoDate(date.startOf('month').subtract(1, 'day'));
      return buildRange(moment.utc(lastDay).startOf('month'), lastDay);
    }
  }
}

/** Returns the rule for which the server would refuse the range. */
export function findRangeError({ from, to }: DateRange) {
  if (to < from) {
    return 'reversed_range';
  }
  return to >= formatIsoDate(moment.utc(from).add(MAX_RANGE_YEARS, 'years'))
    ? 'overlong_range'
    : undefined;
}
