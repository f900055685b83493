import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Language, Units } from '../model/settings';
import { findNominalCalibre } from './calibre';
import { createQuantityFormats, type Quantity, type QuantityFormat } from './quantity';

const MISSING_VALUE = '—';
export const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '−';

/** Turns stored values (m/s, bar, grains, joules) into text in the user's language and units. */
export interface Formatters {
  language: Language;
  units: Units;
  quantities: Record<Quantity, QuantityFormat>;
  decimalMark: string;
  /** Formats a value that needs no conversion. Digits are not grouped. */
  formatNumber(value: number, minDecimals?: number, maxDecimals?: number): string;
  /** "918.6", or a dash for null. */
  formatValue(quantity: Quantity, storedValue: number | null): string;
  /** "918.6 fps", or a dash for null. */
  formatQuantity(quantity: Quantity, storedValue: number | null): string;
  /** "+1.7" or "−12.0". */
  formatDifference(quantity: Quantity, storedValue: number): string;
  /** The initial text of a form field. */
  formatInput(quantity: Quantity, storedValue: number | null): string;
  /** "5.5 mm (.22)". */
  formatCalibre(calibreMm: number): string;
  /** "11 Jan 2027". */
  formatDate(timestampMs: number): string;
  /** "11 Jan, 14:05". */
  formatDateTime(timestampMs: number): string;
}

export function createFormatters(language: Language, units: Units): Formatters {
  const quantities = createQuantityFormats(units);
  // The English texts are British, so dates put the day first.
  const locale = language === 'en' ? 'en-GB' : language;
  const dayAndMonth = { day: 'numeric', month: 'short' } as const;
  const dateFormat = new Intl.DateTimeFormat(locale, { ...dayAndMonth, year: 'numeric' });
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...dayAndMonth,
    hour: '2-digit',
    minute: '2-digit',
  });
  const getNumberFormat = weakMapMemoize(
    (minimumFractionDigits: number, maximumFractionDigits: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits,
        maximumFractionDigits,
        useGrouping: false,
      }),
  );

  function formatNumber(value: number, minDecimals = 0, maxDecimals = minDecimals): string {
    const digits = getNumberFormat(minDecimals, maxDecimals).format(Math.abs(value));
    return value < 0 && hasNonZeroDigit(digits) ? MINUS_SIGN + digits : digits;
  }

  function formatValue(quantity: Quantity, storedValue: number | null): string {
    if (storedValue === null) return MISSING_VALUE;
    const { factor, minDecimals, maxDecimals } = quantities[quantity];
    return formatNumber(storedValue * factor, minDecimals, maxDecimals);
  }

  function formatQuantity(quantity: Quantity, storedValue: number | null): string {
    const value = formatValue(quantity, storedValue);
    const { symbol } = quantities[quantity];
    return storedValue === null || symbol === '' ? value : value + NO_BREAK_SPACE + symbol;
  }

  return {
    language,
    units,
    quantities,
    decimalMark: formatNumber(0, 1).charAt(1),
    formatNumber,
    formatValue,
    formatQuantity,
    formatDifference(quantity, storedValue) {
      const value = formatValue(quantity, storedValue);
      return storedValue > 0 && hasNonZeroDigit(value) ? `+${value}` : value;
    },
    formatInput: (quantity, storedValue) =>
      storedValue === null ? '' : formatValue(quantity, storedValue),
    formatCalibre(calibreMm) {
      const metricName = formatQuantity('calibre', calibreMm);
      const inchName = findNominalCalibre(calibreMm)?.inchName;
      return inchName ? `${metricName}${NO_BREAK_SPACE}(${inchName})` : metricName;
    },
    formatDate: (timestampMs) => dateFormat.format(timestampMs),
    formatDateTime: (timestampMs) => dateTimeFormat.format(timestampMs),
  };
}

function hasNonZeroDigit(text: string): boolean {
  return /[1-9]/.test(text);
}
