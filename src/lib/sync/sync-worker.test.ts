import {
  buildGun,
  buildShotString,
  buildSweep,
  buildSweepSteps,
  buildUserProjectile,
  TEST_GUN_ID,
} from '../../../test/builders';
import {
  restartTestPhone,
  runTimers,
  startSignedInPhone,
  startTestPhone,
} from '../../../test/start-test-phone';
import { REQUEST_TIMEOUT_MS } from '../api/send-request';
import { getRecordKey } from '../storage/stored-format';
import {
  deleteGun,
  deleteShotString,
  UNDO_TIMEOUT_MS,
  undoDeletion,
} from '../store/deletion-thunks';
import { updateGun } from '../store/gun-thunks';
import { finishShotString, startShotString, updateShotString } from '../store/shot-string-thunks';
import { addManualShot, recordReading } from '../store/shot-thunks';
import { updateSweep } from '../store/sweep-thunks';
import { deleteUserProjectile } from '../store/user-projectile-thunks';
import { selectSyncQueue } from './sync-selectors';

describe('uploading', () => {
  test('sends nothing before sign-in', async () => {
    const phone = await startTestPhone();
    const id = await phone.recordString();
    expect(phone.server.requests).toEqual([]);
    expect(phone.getSyncState(id)).toBe('local');
  });

  test('uploads a string when it is finished, and not before', async () => {
    const phone = await startSignedInPhone();
    const id = phone.store.dispatch(startShotString(buildShotString()))!;
    await phone.applyThunk(addManualShot(280));
    expect(phone.countRequests('PUT')).toBe(0);
    await phone.applyThunk(finishShotString(id));
    expect(phone.getSyncState(id)).toBe('synced');
  });

  test('a shot causes one storage write and does not recompute the queue', async () => {
    const phone = await startSignedInPhone({ log: { shotStrings: [buildShotString()] } });
    await phone.applyThunk(startShotString(buildShotString()));
    const queue = selectSyncQueue(phone.store.getState());
    phone.storage.writeLog.length = 0;
    await phone.applyThunk(addManualShot(280));
    expect(phone.storage.writeLog).toHaveLength(1);
    expect(selectSyncQueue(phone.store.getState())).toBe(queue);
  });

  test('omits the device fields of a shot', async () => {
    const phone = await startSignedInPhone();
    const id = phone.store.dispatch(startShotString(buildShotString()))!;
    phone.store.dispatch(
      recordReading({ deviceId: 'AA:BB', sequenceNumber: 7, timestampMs: 1, velocityMps: 280 }),
    );
    await phone.applyThunk(finishShotString(id));
    expect(phone.server.getUserData()?.shotStrings.get(id)?.shots).toEqual([
      { index: 1, velocityMps: 280, source: 'device', excluded: false },
    ]);
  });

  test('does not upload a gun or user projectile that no string uses', async () => {
    const { server } = await startSignedInPhone({
      log: { userProjectiles: [buildUserProjectile()] },
    });
    expect(server.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
  });

  test('sends a gun edit with one upload, however many strings use the gun', async () => {
    const shotStrings = Array.from({ length: 20 }, () => buildShotString());
    const phone = await startSignedInPhone({ log: { shotStrings } });
    await phone.applyThunk(updateGun(TEST_GUN_ID, { ...buildGun(), name: 'Renamed' }));
    expect(phone.countRequests('PUT')).toBe(21);
    expect(phone.server.getUserData()?.guns.get(TEST_GUN_ID)?.name).toBe('Renamed');
  });

  test('replaces NUL and an unpaired surrogate, which the server rejects', async () => {
    const shotString = buildShotString({ label: '🎯 \0 \ud83c' });
    const { server } = await startSignedInPhone({ log: { shotStrings: [shotString] } });
    expect(server.getUserData()?.shotStrings.get(shotString.id)?.label).toBe('🎯 \ufffd \ufffd');
  });

  test('sends a sweep edit', async () => {
    const sweep = buildSweep();
    const phone = await startSignedInPhone({
      log: { sweeps: [sweep], shotStrings: buildSweepSteps(sweep, [250, 260]) },
    });
    await phone.applyThunk(updateSweep(sweep.id, { label: 'Winter' }));
    expect(phone.server.getUserData()?.sweeps.get(sweep.id)?.label).toBe('Winter');
  });

  test('sends the deletion of a user projectile', async () => {
    const projectile = buildUserProjectile();
    const phone = await startSignedInPhone({ log: { userProjectiles: [projectile] } });
    await phone.recordString([280], { projectile });
    await phone.applyThunk(deleteUserProjectile(projectile.id));
    expect(phone.server.getUserData()?.userProjectiles.get(projectile.id)?.deletedAt).toBe(
      Date.now(),
    );
  });

  test('keeps a string pending when it is edited during its upload, and sends the edit', async () => {
    const phone = await startSignedInPhone();
    phone.server.switches.delayMs = 1000;
    const id = await phone.recordString();
    await phone.applyThunk(updateShotString(id, { label: 'Edited' }));
    await runTimers(1000);
    expect(phone.getSyncState(id)).toBe('pending');
    await runTimers(1000);
    expect(phone.getSyncState(id)).toBe('synced');
    expect(phone.server.getUserData()?.shotStrings.get(id)?.label).toBe('Edited');
  });

  test('resumes the queue after a restart without repeating an upload', async () => {
    const phone = await startSignedInPhone({ log: { shotStrings: [buildShotString()] } });
    phone.controls.network.setAirplaneMode(true);
    const id = await phone.recordString();
    const restarted = await restartTestPhone(phone);
    expect(restarted.getSyncState(id)).toBe('synced');
    expect(restarted.countRequests('PUT')).toBe(2);
  });
});

describe('retrying', () => {
  test.each([408, 429, 500, 503])('retries 2 s after a %i', async (status) => {
    const phone = await startSignedInPhone();
    phone.server.switches.getForcedStatus = () => status;
    const id = await phone.recordString();
    phone.server.switches.getForcedStatus = () => undefined;
    await runTimers(1999);
    expect(phone.getSyncState(id)).toBe('pending');
    await runTimers(1);
    expect(phone.getSyncState(id)).toBe('synced');
  });

  test('doubles the backoff from 2 s up to 5 min', async () => {
    const phone = await startSignedInPhone();
    const attemptTimesMs: number[] = [];
    phone.server.switches.getForcedStatus = () => {
      attemptTimesMs.push(Date.now());
      return 503;
    };
    await phone.recordString();
    await runTimers(20 * 60_000);
    const delaysSeconds = attemptTimesMs
      .slice(1)
      .map((timeMs, index) => (timeMs - attemptTimesMs[index]!) / 1000);
    expect(delaysSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  test('aborts a request after 10 s', async () => {
    const phone = await startSignedInPhone();
    phone.server.switches.delayMs = 60_000;
    await phone.recordString();
    await runTimers(REQUEST_TIMEOUT_MS - 1);
    expect(phone.store.getState().sync.isBackingOff).toBe(false);
    await runTimers(1);
    expect(phone.store.getState().sync.isBackingOff).toBe(true);
  });

  test('ends the backoff when the connection returns', async () => {
    const phone = await startSignedInPhone();
    phone.server.switches.isRefusingConnections = true;
    const id = await phone.recordString();
    phone.server.switches.isRefusingConnections = false;
    phone.controls.network.setAirplaneMode(true);
    phone.controls.network.setAirplaneMode(false);
    await runTimers();
    expect(phone.getSyncState(id)).toBe('synced');
  });

  test('stores a string once when the server stops before it responds', async () => {
    const phone = await startSignedInPhone();
    phone.server.switches.isDroppingResponses = true;
    const id = await phone.recordString();
    expect(phone.getSyncState(id)).toBe('pending');
    phone.server.switches.isDroppingResponses = false;
    await runTimers(2000);
    expect(phone.getSyncState(id)).toBe('synced');
    expect([...phone.server.getUserData()!.shotStrings.keys()]).toEqual([id]);
  });

  test.each([
    [400, 'failed'],
    [500, 'pending'],
  ])('a string that gets a %i is %s and blocks no other', async (status, syncState) => {
    const [refused, accepted] = [
      buildShotString({ createdAt: 2 }),
      buildShotString({ createdAt: 1 }),
    ];
    const phone = await startTestPhone({ log: { shotStrings: [refused, accepted] } });
    phone.server.switches.getForcedStatus = ({ url }) =>
      url.pathname.includes(refused.id) ? status : undefined;
    await phone.signIn();
    await runTimers(2000);
    expect([refused.id, accepted.id].map(phone.getSyncState)).toEqual([syncState, 'synced']);
  });

  test('sends a failed string again only on Retry', async () => {
    const phone = await startSignedInPhone();
    phone.server.switches.getForcedStatus = () => 413;
    const id = await phone.recordString();
    phone.server.switches.getForcedStatus = () => undefined;
    const restarted = await restartTestPhone(phone);
    expect(restarted.getSyncState(id)).toBe('failed');
    restarted.cloudService.retryBackup();
    await runTimers();
    expect(restarted.getSyncState(id)).toBe('synced');
  });
});

describe('deleting', () => {
  test('deletes a string on the server when Undo has expired', async () => {
    const phone = await startSignedInPhone();
    await phone.applyThunk(deleteShotString(await phone.recordString()));
    await runTimers(UNDO_TIMEOUT_MS);
    expect(phone.server.getUserData()?.shotStrings.size).toBe(0);
    expect(phone.countRequests('DELETE')).toBe(1);
  });

  test('sends no deletion after Undo', async () => {
    const phone = await startSignedInPhone();
    const deletion = phone.store.dispatch(deleteShotString(await phone.recordString()));
    await runTimers(UNDO_TIMEOUT_MS - 1);
    await phone.applyThunk(undoDeletion(deletion));
    await runTimers(UNDO_TIMEOUT_MS);
    expect(phone.countRequests('DELETE')).toBe(0);
  });

  test('deletes the strings of a deleted gun', async () => {
    const phone = await startSignedInPhone({
      log: { shotStrings: [buildShotString(), buildShotString()] },
    });
    await phone.applyThunk(deleteGun(TEST_GUN_ID));
    expect(phone.server.getUserData()?.deletedStringIds.size).toBe(2);
  });

  test('sends a rejected deletion again on Retry', async () => {
    const phone = await startSignedInPhone({ log: { shotStrings: [buildShotString()] } });
    phone.server.switches.getForcedStatus = () => 403;
    await phone.applyThunk(deleteGun(TEST_GUN_ID));
    phone.server.switches.getForcedStatus = () => undefined;
    phone.cloudService.retryBackup();
    await runTimers();
    expect(phone.server.getUserData()?.deletedStringIds.size).toBe(1);
  });

  test('does not treat an unreadable string as deleted', async () => {
    const phone = await startSignedInPhone();
    phone.storage.entries.set(getRecordKey('shotStrings', await phone.recordString()), '{');
    expect((await restartTestPhone(phone)).countRequests('DELETE')).toBe(0);
  });
});
