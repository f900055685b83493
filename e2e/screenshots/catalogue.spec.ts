import type { Page } from '@playwright/test';
import { buildGun, buildShotString, buildUserProjectile } from '../../test/builders';
import { pressButton } from '../support/actions';
import { openProjectilePicker } from '../support/projectile-picker';
import { test } from '../support/screenshot-test';

const LONG_NAME = 'Home-swaged hollow point slug with dish base, batch 2027-01b';

function fillSearchField(page: Page, query: string): Promise<void> {
  return page.getByRole('searchbox').fill(query);
}

test('catalogue projectiles', async ({ page, openApp, controls, captureScreen, t }) => {
  await openApp();
  await controls.app.loadSampleLog();
  await page.getByRole('tab', { name: t('tabs.catalogue') }).click();
  await captureScreen('catalogue');
  await page.getByRole('radio', { name: '(.22)' }).click();
  await fillSearchField(page, 'baracuda');
  await captureScreen('catalogue-search');
  await pressButton(page, /^Baracuda Green/);
  await captureScreen('projectile-detail-no-coefficient');
  await pressButton(page, t('projectile.copy'));
  await captureScreen('projectile-form');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.back'));
  await fillSearchField(page, 'jsb 18.13');
  await pressButton(page, /^Exact Jumbo Heavy/);
  await captureScreen('projectile-detail');
  await pressButton(page, t('common.back'));
  await fillSearchField(page, 'swaged');
  await captureScreen('catalogue-no-match');
});

test('own projectile', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ log: { userProjectiles: [buildUserProjectile({ name: LONG_NAME })] } });
  await page.getByRole('tab', { name: t('tabs.catalogue') }).click();
  await pressButton(page, t('catalogue.addProjectile'));
  await page.getByRole('textbox', { name: t('projectile.weight') }).fill('500');
  await pressButton(page, t('common.save'));
  await captureScreen('projectile-form-errors');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('discard.confirm'));
  await pressButton(page, /^Home-swaged/);
  await captureScreen('projectile-detail-own');
  await pressButton(page, t('common.delete'));
  await captureScreen('catalogue-projectile-deleted');
});

test('catalogue guns', async ({ page, openApp, controls, captureScreen, t }) => {
  await openApp();
  await controls.app.loadSampleLog();
  await page.getByRole('tab', { name: t('tabs.catalogue') }).click();
  await page.getByRole('radio', { name: t('catalogue.guns') }).click();
  await captureScreen('catalogue-guns');
  await fillSearchField(page, 'impact m3');
  await pressButton(page, /^FX Impact M3/);
  await captureScreen('catalogue-gun');
});

test('projectile picker', async ({ page, openApp, captureScreen, t }) => {
  await openApp({
    log: {
      guns: [buildGun()],
      shotStrings: [buildShotString()],
      userProjectiles: [buildUserProjectile({ name: LONG_NAME })],
    },
  });
  await pressButton(page, /^Test rifle/);
  await pressButton(page, t('gunDetail.newString'));
  await openProjectilePicker(page, t);
  await captureScreen('projectile-picker');
  await fillSearchField(page, 'unknown');
  await captureScreen('projectile-picker-no-match');
});
