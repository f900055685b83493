import type { Page } from '@playwright/test';
import { SWEEP_STEPS_MPS } from '../../dev/chronograph/scripts';
import type { Log } from '../../src/lib/model/log';
import { UNIT_PRESETS } from '../../src/lib/model/settings';
import type { Sweep } from '../../src/lib/model/sweep';
import { getStepFields } from '../../src/lib/store/sweep-steps';
import {
  buildGun,
  buildShots,
  buildShotString,
  buildSweep,
  buildSweepSteps,
  TEST_TIME_MS,
} from '../../test/builders';
import { pressButton, typeShots } from '../support/actions';
import { chooseProjectile } from '../support/projectile-picker';
import { test } from '../support/screenshot-test';
import { startNextStep } from '../support/sweeps';

const gun = buildGun({ name: 'FX Impact M3', fillPressureBar: 250, regulatorPressureBar: 125 });

function buildReplayLog(sweep: Sweep, settingValues: number[]): Omit<Log, 'userProjectiles'> {
  const shotStrings = settingValues.map((settingValue, index) =>
    buildShotString({
      ...getStepFields(sweep, settingValue),
      createdAt: TEST_TIME_MS + index,
      shots: buildShots([...SWEEP_STEPS_MPS[index]!]),
      startPressureBar: 250,
      endPressureBar: 238 - 2 * index,
    }),
  );
  return { guns: [gun], sweeps: [sweep], shotStrings };
}

async function openSweep(page: Page, title: string): Promise<void> {
  await pressButton(page, /^FX Impact M3/);
  await page.getByRole('button', { name: title }).click();
}

test('setting up and recording', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ log: { guns: [gun] } });
  await pressButton(page, /^FX Impact M3/);
  await page.getByRole('radio').last().click();
  await captureScreen('sweep-list-empty');
  await pressButton(page, t('gunDetail.newSweep'));
  await pressButton(page, t('sweepSetup.start'));
  await captureScreen('sweep-setup-errors');
  await page.getByLabel(t('sweepSetup.firstSetting')).fill('1');
  await chooseProjectile(page, t, 'jumbo heavy');
  await page.getByLabel(t('setup.startPressure')).fill('250');
  await captureScreen('sweep-setup');
  await pressButton(page, t('sweepSetup.start'));
  await captureScreen('live-sweep-empty');
  await pressButton(page, t('recording.typeShot'));
  await typeShots(page, t, [250, 252, 251]);
  await captureScreen('live-sweep-keypad');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('recording.finish'));
  await captureScreen('live-sweep-finish');
  await pressButton(page, t('common.close'));
  await startNextStep(page, t, '2');
  await captureScreen('live-sweep-new-step');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('gunDetail.newSweep'));
  await captureScreen('sweep-setup-while-recording');
});

test('a hammer sweep with a knee', async ({ page, openApp, captureScreen, t }) => {
  await openApp({
    log: buildReplayLog(buildSweep({ regulatorPressureBar: 125 }), [1, 2, 3, 4, 5, 6]),
  });
  await openSweep(page, t('sweep.title.hammer'));
  await captureScreen('sweep-result');
  await page.getByText(t('sweepCost.estimateNote')).scrollIntoViewIfNeeded();
  await captureScreen('sweep-result-cost');
  await pressButton(page, t('sweep.steps'));
  await captureScreen('sweep-steps');
  await pressButton(page, t('sweepStep.actions', { setting: t('tune.hammer', { setting: 2 }) }));
  await captureScreen('sweep-step-menu');
  await pressButton(page, t('sweepStep.edit'));
  await captureScreen('sweep-step-editor');
  await pressButton(page, t('common.save'));
  await page
    .getByRole('dialog', { name: t('sweep.steps') })
    .getByLabel(t('common.close'))
    .click();
  await pressButton(page, t('common.more'));
  await captureScreen('sweep-result-menu');
  await pressButton(page, t('sweepSetup.editTitle'));
  await captureScreen('sweep-editor');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.more'));
  await pressButton(page, t('sweepResult.continue'));
  await captureScreen('live-sweep');
  await pressButton(page, t('liveSweep.nextStep'));
  await captureScreen('live-sweep-next-step');
  await page.getByRole('textbox', { name: t('setup.hammer') }).fill('3');
  await pressButton(page, t('nextStep.start'));
  await captureScreen('live-sweep-repeated-setting');
});

test('a regulator sweep over the energy limit', async ({ page, openApp, captureScreen, t }) => {
  const sweep = buildSweep({ parameter: 'regulator', hammerSetting: '3.5' });
  const log = buildReplayLog(sweep, [100, 110, 120, 130, 140, 150]);
  await openApp({
    log: { ...log, guns: [{ ...gun, energyLimitJoules: 40 }] },
    settings: { units: UNIT_PRESETS.us },
  });
  await openSweep(page, t('sweep.title.regulator'));
  await captureScreen('sweep-result-regulator');
});

test('each result without a confirmed knee', async ({ page, openApp, captureScreen, t }) => {
  const meansMpsByLabel = {
    provisional: [250, 265, 275, 278],
    'still-rising': [250, 262, 274, 286],
    'not-rising': [280, 279, 276, 270],
    'too-few-steps': [250, 262],
    '50-steps': Array.from({ length: 50 }, (_, index) => 280 - 60 * Math.exp(-index / 10)),
  };
  const logs = Object.entries(meansMpsByLabel).map(([label, meansMps]) => {
    const sweep = buildSweep({ label });
    return { sweep, steps: buildSweepSteps(sweep, meansMps) };
  });
  const sweeps = logs.map(({ sweep }) => sweep);
  await openApp({ log: { guns: [gun], sweeps, shotStrings: logs.flatMap(({ steps }) => steps) } });
  await pressButton(page, /^FX Impact M3/);
  await captureScreen('sweep-list');
  for (const label of Object.keys(meansMpsByLabel)) {
    await pressButton(page, new RegExp(`^${label}`));
    await captureScreen(`sweep-result-${label}`);
    await pressButton(page, t('common.back'));
  }
});
