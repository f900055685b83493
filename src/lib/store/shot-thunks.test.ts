import {
  buildGun,
  buildShots,
  buildShotString,
  buildSweep,
  TEST_TIME_MS,
} from '../../../test/builders';
import { createTestStore } from '../../../test/create-test-store';
import { MAX_SHOTS_PER_STRING } from '../model/limits';
import type { ShotString } from '../model/shot-string';
import { getRecordKey } from '../storage/stored-format';
import { selectRecordingShotString, selectShotString, selectSweepSteps } from './log-selectors';
import { noticeDismissed, selectRecordingNotices, shotsMissed } from './recording-slice';
import { finishShotString, startShotString } from './shot-string-thunks';
import {
  addManualShot,
  correctManualShot,
  recordReading,
  toggleShotExclusion,
} from './shot-thunks';
import { flushWrites } from './storage-thunks';

const reading = { deviceId: 'fx', sequenceNumber: 1, velocityMps: 280, timestampMs: TEST_TIME_MS };
const sweep = buildSweep();
const maxShots = buildShots(Array(MAX_SHOTS_PER_STRING).fill(280));

async function createRecordingStore(overrides: Partial<ShotString> = {}) {
  const shotString = buildShotString({ status: 'recording', shots: [], ...overrides });
  const app = await createTestStore({
    guns: [buildGun()],
    sweeps: [sweep],
    shotStrings: [shotString, buildShotString()],
  });
  const getShots = () => selectShotString(app.store.getState(), shotString.id)!.shots;
  return { ...app, id: shotString.id, getShots };
}

describe('recordReading', () => {
  test('appends a shot with its device fields', async () => {
    const { store, getShots } = await createRecordingStore();
    store.dispatch(recordReading(reading));
    expect(getShots()).toEqual([{ ...reading, index: 1, source: 'device', excluded: false }]);
  });

  test('writes only the recording string, once', async () => {
    const { store, storage, id } = await createRecordingStore();
    store.dispatch(recordReading(reading));
    await store.dispatch(flushWrites());
    expect(storage.writeLog.map(({ key }) => key)).toEqual([getRecordKey('shotStrings', id)]);
  });

  test.each([
    [29.9, true],
    [30, false],
    [450, false],
    [450.1, true],
  ])('stores %d m/s with excluded = %s', async (velocityMps, excluded) => {
    const { store, getShots } = await createRecordingStore();
    store.dispatch(recordReading({ ...reading, velocityMps }));
    expect(getShots()).toMatchObject([{ velocityMps, excluded }]);
  });

  test('ignores a reading that an earlier string holds', async () => {
    const { store, id } = await createRecordingStore();
    store.dispatch(recordReading(reading));
    store.dispatch(finishShotString(id));
    store.dispatch(startShotString(buildShotString()));
    expect(store.dispatch(recordReading(reading))).toEqual({ status: 'duplicate' });
  });

  test.each([
    { deviceId: 'other' },
    { sequenceNumber: 2 },
    { timestampMs: 1 },
    { velocityMps: 281 },
  ])('records a reading that differs only in %j', async (difference) => {
    const { store, getShots } = await createRecordingStore();
    store.dispatch(recordReading(reading));
    store.dispatch(recordReading({ ...reading, ...difference }));
    expect(getShots()).toHaveLength(2);
  });

  test('reports the velocity of a reading while nothing is recording', async () => {
    const { store } = await createTestStore();
    expect(store.dispatch(recordReading(reading))).toEqual({ status: 'notRecording' });
    expect(selectRecordingNotices(store.getState()).unrecordedVelocityMps).toBe(280);
  });
});

describe('shot 1,001', () => {
  test('starts a new string with the same set-up', async () => {
    const { store, id } = await createRecordingStore({ shots: maxShots, hammerSetting: '4' });
    store.dispatch(addManualShot(281));

    const next = selectRecordingShotString(store.getState());
    expect(next).toMatchObject({ hammerSetting: '4', shots: [{ index: 1, velocityMps: 281 }] });
    expect(selectRecordingNotices(store.getState()).continuation).toEqual({
      fullShotStringId: id,
      shotStringId: next?.id,
    });
  });

  test('of a sweep step is kept without repeating the setting', async () => {
    const sweepStep = { sweepId: sweep.id, settingValue: 4 };
    const { store } = await createRecordingStore({ shots: maxShots, sweepStep });
    store.dispatch(addManualShot(281));

    expect(selectRecordingShotString(store.getState())?.shots).toHaveLength(1);
    expect(selectSweepSteps(store.getState(), sweep.id)).toMatchObject([{ status: 'finished' }]);
  });
});

describe('editing a shot', () => {
  test('toggles the exclusion of one shot and keeps it', async () => {
    const { store, id, getShots } = await createRecordingStore({ shots: buildShots([280, 283]) });
    store.dispatch(toggleShotExclusion(id, 2));
    expect(getShots()).toEqual(buildShots([280, 283], [2]));
  });

  test.each([
    ['includes a corrected implausible value', buildShots([2800], [1]), 280, false],
    ['excludes a correction that is implausible', buildShots([280]), 28, true],
    ['keeps an exclusion by the user', buildShots([280], [1]), 281, true],
  ])('%s', async (_name, shots, velocityMps, excluded) => {
    const { store, id, getShots } = await createRecordingStore({ shots });
    store.dispatch(correctManualShot(id, 1, velocityMps));
    expect(getShots()).toMatchObject([{ velocityMps, excluded }]);
  });

  test('refuses to correct a device reading', async () => {
    const { store, id } = await createRecordingStore();
    store.dispatch(recordReading(reading));
    expect(() => store.dispatch(correctManualShot(id, 1, 281))).toThrow('"device"');
  });
});

test('counts the shots missed since the notice was dismissed', async () => {
  const { store } = await createRecordingStore();
  store.dispatch(shotsMissed(5));
  store.dispatch(noticeDismissed('missedShotCount'));
  store.dispatch(shotsMissed(1));
  store.dispatch(shotsMissed(2));
  expect(selectRecordingNotices(store.getState()).missedShotCount).toBe(3);
});
