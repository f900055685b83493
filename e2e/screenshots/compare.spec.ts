import type { Page } from '@playwright/test';
import { SCRIPTS } from '../../dev/chronograph/scripts';
import { UNIT_PRESETS } from '../../src/lib/model/settings';
import { buildGun, buildShots, buildShotString } from '../../test/builders';
import { pressButton } from '../support/actions';
import { confirmStrings, openStringPicker } from '../support/comparison';
import { test } from '../support/screenshot-test';

function scrollToChart(page: Page): Promise<void> {
  return page.getByRole('img').last().scrollIntoViewIfNeeded();
}

test('no selection', async ({ page, openApp, controls, captureScreen, t }) => {
  await openApp();
  await page.getByRole('tab', { name: t('tabs.compare') }).click();
  await captureScreen('compare-no-strings');
  await controls.app.loadSampleLog();
  await captureScreen('compare-start');
});

test('three and four strings', async ({ page, openApp, controls, captureScreen, t }) => {
  await openApp();
  await controls.app.loadSampleLog();
  await openStringPicker(page, t);
  await captureScreen('compare-picker');
  await confirmStrings(page, t, ['impact 3.75', 'impact baracuda', 'impact jumbo']);
  await captureScreen('compare');
  await pressButton(page, t('compare.choose'));
  await page.getByRole('checkbox', { name: 'Full fill' }).click();
  await captureScreen('compare-picker-full');
  await pressButton(page, t('stringResult.compare'));
  await scrollToChart(page);
  await captureScreen('compare-curves');
  await page.getByRole('switch').click();
  await scrollToChart(page);
  await captureScreen('compare-plateau-curves');
});

test('incomplete strings', async ({ page, openApp, captureScreen, t }) => {
  const shotStrings = [
    buildShotString({ label: 'Full fill', shots: buildShots([...SCRIPTS.regulatedFill]) }),
    buildShotString({ label: 'Warm-up', shots: buildShots([276, 277]) }),
    buildShotString({ label: 'Leaking', shots: buildShots([281, 262, 275, 249, 270]) }),
  ];
  await openApp({
    log: { guns: [buildGun()], shotStrings },
    settings: { units: UNIT_PRESETS.us },
  });
  await openStringPicker(page, t);
  await confirmStrings(page, t, ['full', 'warm', 'leaking']);
  await captureScreen('compare-too-few-shots');
  await page.getByRole('switch').click();
  await captureScreen('compare-no-plateau');
  await pressButton(page, /Leaking/);
  await pressButton(page, t('common.more'));
  await pressButton(page, t('common.delete'));
  await captureScreen('compare-string-deleted');
});

test('picker with 1,000 strings', async ({ page, openApp, controls, captureScreen, t }) => {
  await openApp();
  await controls.app.loadLargeSampleLog();
  await openStringPicker(page, t);
  await captureScreen('compare-picker-large');
  await page.getByRole('searchbox').fill('unknown');
  await captureScreen('compare-picker-no-match');
});
