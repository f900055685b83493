import {
  buildGun,
  buildProjectile,
  buildShots,
  buildShotString,
  buildSweep,
  buildSweepSteps,
  buildUserProjectile,
  TEST_GUN_ID,
  TEST_TIME_MS,
} from '../../../test/builders';
import { createTestStore } from '../../../test/create-test-store';
import type { RecordLists } from '../storage/schemas';
import {
  selectBestShotString,
  selectGunShotStrings,
  selectLastSetup,
  selectRackRows,
} from './gun-selectors';
import { selectFinishedShotStrings, selectSweepSteps } from './log-selectors';
import { selectProjectileShotStrings, selectRecentProjectiles } from './projectile-selectors';
import { addManualShot } from './shot-thunks';
import { selectGunSweepAnalyses, selectSweepAnalysis } from './sweep-selectors';
import type { RootState } from './types';

const sweep = buildSweep();
const steps = buildSweepSteps(sweep, [250, 265, 275, 278, 279]);
const tenShots = buildShotString({ shots: buildShots(Array(10).fill(280)) });
const latest = buildShotString({ createdAt: TEST_TIME_MS + 100, hammerSetting: 'C' });

async function loadState(records: RecordLists): Promise<RootState> {
  return (
    await createTestStore({ guns: [buildGun()], sweeps: [sweep], ...records })
  ).store.getState();
}

describe('the Rack', () => {
  test('features the best tune and counts steps under their sweep', async () => {
    const state = await loadState({ shotStrings: [tenShots, latest, ...steps] });
    expect(selectRackRows(state)).toMatchObject([
      { featured: { kind: 'best', shotString: tenShots }, shotStringCount: 2, sweepCount: 1 },
    ]);
  });

  test('features the latest string when none has ten shots', async () => {
    const state = await loadState({ shotStrings: [buildShotString(), latest] });
    expect(selectRackRows(state)[0]?.featured).toEqual({ kind: 'latest', shotString: latest });
    expect(selectBestShotString(state, TEST_GUN_ID)).toBeUndefined();
  });

  test('features nothing for a gun with no finished string', async () => {
    const state = await loadState({ shotStrings: [buildShotString({ status: 'recording' })] });
    expect(selectRackRows(state)[0]?.featured).toBeNull();
  });
});

test("lists a step among the gun's strings only when it is marked best", async () => {
  const marked = { ...steps[0]!, isBest: true };
  const state = await loadState({ shotStrings: [latest, tenShots, marked, steps[1]!] });
  expect(selectGunShotStrings(state, TEST_GUN_ID)).toEqual([marked, tenShots, latest]);
});

test('lists a sweep with a knee before a newer one without', async () => {
  const newer = buildSweep({ createdAt: TEST_TIME_MS + 100 });
  const state = await loadState({
    sweeps: [newer, sweep],
    shotStrings: [...buildSweepSteps(newer, [250]), ...steps],
  });
  expect(selectGunSweepAnalyses(state, TEST_GUN_ID).map((analysis) => analysis.sweep)).toEqual([
    sweep,
    newer,
  ]);
});

test("prefills the set-up of the gun's latest string", async () => {
  const state = await loadState({ shotStrings: [latest, tenShots] });
  expect(selectLastSetup(state, TEST_GUN_ID)?.hammerSetting).toBe('C');
});

test('lists each recent projectile once, with current values and without deleted ones', async () => {
  const edited = buildUserProjectile({ weightGr: 30 });
  const deleted = buildUserProjectile({ deletedAt: TEST_TIME_MS });
  const state = await loadState({
    userProjectiles: [edited, deleted],
    shotStrings: [
      buildShotString({ projectile: { ...edited, weightGr: 25 } }),
      buildShotString({ projectile: deleted }),
      tenShots,
      latest,
    ],
  });
  expect(selectRecentProjectiles(state)).toEqual([buildProjectile(), edited]);
});

test("groups a projectile's strings by gun, best first", async () => {
  const other = buildShotString({ projectile: buildProjectile({ id: 'other' }) });
  const state = await loadState({ shotStrings: [latest, other, tenShots] });
  expect(selectProjectileShotStrings(state, latest.projectile.id)).toEqual([
    { gun: buildGun(), shotStrings: [tenShots, latest] },
  ]);
});

test.each<[string, (state: RootState) => unknown]>([
  ['the Rack rows', selectRackRows],
  ['the finished strings', selectFinishedShotStrings],
  ['the recent projectiles', selectRecentProjectiles],
  ["a gun's strings", (state) => selectGunShotStrings(state, TEST_GUN_ID)],
  ["a gun's sweeps", (state) => selectGunSweepAnalyses(state, TEST_GUN_ID)],
  ["a gun's last set-up", (state) => selectLastSetup(state, TEST_GUN_ID)],
  ["a sweep's steps", (state) => selectSweepSteps(state, sweep.id)],
  ["a sweep's analysis", (state) => selectSweepAnalysis(state, sweep.id)],
  ["a projectile's strings", (state) => selectProjectileShotStrings(state, latest.projectile.id)],
])('a shot in another string keeps the identity of %s', async (_name, select) => {
  const { store } = await createTestStore({
    guns: [buildGun()],
    sweeps: [sweep],
    shotStrings: [latest, ...steps, buildShotString({ status: 'recording' })],
  });
  const resultBeforeShot = select(store.getState());
  store.dispatch(addManualShot(280));
  expect(select(store.getState())).toBe(resultBeforeShot);
});

test("updates a sweep's analysis with a shot in its current step", async () => {
  const { store } = await createTestStore({
    guns: [buildGun()],
    sweeps: [sweep],
    shotStrings: [{ ...steps[0]!, status: 'recording' }],
  });
  const getShotCount = () =>
    selectSweepAnalysis(store.getState(), sweep.id)?.steps[0]?.statistics.shotCount;
  expect(getShotCount()).toBe(3);
  store.dispatch(addManualShot(250));
  expect(getShotCount()).toBe(4);
});
