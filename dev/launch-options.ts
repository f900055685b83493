/** Settings that must apply before the app starts. Playwright sets them in an init script. */
export interface LaunchOptions {
  apiBaseUrl?: string;
  /** Behaves as a build without a server address. */
  isCloudDisabled?: boolean;
  isControlPanelHidden?: boolean;
  isStorageReadFailing?: boolean;
}

declare global {
  var kneepointLaunchOptions: LaunchOptions | undefined;
}
