import { parseAmount } from '../amounts';

it.each([
  ['35', '35.00'],
  ['35,5', '35.50'],
  ['€ 35.50', '35.50'],
  ['1.234,50', '1234.50'],
  ['1,234.50', '1234.50'],
  ['150.000', '150000.00'],
  ['.5', '0.50'],
  ['٣٥٫٥', '35.50'],
])('parses %s as %s', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

it.each(['', 'abc', '-5', '1.2.3', '0.125', '12,34,5'])('rejects %j', text => {
  expect(parseAmount(text)).toBeNull();
});
