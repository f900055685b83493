import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { buildGun, buildShotString } from '../test/builders';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { fillField, pressButton } from './support/actions';
import { createRemoteControls } from './support/remote-controls';
import { expect, test } from './support/test';

/** The existing string prefills the projectile. */
const log = { guns: [buildGun()], shotStrings: [buildShotString()] };

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ log });
  await pressButton(page, /Test rifle/);
  await pressButton(page, 'Import a string');
});

async function chooseFile(page: Page, content: string): Promise<void> {
  await createRemoteControls(page).filePicker.queueFile({ name: 'shots.csv', content });
  await pressButton(page, 'Choose a file');
}

async function getImportedShots(page: Page) {
  const state = await createRemoteControls(page).app.getState();
  return Object.values(state.log.shotStrings)
    .flatMap(({ shots }) => shots)
    .filter(({ source }) => source === 'import');
}

test('previews a file without saving it', async ({ page }) => {
  await expectNoAccessibilityViolations(page);

  await chooseFile(page, 'Shot;Speed (m/s)\n1;280,5\n2;0\n3;281,5');

  await expect(page.getByRole('group', { name: 'Shots 3' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Excluded 1' })).toBeVisible();
  await expect(page.getByRole('img', { name: /Velocity chart/ })).toBeVisible();
  expect(await getImportedShots(page)).toEqual([]);
  await expectNoAccessibilityViolations(page);
});

test('saves a file with its label and opens the result', async ({ page }) => {
  await chooseFile(page, 'Shot;Speed (m/s)\n1;280,5\n2;0\n3;281,5');
  await fillField(page, 'Name', 'Range day');

  await pressButton(page, 'Save string');

  await expect(page.getByRole('heading', { name: 'Range day' })).toBeVisible();
  expect(await getImportedShots(page)).toMatchObject([
    { velocityMps: 280.5, excluded: false },
    { velocityMps: 0, excluded: true },
    { velocityMps: 281.5, excluded: false },
  ]);
});

test('converts pasted velocities from the chosen unit', async ({ page }) => {
  await page.getByRole('textbox').fill('1000');
  await pressButton(page, 'Preview');
  await page.getByRole('radio', { name: 'fps' }).click();

  await pressButton(page, 'Save string');

  await expect(page.getByRole('button', { name: 'Export' })).toBeVisible();
  expect(await getImportedShots(page)).toMatchObject([{ velocityMps: expect.closeTo(304.8) }]);
});

test('saves the chosen string of a file with several', async ({ page }) => {
  await chooseFile(page, 'Shot,Speed (m/s)\n1,280\n2,281\nShot,Speed (m/s)\n1,250');
  await page.getByText('String 1 of 2').click();
  await page.getByText('String 2 of 2').click();

  await pressButton(page, 'Save string');

  await expect(page.getByRole('button', { name: 'Export' })).toBeVisible();
  expect(await getImportedShots(page)).toMatchObject([{ velocityMps: 250 }]);
});

test('scrolls to the missing projectile on a small phone', async ({ page, controls }) => {
  const gun = buildGun({ id: randomUUID(), name: 'New rifle' });
  await controls.app.storeLog({ guns: [gun] });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.reload();
  await pressButton(page, /New rifle/);
  await pressButton(page, 'Import a string');
  await chooseFile(page, '280 m/s\n0 m/s');

  await pressButton(page, 'Save string');

  await expect(page.getByText('Choose a pellet or slug.')).toBeInViewport();
});

test('accepts another file after refusing a workbook', async ({ page }) => {
  await chooseFile(page, 'PK\u0003\u0004');
  await expect(page.getByRole('alert')).toContainText('spreadsheet workbook');

  await chooseFile(page, '280 m/s');

  await expect(page.getByRole('group', { name: 'Shots 1' })).toBeVisible();
});
