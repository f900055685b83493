import { buildShotString } from '../../../test/builders';
import {
  restartTestPhone,
  runTimers,
  startSignedInPhone,
  startTestPhone,
} from '../../../test/start-test-phone';
import { getSliceKey } from '../storage/stored-format';
import { setSharingEnabled } from '../store/backup-thunks';

/** Sharing is enabled, and the string with `id` was finished as the session expired. */
async function startExpiredPhone() {
  const phone = await startSignedInPhone({ log: { shotStrings: [buildShotString()] } });
  await phone.applyThunk(setSharingEnabled(true));
  phone.server.switches.getForcedStatus = () => 401;
  const id = await phone.recordString();
  phone.server.switches.getForcedStatus = () => undefined;
  return { phone, id };
}

describe('the session', () => {
  test('keeps the token out of the state and the key-value storage', async () => {
    const { tokenStorage, store, storage } = await startSignedInPhone();
    const token = await tokenStorage.getToken();
    expect(token).toEqual(expect.any(String));
    expect(JSON.stringify([store.getState(), ...storage.entries])).not.toContain(token);
  });

  test('fails to start when the token cannot be stored', async () => {
    const phone = await startTestPhone();
    jest.spyOn(phone.tokenStorage, 'setToken').mockRejectedValue(new Error('Keychain error.'));
    await phone.signIn();
    expect(phone.store.getState()).toMatchObject({
      account: { status: 'neverSignedIn' },
      sync: { signInStatus: 'failed' },
    });
  });

  test('expires on a 401, and leaves the string pending', async () => {
    const { phone, id } = await startExpiredPhone();
    expect(phone.getAccount().status).toBe('expired');
    expect(phone.getSyncState(id)).toBe('pending');
  });

  test('expires at launch when secure storage has no token', async () => {
    const phone = await startSignedInPhone();
    await phone.tokenStorage.deleteToken();
    expect((await restartTestPhone(phone)).getAccount().status).toBe('expired');
  });

  test('survives a failed read of the token', async () => {
    const phone = await startSignedInPhone();
    jest.spyOn(phone.tokenStorage, 'getToken').mockRejectedValueOnce(new Error('Keychain error.'));
    const id = await phone.recordString();
    await runTimers(2000);
    expect(phone.getSyncState(id)).toBe('synced');
  });

  test('resumes for the same user with the same sharing choice', async () => {
    const { phone, id } = await startExpiredPhone();
    await phone.signIn();
    expect(phone.getSyncState(id)).toBe('synced');
    expect(phone.getAccount().isSharingEnabled).toBe(true);
  });

  test('discards a 401 that answers a superseded token', async () => {
    const phone = await startSignedInPhone();
    Object.assign(phone.server.switches, { delayMs: 5000, getForcedStatus: () => 401 });
    await phone.recordString();
    Object.assign(phone.server.switches, { delayMs: 0, getForcedStatus: () => undefined });
    phone.cloudService.signOut();
    await phone.signIn();
    await runTimers(5000);
    expect(phone.getAccount().status).toBe('signedIn');
  });

  test('ends offline, and deletes the token', async () => {
    const phone = await startSignedInPhone();
    phone.controls.network.setAirplaneMode(true);
    phone.cloudService.signOut();
    await runTimers();
    expect(phone.getAccount().status).toBe('signedOut');
    expect(await phone.tokenStorage.getToken()).toBeNull();
  });

  test('is revoked on the server at sign-out', async () => {
    const phone = await startSignedInPhone();
    phone.cloudService.signOut();
    await runTimers();
    expect(phone.server.requests.at(-1)?.url.pathname).toBe('/auth/session');
  });
});

describe('a different user', () => {
  async function signInAsSecondUser() {
    const { phone } = await startExpiredPhone();
    phone.controls.googleSignIn.setAccountId('second');
    await phone.signIn();
    return phone;
  }

  test('receives nothing without confirming', async () => {
    const phone = await signInAsSecondUser();
    phone.cloudService.cancelUserChange();
    await runTimers(60_000);
    expect(phone.server.getUserData('second')?.shotStrings.size).toBe(0);
  });

  test('receives the whole log after confirming', async () => {
    const phone = await signInAsSecondUser();
    await phone.cloudService.confirmUserChange();
    await runTimers();
    expect(phone.server.getUserData('second')?.shotStrings.size).toBe(2);
  });

  test('receives nothing without confirming when the stored account is unreadable', async () => {
    const phone = await startSignedInPhone({ log: { shotStrings: [buildShotString()] } });
    await runTimers(100);
    phone.storage.entries.set(getSliceKey('account'), '{');
    const restarted = await restartTestPhone(phone);
    restarted.controls.googleSignIn.setAccountId('second');
    await restarted.signIn();
    expect(phone.server.getUserData('second')?.shotStrings.size).toBe(0);
  });

  test('inherits no sharing choice after a restart that follows failed writes', async () => {
    const phone = await startSignedInPhone();
    await phone.applyThunk(setSharingEnabled(true));
    await runTimers(100);
    phone.storage.shouldFailWrites = true;
    phone.cloudService.signOut();
    phone.controls.googleSignIn.setAccountId('second');
    await phone.signIn();
    await phone.cloudService.confirmUserChange();
    await (await restartTestPhone(phone)).recordString();
    expect(phone.server.getUserData('second')?.contributions.size).toBe(0);
  });

  test('is asked about sharing again, and inherits no contribution', async () => {
    const phone = await signInAsSecondUser();
    await phone.cloudService.confirmUserChange();
    expect(phone.getAccount().isSharingEnabled).toBeNull();
    await phone.applyThunk(setSharingEnabled(true));
    expect(phone.server.getUserData('second')?.contributions.size).toBe(0);
  });
});

describe('account deletion', () => {
  test('signs out and keeps the strings as local', async () => {
    const phone = await startSignedInPhone();
    const id = await phone.recordString();
    expect(await phone.cloudService.deleteAccount()).toBe(true);
    await runTimers();
    const restarted = await restartTestPhone(phone);
    expect(restarted.store.getState()).toMatchObject({
      account: { status: 'signedOut' },
      log: { shotStrings: { [id]: { id } } },
    });
    expect(restarted.getSyncState(id)).toBe('local');
  });

  test.each([401, 404, 503])('keeps the backup state after a %i', async (status) => {
    const phone = await startSignedInPhone();
    const id = await phone.recordString();
    phone.server.switches.getForcedStatus = () => status;
    expect(await phone.cloudService.deleteAccount()).toBe(false);
    expect(phone.getSyncState(id)).toBe('synced');
  });

  test('succeeds when a concurrent upload gets its 401 first', async () => {
    const phone = await startSignedInPhone();
    phone.server.switches.delayMs = 1000;
    const outcome = phone.cloudService.deleteAccount();
    await runTimers();
    phone.server.switches.delayMs = 0;
    await phone.recordString();
    await runTimers(1000);
    expect(await outcome).toBe(true);
  });
});
