import type { z } from 'zod';
import type { Localization } from '../i18n/localization';
import { PRESSURE_RANGE_BAR } from '../model/limits';
import type { ShotString } from '../model/shot-string';
import { createOptionalQuantitySchema } from './field-schemas';

type FillPressures = Pick<ShotString, 'startPressureBar' | 'endPressureBar'>;

export function createOptionalPressureSchema(
  localization: Localization,
  storedValue: number | null = null,
): z.ZodType<number | null, string> {
  const options = { quantity: 'pressure', range: PRESSURE_RANGE_BAR, storedValue } as const;
  return createOptionalQuantitySchema(localization, options);
}

/** A `superRefine` callback that rejects an end pressure above the start pressure. */
export function createFillPressuresCheck({
  t,
  formatters,
}: Localization): (pressures: FillPressures, refinement: z.RefinementCtx) => void {
  return ({ startPressureBar, endPressureBar }, refinement) => {
    if (startPressureBar === null || endPressureBar === null) return;
    if (endPressureBar <= startPressureBar) return;
    const pressure = formatters.formatQuantity('pressure', startPressureBar);
    const message = t('validation.endAboveStart', { pressure });
    refinement.addIssue({ code: 'custom', path: ['endPressureBar'], message });
  };
}
