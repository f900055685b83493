import { randomUUID } from 'node:crypto';
import { createFakeChronograph } from '../dev/chronograph/fake-chronograph';
import { createFakeFilePicker } from '../dev/fakes/fake-file-picker';
import { createFakeFileSharing } from '../dev/fakes/fake-file-sharing';
import { createFakeGoogleSignIn } from '../dev/fakes/fake-google-sign-in';
import { createFakeNetwork } from '../dev/fakes/fake-network';
import { createFakeSpeech } from '../dev/fakes/fake-speech';
import { createFakeTokenStorage } from '../dev/fakes/fake-token-storage';
import { createFaultInjectingStorage } from '../dev/fakes/fault-injecting-storage';
import { createEmitter } from '../src/lib/chronograph/emitter';
import type { CloudDependencies, Dependencies } from '../src/lib/dependencies';
import { TEST_TIME_MS } from './builders';
import { createMemoryStorage } from './memory-storage';

interface TestDependencyOptions extends Partial<Dependencies> {
  /** Answers the app's requests. By default every request gets a 503. */
  handleRequest?: CloudDependencies['fetch'];
}

/**
 * Builds `Dependencies` from fakes alone. `haptics`, `clipboard` and `screenLock` are Jest mocks.
 * To simulate a restart, pass the `keyValueStorage` and `cloud` of the previous instance.
 */
export function createTestDependencies({
  handleRequest = async () => new Response(null, { status: 503 }),
  keyValueStorage = createMemoryStorage(),
  ...overrides
}: TestDependencyOptions = {}) {
  let currentTimeMs = TEST_TIME_MS;
  const getCurrentTimeMs = overrides.getCurrentTimeMs ?? (() => currentTimeMs);
  const foregroundEvents = createEmitter();
  const chronograph = createFakeChronograph(getCurrentTimeMs);
  const signIn = createFakeGoogleSignIn();
  const network = createFakeNetwork(handleRequest);
  const storage = createFaultInjectingStorage(keyValueStorage);
  const sharing = createFakeFileSharing();
  const picker = createFakeFilePicker();
  const speech = createFakeSpeech();

  const dependencies: Dependencies = {
    keyValueStorage: storage.keyValueStorage,
    chronograph: chronograph.chronograph,
    bluetoothAccess: chronograph.bluetoothAccess,
    appLifecycle: { onForeground: foregroundEvents.subscribe },
    haptics: { signalShot: jest.fn(), signalSuccess: jest.fn(), signalWarning: jest.fn() },
    screenLock: { keepAwake: jest.fn(() => jest.fn()) },
    speech: speech.speech,
    clipboard: { copyText: jest.fn(async () => {}) },
    fileSharing: sharing.fileSharing,
    filePicker: picker.filePicker,
    cloud: {
      apiBaseUrl: 'https://api.kneepoint.test',
      fetch: network.fetch,
      connectivity: network.connectivity,
      googleSignIn: signIn.googleSignIn,
      tokenStorage: createFakeTokenStorage(createMemoryStorage()),
    },
    createId: randomUUID,
    getCurrentTimeMs,
    getDeviceLanguageTags: () => ['en-GB'],
    ...overrides,
  };

  const controls = {
    chronograph: chronograph.controls,
    googleSignIn: signIn.controls,
    network: network.controls,
    storage: storage.controls,
    fileSharing: sharing.controls,
    filePicker: picker.controls,
    speech: speech.controls,
    appLifecycle: { enterForeground: foregroundEvents.emit },
    clock: {
      advanceTime(durationMs: number) {
        currentTimeMs += durationMs;
      },
    },
  };

  return { dependencies, controls };
}
