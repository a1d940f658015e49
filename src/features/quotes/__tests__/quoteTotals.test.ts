import cases from '../../../../server/tests/fixtures/quote_totals.json';
import { computeQuoteTotals, parsePercentage } from '../services/quoteTotals';

it.each(cases)('$name', ({ lines, discountPct, taxPct, expected }) => {
  expect(computeQuoteTotals(lines, discountPct, taxPct)).toEqual(expected);
});

it.each([
  ['7,5', '7.5'],
  ['20 %', '20'],
  ['', '0'],
])('reads the percentage "%s" as %s', (text, expected) => {
  expect(parsePercentage(text)).toBe(expected);
});

it.each(['100.1', '-1', '.', 'ten'])('rejects the percentage "%s"', text => {
  expect(parsePercentage(text)).toBeNull();
});
