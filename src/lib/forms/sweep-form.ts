import { z } from 'zod';
import type { Localization } from '../i18n/localization';
import { isInRange, SHOTS_PER_STEP_RANGE } from '../model/limits';
import type { Projectile } from '../model/projectile';
import { type SettingOrder, type Sweep, type SweepParameter, sweepSchema } from '../model/sweep';
import { createOptionalPressureSchema } from './pressure-schemas';
import { createSetupFormSchema } from './shot-string-form';
import { createSettingSchema } from './sweep-step-form';

export type SweepFormValues = Pick<
  Sweep,
  'projectile' | 'settingOrder' | 'hammerSetting' | 'regulatorPressureBar' | 'shotsPerStep'
>;
export type SweepFormDefaults = Omit<SweepFormValues, 'projectile'> & {
  projectile: Projectile | null;
};

export type SweepFormInput = {
  projectile: Projectile | null;
  settingOrder: SettingOrder;
  hammerSetting: string;
  regulatorPressureBar: string;
  shotsPerStep: string;
};

type SweepSetupValues = SweepFormValues & { settingValue: number; startPressureBar: number | null };
type SweepSetupInput = SweepFormInput & { settingValue: string; startPressureBar: string };

type FieldSchemas = {
  [Name in keyof SweepFormValues]: z.ZodType<SweepFormValues[Name], SweepFormInput[Name]>;
};

/** The fields that do not apply to `parameter` are hidden, so their text is ignored. */
function createFieldSchemas(
  localization: Localization,
  parameter: SweepParameter,
  defaults: SweepFormDefaults,
): FieldSchemas {
  const { t } = localization;
  const isHammerSweep = parameter === 'hammer';
  const { shape } = createSetupFormSchema(localization, { ...defaults, startPressureBar: null });
  const ignoredSchema = z.string().transform(() => null);
  return {
    projectile: shape.projectile,
    settingOrder: sweepSchema.shape.settingOrder.transform((order) =>
      isHammerSweep ? order : 'ascending',
    ),
    hammerSetting: isHammerSweep ? ignoredSchema : shape.hammerSetting,
    regulatorPressureBar: isHammerSweep ? shape.regulatorPressureBar : ignoredSchema,
    shotsPerStep: z
      .string()
      .transform(Number)
      .refine(
        (count) => Number.isInteger(count) && isInRange(count, SHOTS_PER_STEP_RANGE),
        t('sweepSetup.shotsPerStepError', { ...SHOTS_PER_STEP_RANGE }),
      ),
  };
}

export function createSweepEditorSchema(
  localization: Localization,
  sweep: Sweep,
): z.ZodType<SweepFormValues, SweepFormInput> {
  return z.object(createFieldSchemas(localization, sweep.parameter, sweep));
}

export function createSweepSetupSchema(
  localization: Localization,
  parameter: SweepParameter,
  defaults: SweepFormDefaults,
): z.ZodType<SweepSetupValues, SweepSetupInput> {
  return z.object({
    ...createFieldSchemas(localization, parameter, defaults),
    settingValue: createSettingSchema(localization, parameter),
    startPressureBar: createOptionalPressureSchema(localization),
  });
}

export function getSweepInput(
  { formatters }: Localization,
  defaults: SweepFormDefaults,
): SweepFormInput {
  return {
    projectile: defaults.projectile,
    settingOrder: defaults.settingOrder,
    hammerSetting: defaults.hammerSetting ?? '',
    regulatorPressureBar: formatters.formatInput('pressure', defaults.regulatorPressureBar),
    shotsPerStep: String(defaults.shotsPerStep),
  };
}
