import type { Range } from '../model/limits';

export type DecimalParseResult =
  | { status: 'parsed' | 'outOfRange'; value: number }
  | { status: 'ambiguous'; decimalValue: number; groupedValue: number }
  | { status: 'invalid' };

/** "280", "280,5", ".5" or "280.": at most one mark, read as the decimal mark. */
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,050", "3 000" or "1.050,5": groups of three digits, then any decimals after another mark. */
const GROUPED_PATTERN = /^([+-]?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** Keeps a limit inclusive despite the rounding error of a unit conversion. */
const LIMIT_TOLERANCE = 1e-9;

/** Reads a typed number. Where "1,050" has two readings, the one inside `range` is used. */
export function parseDecimal(text: string, range: Range): DecimalParseResult {
  const normalisedText = text.trim().replace('−', '-');
  const candidates = [parseUngrouped(normalisedText), parseGrouped(normalisedText)].filter(
    (value) => value !== null,
  );
  const [firstValue, secondValue] = candidates.filter(
    (value) => value >= range.min - LIMIT_TOLERANCE && value <= range.max + LIMIT_TOLERANCE,
  );
  if (firstValue !== undefined && secondValue !== undefined) {
    return { status: 'ambiguous', decimalValue: firstValue, groupedValue: secondValue };
  }
  if (firstValue !== undefined) return { status: 'parsed', value: firstValue };
  if (candidates[0] !== undefined) return { status: 'outOfRange', value: candidates[0] };
  return { status: 'invalid' };
}

function parseUngrouped(text: string): number | null {
  return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

function parseGrouped(text: string): number | null {
  const [, integerPart, , fractionPart = ''] = GROUPED_PATTERN.exec(text) ?? [];
  if (integerPart === undefined) return null;
  return Number(`${integerPart.replace(/[^\d-]/g, '')}.${fractionPart}`);
}
