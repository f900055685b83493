import type { Page } from '@playwright/test';
import { LONGEST_NAME } from '../../dev/sample-log';
import { buildGun, buildShotString, buildSweep, buildSweepSteps } from '../../test/builders';
import { pressButton } from '../support/actions';
import { test } from '../support/screenshot-test';

function openGun(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

test('adding a gun', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await pressButton(page, t('rack.addFirstGun'));
  await captureScreen('gun-editor-empty');
  await pressButton(page, t('common.save'));
  await captureScreen('gun-editor-errors');
  await page.getByRole('button', { name: t('gunEditor.model') }).click();
  await captureScreen('gun-editor-models');
  await page.getByRole('searchbox').fill('Workshop special');
  await captureScreen('gun-editor-no-models');
  await page.getByRole('searchbox').fill('impact m3');
  await pressButton(page, /^FX Impact M3/);
  await page.getByText(t('gunEditor.chooseCalibre')).click();
  await captureScreen('gun-editor-calibres');
  await page.getByText('(.22)').click();
  await page.getByRole('button', { name: t('gunEditor.energyAndAir') }).click();
  await page.getByRole('radio', { name: '12 ft·lb' }).click();
  await page.getByText(t('gunEditor.reservoirVolumeHint')).scrollIntoViewIfNeeded();
  await captureScreen('gun-editor-limit');
  await pressButton(page, t('common.save'));
  await captureScreen('gun-detail-empty');
  await pressButton(page, t('gunDetail.newString'));
  await pressButton(page, t('stringSetup.start'));
  await captureScreen('string-setup-errors');
});

test('a gun with strings', async ({ page, openApp, controls, captureScreen, t }) => {
  await openApp();
  await controls.app.loadSampleLog();
  await openGun(page, 'FX Impact M3');
  const notesPreview = { truncatableTexts: ['600 mm barrel'] };
  await captureScreen('gun-detail', notesPreview);
  await pressButton(page, /^600 mm barrel/);
  await captureScreen('gun-detail-notes', notesPreview);
  await pressButton(page, t('common.close'));
  await pressButton(page, t('gunEditor.editTitle'));
  await captureScreen('gun-editor');
  await pressButton(page, t('gunEditor.delete'));
  await captureScreen('gun-editor-delete');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.back'));
  await pressButton(page, t('gunDetail.newString'));
  await captureScreen('string-setup');
  await pressButton(page, t('stringSetup.start'));
  await pressButton(page, t('common.back'));
  await captureScreen('gun-detail-recording', notesPreview);
  await pressButton(page, t('gunDetail.newString'));
  await captureScreen('string-setup-recording');
});

test('a gun with long names', async ({ page, openApp, controls, captureScreen }) => {
  await openApp();
  await controls.app.loadLargeSampleLog();
  await openGun(page, LONGEST_NAME);
  await captureScreen('gun-detail-long', { truncatableTexts: [LONGEST_NAME.slice(0, 20)] });
});

test('editing a string and a step', async ({ page, openApp, captureScreen, t }) => {
  const sweep = buildSweep();
  const steps = buildSweepSteps(sweep, [250]).map((step) => ({ ...step, isBest: true }));
  const shotString = buildShotString({ label: 'Cold morning', startPressureBar: 230 });
  await openApp({
    log: { guns: [buildGun()], sweeps: [sweep], shotStrings: [shotString, ...steps] },
  });
  await openGun(page, 'Test rifle');
  for (const [cardText, pictureName] of [
    ['Cold morning', 'string-editor'],
    [t('rack.bestTune'), 'string-editor-step'],
  ] as const) {
    await page.getByRole('button', { name: cardText }).click();
    await pressButton(page, t('common.more'));
    await pressButton(page, t('stringResult.editDetails'));
    await captureScreen(pictureName);
    await pressButton(page, t('common.back'));
    await pressButton(page, t('common.back'));
  }
});

test('settings', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await page.getByRole('tab', { name: t('tabs.settings') }).click();
  await captureScreen('settings');
  await page.getByText(t('settings.privacy')).scrollIntoViewIfNeeded();
  await captureScreen('settings-about');
  await page.getByRole('button', { name: t('settings.phoneLanguage') }).click();
  await captureScreen('settings-language');
});
