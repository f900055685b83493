import type { Page } from '@playwright/test';
import { buildGun, buildProjectile, buildShots, buildShotString } from '../test/builders';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { pressButton } from './support/actions';
import { expect, test } from './support/test';

const log = {
  guns: [buildGun()],
  shotStrings: [
    buildShotString({
      label: '=1+1',
      projectile: buildProjectile({ ballisticCoefficient: { value: 0.036, dragModel: 'G1' } }),
      shots: buildShots([280, 281, 279, 200, 280, 280, 260, 251], [4]),
    }),
  ],
};

async function openExportSheet(page: Page, exportLabel = 'Export'): Promise<void> {
  await pressButton(page, /Test rifle/);
  await pressButton(page, /=1\+1/);
  await pressButton(page, exportLabel);
}

test('copies a figure as a plain number and confirms it', async ({ page, openApp }) => {
  await openApp({ log });
  await openExportSheet(page);

  await pressButton(page, 'Copy: Ballistic coefficient');

  await expect(page.getByRole('button', { name: 'Copied: Ballistic coefficient' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('0.0360');
  await expectNoAccessibilityViolations(page);
});

test('shares the figures of the chosen scope as JSON', async ({ page, openApp, controls }) => {
  await openApp({ log });
  await openExportSheet(page);

  await pressButton(page, 'Figures (JSON)');
  await page.getByRole('radio', { name: 'Whole string' }).click();
  await pressButton(page, 'Figures (JSON)');

  const files = await controls.fileSharing.getSharedFiles();
  expect(files.map(({ content }) => JSON.parse(content))).toMatchObject([
    { version: 1, scope: 'plateau', shotCount: 5, muzzleVelocityMps: 280 },
    { version: 1, scope: 'whole', shotCount: 7, muzzleVelocityMps: 273 },
  ]);
});

test('shares every shot as CSV, with the label as text', async ({ page, openApp, controls }) => {
  await openApp({ log });
  await openExportSheet(page);

  await pressButton(page, 'All shots (CSV)');

  const [file] = await controls.fileSharing.getSharedFiles();
  const [, ...shotRows] = file!.content.trim().split('\n');
  expect(shotRows).toEqual(Array(8).fill(expect.stringContaining("'=1+1")));
});

for (const [result, message] of [
  ['sharingUnavailable', 'does not allow sharing files'],
  ['writeFailed', 'could not be written'],
  ['sharingFailed', 'could not be shared'],
] as const) {
  test(`says why an export failed: ${result}`, async ({ page, openApp, controls }) => {
    await openApp({ log });
    await controls.fileSharing.setResult(result);
    await openExportSheet(page);

    await pressButton(page, 'All shots (CSV)');

    await expect(page.getByRole('status')).toContainText(message);
  });
}

test.describe('in a language with a decimal comma', () => {
  test.use({ locale: 'de' });

  test('shows a comma but copies a point', async ({ page, openApp, t }) => {
    await openApp({ log });
    await openExportSheet(page, t('stringResult.export'));

    await pressButton(page, t('export.copyFigure', { figure: t('export.muzzleVelocity') }));

    await expect(page.getByRole('dialog')).toContainText('280,0');
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('280.0');
  });
});
