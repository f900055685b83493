import { buildGun, TEST_GUN_ID, TEST_TIME_MS } from '../../../test/builders';
import { createTestStore, restartTestStore } from '../../../test/create-test-store';
import { addGun, updateGun } from './gun-thunks';
import { selectGun } from './log-selectors';
import { flushWrites } from './storage-thunks';

test('stores a new gun under the returned id', async () => {
  const app = await createTestStore();
  const gunId = app.store.dispatch(addGun(buildGun({ name: 'Impact' })));
  const { store } = await restartTestStore(app);
  expect(selectGun(store.getState(), gunId)?.name).toBe('Impact');
});

test('sets updatedAt to the time of an edit', async () => {
  const { store, clock } = await createTestStore({ guns: [buildGun()] });
  store.dispatch(updateGun(TEST_GUN_ID, { name: 'Renamed' }));
  expect(selectGun(store.getState(), TEST_GUN_ID)?.updatedAt).toBe(clock.nowMs);
});

test('advances updatedAt when the clock has been set back', async () => {
  const { store, clock } = await createTestStore({ guns: [buildGun()] });
  clock.nowMs = 0;
  store.dispatch(updateGun(TEST_GUN_ID, { name: 'Renamed' }));
  expect(selectGun(store.getState(), TEST_GUN_ID)?.updatedAt).toBe(TEST_TIME_MS + 1);
});

test('writes nothing for an edit that changes nothing', async () => {
  const { store, storage } = await createTestStore({ guns: [buildGun({ name: 'Impact' })] });
  store.dispatch(updateGun(TEST_GUN_ID, { name: 'Impact', notes: undefined }));
  await store.dispatch(flushWrites());
  expect(storage.writeLog).toEqual([]);
});

test('refuses an edit that the next launch could not read', async () => {
  const gun = buildGun();
  const { store } = await createTestStore({ guns: [gun] });
  expect(() => store.dispatch(updateGun(TEST_GUN_ID, { calibreMm: NaN }))).toThrow('calibreMm');
  expect(selectGun(store.getState(), TEST_GUN_ID)).toEqual(gun);
});
