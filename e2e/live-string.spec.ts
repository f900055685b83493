import { SCRIPTS } from '../dev/chronograph/scripts';
import { buildGun, buildShots } from '../test/builders';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { connectChronograph, pressButton, typeShots } from './support/actions';
import { chooseProjectile } from './support/projectile-picker';
import { buildRecordingLog, getShotRow, getStatistic } from './support/recording';
import { expect, test } from './support/test';

const FIVE_VELOCITIES_MPS = [280, 282, 281, 279, 283];
const LONG_PRESS = { delay: 900 };

test('acceptance check 1: a fresh install shows the empty Rack', async ({
  page,
  openApp,
  controls,
}) => {
  await openApp();

  await expect(page.getByRole('button', { name: 'Add your first airgun' })).toBeVisible();
  expect((await controls.app.getState()).log.guns).toEqual({});
  await expectNoAccessibilityViolations(page);
});

test('acceptance check 2: typed shots give the mean, SD and ES', async ({ page, openApp, t }) => {
  await openApp({ log: { guns: [buildGun()] } });
  await pressButton(page, /Test rifle/);
  await pressButton(page, 'New string');
  await chooseProjectile(page, t, 'jsb 18.13');
  await pressButton(page, /^Start/);
  await pressButton(page, 'Type a shot');

  await typeShots(page, t, FIVE_VELOCITIES_MPS);

  await expect(getStatistic(page, 'Average 281.0')).toBeVisible();
  await expect(getStatistic(page, 'SD 1.58')).toBeVisible();
  await expect(getStatistic(page, 'ES 4.0')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('acceptance check 3: an excluded shot leaves the statistics and stays in the table', async ({
  page,
  openApp,
}) => {
  await openApp({ log: buildRecordingLog({ shots: buildShots(FIVE_VELOCITIES_MPS) }) });
  await pressButton(page, 'Resume');

  await getShotRow(page, 5).click(LONG_PRESS);

  await expect(getStatistic(page, 'Shots 4')).toBeVisible();
  await expect(getStatistic(page, 'Average 280.5')).toBeVisible();
  await expect(getShotRow(page, 5)).toContainText('283.0');
  await expect(getShotRow(page, 5).getByTestId('shot-dot-excluded')).toHaveCSS(
    'background-color',
    'rgba(0, 0, 0, 0)',
  );
});

test('acceptance check 4: the plateau and the drop-off are marked', async ({
  page,
  openApp,
  t,
}) => {
  const plateauMps = Array.from({ length: 20 }, (_, offset) => 279 + (offset % 3));
  await openApp({ log: buildRecordingLog() });
  await pressButton(page, 'Resume');
  await pressButton(page, 'Type a shot');

  await typeShots(page, t, [...plateauMps, 270, 262, 255]);

  await expect(page.getByText('Plateau: shots 1–20')).toBeVisible();
  await expect(page.getByText('Drop-off · shot 21')).toBeVisible();
  await expect(page.getByText('20 usable shots')).toBeVisible();
});

test('acceptance check 8: a denied permission offers an explanation and manual entry', async ({
  page,
  openApp,
  controls,
  t,
}) => {
  await openApp({ log: buildRecordingLog() });
  await controls.chronograph.setPermissionGranted(false);
  await pressButton(page, 'Resume');

  await pressButton(page, 'Connect a chronograph');
  await expect(page.getByText('Bluetooth access is needed')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await pressButton(page, 'Type shots by hand');
  await typeShots(page, t, [280]);

  await expect(getStatistic(page, 'Shots 1')).toBeVisible();
});

test('acceptance check 9: shots continue from index 4 after the chronograph restarts', async ({
  page,
  openApp,
  controls,
  t,
}) => {
  await openApp({ log: buildRecordingLog() });
  await pressButton(page, 'Resume');
  await connectChronograph(page, t);
  for (const velocityMps of [280, 281, 282]) await controls.chronograph.fireShot(velocityMps);

  await controls.chronograph.dropConnection();
  await expect(page.getByText('Reconnecting to FX Pocket Pro…')).toBeVisible();
  await expect(getStatistic(page, 'Shots 3')).toBeVisible();
  await controls.chronograph.restartDevice();
  await expect(page.getByRole('button', { name: 'Chronograph: Connected' })).toBeVisible();
  await controls.chronograph.fireShot(279);

  await expect(getShotRow(page, 4)).toHaveAccessibleName('Shot 4 · 279.0 m/s');
});

test('a replayed fill shows its plateau live and after a reload', async ({
  page,
  openApp,
  controls,
  t,
}) => {
  await openApp({ log: buildRecordingLog() });
  await pressButton(page, 'Resume');
  await connectChronograph(page, t);
  const chart = page.getByRole('img', {
    name: /36\sshots .*Plateau:\sshots\s1–30\s·\sDrop-off\s·\sshot\s31/,
  });

  await controls.chronograph.replayScript(SCRIPTS.regulatedFill, 20);
  await expect(chart).toBeVisible();
  await page.reload();
  await pressButton(page, 'Resume');

  await expect(chart).toBeVisible();
  await expect(page.getByText('30 usable shots')).toBeVisible();
});

test('a finished string is saved and shown on the Rack', async ({ page, openApp }) => {
  await openApp({ log: buildRecordingLog({ shots: buildShots(SCRIPTS.regulatedFill) }) });
  await pressButton(page, 'Resume');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Save string');
  await expect(page.getByRole('button', { name: 'Mark best' })).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await page.reload();

  await expect(page.getByRole('button', { name: /FX Impact M3/ })).toContainText('Usable shots 30');
});

test.describe('the chart', () => {
  // One shot sits at the left end of the axis, halfway up the plot.
  const position = { x: 50, y: 93 };

  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ log: buildRecordingLog({ shots: buildShots([280]) }) });
    await pressButton(page, 'Resume');
  });

  test('shows the value of a tapped point', async ({ page }) => {
    await page.getByRole('img', { name: /^Velocity chart/ }).click({ position });

    await expect(page.getByText('Shot 1 · 280.0 m/s')).toBeVisible();
  });

  test('excludes a point on a long press', async ({ page }) => {
    await page.getByRole('img', { name: /^Velocity chart/ }).click({ position, ...LONG_PRESS });

    await expect(getShotRow(page, 1)).toContainText('Excluded');
  });
});
