import { z } from 'zod';
import { proposeNextSetting } from '../analysis/sweep-settings';
import type { Localization } from '../i18n/localization';
import { SETTING_QUANTITIES } from '../i18n/sweep-descriptions';
import { HAMMER_SETTING_RANGE, isInRange, PRESSURE_RANGE_BAR, type Range } from '../model/limits';
import type { ShotString } from '../model/shot-string';
import type { SweepParameter } from '../model/sweep';
import { hasLaterStep, type StepShotString } from '../store/sweep-steps';
import { createOptionalLabelSchema, createRequiredQuantitySchema } from './field-schemas';
import { createFillPressuresCheck, createOptionalPressureSchema } from './pressure-schemas';

export type ParsedStepForm = Pick<ShotString, 'label' | 'startPressureBar' | 'endPressureBar'> & {
  settingValue: number;
};
export type StepFormValues = Record<keyof ParsedStepForm, string>;

export interface StepFormOptions {
  parameter: SweepParameter;
  /** The step that is corrected, or the current step that the next one follows. */
  step: StepShotString;
  /** Every step of the sweep. */
  steps: readonly StepShotString[];
}

const SETTING_RANGES: Record<SweepParameter, Range> = {
  hammer: HAMMER_SETTING_RANGE,
  regulator: PRESSURE_RANGE_BAR,
};

/**
 * A setting that is displayed like an existing step's resolves to that step's stored value, so
 * that 1813 psi repeats a step recorded at 125 bar.
 */
export function createSettingSchema(
  localization: Localization,
  parameter: SweepParameter,
  steps: readonly StepShotString[] = [],
): z.ZodType<number, string> {
  const quantity = SETTING_QUANTITIES[parameter];
  const formatSetting = (value: number): string =>
    localization.formatters.formatValue(quantity, value);
  return createRequiredQuantitySchema(localization, {
    quantity,
    range: SETTING_RANGES[parameter],
  }).transform(
    (value) =>
      steps
        .map(({ sweepStep }) => sweepStep.settingValue)
        .find((storedValue) => formatSetting(storedValue) === formatSetting(value)) ?? value,
  );
}

function createFieldsSchema(
  localization: Localization,
  { parameter, step, steps }: StepFormOptions,
): z.ZodType<ParsedStepForm, StepFormValues> {
  return z.object({
    settingValue: createSettingSchema(localization, parameter, [step, ...steps]),
    label: createOptionalLabelSchema(localization),
    startPressureBar: createOptionalPressureSchema(localization, step.startPressureBar),
    endPressureBar: createOptionalPressureSchema(localization, step.endPressureBar),
  });
}

export function createStepFormSchema(
  localization: Localization,
  options: StepFormOptions,
): z.ZodType<ParsedStepForm, StepFormValues> {
  return createFieldsSchema(localization, options).superRefine(
    createFillPressuresCheck(localization),
  );
}

export function getStepFormValues(
  { formatters }: Localization,
  { parameter, step }: StepFormOptions,
): StepFormValues {
  return {
    settingValue: formatters.formatInput(
      SETTING_QUANTITIES[parameter],
      step.sweepStep.settingValue,
    ),
    label: step.label ?? '',
    startPressureBar: formatters.formatInput('pressure', step.startPressureBar),
    endPressureBar: formatters.formatInput('pressure', step.endPressureBar),
  };
}

/**
 * `endPressureBar` belongs to the current step and the other values to the next one. Without a
 * refill, the next step starts at the pressure where the current one ended, unless that is the
 * old end pressure of a reopened step.
 */
export function createNextStepFormSchema(
  localization: Localization,
  options: StepFormOptions,
): z.ZodType<ParsedStepForm, StepFormValues> {
  const checkPressures = createFillPressuresCheck(localization);
  const { step, steps } = options;
  const { startPressureBar } = step;
  const staleEndPressureBar = hasLaterStep(steps, step) ? step.endPressureBar : null;
  return createFieldsSchema(localization, options)
    .superRefine(({ endPressureBar }, refinement) =>
      checkPressures({ startPressureBar, endPressureBar }, refinement),
    )
    .transform((values) => ({
      ...values,
      startPressureBar:
        values.startPressureBar ??
        (values.endPressureBar === staleEndPressureBar ? null : values.endPressureBar),
    }));
}

export function getNextStepFormValues(
  { formatters }: Localization,
  { parameter, step, steps }: StepFormOptions,
): StepFormValues {
  const proposal = proposeNextSetting(
    [...steps]
      .sort((a, b) => a.createdAt - b.createdAt)
      .map(({ sweepStep }) => sweepStep.settingValue),
  );
  const isProposalValid = proposal !== null && isInRange(proposal, SETTING_RANGES[parameter]);
  return {
    settingValue: isProposalValid
      ? formatters.formatInput(SETTING_QUANTITIES[parameter], proposal)
      : '',
    label: '',
    startPressureBar: '',
    endPressureBar: formatters.formatInput('pressure', step.endPressureBar),
  };
}
