import { z } from 'zod';
import type { Localization } from '../i18n/localization';
import { createFillPressuresCheck, createOptionalPressureSchema } from './pressure-schemas';

export function createFinishFormSchema(
  localization: Localization,
  startPressureBar: number | null,
): z.ZodType<{ endPressureBar: number | null }, { endPressureBar: string }> {
  return z
    .object({ endPressureBar: createOptionalPressureSchema(localization) })
    .transform((values) => ({ ...values, startPressureBar }))
    .superRefine(createFillPressuresCheck(localization));
}
