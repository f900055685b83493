import { createTestLocalization } from '../../../test/create-test-localization';
import { PROJECTILE_WEIGHT_RANGE_GR } from '../model/limits';
import { UNIT_PRESETS } from '../model/settings';
import { createOptionalLabelSchema, createRequiredQuantitySchema } from './field-schemas';
import { createOptionalPressureSchema } from './pressure-schemas';

const metric = createTestLocalization(UNIT_PRESETS.metric);
const us = createTestLocalization(UNIT_PRESETS.us);
const weightSchema = createRequiredQuantitySchema(metric, {
  quantity: 'mass',
  range: PROJECTILE_WEIGHT_RANGE_GR,
});

test('keeps the stored value of a field that was not edited', () => {
  expect(createOptionalPressureSchema(us, 125).parse('1813')).toBe(125);
});

test.each(['3000', '3.000', '3,000', '3 000', '3000 PSI'])('converts %j psi to bar', (text) => {
  expect(createOptionalPressureSchema(us).parse(text)).toBeCloseTo(206.842, 3);
});

test('gives null for an empty optional field', () => {
  expect(createOptionalPressureSchema(us, 125).parse(' ')).toBeNull();
});

test('asks for a value in an empty required field', () => {
  expect(weightSchema.safeParse('').error!.issues[0]!.message).toBe('Fill this in.');
});

test("states the limits in the user's unit", () => {
  expect(weightSchema.safeParse('13').error!.issues[0]!.message).toBe(
    'Enter a value from 0.065 to 12.959\u00A0g.',
  );
});

test.each(['0.065', '12.959'])('accepts the stated limit %s', (text) => {
  expect(weightSchema.safeParse(text).success).toBe(true);
});

test('removes control characters and surrounding space from a label', () => {
  expect(createOptionalLabelSchema(metric).parse(' Win\u0000ter ')).toBe('Winter');
});

test('rejects a label of 61 characters', () => {
  expect(createOptionalLabelSchema(metric).safeParse('x'.repeat(61)).success).toBe(false);
});
