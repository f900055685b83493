import { randomUUID } from 'node:crypto';
import {
  buildGun,
  buildProjectile,
  buildShotString,
  buildSweep,
  buildSweepSteps,
} from '../../../test/builders';
import { createTestStore, restartTestStore } from '../../../test/create-test-store';
import type { ShotString } from '../model/shot-string';
import { selectShotString, selectVisibleShotStrings } from './log-selectors';
import {
  addImportedShotString,
  finishShotString,
  setBestShotString,
  startShotString,
  updateShotString,
} from './shot-string-thunks';

const otherGun = buildGun({ id: randomUUID() });
const sweep = buildSweep();

function createStoreWith(...shotStrings: ShotString[]) {
  return createTestStore({ guns: [buildGun(), otherGun], sweeps: [sweep], shotStrings });
}

test('refuses to start a string while another is recording', async () => {
  const { store } = await createStoreWith(buildShotString({ status: 'recording' }));
  expect(store.dispatch(startShotString(buildShotString()))).toBeNull();
});

test('finishes a string with its end pressure', async () => {
  const shotString = buildShotString({ status: 'recording' });
  const { store } = await createStoreWith(shotString);
  expect(store.dispatch(finishShotString(shotString.id, 120))).toBe('finished');
  expect(selectShotString(store.getState(), shotString.id)).toMatchObject({
    status: 'finished',
    endPressureBar: 120,
  });
});

test('discards a string that is finished with no shots', async () => {
  const shotString = buildShotString({ status: 'recording', shots: [] });
  const app = await createStoreWith(shotString);
  expect(app.store.dispatch(finishShotString(shotString.id))).toBe('discarded');
  expect((await restartTestStore(app)).store.getState().log.shotStrings).toEqual({});
});

test("corrects a string's projectile and settings", async () => {
  const shotString = buildShotString();
  const { store } = await createStoreWith(shotString);
  const details = { projectile: buildProjectile({ weightGr: 15.89 }), hammerSetting: 'C' };
  store.dispatch(updateShotString(shotString.id, details));
  expect(selectShotString(store.getState(), shotString.id)).toMatchObject(details);
});

test("keeps a step's setting when its string is edited", async () => {
  const step = buildSweepSteps(sweep, [250])[0]!;
  const { store } = await createStoreWith(step);
  store.dispatch(updateShotString(step.id, { label: 'MIN', hammerSetting: '9' }));
  expect(selectShotString(store.getState(), step.id)).toMatchObject({
    label: 'MIN',
    hammerSetting: '1',
  });
});

test('moves the best mark within one gun only', async () => {
  const target = buildShotString();
  const { store } = await createStoreWith(
    buildShotString({ isBest: true }),
    buildShotString({ isBest: true, gunId: otherGun.id }),
    target,
  );
  store.dispatch(setBestShotString(target.id, true));
  expect(selectVisibleShotStrings(store.getState()).map(({ isBest }) => isBest)).toEqual([
    false,
    true,
    true,
  ]);
});

test('clears the best mark', async () => {
  const shotString = buildShotString({ isBest: true });
  const { store } = await createStoreWith(shotString);
  store.dispatch(setBestShotString(shotString.id, false));
  expect(selectShotString(store.getState(), shotString.id)?.isBest).toBe(false);
});

test('imports a finished string and excludes its implausible shots', async () => {
  const { store } = await createStoreWith();
  const shots = [
    { velocityMps: 280, excluded: false },
    { velocityMps: 0, excluded: false },
    { velocityMps: 281, excluded: true },
  ];
  const shotStringId = store.dispatch(addImportedShotString({ ...buildShotString(), shots }));

  expect(selectShotString(store.getState(), shotStringId)).toMatchObject({
    status: 'finished',
    shots: [false, true, true].map((excluded, offset) => ({
      index: offset + 1,
      source: 'import',
      excluded,
    })),
  });
});
