import { z } from 'zod';
import type { Localization } from '../i18n/localization';
import { isInRange, SHOTS_PER_STEP_RANGE } from '../model/limits';
import type { Projectile } from '../model/projectile';
import { type SettingOrder, type Sweep, type SweepParameter, sweepSchema } from '../model/sweep';
import { createOptionalPressureSchema } from './pressure-schemas';
import { createSetupFormSchema } from './shot-string-form';
import { createSettingSchema } from './sweep-step-form';

export type ParsedSweepForm = Pick<
  Sweep,
  'projectile' | 'settingOrder' | 'hammerSetting' | 'regulatorPressureBar' | 'shotsPerStep'
>;
export type SweepFormDefaults = Omit<ParsedSweepForm, 'projectile'> & {
  projectile: Projectile | null;
};

export type SweepFormValues = {
  projectile: Projectile | null;
  settingOrder: SettingOrder;
  hammerSetting: string;
  regulatorPressureBar: string;
  shotsPerStep: string;
};

type ParsedSweepSetupForm = ParsedSweepForm & {
  settingValue: number;
  startPressureBar: number | null;
};
type SweepSetupFormValues = SweepFormValues & { settingValue: string; startPressureBar: string };

type FieldSchemas = {
  [Name in keyof ParsedSweepForm]: z.ZodType<ParsedSweepForm[Name], SweepFormValues[Name]>;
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

export function createSweepEditorFormSchema(
  localization: Localization,
  sweep: Sweep,
): z.ZodType<ParsedSweepForm, SweepFormValues> {
  return z.object(createFieldSchemas(localization, sweep.parameter, sweep));
}

export function createSweepSetupFormSchema(
  localization: Localization,
  parameter: SweepParameter,
  defaults: SweepFormDefaults,
): z.ZodType<ParsedSweepSetupForm, SweepSetupFormValues> {
  return z.object({
    ...createFieldSchemas(localization, parameter, defaults),
    settingValue: createSettingSchema(localization, parameter),
    startPressureBar: createOptionalPressureSchema(localization),
  });
}

export function getSweepFormValues(
  { formatters }: Localization,
  defaults: SweepFormDefaults,
): SweepFormValues {
  return {
    projectile: defaults.projectile,
    settingOrder: defaults.settingOrder,
    hammerSetting: defaults.hammerSetting ?? '',
    regulatorPressureBar: formatters.formatInput('pressure', defaults.regulatorPressureBar),
    shotsPerStep: String(defaults.shotsPerStep),
  };
}
