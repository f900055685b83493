import type { Page } from '@playwright/test';
import type { Log } from '../src/lib/model/log';
import { buildGun, buildShotString, TEST_TIME_MS } from '../test/builders';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { pressButton } from './support/actions';
import { createRemoteControls } from './support/remote-controls';
import { expect, test } from './support/test';

const log: Log = {
  guns: [buildGun()],
  userProjectiles: [],
  sweeps: [],
  shotStrings: [buildShotString(), buildShotString()],
};

function serialiseLog(overrides: object = {}): string {
  const header = { format: 'kneepoint-log', version: 1, exportedAt: TEST_TIME_MS };
  return JSON.stringify({ ...header, ...log, ...overrides });
}

function openSettings(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Settings' }).click();
}

async function mergeFile(page: Page, file: { content: string; sizeBytes?: number }): Promise<void> {
  await createRemoteControls(page).filePicker.queueFile({ name: 'log.json', ...file });
  await pressButton(page, /Merge a log file/);
}

async function getLogState(page: Page) {
  return (await createRemoteControls(page).app.getState()).log;
}

test('importing twice changes nothing', async ({ page, openApp }) => {
  await openApp();
  await openSettings(page);
  await mergeFile(page, { content: serialiseLog() });
  await expect(page.getByRole('group', { name: 'Added 2' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await pressButton(page, 'Done');
  const stateAfterFirstMerge = await getLogState(page);

  await mergeFile(page, { content: serialiseLog() });

  await expect(page.getByRole('dialog', { name: 'Nothing new in this file' })).toBeVisible();
  expect(await getLogState(page)).toEqual(stateAfterFirstMerge);
});

test('1,000 strings round-trip between two installations', async ({
  page,
  openApp,
  controls,
  browser,
}) => {
  await openApp();
  await controls.app.loadLargeSampleLog();
  await openSettings(page);
  await pressButton(page, /Export the log/);
  await page.waitForFunction(() => kneepointControls.fileSharing.getSharedFiles().length > 0);
  const [file] = await controls.fileSharing.getSharedFiles();

  const otherPage = await browser.newPage();
  await otherPage.goto('/');
  await openSettings(otherPage);
  await mergeFile(otherPage, file!);
  await expect(otherPage.getByRole('group', { name: 'Added 1000' })).toBeVisible();
  await otherPage.reload();
  await openSettings(otherPage);

  expect(await getLogState(otherPage)).toEqual(await getLogState(page));
  await otherPage.close();
});

for (const [condition, file, message] of [
  ['a truncated file', { content: serialiseLog().slice(0, -40) }, 'damaged or incomplete'],
  ['a file with one invalid record', { content: serialiseLog({ sweeps: [{}] }) }, 'damaged'],
  ['a newer file', { content: serialiseLog({ version: 2 }) }, 'newer version'],
  ['a foreign file', { content: '280\n281' }, 'not a Kneepoint log file'],
  ['an oversized file', { content: serialiseLog(), sizeBytes: 2 ** 30 }, 'larger than 64 MB'],
] as const) {
  test(`refuses ${condition} whole`, async ({ page, openApp }) => {
    await openApp();
    await openSettings(page);

    await mergeFile(page, file);

    await expect(page.getByRole('dialog')).toContainText(message);
    expect((await getLogState(page)).guns).toEqual({});
  });
}

test('reports a merge only after it is stored', async ({ page, openApp, controls }) => {
  await openApp();
  await openSettings(page);
  await controls.storage.setWriteFailure(true);

  await mergeFile(page, { content: serialiseLog() });
  const failureSheet = page.getByRole('dialog', { name: 'Merge not saved yet' });
  await expect(failureSheet).toBeVisible();
  await controls.storage.setWriteFailure(false);
  await failureSheet.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('dialog', { name: 'Log merged' })).toBeVisible();
});
