import {
  createInMemoryServer,
  type InMemoryServer,
} from '../dev/in-memory-server/in-memory-server';
import type { ShotString } from '../src/lib/model/shot-string';
import { createServices, type Services } from '../src/lib/services';
import type { RecordLists } from '../src/lib/storage/schemas';
import { finishShotString, startShotString } from '../src/lib/store/shot-string-thunks';
import { addManualShot } from '../src/lib/store/shot-thunks';
import type { AppThunk } from '../src/lib/store/types';
import { selectSyncState } from '../src/lib/sync/sync-selectors';
import { buildGun, buildShotString, TEST_TIME_MS } from './builders';
import { createTestDependencies } from './create-test-dependencies';
import { createStorageWithRecords } from './create-test-store';
import { createMemoryStorage, type MemoryStorage } from './memory-storage';

interface TestPhoneOptions {
  server?: InMemoryServer;
  /** Includes the test gun unless it lists `guns`. */
  log?: RecordLists;
  storage?: MemoryStorage;
  token?: string | null;
}

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>;

const runningServices: Services[] = [];

beforeEach(() => jest.useFakeTimers({ now: TEST_TIME_MS + 60_000 }));

afterEach(() => {
  runningServices.splice(0).forEach((services) => services.dispose());
  jest.clearAllTimers();
});

/** Lets timers and the promises that they resolve run for `durationMs`. */
export async function runTimers(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the app's services, without screens, against an in-memory server. */
export async function startTestPhone({
  server = createInMemoryServer(),
  log,
  storage = createStorageWithRecords({ guns: [buildGun()], ...log }),
  token,
}: TestPhoneOptions = {}) {
  const { dependencies, controls } = createTestDependencies({
    keyValueStorage: storage,
    handleRequest: server.handleRequest,
    getCurrentTimeMs: () => Date.now(),
  });
  const { tokenStorage } = dependencies.cloud!;
  if (token) await tokenStorage.setToken(token);
  const services = createServices(dependencies);
  runningServices.push(services);
  await runTimers();
  const { store } = services;
  const cloudService = services.cloudService!;

  return {
    server,
    storage,
    tokenStorage,
    controls,
    store,
    cloudService,
    dispose: services.dispose,
    getSyncState: (shotStringId: string) => selectSyncState(store.getState(), shotStringId),
    getAccount: () => store.getState().account,
    countRequests: (method: string) =>
      server.requests.filter((request) => request.method === method).length,

    /** Dispatches `thunk`, and lets the worker finish what needs no waiting. */
    async applyThunk(thunk: AppThunk<unknown>) {
      store.dispatch(thunk);
      await runTimers();
    },

    async signIn() {
      await cloudService.signIn();
      await runTimers();
    },

    /** Records and finishes a string, and returns its id. */
    async recordString(velocitiesMps = [280, 282, 281, 279, 283], setup: Partial<ShotString> = {}) {
      const id = store.dispatch(startShotString(buildShotString(setup)))!;
      velocitiesMps.forEach((velocityMps) => store.dispatch(addManualShot(velocityMps)));
      store.dispatch(finishShotString(id));
      await runTimers();
      return id;
    },
  };
}

export async function startSignedInPhone(options?: TestPhoneOptions) {
  const phone = await startTestPhone(options);
  await phone.signIn();
  return phone;
}

/** Starts the services again from a copy of what `phone` has stored. */
export async function restartTestPhone({ server, storage, tokenStorage, dispose }: TestPhone) {
  dispose();
  const token = await tokenStorage.getToken();
  return startTestPhone({ server, storage: createMemoryStorage(storage.entries), token });
}
