import { UNIT_PRESETS } from '../src/lib/model/settings';
import {
  buildGun,
  buildShotString,
  buildSweep,
  buildSweepSteps,
  TEST_GUN_ID,
} from '../test/builders';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { fillField, pressButton, typeShots } from './support/actions';
import { expect, test } from './support/test';

test('adds a gun from the catalogue and keeps it after a reload', async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'Add your first airgun');
  await expectNoAccessibilityViolations(page);
  await pressButton(page, /^Catalogue model/);
  await page.getByRole('searchbox').fill('s510 tactical');
  await expectNoAccessibilityViolations(page);
  await pressButton(page, /^Air Arms S510 Tactical/);
  await page.getByText('Choose a calibre').click();
  await expect(page.getByText('(.25)')).toBeVisible();
  await expect(page.getByText('(.30)')).toBeHidden();
  await page.getByText('(.22)').click();
  await fillField(page, 'Fill pressure', '250');
  await pressButton(page, 'Save');

  await expect(page.getByText('5.5 mm (.22) · Fill 250 bar')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Rack' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Air Arms S510 Tactical' })).toBeVisible();
});

test('adds a gun with a free name and another calibre', async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'Add your first airgun');
  await fillField(page, 'Name', 'Workshop special');
  await page.getByText('Choose a calibre').click();
  await page.getByText('Another calibre').click();
  await fillField(page, 'Exact calibre', '6,5');
  await page.getByRole('button', { name: 'Save' }).dblclick();

  await expect(page.getByRole('heading', { name: 'Workshop special' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: /Workshop special.*6\.5\smm/ })).toHaveCount(1);
});

test('keeps the stored values of a gun that is saved in psi', async ({
  page,
  openApp,
  controls,
}) => {
  const storedValues = { regulatorPressureBar: 125, fillPressureBar: 232, energyLimitJoules: 17 };
  await openApp({ log: { guns: [buildGun(storedValues)] }, settings: { units: UNIT_PRESETS.us } });
  await pressButton(page, /^Test rifle/);
  await pressButton(page, 'Edit airgun');
  await expect(page.getByRole('textbox', { name: 'Regulator pressure' })).toHaveValue('1813');
  await expectNoAccessibilityViolations(page);
  await fillField(page, 'Name', 'Field rifle');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Field rifle' })).toBeVisible();
  const { log } = await controls.app.getState();
  expect(log.guns[TEST_GUN_ID]).toMatchObject(storedValues);
});

test('deletes a gun with its strings and sweeps', async ({ page, openApp, controls }) => {
  const sweep = buildSweep();
  const shotStrings = [buildShotString(), buildShotString(), ...buildSweepSteps(sweep, [250, 260])];
  await openApp({ log: { guns: [buildGun()], sweeps: [sweep], shotStrings } });
  await pressButton(page, /^Test rifle/);
  await expectNoAccessibilityViolations(page);
  await pressButton(page, 'Edit airgun');
  await pressButton(page, 'Delete airgun');
  await expect(page.getByText('Its strings (2) and sweeps (1) are deleted with it.')).toBeVisible();
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: 'Add your first airgun' })).toBeVisible();
  await expect.poll(async () => (await controls.app.getState()).log.shotStrings).toEqual({});
});

test('sets up the first string of a gun', async ({ page, openApp, controls, t }) => {
  await openApp({ log: { guns: [buildGun({ regulatorPressureBar: 125, fillPressureBar: 250 })] } });
  await pressButton(page, /^Test rifle/);
  await pressButton(page, 'New string');
  await expectNoAccessibilityViolations(page);
  await pressButton(page, /^Projectile/);
  await page.getByRole('searchbox').fill('jumbo heavy 18.13');
  await page.getByRole('button', { name: 'Exact Jumbo Heavy' }).first().click();
  await fillField(page, 'Hammer setting', '3.5');
  await pressButton(page, 'Start string');
  await pressButton(page, 'Type a shot');
  await typeShots(page, t, [280]);

  const { log } = await controls.app.getState();
  expect(Object.values(log.shotStrings)).toMatchObject([
    {
      projectile: { name: 'Exact Jumbo Heavy' },
      hammerSetting: '3.5',
      regulatorPressureBar: 125,
      startPressureBar: 250,
      shots: [{ velocityMps: 280 }],
    },
  ]);
});

test('names the connected chronograph in the set-up', async ({ page, openApp }) => {
  await openApp({ log: { guns: [buildGun()] } });
  await pressButton(page, /^Test rifle/);
  await pressButton(page, 'New string');
  await pressButton(page, /^Chronograph Not connected/);
  await pressButton(page, /FX Pocket Pro/);

  await expect(
    page.getByRole('button', { name: 'Chronograph Connected to FX Pocket Pro' }),
  ).toBeVisible();
});

test('corrects the details of a saved string', async ({ page, openApp }) => {
  const shotString = buildShotString({ hammerSetting: '3', startPressureBar: 200 });
  await openApp({ log: { guns: [buildGun()], shotStrings: [shotString] } });
  await pressButton(page, /^Test rifle/);
  await pressButton(page, /^Hammer\s3/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Edit details');
  await expectNoAccessibilityViolations(page);
  await fillField(page, 'Hammer setting', '4');
  await fillField(page, 'End pressure', '150');
  await pressButton(page, 'Save');

  await expect(page.getByText('Hammer 4 · Start 200 bar · End 150 bar')).toBeVisible();
});
