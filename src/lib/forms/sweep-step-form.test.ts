import { buildShotString } from '../../../test/builders';
import { createTestLocalization } from '../../../test/create-test-localization';
import { UNIT_PRESETS } from '../model/settings';
import type { StepShotString } from '../store/sweep-steps';
import {
  createNextStepFormSchema,
  createSettingSchema,
  getNextStepFormValues,
} from './sweep-step-form';

const localization = createTestLocalization(UNIT_PRESETS.us);
const EMPTY_INPUT = { settingValue: '2000', label: '', startPressureBar: '', endPressureBar: '' };

/** A regulator sweep whose steps were fired in the order of `pressuresBar`. */
function buildOptions(pressuresBar: number[]) {
  const steps = pressuresBar.map((settingValue, index): StepShotString => ({
    ...buildShotString({ createdAt: index, startPressureBar: 200 }),
    sweepStep: { sweepId: 'sweep', settingValue },
  }));
  return { parameter: 'regulator', steps, step: steps.at(-1)! } as const;
}

test('resolves a rounded pressure to the step that is displayed with it', () => {
  const schema = createSettingSchema(localization, 'regulator', buildOptions([125]).steps);

  expect(schema.parse('1813')).toBe(125);
});

test('proposes the next setting in the pressure unit', () => {
  expect(getNextStepFormValues(localization, buildOptions([120, 110])).settingValue).toBe('1450');
});

test('proposes no setting outside the pressure range', () => {
  expect(getNextStepFormValues(localization, buildOptions([60, 30])).settingValue).toBe('');
});

test('rejects an end pressure above the start pressure of the current step', () => {
  const schema = createNextStepFormSchema(localization, buildOptions([125]));

  const result = schema.safeParse({ ...EMPTY_INPUT, endPressureBar: '3000' });

  expect(result.error?.issues).toMatchObject([{ path: ['endPressureBar'] }]);
});

test('starts the next step at the pressure of a refill', () => {
  const schema = createNextStepFormSchema(localization, buildOptions([125]));

  const values = schema.parse({ ...EMPTY_INPUT, endPressureBar: '2500', startPressureBar: '3626' });

  expect(values.startPressureBar).toBeCloseTo(250, 1);
});
