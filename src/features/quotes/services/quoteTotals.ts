// Repeats the server's `quotes/totals.rs` for the editor's live total. Both are tested with
// `quote_totals.json`.

const AMOUNT_SCALE = 2;
const PERCENTAGE_SCALE = 3;
const ONE_HUNDRED_PERCENT = toScaledInteger('100', PERCENTAGE_SCALE);

function toScaledInteger(decimal: string, scale: number): bigint {
  const [integerPart, fractionPart = ''] = decimal.split('.');
  return BigInt(`${integerPart}${fractionPart.padEnd(scale, '0').slice(0, scale)}`);
}

function formatCents(cents: bigint): string {
  return `${cents / 100n}.${String(cents % 100n).padStart(AMOUNT_SCALE, '0')}`;
}

function divideRoundingHalfUp(dividend: bigint, divisor: bigint): bigint {
  return (2n * dividend + divisor) / (2n * divisor);
}

/** Rounds the total once. All amounts and percentages are decimal strings. */
export function computeQuoteTotals(
  lines: { qty: number; unitPrice: string }[],
  discountPct: string,
  taxPct: string,
) {
  const subtotal = lines.reduce(
    (sum, line) => sum + BigInt(line.qty) * toScaledInteger(line.unitPrice, AMOUNT_SCALE),
    0n,
  );
  const scaledNet =
    subtotal * (ONE_HUNDRED_PERCENT - toScaledInteger(discountPct, PERCENTAGE_SCALE));
  const scaledTotal = scaledNet * (ONE_HUNDRED_PERCENT + toScaledInteger(taxPct, PERCENTAGE_SCALE));
  const net = divideRoundingHalfUp(scaledNet, ONE_HUNDRED_PERCENT);
  const total = divideRoundingHalfUp(scaledTotal, ONE_HUNDRED_PERCENT * ONE_HUNDRED_PERCENT);
  return {
    subtotal: formatCents(subtotal),
    discount: formatCents(subtotal - net),
    tax: formatCents(total - net),
    total: formatCents(total),
  };
}

/** Converts "7,5" or an empty field to a decimal string; null unless it is from 0 to 100. */
export function parsePercentage(text: string): string | null {
  const decimal = text.replace(/[\s%]/g, '').replace(',', '.');
  return /^\d*(\.\d{0,3})?$/.test(decimal) && Number(decimal) <= 100
    ? String(Number(decimal))
    : null;
}
