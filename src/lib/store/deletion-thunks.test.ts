import {
  buildGun,
  buildShotString,
  buildSweep,
  buildSweepSteps,
  TEST_GUN_ID,
} from '../../../test/builders';
import {
  createStorageWithRecords,
  createTestStore,
  loadTestStore,
  restartTestStore,
} from '../../../test/create-test-store';
import { createMemoryStorage } from '../../../test/memory-storage';
import { getRecordKey } from '../storage/stored-format';
import {
  deleteGun,
  deleteShotString,
  deleteSweep,
  UNDO_TIMEOUT_MS,
  undoDeletion,
} from './deletion-thunks';
import { selectRecordingShotString, selectShotString, selectSweepSteps } from './log-selectors';
import { startShotString } from './shot-string-thunks';
import { flushWrites } from './storage-thunks';

const shotString = buildShotString();
const sweep = buildSweep();
const records = {
  guns: [buildGun()],
  sweeps: [sweep],
  shotStrings: [shotString, ...buildSweepSteps(sweep, [250, 260])],
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a deleted string', () => {
  test('is hidden immediately', async () => {
    const { store } = await createTestStore(records);
    store.dispatch(deleteShotString(shotString.id));
    expect(selectShotString(store.getState(), shotString.id)).toBeUndefined();
  });

  test('stays restored after an Undo within 5 s', async () => {
    const { store } = await createTestStore(records);
    const deletion = store.dispatch(deleteShotString(shotString.id));
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS - 1);
    store.dispatch(undoDeletion(deletion));
    await jest.runAllTimersAsync();
    expect(selectShotString(store.getState(), shotString.id)?.shots).toEqual(shotString.shots);
  });

  test('cannot be restored after 5 s', async () => {
    const { store } = await createTestStore(records);
    const deletion = store.dispatch(deleteShotString(shotString.id));
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS);
    expect(store.dispatch(undoDeletion(deletion))).toBe(false);
  });

  test('gets a new timeout when it is deleted again', async () => {
    const { store, clock } = await createTestStore(records);
    store.dispatch(undoDeletion(store.dispatch(deleteShotString(shotString.id))));
    await jest.advanceTimersByTimeAsync(3000);
    clock.nowMs += 3000;
    const deletion = store.dispatch(deleteShotString(shotString.id));
    await jest.advanceTimersByTimeAsync(3000);
    expect(store.dispatch(undoDeletion(deletion))).toBe(true);
  });

  test('has its tombstone stored before its key is removed', async () => {
    const { store, storage } = await createTestStore(records);
    store.dispatch(deleteShotString(shotString.id));
    await jest.runAllTimersAsync();
    expect(storage.writeLog.slice(1)).toEqual([
      {
        key: getRecordKey('tombstones', shotString.id),
        value: expect.stringContaining('shotString'),
      },
      { key: getRecordKey('shotStrings', shotString.id), value: null },
    ]);
  });

  test('is purged at the next launch', async () => {
    const app = await createTestStore(records);
    app.store.dispatch(deleteShotString(shotString.id));
    const { log } = (await restartTestStore(app)).store.getState();
    expect(log.shotStrings[shotString.id]).toBeUndefined();
    expect(Object.keys(log.tombstones)).toEqual([shotString.id]);
  });

  test('returns finished when another string has started recording', async () => {
    const recording = buildShotString({ status: 'recording' });
    const { store } = await createTestStore({ guns: [buildGun()], shotStrings: [recording] });
    const deletion = store.dispatch(deleteShotString(recording.id));
    const nextId = store.dispatch(startShotString(buildShotString()));
    store.dispatch(undoDeletion(deletion));

    expect(selectShotString(store.getState(), recording.id)?.status).toBe('finished');
    expect(selectRecordingShotString(store.getState())?.id).toBe(nextId);
  });
});

describe('a deleted sweep', () => {
  test('is purged with its steps only', async () => {
    const { store } = await createTestStore(records);
    store.dispatch(deleteSweep(sweep.id));
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS);
    expect(store.getState().log.sweeps).toEqual({});
    expect(Object.keys(store.getState().log.shotStrings)).toEqual([shotString.id]);
  });

  test('returns with its steps on Undo', async () => {
    const { store } = await createTestStore(records);
    store.dispatch(undoDeletion(store.dispatch(deleteSweep(sweep.id))));
    expect(selectSweepSteps(store.getState(), sweep.id)).toHaveLength(2);
  });
});

test('completes a gun deletion that was interrupted after any write', async () => {
  const { store, storage } = await createTestStore(records);
  store.dispatch(deleteGun(TEST_GUN_ID));
  await store.dispatch(flushWrites());
  expect(storage.writeLog).toHaveLength(11);

  const interruptedStorage = createStorageWithRecords(records);
  for (const { key, value } of storage.writeLog) {
    if (value === null) await interruptedStorage.removeItem(key);
    else await interruptedStorage.setItem(key, value);
    const restarted = await loadTestStore(createMemoryStorage(interruptedStorage.entries));
    expect(restarted.store.getState().log).toEqual({
      ...store.getState().log,
      guns: {},
      sweeps: {},
      shotStrings: {},
    });
  }
});
