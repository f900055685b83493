import {
  buildGun,
  buildShots,
  buildShotString,
  buildSweep,
  buildSweepSteps,
  buildUserProjectile,
  TEST_GUN_ID,
} from '../../../test/builders';
import {
  runTimers,
  startSignedInPhone,
  startTestPhone,
  type TestPhone,
} from '../../../test/start-test-phone';
import { commitLogChange } from '../store/commit-log-change';
import { deleteGun, deleteShotString, UNDO_TIMEOUT_MS } from '../store/deletion-thunks';
import { copyProjectile } from '../store/shot-string-records';
import { setBestShotString, updateShotString } from '../store/shot-string-thunks';

async function restoreBackup(phone: TestPhone) {
  phone.cloudService.requestRestore();
  await runTimers();
}

function getLogRecords({ store }: TestPhone) {
  const { backupRecords, ...records } = store.getState().log;
  return records;
}

/** Both phones are signed in to one account, and hold the same two synced strings. */
async function startTwoPhones() {
  const shotStrings = [buildShotString(), buildShotString()];
  const first = await startSignedInPhone({ log: { shotStrings } });
  const second = await startSignedInPhone({ server: first.server, log: { guns: [] } });
  return { first, second, id: shotStrings[0]!.id, otherId: shotStrings[1]!.id };
}

test('restores an equal log on an empty phone at sign-in', async () => {
  const [sweep, projectile] = [buildSweep(), buildUserProjectile()];
  const shotStrings = [
    buildShotString({
      projectile: copyProjectile(projectile),
      isBest: true,
      shots: buildShots([280, 12], [2]),
    }),
    ...buildSweepSteps(sweep, [250, 265]),
  ];
  const log = {
    guns: [buildGun({ notes: 'Ä' })],
    sweeps: [sweep],
    userProjectiles: [projectile],
    shotStrings,
  };
  const first = await startSignedInPhone({ log });
  const second = await startSignedInPhone({ server: first.server, log: { guns: [] } });
  expect(getLogRecords(second)).toEqual(getLogRecords(first));
});

test('counts restored strings as synced without uploading them', async () => {
  const { second, id } = await startTwoPhones();
  expect(second.getSyncState(id)).toBe('synced');
  expect(second.countRequests('PUT')).toBe(2);
});

test('follows the pages of the backup', async () => {
  const shotStrings = Array.from({ length: 101 }, () => buildShotString());
  const { server } = await startSignedInPhone({ log: { shotStrings } });
  const second = await startSignedInPhone({ server });
  expect(second.store.getState().sync.restoredCount).toBe(101);
});

test('writes no record when nothing has changed', async () => {
  const { second } = await startTwoPhones();
  second.storage.writeLog.length = 0;
  await restoreBackup(second);
  expect(second.storage.writeLog.filter(({ key }) => key !== 'kneepoint/account')).toEqual([]);
});

test('keeps the newer of two edits on both phones', async () => {
  const { first, second, id } = await startTwoPhones();
  first.controls.network.setAirplaneMode(true);
  await first.applyThunk(updateShotString(id, { label: 'Older' }));
  await runTimers(1000);
  await second.applyThunk(updateShotString(id, { label: 'Newer' }));
  first.controls.network.setAirplaneMode(false);
  await restoreBackup(first);
  expect(first.store.getState().log.shotStrings[id]?.label).toBe('Newer');
});

test('uploads the shots that a newer edit on another phone has removed from the server', async () => {
  const { first, second, id } = await startTwoPhones();
  const stored = first.store.getState().log.shotStrings[id]!;
  const shots = buildShots([...stored.shots.map((shot) => shot.velocityMps), 290]);
  const extended = { ...stored, shots, updatedAt: Date.now() };
  await first.applyThunk(commitLogChange({ saved: { shotStrings: [extended] } }));
  await runTimers(1000);
  await second.applyThunk(updateShotString(id, { label: 'Newer' }));
  await restoreBackup(first);
  expect(first.server.getUserData()?.shotStrings.get(id)).toMatchObject({ label: 'Newer', shots });
});

test('two phones with conflicting best marks converge and stop uploading', async () => {
  const { first, second, id, otherId } = await startTwoPhones();
  await first.applyThunk(setBestShotString(id, true));
  await runTimers(1000);
  await second.applyThunk(setBestShotString(otherId, true));
  for (const phone of [first, second]) await restoreBackup(phone);
  const uploadCount = first.countRequests('PUT');
  for (const phone of [first, second]) await restoreBackup(phone);
  expect(first.countRequests('PUT')).toBe(uploadCount);
  expect(getLogRecords(second)).toEqual(getLogRecords(first));
});

test('does not bring back a string that was deleted offline', async () => {
  const { first, id } = await startTwoPhones();
  first.controls.network.setAirplaneMode(true);
  await first.applyThunk(deleteShotString(id));
  await runTimers(UNDO_TIMEOUT_MS);
  first.cloudService.requestRestore();
  first.controls.network.setAirplaneMode(false);
  await runTimers();
  expect(first.store.getState().log.shotStrings[id]).toBeUndefined();
});

test('keeps a string that another phone deleted, as local', async () => {
  const { first, second, id } = await startTwoPhones();
  await first.applyThunk(deleteGun(TEST_GUN_ID));
  await restoreBackup(second);
  expect(second.store.getState().log.shotStrings[id]?.deletedAt).toBeNull();
  expect(second.getSyncState(id)).toBe('local');
});

test('retries an interrupted restore', async () => {
  const { first, id } = await startTwoPhones();
  const third = await startTestPhone({ server: first.server });
  third.server.switches.getForcedStatus = ({ method }) => (method === 'GET' ? 503 : undefined);
  await third.signIn();
  third.server.switches.getForcedStatus = () => undefined;
  await runTimers(2000);
  expect(third.getSyncState(id)).toBe('synced');
});

test('fails, and merges nothing, when a page violates the schema', async () => {
  const { first, id } = await startTwoPhones();
  first.server.getUserData()!.shotStrings.get(id)!.label = '';
  const third = await startSignedInPhone({ server: first.server });
  expect(third.getAccount().restoreStatus).toBe('failed');
  expect(third.store.getState().log.shotStrings).toEqual({});
});
