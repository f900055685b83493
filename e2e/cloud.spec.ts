import type { Page } from '@playwright/test';
import { buildGun, buildShotString } from '../test/builders';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { fillField, openTab, pressButton } from './support/actions';
import { finishRecording, forceStatus, openProjectile, signIn } from './support/cloud';
import { createRemoteControls } from './support/remote-controls';
import { expect, test } from './support/test';

function buildUnfinishedLog() {
  return { guns: [buildGun()], shotStrings: [buildShotString({ status: 'recording' })] };
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

async function waitUntilBackedUp(page: Page) {
  await expect(page.getByRole('status').filter({ hasText: /Backed up \d/ })).toBeVisible();
}

/** The log as the server stores it: a shot's device fields stay on the phone. */
async function getBackedUpRecords(page: Page) {
  const { guns, sweeps, userProjectiles, shotStrings } = (
    await createRemoteControls(page).app.getState()
  ).log;
  const finished = Object.values(shotStrings).map((shotString) => [
    shotString.id,
    {
      ...shotString,
      shots: shotString.shots.map(({ deviceId, sequenceNumber, timestampMs, ...shot }) => shot),
    },
  ]);
  return { guns, sweeps, userProjectiles, shotStrings: Object.fromEntries(finished) };
}

test('acceptance check 11: a string finished offline is pending, then synced', async ({
  page,
  openApp,
  controls,
  t,
  apiUrl,
}) => {
  await openApp({ log: buildUnfinishedLog(), apiBaseUrl: apiUrl });
  await signIn(page, t);
  await controls.network.setAirplaneMode(true);
  await finishRecording(page, t);
  await expect(getVisibleText(page, 'Backup pending')).toBeVisible();
  await controls.network.setAirplaneMode(false);
  await expect(getVisibleText(page, 'Backed up')).toBeVisible();
});

test('acceptance check 12: deleting the account signs out and keeps the strings', async ({
  page,
  openApp,
  t,
  apiUrl,
}) => {
  await openApp({
    log: { guns: [buildGun()], shotStrings: [buildShotString()] },
    apiBaseUrl: apiUrl,
  });
  const accountId = await signIn(page, t);
  await waitUntilBackedUp(page);
  await pressButton(page, 'Delete account');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await expectNoAccessibilityViolations(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('button', { name: 'Sign in with Google' })).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: /Test rifle/ }).click();
  await expect(getVisibleText(page, 'On this phone only')).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await signIn(page, t, { accountId });
  await expect(page.getByText('This phone has everything in your backup.')).toBeVisible();
  await expect(page.getByText('Nothing to back up yet')).toBeVisible();
});

test('an empty installation restores an equal log after an interrupted backup', async ({
  page,
  openApp,
  controls,
  t,
  apiUrl,
}) => {
  await openApp({ apiBaseUrl: apiUrl });
  await controls.app.loadSampleLog();
  const expected = await getBackedUpRecords(page);
  let uploadCount = 0;
  await page.route(`${apiUrl}/strings/*`, async (route) => {
    uploadCount += 1;
    if (uploadCount !== 3) return route.continue();
    // The server stores the string, but its response never arrives.
    await route.fetch();
    return route.abort();
  });
  const accountId = await signIn(page, t);
  await waitUntilBackedUp(page);
  expect(uploadCount).toBe(Object.keys(expected.shotStrings).length + 1);

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  uploadCount = 0;
  await signIn(page, t, { accountId });
  await waitUntilBackedUp(page);
  expect(await getBackedUpRecords(page)).toEqual(expected);
  expect(uploadCount).toBe(0);
});

test('a shared string appears in the community figure', async ({ page, openApp, t, apiUrl }) => {
  await openApp({ log: buildUnfinishedLog(), apiBaseUrl: apiUrl });
  await signIn(page, t, { isSharing: true });
  await finishRecording(page, t);
  await expect(getVisibleText(page, 'Backed up')).toBeVisible();
  await page.reload();
  await openTab(page, 'Profile');
  await expect(page.getByText('1 string shared from this phone')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await openProjectile(page, t, 'Exact Jumbo Heavy');
  await expect(page.getByRole('group', { name: 'Mean SD 1.58 m/s' })).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('an expired session asks for sign-in, and then resumes', async ({
  page,
  openApp,
  controls,
  t,
  apiUrl,
}) => {
  await openApp({ apiBaseUrl: apiUrl });
  await openTab(page, 'Profile');
  await expectNoAccessibilityViolations(page);
  await signIn(page, t);
  await forceStatus(page, `${apiUrl}/strings/*`, 401);
  await controls.app.storeLog({ guns: [buildGun()], shotStrings: [buildShotString()] });
  await expect(page.getByText('Your session has expired')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.unrouteAll();
  await pressButton(page, 'Sign in with Google');
  await waitUntilBackedUp(page);
});
