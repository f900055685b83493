import {
  buildGun,
  buildShots,
  buildShotString,
  buildSweep,
  buildSweepSteps,
  buildUserProjectile,
  TEST_GUN_ID,
  TEST_TIME_MS,
} from '../../../test/builders';
import { createTestStore, restartTestStore } from '../../../test/create-test-store';
import type { Log } from '../model/log';
import type { Shot } from '../model/shot-string';
import { deleteGun, deleteShotString, deleteSweep, undoDeletion } from './deletion-thunks';
import {
  selectGuns,
  selectLog,
  selectShotString,
  selectSweepSteps,
  selectUserProjectiles,
  selectVisibleShotStrings,
} from './log-selectors';
import { mergeLog } from './merge-log';

const LATER_MS = TEST_TIME_MS + 1000;
const sweep = buildSweep();
const shotString = buildShotString();

function buildLog(overrides: Partial<Log> = {}): Log {
  return { guns: [buildGun()], userProjectiles: [], sweeps: [], shotStrings: [], ...overrides };
}

const fullLog = buildLog({
  userProjectiles: [buildUserProjectile()],
  sweeps: [sweep],
  shotStrings: [shotString, ...buildSweepSteps(sweep, [250, 260])],
});

async function mergeLogs(local: Partial<Log>, incoming: Partial<Log>) {
  const { store } = await createTestStore(buildLog(local));
  const result = store.dispatch(mergeLog(buildLog(incoming)));
  return {
    result,
    state: store.getState(),
    shotStrings: selectVisibleShotStrings(store.getState()),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('rebuilds an equal log on an empty phone', async () => {
  const app = await createTestStore();
  app.store.dispatch(mergeLog(fullLog));
  expect(selectLog((await restartTestStore(app)).store.getState())).toEqual(fullLog);
});

test('changes nothing when a conflicting log is merged twice', async () => {
  const overrides = { isBest: true, status: 'recording' } as const;
  const { store } = await createTestStore(buildLog({ shotStrings: [buildShotString(overrides)] }));
  const incoming = buildLog({ shotStrings: [buildShotString(overrides)] });
  store.dispatch(mergeLog(incoming));
  const { log } = store.getState();
  store.dispatch(mergeLog(incoming));
  expect(store.getState().log).toBe(log);
});

test('counts added, updated, unchanged and skipped strings', async () => {
  const unchanged = buildShotString();
  const { result } = await mergeLogs(
    { shotStrings: [shotString, unchanged] },
    {
      shotStrings: [
        buildShotString(),
        { ...shotString, updatedAt: LATER_MS },
        unchanged,
        buildShotString({ deletedAt: LATER_MS }),
      ],
    },
  );
  expect(result.shotStrings).toEqual({
    addedCount: 1,
    updatedCount: 1,
    unchangedCount: 1,
    skippedCount: 1,
  });
});

test.each([
  [1, 'Incoming'],
  [0, 'Local'],
  [-1, 'Local'],
])('with an incoming copy %d ms newer, keeps the name %s', async (offsetMs, name) => {
  const { state } = await mergeLogs(
    { guns: [buildGun({ name: 'Local' })] },
    { guns: [buildGun({ name: 'Incoming', updatedAt: TEST_TIME_MS + offsetMs })] },
  );
  expect(selectGuns(state)).toMatchObject([{ name }]);
});

describe('local data', () => {
  test('survives an incoming deletion', async () => {
    const deletion = { deletedAt: LATER_MS, updatedAt: LATER_MS };
    const { shotStrings } = await mergeLogs(
      { shotStrings: [shotString] },
      { guns: [buildGun(deletion)], shotStrings: [{ ...shotString, ...deletion }] },
    );
    expect(shotStrings).toEqual([shotString]);
  });

  test('keeps the device fields that the incoming copy lacks', async () => {
    const shot: Shot = { index: 1, velocityMps: 280, source: 'device', excluded: false };
    const localShot = { ...shot, deviceId: 'fx', sequenceNumber: 4, timestampMs: 5 };
    const { shotStrings } = await mergeLogs(
      { shotStrings: [{ ...shotString, shots: [localShot] }] },
      {
        shotStrings: [{ ...shotString, shots: [{ ...shot, excluded: true }], updatedAt: LATER_MS }],
      },
    );
    expect(shotStrings).toMatchObject([
      { updatedAt: LATER_MS, shots: [{ ...localShot, excluded: true }] },
    ]);
  });

  test('keeps the shots that a newer copy lacks', async () => {
    const { shotStrings } = await mergeLogs(
      { shotStrings: [{ ...shotString, shots: buildShots([280, 281]) }] },
      {
        shotStrings: [
          { ...shotString, shots: buildShots([280]), label: 'New', updatedAt: LATER_MS },
        ],
      },
    );
    expect(shotStrings).toMatchObject([{ label: 'New', shots: buildShots([280, 281]) }]);
  });
});

describe('shots that two phones added to one string', () => {
  function buildCopy(velocitiesMps: number[], updatedAt: number, source: Shot['source']) {
    const shots = buildShots(velocitiesMps).map((shot) => ({ ...shot, source }));
    return { shotStrings: [{ ...shotString, shots, updatedAt }] };
  }

  const older = buildCopy([280, 270, 271], TEST_TIME_MS, 'device');
  const newer = buildCopy([280, 290], LATER_MS, 'device');
  const combinedShots = buildCopy([280, 290, 270, 271], LATER_MS, 'device').shotStrings[0]!.shots;

  test.each([
    ['local', newer, older],
    ['incoming', older, newer],
  ])('are all kept when the %s copy is newer', async (_name, local, incoming) => {
    const { shotStrings } = await mergeLogs(local, incoming);
    expect(shotStrings).toMatchObject([{ shots: combinedShots, updatedAt: LATER_MS + 1 }]);
  });

  test('are not duplicated by a second merge', async () => {
    const { shotStrings } = await mergeLogs(older, newer);
    expect((await mergeLogs({ shotStrings }, older)).shotStrings).toEqual(shotStrings);
  });

  test('are distinct when only their timestamps differ', async () => {
    const [local, incoming] = [TEST_TIME_MS, LATER_MS].map((timestampMs) => {
      const shot: Shot = {
        index: 1,
        velocityMps: 280,
        source: 'device',
        excluded: false,
        timestampMs,
      };
      return { shotStrings: [{ ...shotString, shots: [shot], updatedAt: timestampMs }] };
    });
    expect((await mergeLogs(local!, incoming!)).shotStrings[0]?.shots).toHaveLength(2);
  });

  test('do not include the old value of a corrected manual shot', async () => {
    const corrected = buildCopy([280, 281], LATER_MS, 'manual');
    const { shotStrings } = await mergeLogs(
      buildCopy([280, 218], TEST_TIME_MS, 'manual'),
      corrected,
    );
    expect(shotStrings).toEqual(corrected.shotStrings);
  });
});

describe('deleted records', () => {
  test.each([0, 5000])('does not restore a string deleted %d ms ago', async (elapsedMs) => {
    const { store } = await createTestStore(fullLog);
    store.dispatch(deleteShotString(shotString.id));
    await jest.advanceTimersByTimeAsync(elapsedMs);
    store.dispatch(
      mergeLog(buildLog({ shotStrings: [{ ...shotString, updatedAt: TEST_TIME_MS * 2 }] })),
    );
    expect(selectShotString(store.getState(), shotString.id)).toBeUndefined();
  });

  test('does not restore a gun whose strings are all deleted', async () => {
    const { store } = await createTestStore(fullLog);
    store.dispatch(deleteGun(TEST_GUN_ID));
    const { log } = store.getState();
    store.dispatch(mergeLog(fullLog));
    expect(store.getState().log).toBe(log);
  });

  test('restores a gun that a new string needs', async () => {
    const app = await createTestStore(fullLog);
    app.store.dispatch(deleteGun(TEST_GUN_ID));
    const added = buildShotString();
    app.store.dispatch(mergeLog({ ...fullLog, shotStrings: [...fullLog.shotStrings, added] }));
    const { store } = await restartTestStore(app);
    expect(selectLog(store.getState())).toEqual({ ...fullLog, sweeps: [], shotStrings: [added] });
  });

  test('restores a sweep that a new step needs', async () => {
    const { store } = await createTestStore(fullLog);
    store.dispatch(deleteSweep(sweep.id));
    await jest.runAllTimersAsync();
    const steps = buildSweepSteps(sweep, [270]);
    store.dispatch(mergeLog(buildLog({ sweeps: [sweep], shotStrings: steps })));
    expect(selectSweepSteps(store.getState(), sweep.id)).toEqual(steps);
  });

  test("carries a user projectile's deletion", async () => {
    const projectile = buildUserProjectile();
    const { state } = await mergeLogs(
      { userProjectiles: [projectile] },
      { userProjectiles: [{ ...projectile, deletedAt: LATER_MS, updatedAt: LATER_MS }] },
    );
    expect(selectUserProjectiles(state)).toEqual([]);
  });
});

test('skips a step of a sweep that awaits Undo, and adds it after the Undo', async () => {
  const { store } = await createTestStore(fullLog);
  const incoming = buildLog({
    sweeps: [sweep],
    shotStrings: buildSweepSteps(sweep, [250, 260, 270]).slice(2),
  });
  const deletion = store.dispatch(deleteSweep(sweep.id));
  expect(store.dispatch(mergeLog(incoming)).shotStrings.skippedCount).toBe(1);
  store.dispatch(undoDeletion(deletion));
  store.dispatch(mergeLog(incoming));
  expect(selectSweepSteps(store.getState(), sweep.id)).toHaveLength(3);
});

describe('conflicts', () => {
  test('finishes an incoming recording while a local string is recording', async () => {
    const { shotStrings } = await mergeLogs(
      { shotStrings: [buildShotString({ status: 'recording' })] },
      { shotStrings: [buildShotString({ status: 'recording', updatedAt: LATER_MS })] },
    );
    expect(shotStrings.map(({ status }) => status)).toEqual(['recording', 'finished']);
  });

  test('keeps only the newer of two best marks', async () => {
    const { shotStrings } = await mergeLogs(
      { shotStrings: [buildShotString({ isBest: true })] },
      { shotStrings: [buildShotString({ isBest: true, updatedAt: LATER_MS })] },
    );
    expect(shotStrings.map(({ isBest }) => isBest)).toEqual([false, true]);
  });

  test('detaches one of two steps that have the same setting', async () => {
    const { state, shotStrings } = await mergeLogs(
      { sweeps: [sweep], shotStrings: buildSweepSteps(sweep, [250]) },
      { sweeps: [sweep], shotStrings: buildSweepSteps(sweep, [251]) },
    );
    expect(selectSweepSteps(state, sweep.id)).toHaveLength(1);
    expect(shotStrings).toHaveLength(2);
  });
});
