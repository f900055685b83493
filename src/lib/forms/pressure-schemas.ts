import type { z } from 'zod';
import type { Localization } from '../i18n/localization';
import type { Gun } from '../model/gun';
import { PRESSURE_RANGE_BAR } from '../model/limits';
import type { ShotString } from '../model/shot-string';
import { createOptionalQuantitySchema } from './field-schemas';

type FillPressures = Pick<ShotString, 'startPressureBar' | 'endPressureBar'>;
type GunPressures = Pick<Gun, 'regulatorPressureBar' | 'fillPressureBar'>;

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

/** A `superRefine` callback that rejects a regulator pressure above the fill pressure. */
export function createRegulatorPressureCheck({
  t,
  formatters,
}: Localization): (pressures: GunPressures, refinement: z.RefinementCtx) => void {
  return ({ regulatorPressureBar, fillPressureBar }, refinement) => {
    if (regulatorPressureBar === null || fillPressureBar === null) return;
    if (regulatorPressureBar <= fillPressureBar) return;
    const pressure = formatters.formatQuantity('pressure', fillPressureBar);
    const message = t('validation.regulatorAboveFill', { pressure });
    refinement.addIssue({ code: 'custom', path: ['regulatorPressureBar'], message });
  };
}
