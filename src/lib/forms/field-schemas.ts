import { z } from 'zod';
import type { Localization } from '../i18n/localization';
import { MAX_LABEL_LENGTH, type Range } from '../model/limits';
import { parseDecimal } from '../units/parse-decimal';
import type { Quantity } from '../units/quantity';

export interface QuantityFieldOptions {
  quantity: Quantity;
  /** In the stored unit. */
  range: Range;
  /** Returned unchanged while the field holds its initial text, which is rounded. */
  storedValue?: number | null;
}

/** Control characters other than tab and line feed, which a backup would reject. */
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000B-\u001F]/g;

/** Trimmed text, which may be empty. */
export function createTextSchema(
  { t }: Localization,
  maxLength: number = MAX_LABEL_LENGTH,
): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(CONTROL_CHARACTERS, '').trim())
    .refine((text) => text.length <= maxLength, t('validation.tooLong', { maxLength }));
}

export function createRequiredLabelSchema(localization: Localization): z.ZodString {
  return createTextSchema(localization).min(1, localization.t('validation.required'));
}

export function createOptionalLabelSchema(
  localization: Localization,
): z.ZodType<string | null, string> {
  return createTextSchema(localization).transform((text) => text || null);
}

/** Converts text in the user's unit to the stored unit. Empty text gives null. */
export function createOptionalQuantitySchema(
  localization: Localization,
  options: QuantityFieldOptions,
): z.ZodType<number | null, string> {
  return z.string().transform((text, refinement) => {
    const result = parseQuantity(localization, options, text.trim());
    if ('value' in result) return result.value;
    refinement.addIssue({ code: 'custom', message: result.errorMessage });
    return z.NEVER;
  });
}

export function createRequiredQuantitySchema(
  localization: Localization,
  options: QuantityFieldOptions,
): z.ZodType<number, string> {
  return createOptionalQuantitySchema(localization, options).pipe(
    z.number(localization.t('validation.required')),
  );
}

function parseQuantity(
  localization: Localization,
  { quantity, range, storedValue = null }: QuantityFieldOptions,
  text: string,
): { value: number | null } | { errorMessage: string } {
  const { t, formatters } = localization;
  if (text === '') return { value: null };
  if (text === formatters.formatInput(quantity, storedValue)) return { value: storedValue };

  const { factor, symbol } = formatters.quantities[quantity];
  const numberText = text.toLowerCase().endsWith(symbol.toLowerCase())
    ? text.slice(0, text.length - symbol.length)
    : text;
  const result = parseDecimal(numberText, { min: range.min * factor, max: range.max * factor });
  switch (result.status) {
    case 'parsed':
      return { value: result.value / factor };
    case 'invalid':
      return { errorMessage: t('validation.notANumber') };
    case 'ambiguous':
      return {
        errorMessage: t('validation.ambiguousNumber', {
          decimalValue: formatters.formatNumber(result.decimalValue, 0, 3),
          groupedValue: formatters.formatNumber(result.groupedValue),
        }),
      };
    case 'outOfRange':
      return { errorMessage: describeRange(localization, { quantity, range }) };
  }
}

/** "Enter a value from 4 to 9 mm." The limits are rounded inwards, so that each is accepted. */
export function describeRange(
  { t, formatters }: Localization,
  { quantity, range }: QuantityFieldOptions,
): string {
  const { factor, maxDecimals } = formatters.quantities[quantity];
  const scale = factor * 10 ** maxDecimals;
  return t('validation.outOfRange', {
    min: formatters.formatValue(quantity, Math.ceil(range.min * scale) / scale),
    max: formatters.formatQuantity(quantity, Math.floor(range.max * scale) / scale),
  });
}
