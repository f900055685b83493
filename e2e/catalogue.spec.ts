import type { Page } from '@playwright/test';
import { buildGun } from '../test/builders';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { fillField, pressButton, typeShots } from './support/actions';
import { chooseProjectile, openProjectilePicker } from './support/projectile-picker';
import { expect, test } from './support/test';

async function searchCatalogue(page: Page, query: string): Promise<void> {
  await page.getByRole('tab', { name: 'Catalogue' }).click();
  await page.getByRole('searchbox').fill(query);
}

async function openStringSetup(page: Page): Promise<void> {
  await pressButton(page, /^Test rifle/);
  await pressButton(page, 'New string');
}

test('finds a pellet by maker and weight, and shows its BC', async ({ page, openApp }) => {
  await openApp();

  await searchCatalogue(page, 'jsb 18,13');
  await pressButton(page, /^Exact Jumbo Heavy/);

  await expect(page.getByRole('group', { name: 'Ballistic coefficient 0.036 G1' })).toBeVisible();
});

test('adds a catalogue gun to the rack', async ({ page, openApp }) => {
  await openApp();
  await searchCatalogue(page, 'impact m3');
  await page.getByRole('radio', { name: 'Guns' }).click();

  await pressButton(page, /^FX Impact M3/);
  await pressButton(page, 'Add to my rack');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('FX Impact M3');
});

test('an own projectile survives a restart and is offered in a set-up', async ({
  page,
  openApp,
  t,
}) => {
  await openApp({ log: { guns: [buildGun()] } });
  await searchCatalogue(page, 'Swaged');
  await pressButton(page, 'Add my own');
  await fillField(page, 'Weight (g)', '2');
  await page.getByRole('radio', { name: '.22', exact: true }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Swaged' })).toBeVisible();

  await page.reload();
  await openStringSetup(page);
  await chooseProjectile(page, t, 'swaged');

  await expect(page.getByRole('button', { name: /^Projectile: Swaged 2\.000/ })).toBeVisible();
});

test('a projectile added during set-up gives the energy of the string', async ({
  page,
  openApp,
  t,
}) => {
  await openApp({ log: { guns: [buildGun()] } });
  await openStringSetup(page);

  await openProjectilePicker(page, t);
  await pressButton(page, 'Add my own');
  await fillField(page, 'Name', 'Swaged');
  await fillField(page, 'Weight (g)', '2');
  await pressButton(page, 'Save');
  await pressButton(page, 'Start string');
  await pressButton(page, 'Type a shot');
  await typeShots(page, t, [200]);

  // 0.002 kg × (200 m/s)² / 2
  await expect(page.getByRole('group', { name: /^Energy 40\.0/ })).toBeVisible();
});

test('the projectile screens have no accessibility violations', async ({ page, openApp }) => {
  await openApp();

  await searchCatalogue(page, 'baracuda green 5.5');
  await expectNoAccessibilityViolations(page);
  await pressButton(page, /^Baracuda Green/);
  await expectNoAccessibilityViolations(page);
  await pressButton(page, 'Copy and edit');
  await expectNoAccessibilityViolations(page);
});

test('the gun screens have no accessibility violations', async ({ page, openApp }) => {
  await openApp();
  await searchCatalogue(page, 'impact m3');

  await page.getByRole('radio', { name: 'Guns' }).click();
  await expectNoAccessibilityViolations(page);
  await pressButton(page, /^FX Impact M3/);
  await expectNoAccessibilityViolations(page);
});

test('the projectile picker has no accessibility violations', async ({ page, openApp, t }) => {
  await openApp({ log: { guns: [buildGun()] } });
  await openStringSetup(page);

  await openProjectilePicker(page, t);

  await expectNoAccessibilityViolations(page);
});
