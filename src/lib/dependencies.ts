import type { BluetoothAccess, Chronograph } from './chronograph/chronograph';
import type { Language } from './model/settings';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface AppLifecycle {
  onForeground(listener: () => void): Unsubscribe;
}

export interface Haptics {
  signalShot(): void;
  signalSuccess(): void;
  signalWarning(): void;
}

export interface ScreenLock {
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
}

export interface Speech {
  /** Interrupts the current utterance, so that utterances never queue. */
  speak(text: string, language: Language): void;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface TextFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  content: string;
}

export type FileSharingResult = 'shared' | 'sharingUnavailable' | 'writeFailed' | 'sharingFailed';

export interface FileSharing {
  shareFile(file: TextFile): Promise<FileSharingResult>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Connectivity {
  /** Reports the current state first, then every change. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export type GoogleSignInResult =
  { status: 'signedIn'; idToken: string } | { status: 'cancelled' | 'failed' };

export interface GoogleSignIn {
  requestIdToken(): Promise<GoogleSignInResult>;
}

export interface CloudDependencies {
  apiBaseUrl: string;
  fetch: (request: Request) => Promise<Response>;
  connectivity: Connectivity;
  googleSignIn: GoogleSignIn;
  tokenStorage: TokenStorage;
}

/** Everything outside the JavaScript process. An entry point builds it and passes it to the app. */
export interface Dependencies {
  chronograph: Chronograph;
  bluetoothAccess: BluetoothAccess;
  keyValueStorage: KeyValueStorage;
  appLifecycle: AppLifecycle;
  haptics: Haptics;
  screenLock: ScreenLock;
  speech: Speech;
  clipboard: Clipboard;
  fileSharing: FileSharing;
  filePicker: FilePicker;
  /** Null in a build without a server address or a Google client id. */
  cloud: CloudDependencies | null;
  createId(): string;
  getCurrentTimeMs(): number;
  /** BCP 47 tags in the user's order of preference. */
  getDeviceLanguageTags(): string[];
}
