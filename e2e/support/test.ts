import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { LaunchOptions } from '../../dev/launch-options';
import { createI18n } from '../../src/lib/i18n/create-i18n';
import { findDeviceLanguage } from '../../src/lib/i18n/language';
import type { Log } from '../../src/lib/model/log';
import type { Settings } from '../../src/lib/model/settings';
import { createRemoteControls, type RemoteControls } from './remote-controls';
import { API_URL, isApiServerAvailable } from './servers';

interface OpenAppOptions extends LaunchOptions {
  log?: Partial<Log>;
  settings?: Partial<Settings>;
}

interface AppFixtures {
  /** The launch options also apply after `page.reload()`; the log and settings are stored once. */
  openApp(options?: OpenAppOptions): Promise<void>;
  controls: RemoteControls;
  /** Translates into the language of the project's `locale`. */
  t: TFunction;
  /** The API server's address. A test that requests it fails at once without that server. */
  apiUrl: string;
}

export const test = baseTest.extend<AppFixtures>({
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await provide(page);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  controls: ({ page }, provide) => provide(createRemoteControls(page)),

  openApp: ({ page, controls }, provide) =>
    provide(async ({ log, settings, ...launchOptions } = {}) => {
      await page.addInitScript(
        (options) => {
          globalThis.kneepointLaunchOptions = options;
        },
        { apiBaseUrl: API_URL, isControlPanelHidden: true, ...launchOptions },
      );
      await page.goto('/');
      if (settings) await controls.app.updateSettings(settings);
      if (log) await controls.app.storeLog(log);
    }),

  t: ({ locale }, provide) => provide(createI18n(findDeviceLanguage([locale ?? 'en'])).t),

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  apiUrl: ({}, provide) => {
    if (!isApiServerAvailable) {
      throw new Error('This flow needs the API server. Set DATABASE_URL to a running PostgreSQL.');
    }
    return provide(API_URL);
  },
});

export { expect };
