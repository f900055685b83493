/** No projectile reaches 10,000 fps or travels at 1.05 m/s, so `1,050` and `1.050` are 1050. */
const GROUPED_PATTERN = /^([1-9])([,.'’\s])(\d{3})(?:([.,])(\d*))?$/;
const PLAIN_PATTERN = /^\d{1,9}(?:[.,]\d*)?(?:e[+-]?\d{1,2})?$/i;

export function hasThousandsSeparator(text: string): boolean {
  return GROUPED_PATTERN.test(text);
}

/** Reads a non-negative number with either decimal mark, or returns null. */
export function parseVelocityNumber(text: string): number | null {
  const grouped = GROUPED_PATTERN.exec(text);
  if (grouped) {
    const [, thousands, separator, ones, decimalMark, fraction = ''] = grouped;
    return separator === decimalMark ? null : Number(`${thousands}${ones}.${fraction}`);
  }
  return PLAIN_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}
