import type { AppControls } from './app-controls';
import type { FakeChronographControls } from './chronograph/fake-chronograph';
import type { FakeFilePicker } from './fakes/fake-file-picker';
import type { FakeFileSharing } from './fakes/fake-file-sharing';
import type { FakeGoogleSignIn } from './fakes/fake-google-sign-in';
import type { FakeNetwork } from './fakes/fake-network';
import type { FakeSpeech } from './fakes/fake-speech';
import type { FaultInjectingStorage } from './fakes/fault-injecting-storage';

export interface FakeControls {
  chronograph: FakeChronographControls;
  googleSignIn: FakeGoogleSignIn['controls'];
  network: FakeNetwork['controls'];
  storage: FaultInjectingStorage['controls'];
  // A development phone uses the real adapters for the next three, so these have no effect there.
  fileSharing: FakeFileSharing['controls'];
  filePicker: FakeFilePicker['controls'];
  speech: FakeSpeech['controls'];
}

/** What the control panel and Playwright can do to the running app. */
export interface Controls extends FakeControls {
  app: AppControls;
}

declare global {
  var kneepointControls: Controls;
}
