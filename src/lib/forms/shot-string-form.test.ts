import { buildGun, buildProjectile, buildShotString } from '../../../test/builders';
import { createTestLocalization } from '../../../test/create-test-localization';
import { UNIT_PRESETS } from '../model/settings';
import { createSetupDraft, createSetupFormSchema, getSetupFormValues } from './shot-string-form';

const gun = buildGun({ regulatorPressureBar: 125, fillPressureBar: 250 });
const lastSetup = buildShotString({ regulatorPressureBar: 110, startPressureBar: 200 });

describe('createSetupDraft', () => {
  test('takes the pressures of the gun for its first string', () => {
    expect(createSetupDraft(gun)).toEqual({
      projectile: null,
      hammerSetting: null,
      regulatorPressureBar: 125,
      startPressureBar: 250,
    });
  });

  test('prefers the last set-up to the gun', () => {
    expect(createSetupDraft(gun, lastSetup)).toMatchObject({
      regulatorPressureBar: 110,
      startPressureBar: 200,
    });
  });

  test('prefers the prefill to the last set-up', () => {
    const prefill = {
      projectile: buildProjectile({ name: 'Hades' }),
      hammerSetting: '4',
      regulatorPressureBar: null,
    };
    expect(createSetupDraft(gun, lastSetup, prefill)).toEqual({
      ...prefill,
      startPressureBar: 200,
    });
  });
});

describe('the set-up form in German', () => {
  const localization = createTestLocalization(UNIT_PRESETS.us, 'de');
  const { formatters } = localization;
  const draft = buildShotString({ hammerSetting: '3.25' });
  const values = getSetupFormValues(formatters, draft);

  test('shows a numeric hammer setting with a decimal comma', () => {
    expect(values.hammerSetting).toBe('3,25');
  });

  test('keeps the stored text of an unedited hammer setting', () => {
    const schema = createSetupFormSchema(localization, draft);
    expect(schema.parse(values).hammerSetting).toBe('3.25');
  });
});
