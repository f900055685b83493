import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { SWEEP_STEPS_MPS } from '../dev/chronograph/scripts';
import { UNIT_PRESETS } from '../src/lib/model/settings';
import { buildGun, buildSweep, buildSweepSteps } from '../test/builders';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { connectChronograph, pressButton, typeShots } from './support/actions';
import { chooseProjectile } from './support/projectile-picker';
import { startNextStep } from './support/sweeps';
import { expect, test } from './support/test';

const guns = [buildGun()];

async function startSweep(page: Page, t: TFunction, parameter: string, setting: string) {
  await pressButton(page, /^Test rifle/);
  await pressButton(page, 'New sweep');
  await page.getByRole('radio', { name: parameter }).click();
  await page.getByLabel('First setting').fill(setting);
  await chooseProjectile(page, t, 'jumbo heavy');
  await page.getByLabel('Shots per step').fill('3');
  await pressButton(page, 'Start sweep');
}

/** Types three shots around each mean. From the third step on, it accepts the proposed setting. */
async function recordSteps(page: Page, t: TFunction, secondSetting: string, means: number[]) {
  await pressButton(page, 'Type a shot');
  for (const [index, mean] of means.entries()) {
    if (index > 0) await startNextStep(page, t, index === 1 ? secondSetting : undefined);
    await typeShots(page, t, [mean - 1, mean, mean + 1]);
  }
  await pressButton(page, 'Close');
  await pressButton(page, 'Finish');
}

function getChart(page: Page) {
  return page.getByRole('img', { name: /^Sweep chart/ });
}

test('acceptance check 5: finds the knee at step 4 and lists the cost past it', async ({
  page,
  openApp,
  t,
}) => {
  await openApp({ log: { guns } });
  await startSweep(page, t, 'Hammer', '1');

  await recordSteps(page, t, '2', [250, 265, 275, 278, 279]);

  await expect(page.getByText('Knee at step 4')).toBeVisible();
  await expect(getChart(page).getByText('Knee')).toBeVisible();
  await expect(page.getByRole('group', { name: /Gained/ })).toHaveAccessibleName(
    /^Hammer\s5, Average 279.0\sm\/s, Gained \+1.0 m\/s/,
  );
  await expectNoAccessibilityViolations(page);
});

test('acceptance check 6: reports no knee and draws no marker', async ({ page, openApp, t }) => {
  await openApp({ log: { guns } });
  await startSweep(page, t, 'Hammer', '1');

  await recordSteps(page, t, '2', [250, 262, 274, 286]);

  await expect(
    page.getByRole('heading', { name: 'No knee found: velocity still rising' }),
  ).toBeVisible();
  await expect(getChart(page).getByText('280')).toBeVisible();
  await expect(getChart(page).getByText('Knee')).toHaveCount(0);
  await expectNoAccessibilityViolations(page);
});

test('records a regulator sweep in psi and fps', async ({ page, openApp, t }) => {
  await openApp({ log: { guns }, settings: { units: UNIT_PRESETS.us } });
  await startSweep(page, t, 'Regulator', '1500');

  await recordSteps(page, t, '1600', [820, 870, 900, 910, 913]);

  await expect(page.getByRole('heading', { name: '1800 psi' })).toBeVisible();
  await expect(
    page.getByText('Past this setting, more pressure adds at most 3.0 fps.'),
  ).toBeVisible();
  await pressButton(page, 'Steps');
  await expect(page.getByText('+0.500 fps per psi')).toBeVisible();
  await pressButton(page, 'Close');
  await pressButton(page, /^New string at 1800\spsi/);
  await expect(page.getByLabel('Regulator pressure (psi)')).toHaveValue('1800');
});

test('finds the knee of a sweep that the chronograph replays', async ({
  page,
  openApp,
  controls,
  t,
}) => {
  await openApp({ log: { guns } });
  await startSweep(page, t, 'Hammer', '1');
  await connectChronograph(page, t);

  for (const index of SWEEP_STEPS_MPS.keys()) {
    if (index > 0) await startNextStep(page, t, index === 1 ? '2' : undefined);
    await expect(page.getByText('0 of 3')).toBeVisible();
    await controls.chronograph.replayNextSweepStep(30);
    await expect(page.getByText('5 of 3')).toBeVisible();
  }
  await expect(page.getByText('Knee so far: Hammer 4')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await pressButton(page, 'Finish');

  await expect(
    page.getByText('Past this setting, more hammer adds at most 1.4 m/s.'),
  ).toBeVisible();
});

test('resumes a sweep at its current step after a reload', async ({ page, openApp, t }) => {
  await openApp({ log: { guns } });
  await startSweep(page, t, 'Hammer', '-1.5');
  await pressButton(page, 'Type a shot');
  await typeShots(page, t, [250, 251, 252]);
  await startNextStep(page, t, '-1');
  await typeShots(page, t, [260, 261]);

  await page.reload();
  await pressButton(page, 'Resume');

  await expect(page.getByText('Hammer −1', { exact: true })).toBeVisible();
  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect(getChart(page)).toHaveAccessibleName(/2\ssteps/);
});

test('has no accessibility violation in the list, forms and sheets', async ({ page, openApp }) => {
  const sweep = buildSweep();
  const shotStrings = buildSweepSteps(sweep, [250, 265, 275, 278, 279]);
  await openApp({ log: { guns, sweeps: [sweep], shotStrings } });

  for (const buttonNames of [
    [/^Test rifle/],
    ['New sweep'],
    ['Back', /^Hammer sweep/, 'Steps'],
    ['Actions for Hammer 2', 'Correct this step'],
    ['Save', 'Close', 'More actions', 'Edit sweep'],
    ['Back', 'More actions', 'Continue sweep', 'Next step', 'Add pressures', 'Add a label'],
  ]) {
    for (const name of buttonNames) await pressButton(page, name);
    await expectNoAccessibilityViolations(page);
  }
});
