import { findRangeError, resolvePreset } from '../services/dateRange';

it.each([
  ['today', '2028-03-31', '2028-03-31'],
  ['last7Days', '2028-03-25', '2028-03-31'],
  ['last30Days', '2028-03-02', '2028-03-31'],
  ['last90Days', '2028-01-02', '2028-03-31'],
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisYear', '2028-01-01', '2028-03-31'],
] as const)('resolves %s on 2028-03-31', (preset, from, to) => {
  expect(resolvePreset(preset, '2028-03-31')).toEqual({ from, to });
});

it.each([
  ['2029-12-31', 'reversed_range'],
  ['2030-01-01', undefined],
  ['2031-12-31', undefined],
  ['2032-01-01', 'overlong_range'],
])('validates the range from 2030-01-01 to %s', (to, expectedRule) => {
  expect(findRangeError({ from: '2030-01-01', to })).toBe(expectedRule);
});
