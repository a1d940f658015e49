/** Digits, optionally in groups of three, then at most two decimals after a different separator. */
const AMOUNT_PATTERN =
  /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+(?=,|$)|[1-9]\d{0,2}(?:,\d{3})+(?=\.|$))(?:[.,](\d{0,2}))?$/;

/** Converts "35,5", "€ 35" or "1.234,50" to a decimal string; null if it is not an amount. */
export function parseAmount(text: string): string | null {
  const normalizedText = text
    .replace(/[٠-٩]/g, digit => String(digit.charCodeAt(0) - '٠'.charCodeAt(0)))
    .replace('٫', '.')
    .replace(/R\$|[\s'’$€£¥₺₹₽]/g, '');
  const [, integerPart = '', fractionPart = ''] = AMOUNT_PATTERN.exec(normalizedText) ?? [];
  if (!integerPart && !fractionPart) {
    return null;
  }
  return `${integerPart.replace(/[.,]/g, '') || '0'}.${fractionPart.padEnd(2, '0')}`;
}
