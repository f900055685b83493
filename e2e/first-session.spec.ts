import { SCRIPTS, SWEEP_STEPS_MPS } from '../dev/chronograph/scripts';
import { connectChronograph, fillField, pressButton } from './support/actions';
import { chooseProjectile } from './support/projectile-picker';
import { getShotRow, getStatistic } from './support/recording';
import { startNextStep } from './support/sweeps';
import { expect, test } from './support/test';

const MISREAD_VELOCITY_MPS = 141.3;
const SHOT_INTERVAL_MS = 20;

test('takes a tuner from an empty install to an exported tune', async ({
  page,
  openApp,
  controls,
  t,
}) => {
  const { chronograph } = controls;
  await openApp();

  await test.step('add a gun', async () => {
    await pressButton(page, 'Add your first airgun');
    await fillField(page, 'Name', 'Bench rifle');
    await page.getByText('Choose a calibre').click();
    await page.getByText('(.22)').click();
    await pressButton(page, 'Save');
  });

  await test.step('record a fill with a misread and a disconnection', async () => {
    await pressButton(page, 'New string');
    await chooseProjectile(page, t, 'jumbo heavy');
    await fillField(page, 'Hammer setting', '5');
    await fillField(page, 'Start pressure', '250');
    await pressButton(page, 'Start string');
    await connectChronograph(page, t);
    const fill: number[] = [...SCRIPTS.regulatedFill];
    await chronograph.replayScript(
      [...fill.slice(0, 3), MISREAD_VELOCITY_MPS, ...fill.slice(3, 6)],
      SHOT_INTERVAL_MS,
    );
    await expect(getShotRow(page, 7)).toBeVisible();
    await pressButton(page, 'Exclude');

    await chronograph.dropConnection();
    await expect(page.getByText(/^Reconnecting to/)).toBeVisible();
    await chronograph.restartDevice();
    await chronograph.replayScript(fill.slice(6), SHOT_INTERVAL_MS);
    await expect(getShotRow(page, 37)).toBeVisible();
    await pressButton(page, 'Finish');
    await fillField(page, 'End pressure', '120,5');
    await pressButton(page, 'Save string');

    await expect(page.getByText('Plateau: shots 1–31')).toBeVisible();
    await expect(getStatistic(page, 'Air per shot 3.5 bar')).toBeVisible();
  });

  await test.step('find the knee after a restart', async () => {
    await page.reload();
    await pressButton(page, /^Bench rifle/);
    await pressButton(page, 'New sweep');
    await expect(page.getByText('Connected to FX Pocket Pro')).toBeVisible();
    await fillField(page, 'First setting', '1');
    await pressButton(page, 'Start sweep');
    for (const index of SWEEP_STEPS_MPS.keys()) {
      if (index > 0) await startNextStep(page, t, index === 1 ? '2' : undefined);
      await expect(page.getByText('0 of 5')).toBeVisible();
      await chronograph.replayNextSweepStep(SHOT_INTERVAL_MS);
      await expect(page.getByText('5 of 5')).toBeVisible();
    }
    await pressButton(page, 'Finish');

    await expect(page.getByText('Knee at step 4')).toBeVisible();
  });

  await test.step('record a string at the knee and export it', async () => {
    await pressButton(page, 'New string at 4');
    await pressButton(page, 'Start string');
    await chronograph.replayScript([277.6, 278.5, 278.1, 277.7, 278.1], SHOT_INTERVAL_MS);
    await expect(getShotRow(page, 5)).toBeVisible();
    await pressButton(page, 'Finish');
    await pressButton(page, 'Save string');
    await pressButton(page, 'Export');
    await pressButton(page, 'All shots (CSV)');

    await expect.poll(() => controls.fileSharing.getSharedFiles()).toHaveLength(1);
    await pressButton(page, 'Close');
  });

  await test.step('compare it with the fill', async () => {
    await pressButton(page, 'Compare');
    await page.getByRole('checkbox', { name: /36\sshots/ }).click();
    await pressButton(page, 'Compare');

    await expect(page.getByText('A is tighter than B').first()).toBeVisible();
  });
});
