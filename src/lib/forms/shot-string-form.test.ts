import { buildGun, buildProjectile, buildShotString } from '../../../test/builders';
import { createSetupDraft } from './shot-string-form';

const gun = buildGun({ regulatorPressureBar: 125, fillPressureBar: 250 });
const lastSetup = buildShotString({ regulatorPressureBar: 110, startPressureBar: 200 });

describe('createSetupDraft', () => {
  it('takes the pressures of the gun for its first string', () => {
    expect(createSetupDraft(gun)).toEqual({
      projectile: null,
      hammerSetting: null,
      regulatorPressureBar: 125,
      startPressureBar: 250,
    });
  });

  it('prefers the last set-up to the gun', () => {
    expect(createSetupDraft(gun, lastSetup)).toMatchObject({
      regulatorPressureBar: 110,
      startPressureBar: 200,
    });
  });

  it('prefers the prefill to the last set-up', () => {
    const prefill = {
      projectile: buildProjectile({ name: 'Hades' }),
      hammerSetting: '4',
      regulatorPressureBar: null,
    };
    expect(createSetupDraft(gun, lastSetup, prefill)).toEqual({ ...prefill, startPressureBar: 200 });
  });
});
