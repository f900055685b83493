import { buildCurve, findKnee } from '../src/lib/analysis/knee';
import { findPlateau } from '../src/lib/analysis/plateau';
import { MAX_LABEL_LENGTH } from '../src/lib/model/limits';
import { logSchema } from '../src/lib/model/log';
import { createLargeSampleLog, createSampleLog } from './sample-log';

describe.each([createSampleLog, createLargeSampleLog])('%p', (createLog) => {
  test('satisfies the log schema', () => {
    expect(logSchema.safeParse(createLog()).error).toBeUndefined();
  });

  test('repeats its ids, so that loading it twice adds no record', () => {
    expect(createLog().guns).toEqual(createLog().guns);
  });
});

describe('the large sample log', () => {
  const { guns, shotStrings } = createLargeSampleLog();

  test('has 50 guns and 1,000 strings', () => {
    expect([guns.length, shotStrings.length]).toEqual([50, 1000]);
  });

  test('has a name of the maximum length', () => {
    expect(guns[0]?.name).toHaveLength(MAX_LABEL_LENGTH);
  });

  test('has a 300-shot string', () => {
    expect(shotStrings.map(({ shots }) => shots.length)).toContain(300);
  });
});

describe('the sample log', () => {
  const { shotStrings, sweeps } = createSampleLog();

  test.each([
    ['hammer', 'found'],
    ['regulator', 'stillRising'],
  ])('has a %s sweep with the result %s', (parameter, status) => {
    const sweep = sweeps.find((candidate) => candidate.parameter === parameter)!;
    const steps = shotStrings
      .filter(({ sweepStep }) => sweepStep?.sweepId === sweep.id)
      .map(({ sweepStep, shots }) => ({
        settingValue: sweepStep!.settingValue,
        velocitiesMps: shots.map((shot) => shot.velocityMps),
      }));

    expect(findKnee(buildCurve(steps, sweep.settingOrder)).status).toBe(status);
  });

  test('has a full fill with one exclusion and a drop-off', () => {
    const { shots } = shotStrings.find(({ label }) => label === 'Full fill, 125 bar')!;

    expect(findPlateau(shots)).toMatchObject({ usableShotCount: 31, dropOffIndex: 33 });
  });
});
