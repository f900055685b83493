import {
  buildGun,
  buildShotString,
  buildSweep,
  buildSweepSteps,
  TEST_GUN_ID,
  TEST_TIME_MS,
} from '../../../test/builders';
import {
  createStorageWithRecords,
  createTestStore,
  loadTestStore,
  restartTestStore,
} from '../../../test/create-test-store';
import storageV1 from '../../../test/fixtures/storage-v1.json';
import { createMemoryStorage } from '../../../test/memory-storage';
import { FORMAT_VERSION, getRecordKey, getSliceKey } from '../storage/stored-format';
import { WRITE_RETRY_DELAY_MS } from '../storage/write-queue';
import { selectRackRows } from './gun-selectors';
import { addGun, updateGun } from './gun-thunks';
import { selectGuns, selectLog, selectRecordingShotString } from './log-selectors';
import { deviceConnected, selectLastPairedDevice } from './paired-devices-slice';
import { selectSettings, themeChanged, unitsChanged } from './settings-slice';
import { addManualShot } from './shot-thunks';
import {
  selectHasWriteFailed,
  selectLoadStatus,
  selectPendingWriteCount,
  selectUnreadableRecordCount,
} from './storage-slice';
import { flushWrites, loadStorage } from './storage-thunks';

const GUN_KEY = getRecordKey('guns', TEST_GUN_ID);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('loading', () => {
  test('reads every value of format version 1', async () => {
    const entries = Object.entries(storageV1).map(([key, value]): [string, string] => [
      key,
      JSON.stringify(value),
    ]);
    const { store } = await loadTestStore(createMemoryStorage(entries));

    const state = store.getState();
    expect(state).toMatchObject({
      settings: { language: 'fi' },
      account: { status: 'signedIn', isSharingEnabled: true },
      storage: { unreadableRecordCount: 0 },
    });
    expect(Object.values(state.log).map((records) => Object.keys(records).length)).toEqual([
      1, 1, 1, 1, 2, 1,
    ]);
    expect(selectLastPairedDevice(state)?.model).toBe('FX Pocket Pro');
  });

  test('writes nothing when the log is consistent', async () => {
    const { storage } = await createTestStore({
      guns: [buildGun()],
      shotStrings: [buildShotString()],
    });
    await jest.runAllTimersAsync();
    expect(storage.writeLog).toEqual([]);
  });

  test('resumes a string with every shot after a restart', async () => {
    const shotString = buildShotString({ status: 'recording', shots: [] });
    const app = await createTestStore({ guns: [buildGun()], shotStrings: [shotString] });
    for (const velocityMps of [280, 281, 282]) app.store.dispatch(addManualShot(velocityMps));

    const { store } = await restartTestStore(app);

    const shots = selectRecordingShotString(store.getState())?.shots;
    expect(shots?.map((shot) => shot.velocityMps)).toEqual([280, 281, 282]);
  });

  test('keeps the latest of two recording strings after an interrupted change', async () => {
    const empty = buildShotString({ status: 'recording', shots: [] });
    const latest = buildShotString({ status: 'recording', updatedAt: TEST_TIME_MS + 1 });
    const { store } = await createTestStore({ guns: [buildGun()], shotStrings: [empty, latest] });
    expect(store.getState().log.shotStrings).toEqual({ [latest.id]: latest });
  });

  test('writes nothing during a slow read', async () => {
    const storage = createStorageWithRecords({ guns: [buildGun()] });
    storage.readDelayMs = 60_000;
    const loading = loadTestStore(storage);
    await jest.runAllTimersAsync();
    const { store } = await loading;

    expect(selectGuns(store.getState())).toHaveLength(1);
    expect(storage.writeLog).toEqual([]);
  });

  test('refuses a newer format without writing', async () => {
    const storage = createStorageWithRecords({ shotStrings: [buildShotString({ deletedAt: 1 })] });
    storage.entries.set(GUN_KEY, JSON.stringify({ version: FORMAT_VERSION + 1 }));
    const { store } = await loadTestStore(storage);
    await jest.runAllTimersAsync();

    expect(selectLoadStatus(store.getState())).toBe('newerFormat');
    expect(storage.writeLog).toEqual([]);
  });
});

describe('after a failed read', () => {
  function loadWithFailure() {
    const storage = createStorageWithRecords({ guns: [buildGun()] });
    storage.shouldFailReads = true;
    return loadTestStore(storage);
  }

  test('reports the failure', async () => {
    const { store } = await loadWithFailure();
    expect(selectLoadStatus(store.getState())).toBe('readFailed');
  });

  test('stores no change of the settings', async () => {
    const { store, storage } = await loadWithFailure();
    store.dispatch(themeChanged('dark'));
    await jest.runAllTimersAsync();
    expect(storage.writeLog).toEqual([]);
  });

  test('refuses a change of the log', async () => {
    const { store } = await loadWithFailure();
    expect(() => store.dispatch(addGun(buildGun()))).toThrow('readFailed');
  });

  test('loads the log on Retry', async () => {
    const { store, storage } = await loadWithFailure();
    storage.shouldFailReads = false;
    await store.dispatch(loadStorage());
    expect(selectGuns(store.getState())).toHaveLength(1);
  });
});

describe('an unreadable value', () => {
  const sweep = buildSweep();
  const records = {
    guns: [buildGun()],
    sweeps: [sweep],
    shotStrings: [buildShotString(), ...buildSweepSteps(sweep, [250])],
  };

  test.each([
    ['gun', GUN_KEY, 0],
    ['sweep', getRecordKey('sweeps', sweep.id), 1],
    ['string', getRecordKey('shotStrings', records.shotStrings[0]!.id), 1],
    ['settings slice', getSliceKey('settings'), 2],
  ])('is reported and left untouched when it is a %s', async (_name, key, visibleCount) => {
    const storage = createStorageWithRecords(records);
    storage.entries.set(key, '{"version":1,"data":{"id"');
    const { store } = await loadTestStore(storage);
    await jest.runAllTimersAsync();

    expect(selectUnreadableRecordCount(store.getState())).toBe(1);
    expect(selectLog(store.getState()).shotStrings).toHaveLength(visibleCount);
    expect(() => selectRackRows(store.getState())).not.toThrow();
    expect(storage.writeLog).toEqual([]);
  });

  test('includes valid JSON that violates the schema', async () => {
    const { store } = await loadTestStore(
      createMemoryStorage([[GUN_KEY, '{"version":1,"data":{}}']]),
    );
    expect(selectUnreadableRecordCount(store.getState())).toBe(1);
  });
});

describe('writing', () => {
  async function renameGunWithFailure() {
    const app = await createTestStore({ guns: [buildGun()] });
    app.storage.shouldFailWrites = true;
    app.store.dispatch(updateGun(TEST_GUN_ID, { name: 'Renamed' }));
    await jest.advanceTimersByTimeAsync(0);
    return app;
  }

  test('reports a failed write', async () => {
    const { store } = await renameGunWithFailure();
    expect(selectHasWriteFailed(store.getState())).toBe(true);
    expect(await store.dispatch(flushWrites())).toBe(false);
  });

  test('retries a failed write automatically', async () => {
    const { store, storage } = await renameGunWithFailure();
    storage.shouldFailWrites = false;
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(storage.entries.get(GUN_KEY)).toContain('Renamed');
    expect(selectHasWriteFailed(store.getState())).toBe(false);
  });

  test('retries a failed write on request', async () => {
    const { store, storage } = await renameGunWithFailure();
    storage.shouldFailWrites = false;
    expect(await store.dispatch(flushWrites())).toBe(true);
    expect(storage.entries.get(GUN_KEY)).toContain('Renamed');
  });

  test('retries a failed write of the settings', async () => {
    const { store, storage } = await createTestStore();
    storage.shouldFailWrites = true;
    store.dispatch(themeChanged('dark'));
    await jest.advanceTimersByTimeAsync(100);
    storage.shouldFailWrites = false;
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
    expect(storage.entries.get(getSliceKey('settings'))).toContain('dark');
  });

  test('does not grow the queue with each edit of one record while writes fail', async () => {
    const { store } = await renameGunWithFailure();
    for (const name of ['A', 'B', 'C']) store.dispatch(updateGun(TEST_GUN_ID, { name }));
    expect(selectPendingWriteCount(store.getState())).toBe(2);
  });

  test('stores an edit that is made during the retry of a failed write', async () => {
    const { store, storage } = await renameGunWithFailure();
    Object.assign(storage, { shouldFailWrites: false, writeDelayMs: 10 });
    for (const name of ['First', 'Second']) store.dispatch(updateGun(TEST_GUN_ID, { name }));
    await jest.runAllTimersAsync();
    expect(storage.entries.get(GUN_KEY)).toContain('Second');
  });

  test('counts down the pending writes', async () => {
    const { store, storage } = await createTestStore({ guns: [buildGun()] });
    storage.writeDelayMs = 10;
    for (const name of ['A', 'B', 'C']) store.dispatch(updateGun(TEST_GUN_ID, { name }));
    await jest.advanceTimersByTimeAsync(10);
    expect(selectPendingWriteCount(store.getState())).toBe(2);
  });

  test('keeps the order of writes when the first is slower', async () => {
    const { store, storage } = await createTestStore({ guns: [buildGun()] });
    storage.writeDelayMs = 100;
    store.dispatch(updateGun(TEST_GUN_ID, { name: 'First' }));
    storage.writeDelayMs = 0;
    store.dispatch(updateGun(TEST_GUN_ID, { name: 'Second' }));
    await jest.runAllTimersAsync();
    expect(storage.entries.get(GUN_KEY)).toContain('Second');
  });

  test('keeps the settings after a restart', async () => {
    const app = await createTestStore();
    app.store.dispatch(unitsChanged({ velocity: 'fps' }));
    const { store } = await restartTestStore(app);
    expect(selectSettings(store.getState()).units).toMatchObject({
      velocity: 'fps',
      pressure: 'bar',
    });
  });

  test('remembers the last connected device after a restart', async () => {
    const app = await createTestStore();
    const device = { name: 'FX', model: 'FX Pocket Pro', lastConnectedAt: TEST_TIME_MS };
    for (const id of ['a', 'b', 'a']) app.store.dispatch(deviceConnected({ ...device, id }));
    const { store } = await restartTestStore(app);
    expect(store.getState().pairedDevices.devices.map(({ id }) => id)).toEqual(['a', 'b']);
  });
});
