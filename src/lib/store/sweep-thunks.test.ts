import { buildGun, buildProjectile, buildShotString, buildSweep } from '../../../test/builders';
import { createTestStore } from '../../../test/create-test-store';
import { MAX_STEPS_PER_SWEEP } from '../model/limits';
import type { Sweep } from '../model/sweep';
import { convertFromUnit } from '../units/conversion';
import { deleteShotString, undoDeletion } from './deletion-thunks';
import { selectRecordingShotString, selectSweep, selectSweepSteps } from './log-selectors';
import { startShotString } from './shot-string-thunks';
import { addManualShot } from './shot-thunks';
import {
  continueSweep,
  finishSweep,
  reopenSweepStep,
  startNextStep,
  startSweep,
  updateSweep,
  updateSweepStep,
} from './sweep-thunks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Fires one shot at each setting, and leaves the last step recording. */
async function recordSweep(settingValues: number[], setup: Partial<Sweep> = {}) {
  const { store } = await createTestStore({ guns: [buildGun()] });
  const sweepId = store.dispatch(
    startSweep(buildSweep(setup), { settingValue: settingValues[0]! }),
  )!;
  store.dispatch(addManualShot(250));
  for (const settingValue of settingValues.slice(1)) {
    store.dispatch(startNextStep(sweepId, { settingValue }));
    store.dispatch(addManualShot(250));
  }
  const getSteps = () => selectSweepSteps(store.getState(), sweepId);
  return {
    store,
    sweepId,
    getSteps,
    getSettings: () => getSteps().map(({ sweepStep }) => sweepStep.settingValue),
    getCurrentSetting: () => selectRecordingShotString(store.getState())?.sweepStep?.settingValue,
  };
}

test.each([
  [
    { parameter: 'hammer', regulatorPressureBar: 120 },
    { hammerSetting: '95.5', regulatorPressureBar: 120 },
  ],
  [
    { parameter: 'regulator', hammerSetting: 'C' },
    { hammerSetting: 'C', regulatorPressureBar: 95.5 },
  ],
] as const)('gives a step both settings in a sweep with %j', async (setup, expected) => {
  const { getSteps } = await recordSweep([95.5], setup);
  expect(getSteps()).toMatchObject([expected]);
});

test('lists the steps in setting order', async () => {
  const { getSettings } = await recordSweep([2, 3, 1], { settingOrder: 'descending' });
  expect(getSettings()).toEqual([3, 2, 1]);
});

describe('startNextStep', () => {
  test('returns the existing step for a psi setting that differs by conversion residue', async () => {
    const { store, sweepId, getSteps } = await recordSweep([convertFromUnit(1700, 'psi')], {
      parameter: 'regulator',
    });
    const settingValue = convertFromUnit(1700, 'psi') + 1e-12;
    expect(store.dispatch(startNextStep(sweepId, { settingValue }))).toEqual({
      status: 'repeatedSetting',
      existingStepId: getSteps()[0]!.id,
    });
  });

  test('drops an empty current step', async () => {
    const { store, sweepId, getSettings } = await recordSweep([1]);
    store.dispatch(startNextStep(sweepId, { settingValue: 2 }));
    store.dispatch(startNextStep(sweepId, { settingValue: 3 }));
    expect(getSettings()).toEqual([1, 3]);
  });

  test('refuses step 51', async () => {
    const { store, sweepId, getSteps } = await recordSweep([...Array(MAX_STEPS_PER_SWEEP).keys()]);
    expect(store.dispatch(startNextStep(sweepId, { settingValue: 99 })).status).toBe(
      'stepLimitReached',
    );
    expect(getSteps()).toHaveLength(MAX_STEPS_PER_SWEEP);
  });
});

test('adds shots to a reopened step', async () => {
  const { store, getSteps } = await recordSweep([1, 2]);
  store.dispatch(reopenSweepStep(getSteps()[0]!.id));
  store.dispatch(addManualShot(251));
  expect(getSteps().map(({ shots, status }) => [shots.length, status])).toEqual([
    [2, 'recording'],
    [1, 'finished'],
  ]);
});

describe('corrections', () => {
  test("changes a step's setting, label and pressures", async () => {
    const { store, getSteps } = await recordSweep([1]);
    const details = { label: 'MAX', startPressureBar: 200, endPressureBar: 190 };
    store.dispatch(updateSweepStep(getSteps()[0]!.id, { ...details, settingValue: 7 }));
    expect(getSteps()).toMatchObject([
      { ...details, hammerSetting: '7', sweepStep: { settingValue: 7 } },
    ]);
  });

  test("refuses another step's setting", async () => {
    const { store, getSteps } = await recordSweep([1, 2]);
    const [first, second] = getSteps();
    expect(store.dispatch(updateSweepStep(first!.id, { settingValue: 2 }))).toEqual({
      status: 'repeatedSetting',
      existingStepId: second!.id,
    });
  });

  test("applies a sweep's projectile and fixed value to every step", async () => {
    const { store, sweepId, getSteps } = await recordSweep([1, 2]);
    const details = { projectile: buildProjectile({ weightGr: 15.89 }), regulatorPressureBar: 110 };
    store.dispatch(updateSweep(sweepId, details));
    expect(getSteps()).toMatchObject([details, details]);
  });

  test('renames a sweep without editing its steps', async () => {
    const { store, sweepId } = await recordSweep([1, 2]);
    const { shotStrings } = store.getState().log;
    store.dispatch(updateSweep(sweepId, { label: 'Winter' }));
    expect(selectSweep(store.getState(), sweepId)?.label).toBe('Winter');
    expect(store.getState().log.shotStrings).toBe(shotStrings);
  });
});

describe('finishing', () => {
  test('drops an empty last step', async () => {
    const { store, sweepId, getSteps } = await recordSweep([1]);
    store.dispatch(startNextStep(sweepId, { settingValue: 2 }));
    expect(store.dispatch(finishSweep(sweepId))).toBe('finished');
    expect(getSteps()).toMatchObject([{ status: 'finished' }]);
  });

  test('discards a sweep with no shots', async () => {
    const { store } = await createTestStore({ guns: [buildGun()] });
    const sweepId = store.dispatch(startSweep(buildSweep(), { settingValue: 1 }))!;
    expect(store.dispatch(finishSweep(sweepId))).toBe('discarded');
    expect(store.getState().log.sweeps).toEqual({});
  });

  test('continues a finished sweep at the step fired last', async () => {
    const { store, sweepId, getCurrentSetting } = await recordSweep([1, 3, 2]);
    store.dispatch(finishSweep(sweepId));
    store.dispatch(continueSweep(sweepId));
    expect(getCurrentSetting()).toBe(2);
  });

  test('refuses to continue a sweep while a string is recording', async () => {
    const { store, sweepId } = await recordSweep([1]);
    store.dispatch(finishSweep(sweepId));
    store.dispatch(startShotString(buildShotString()));
    expect(store.dispatch(continueSweep(sweepId))).toBe('otherRecording');
  });
});

describe('deleting a step', () => {
  test('reopens the previous step when the current one is deleted', async () => {
    const { store, getSteps, getCurrentSetting } = await recordSweep([1, 2, 3]);
    store.dispatch(deleteShotString(getSteps()[2]!.id));
    expect(getCurrentSetting()).toBe(2);
  });

  test('makes a restored current step the only recording one', async () => {
    const { store, getSteps } = await recordSweep([1, 2]);
    store.dispatch(undoDeletion(store.dispatch(deleteShotString(getSteps()[1]!.id))));
    expect(getSteps().map(({ status }) => status)).toEqual(['finished', 'recording']);
  });

  test('deletes the sweep with its only step', async () => {
    const { store, sweepId, getSteps } = await recordSweep([1]);
    store.dispatch(deleteShotString(getSteps()[0]!.id));
    expect(selectSweep(store.getState(), sweepId)).toBeUndefined();
  });

  test('restores a step as a separate string when its setting has been reused', async () => {
    const { store, sweepId, getSteps } = await recordSweep([1, 2]);
    const deletion = store.dispatch(deleteShotString(getSteps()[0]!.id));
    store.dispatch(startNextStep(sweepId, { settingValue: 1 }));
    store.dispatch(undoDeletion(deletion));
    expect(store.getState().log.shotStrings[deletion.id]).toMatchObject({
      deletedAt: null,
      sweepStep: null,
    });
  });
});
