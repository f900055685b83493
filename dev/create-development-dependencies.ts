import { Platform } from 'react-native';
import type { Dependencies } from '../src/lib/dependencies';
import { createDeviceDependencies } from '../src/lib/platform/create-device-dependencies';
import { tokenStorage } from '../src/lib/platform/token-storage';
import { getApiBaseUrl } from './api-base-url';
import { browserFilePicker } from './browser/browser-file-picker';
import { downloadFile } from './browser/download-file';
import { createFakeChronograph } from './chronograph/fake-chronograph';
import type { FakeControls } from './controls';
import { createFakeFilePicker } from './fakes/fake-file-picker';
import { createFakeFileSharing } from './fakes/fake-file-sharing';
import { createFakeGoogleSignIn } from './fakes/fake-google-sign-in';
import { createFakeNetwork } from './fakes/fake-network';
import { createFakeSpeech } from './fakes/fake-speech';
import { createFakeTokenStorage } from './fakes/fake-token-storage';
import { createFaultInjectingStorage } from './fakes/fault-injecting-storage';
import type { LaunchOptions } from './launch-options';

export function createDevelopmentDependencies(options: LaunchOptions): {
  dependencies: Dependencies;
  controls: FakeControls;
} {
  const isBrowser = Platform.OS === 'web';
  const device = createDeviceDependencies();
  const chronograph = createFakeChronograph();
  const signIn = createFakeGoogleSignIn();
  const network = createFakeNetwork((request) => fetch(request));
  const storage = createFaultInjectingStorage(device.keyValueStorage);
  const sharing = createFakeFileSharing(downloadFile);
  const picker = createFakeFilePicker(browserFilePicker);
  const speech = createFakeSpeech();
  storage.controls.setReadFailure(options.isStorageReadFailing ?? false);

  const cloud = {
    apiBaseUrl: options.apiBaseUrl ?? getApiBaseUrl(),
    fetch: network.fetch,
    connectivity: network.connectivity,
    googleSignIn: signIn.googleSignIn,
    tokenStorage: isBrowser ? createFakeTokenStorage(device.keyValueStorage) : tokenStorage,
  };

  return {
    dependencies: {
      ...device,
      keyValueStorage: storage.keyValueStorage,
      chronograph: chronograph.chronograph,
      bluetoothAccess: chronograph.bluetoothAccess,
      fileSharing: isBrowser ? sharing.fileSharing : device.fileSharing,
      filePicker: isBrowser ? picker.filePicker : device.filePicker,
      speech: isBrowser ? speech.speech : device.speech,
      cloud: options.isCloudDisabled ? null : cloud,
    },
    controls: {
      chronograph: chronograph.controls,
      googleSignIn: signIn.controls,
      network: network.controls,
      storage: storage.controls,
      fileSharing: sharing.controls,
      filePicker: picker.controls,
      speech: speech.controls,
    },
  };
}
