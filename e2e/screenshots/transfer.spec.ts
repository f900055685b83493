import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { SCRIPTS } from '../../dev/chronograph/scripts';
import { createSampleLog } from '../../dev/sample-log';
import { createLogFile } from '../../src/lib/log-file/create-log-file';
import type { ShotString } from '../../src/lib/model/shot-string';
import {
  buildGun,
  buildProjectile,
  buildShots,
  buildShotString,
  TEST_TIME_MS,
} from '../../test/builders';
import { pressButton } from '../support/actions';
import { test } from '../support/screenshot-test';

const gun = buildGun({ name: 'FX Impact M3', regulatorPressureBar: 125, fillPressureBar: 250 });

function buildLog(overrides: Partial<ShotString> = {}) {
  return { guns: [gun], shotStrings: [buildShotString({ label: 'Full fill', ...overrides })] };
}

function createTable(velocities: readonly number[]): string {
  const rows = velocities.map((velocity, offset) => `${offset + 1},${velocity}`);
  return ['Shot,Speed (m/s)', ...rows].join('\n');
}

async function openImport(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, /FX Impact M3/);
  await pressButton(page, t('gunDetail.import'));
}

const EXPORTED_STRINGS: Record<string, Partial<ShotString>> = {
  export: {
    shots: buildShots([...SCRIPTS.regulatedFill], [14]),
    projectile: buildProjectile({ ballisticCoefficient: { value: 0.036, dragModel: 'G1' } }),
  },
  'export-one-shot': { shots: buildShots([280]) },
  'export-all-excluded': { shots: buildShots([280], [1]) },
};

for (const [name, overrides] of Object.entries(EXPORTED_STRINGS)) {
  test(name, async ({ page, openApp, captureScreen, t }) => {
    await openApp({ log: buildLog(overrides) });
    await pressButton(page, /FX Impact M3/);
    await pressButton(page, /Full fill/);
    await pressButton(page, t('stringResult.export'));
    if (name === 'export') {
      await pressButton(page, t('export.copyFigure', { figure: t('export.muzzleVelocity') }));
    }
    await captureScreen(name);
  });
}

test('import from a file', async ({ page, openApp, controls, captureScreen, t }) => {
  await openApp({ log: buildLog({ hammerSetting: '3.5' }) });
  await openImport(page, t);
  await captureScreen('import');
  await controls.filePicker.queueFile({ name: 'Session.xlsx', content: 'PK\u0003\u0004' });
  await pressButton(page, t('import.chooseFile'));
  await captureScreen('import-refused');
  await controls.filePicker.queueFile({
    name: 'Impact_M3_2027-01-09_13-30-54.csv',
    content: `${createTable([...SCRIPTS.regulatedFill, 0])}\n${createTable([250, 251])}`,
  });
  await pressButton(page, t('import.chooseFile'));
  await captureScreen('import-preview');
  await page
    .getByText(
      t('import.stringOption', { number: 1, total: 2, count: SCRIPTS.regulatedFill.length + 1 }),
    )
    .click();
  await captureScreen('import-string-choice');
});

test('import from pasted text', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ log: { guns: [gun] } });
  await openImport(page, t);
  await page.getByRole('textbox').fill('880,882');
  await pressButton(page, t('import.showPreview'));
  await captureScreen('import-paste-refused');
  await page.getByRole('textbox').fill('880 882.5 879 881 883 880');
  await pressButton(page, t('import.showPreview'));
  await captureScreen('import-unit');
  await page.getByRole('radio', { name: 'm/s' }).click();
  await captureScreen('import-wrong-unit');
  await page.getByRole('radio', { name: 'fps' }).click();
  await pressButton(page, t('import.save'));
  await captureScreen('import-no-projectile');
});

test('log file', async ({ page, openApp, controls, captureScreen, t }) => {
  const log = createSampleLog();
  const file = await createLogFile(log, TEST_TIME_MS);
  const mergeRow = page.getByRole('button', { name: t('logFile.merge') });
  await openApp({
    log: { guns: log.guns, shotStrings: log.shotStrings.filter(({ isBest }) => isBest) },
  });
  await page.getByRole('tab', { name: t('tabs.settings') }).click();
  await mergeRow.scrollIntoViewIfNeeded();
  await captureScreen('log-file');

  const fileChooser = page.waitForEvent('filechooser');
  await mergeRow.click();
  await captureScreen('log-file-progress');
  await (await fileChooser).setFiles({ ...file, buffer: Buffer.from(file.content.slice(0, -40)) });
  await captureScreen('log-file-refused');

  await controls.storage.setWriteFailure(true);
  await controls.filePicker.queueFile(file);
  await pressButton(page, t('logFile.chooseAnother'));
  const retryButton = page.getByRole('dialog').getByRole('button', { name: t('common.retry') });
  await retryButton.waitFor();
  await captureScreen('log-file-not-stored');
  await controls.storage.setWriteFailure(false);
  await retryButton.click();
  await captureScreen('log-file-merged');
});
