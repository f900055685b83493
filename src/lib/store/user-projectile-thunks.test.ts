import { buildGun, buildShotString, buildUserProjectile } from '../../../test/builders';
import { createTestStore, restartTestStore } from '../../../test/create-test-store';
import { selectShotString, selectUserProjectile, selectUserProjectiles } from './log-selectors';
import { startShotString } from './shot-string-thunks';
import {
  addUserProjectile,
  deleteUserProjectile,
  restoreUserProjectile,
  updateUserProjectile,
} from './user-projectile-thunks';

const projectile = buildUserProjectile({ weightGr: 25 });

test('adds a projectile under the returned id', async () => {
  const { store } = await createTestStore();
  const projectileId = store.dispatch(addUserProjectile(projectile));
  expect(selectUserProjectile(store.getState(), projectileId)?.weightGr).toBe(25);
});

test('leaves a past string unchanged when its projectile is edited', async () => {
  const { store } = await createTestStore({ guns: [buildGun()], userProjectiles: [projectile] });
  const shotStringId = store.dispatch(startShotString(buildShotString({ projectile })))!;
  store.dispatch(updateUserProjectile(projectile.id, { weightGr: 30 }));

  expect(selectUserProjectile(store.getState(), projectile.id)?.weightGr).toBe(30);
  expect(selectShotString(store.getState(), shotStringId)?.projectile.weightGr).toBe(25);
});

test('hides a deleted projectile', async () => {
  const { store } = await createTestStore({ userProjectiles: [projectile] });
  store.dispatch(deleteUserProjectile(projectile.id));
  expect(selectUserProjectiles(store.getState())).toEqual([]);
});

test('restores a deleted projectile even after a restart', async () => {
  const app = await createTestStore({ userProjectiles: [projectile] });
  app.store.dispatch(deleteUserProjectile(projectile.id));
  const { store } = await restartTestStore(app);
  store.dispatch(restoreUserProjectile(projectile.id));
  expect(selectUserProjectiles(store.getState())).toHaveLength(1);
});
