import { screen } from '@testing-library/react-native';
import { buildShots, buildShotString } from '../../../../test/builders';
import { fillField, renderSweep } from '../../../../test/render-sweep';

function buildFillShots(velocityMps: number, usableShotCount: number) {
  return buildShots([...Array(usableShotCount).fill(velocityMps), 260, 250]);
}

test('concludes with the velocity gained past the knee', async () => {
  await renderSweep();

  expect(
    screen.getByText('Past this setting, more hammer adds at most 1.0 m/s.'),
  ).toBeOnTheScreen();
});

test.each([
  ['too few steps', [250, 262], /Continue the sweep and add 2 more/],
  ['a rising curve', [250, 262, 274, 286], /Continue with more hammer/],
  ['a falling curve', [280, 279, 276, 270], /Add steps with less tension/],
  ['a knee at the last step', [250, 265, 275, 278], /One more step that stays flat/],
])('says what to do next for %s', async (_, meansMps, expectedAdvice) => {
  await renderSweep({ meansMps });

  expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
});

test('gives the settings that reach 95–97% of the highest mean', async () => {
  await renderSweep({ meansMps: [250, 265, 275, 278, 280] });

  expect(screen.getByText('Reached at settings from 2.1 to 2.66.')).toBeOnTheScreen();
});

test('omits shots lost when the steps have no drop-off and no pressures', async () => {
  await renderSweep();

  expect(
    screen.getByLabelText('Hammer 5, Average 279.0 m/s, Gained +1.0 m/s +0.3 J'),
  ).toBeOnTheScreen();
});

test('shows the measured shots lost when both steps dropped off', async () => {
  await renderSweep({
    meansMps: [200, 240, 270, 278, 279],
    steps: { 3: { shots: buildFillShots(278, 24) }, 4: { shots: buildFillShots(279, 20) } },
  });

  expect(screen.getByLabelText(/^Hammer 5,.*Shots lost 4$/)).toBeOnTheScreen();
});

test('marks shots per fill from step pressures as an estimate', async () => {
  await renderSweep({
    gun: { fillPressureBar: 250, regulatorPressureBar: 130 },
    steps: {
      3: { startPressureBar: 250, endPressureBar: 241 },
      4: { startPressureBar: 241, endPressureBar: 229 },
    },
  });

  expect(screen.getByLabelText(/Shots lost ≈10 ≈30 per fill$/)).toBeOnTheScreen();
});

test('warns about the shots of every step that exceed the energy limit', async () => {
  await renderSweep({ gun: { energyLimitJoules: 45 } });

  expect(screen.getByText('6 shots over your 45 J limit')).toBeOnTheScreen();
});

test('prefills a new string with the knee setting', async () => {
  const { press } = await renderSweep();

  await press('New string at 4');

  expect(screen.getByLabelText('Hammer setting')).toHaveDisplayValue('4');
});

test('opens the string of a step', async () => {
  const { press } = await renderSweep();

  await press('Steps');
  await press('Hammer 2');

  expect(screen.getByRole('button', { name: /^Shot 1 · 264.5/ })).toBeOnTheScreen();
});

test('reorders the steps after a setting is corrected', async () => {
  const { press, getSteps } = await renderSweep({ meansMps: [250, 262] });
  await press('Actions for Hammer 2');
  await press('Correct this step');

  fillField('Hammer setting', '-0,5');
  await press('Save');

  expect(getSteps().map(({ sweepStep }) => sweepStep.settingValue)).toEqual([-0.5, 1]);
});

test('refuses a correction that repeats a setting', async () => {
  const { press } = await renderSweep({ meansMps: [250, 262] });
  await press('Actions for Hammer 2');
  await press('Correct this step');

  fillField('Hammer setting', '1');
  await press('Save');

  expect(screen.getByText('Another step already has this setting.')).toBeOnTheScreen();
});

test('restores a deleted step with Undo', async () => {
  const { press, getSteps } = await renderSweep({ meansMps: [250, 262] });
  await press('Actions for Hammer 2');
  await press('Delete this step from the sweep');
  expect(getSteps()).toHaveLength(1);

  await press('Undo');

  expect(getSteps()).toHaveLength(2);
});

test('reopens a step in Live sweep', async () => {
  const { press } = await renderSweep({ meansMps: [250, 262] });

  await press('Actions for Hammer 1');
  await press('Add shots to this step');

  expect(screen.getByText('Step 1')).toBeOnTheScreen();
});

test('continues a finished sweep at its last step', async () => {
  const { press } = await renderSweep({ meansMps: [250, 262] });

  await press('Continue sweep');

  expect(screen.getByText('Step 2')).toBeOnTheScreen();
});

test('refuses to continue while a string is recording', async () => {
  const otherShotStrings = [buildShotString({ status: 'recording' })];
  const { press } = await renderSweep({ meansMps: [250, 262], otherShotStrings });

  await press('Continue sweep');

  expect(screen.getByText(/^One recording at a time/)).toBeOnTheScreen();
});

test('renames the sweep', async () => {
  const { press } = await renderSweep();
  await press('More actions');
  await press('Rename');

  fillField('Name', 'New spring');
  await press('Save');

  expect(screen.getByRole('heading', { name: 'New spring' })).toBeOnTheScreen();
});

test('restores a deleted sweep with Undo', async () => {
  const { press, getSweep } = await renderSweep();
  await press('More actions');
  await press('Delete');
  expect(getSweep()).toBeUndefined();

  await press('Undo');

  expect(screen.getByText('Knee: Hammer 4')).toBeOnTheScreen();
});

test('shares the sweep as a CSV file', async () => {
  const { press, controls } = await renderSweep();

  await press('More actions');
  await press('Export as CSV');

  expect(controls.fileSharing.getSharedFiles()).toMatchObject([
    { name: expect.stringMatching(/sweep\.csv$/) },
  ]);
});
