import { defineConfig, type Project } from '@playwright/test';
import { getChromiumLaunchOptions } from './e2e/support/chromium';
import {
  API_PORT,
  API_URL,
  isApiServerAvailable,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/servers';

const previewServer = {
  command: `npx expo serve dev/dist --port ${PREVIEW_PORT}`,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  url: PREVIEW_URL,
};

const apiServer = {
  command: 'npm run dev:temporary --prefix server',
  env: { PORT: String(API_PORT) },
  url: `${API_URL}/health`,
  // The server drops its temporary database on SIGTERM; Playwright's default is SIGKILL.
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} as const;

function createScreenshotProject(name: string, use: Project['use']): Project {
  return { name, testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2, ...use } };
}

const smallViewport = { width: 320, height: 568 };

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    createScreenshotProject('dark', { colorScheme: 'dark' }),
    createScreenshotProject('light', { colorScheme: 'light' }),
    createScreenshotProject('small-de', { viewport: smallViewport, locale: 'de' }),
    createScreenshotProject('small-fi', { viewport: smallViewport, locale: 'fi' }),
    createScreenshotProject('small-pl', { viewport: smallViewport, locale: 'pl' }),
  ],
  webServer: isApiServerAvailable ? [previewServer, apiServer] : [previewServer],
});
