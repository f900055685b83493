import { act, screen } from '@testing-library/react-native';
import { buildShots } from '../../../../test/builders';
import { advanceTime } from '../../../../test/render-app';
import {
  fillField,
  KNEE_MEANS_MPS,
  renderLiveSweep,
  renderSweep,
} from '../../../../test/render-sweep';
import { MAX_SHOTS_PER_STRING, MAX_STEPS_PER_SWEEP } from '../../../lib/model/limits';
import { addManualShot } from '../../../lib/store/shot-thunks';
import type { AppStore } from '../../../lib/store/types';

async function addShot(store: AppStore, velocityMps: number) {
  act(() => void store.dispatch(addManualShot(velocityMps)));
  await advanceTime(0);
}

test('counts only included shots in the progress', async () => {
  await renderLiveSweep({ steps: { 1: { shots: buildShots([264, 265, 266], [2]) } } });

  expect(screen.getByText('2 of 5')).toBeOnTheScreen();
});

test('shows the knee so far', async () => {
  await renderLiveSweep({ meansMps: KNEE_MEANS_MPS });

  expect(screen.getByText('Knee so far: Hammer 4')).toBeOnTheScreen();
});

test('signals a complete step by touch', async () => {
  const { store, dependencies } = await renderLiveSweep({ sweep: { shotsPerStep: 4 } });

  await addShot(store, 265);

  expect(dependencies.haptics.signalSuccess).toHaveBeenCalledTimes(1);
});

test('starts the next step at the proposed setting', async () => {
  const { press, pressAndWait } = await renderLiveSweep();

  await pressAndWait('Next step');
  await press('Start step');

  expect(screen.getByText('Set the hammer to 3')).toBeOnTheScreen();
});

test('keeps a shot that arrives while the next setting is entered in the current step', async () => {
  const { press, pressAndWait, store, getSteps } = await renderLiveSweep();
  await pressAndWait('Next step');

  await addShot(store, 266);
  await press('Start step');

  expect(getSteps().map(({ shots }) => shots.length)).toEqual([3, 4, 0]);
});

test('offers to add shots to the existing step when a setting repeats', async () => {
  const { press, pressAndWait, getSteps } = await renderLiveSweep();
  await pressAndWait('Next step');
  fillField('Hammer setting', '1');

  await press('Start step');
  await press('Add shots to Hammer 1');

  expect(getSteps().map(({ status }) => status)).toEqual(['recording', 'finished']);
});

test('withdraws the offer when the repeated setting is changed', async () => {
  const { press, pressAndWait } = await renderLiveSweep();
  await pressAndWait('Next step');
  fillField('Hammer setting', '1');
  await press('Start step');

  fillField('Hammer setting', '1.5');
  await advanceTime(0);

  expect(screen.queryByText('Hammer 1 is already a step')).not.toBeOnTheScreen();
});

test('carries the end pressure over to the next step', async () => {
  const { press, pressAndWait, getSteps } = await renderLiveSweep({
    steps: { 1: { startPressureBar: 250 } },
  });
  await pressAndWait('Next step');

  fillField('End pressure (bar)', '240');
  await press('Start step');

  expect(getSteps().slice(1)).toMatchObject([{ endPressureBar: 240 }, { startPressureBar: 240 }]);
});

test('refuses a step past the step limit', async () => {
  const { press, pressAndWait } = await renderLiveSweep({
    meansMps: Array(MAX_STEPS_PER_SWEEP).fill(250),
  });

  await pressAndWait('Next step');
  await press('Start step');

  expect(screen.getByText(/^A sweep holds up to 50 steps/)).toBeOnTheScreen();
});

test('returns to the previous step when the current one is deleted', async () => {
  const { press } = await renderLiveSweep();

  await press('Steps');
  await press('Actions for Hammer 2');
  await press('Delete this step from the sweep');

  expect(screen.getByText('Hammer 1')).toBeOnTheScreen();
});

test('asks for the end pressure on Finish when the step has a start pressure', async () => {
  const { press, pressAndWait, getSteps } = await renderLiveSweep({
    steps: { 1: { startPressureBar: 250 } },
  });

  await pressAndWait('Finish');
  fillField('End pressure (bar)', '238');
  await press('Save sweep');

  expect(getSteps()[1]).toMatchObject({ status: 'finished', endPressureBar: 238 });
});

test('discards a sweep that is finished without shots', async () => {
  const { press } = await renderLiveSweep({ meansMps: [250], steps: { 0: { shots: [] } } });

  await press('Finish');

  expect(screen.getByText('The sweep had no shots, so it was not saved.')).toBeOnTheScreen();
});

test('changes to Live string when a step exceeds the shot limit', async () => {
  const shots = buildShots(Array(MAX_SHOTS_PER_STRING).fill(265));
  const { store } = await renderLiveSweep({ steps: { 1: { shots } } });

  await addShot(store, 265);

  expect(screen.getByText('Continued in a new string')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next step' })).not.toBeOnTheScreen();
});

test('hides the optional fields of Next step in a sweep that does not use them', async () => {
  const { press } = await renderLiveSweep();

  await press('Next step');

  expect(screen.queryByLabelText(/End pressure|Refilled to|Step label/)).not.toBeOnTheScreen();
});

test('shows the pressure fields of Next step once any step has a pressure', async () => {
  const { press } = await renderLiveSweep({ steps: { 0: { startPressureBar: 250 } } });

  await press('Next step');

  expect(screen.getByLabelText('End pressure (bar)')).toBeOnTheScreen();
});

describe('a reopened step with pressures', () => {
  const pressures = { startPressureBar: 250, endPressureBar: 240 };

  test('warns that another shot clears its air use', async () => {
    await renderLiveSweep({ steps: { 1: pressures } });

    expect(screen.getByText(/clears this step’s air use/)).toBeOnTheScreen();
  });

  test('does not pass its old end pressure on to a new step', async () => {
    const { press, pressAndWait, getSteps } = await renderSweep({
      steps: { 0: { ...pressures, status: 'recording', createdAt: 0 } },
    });
    await pressAndWait('Next step');

    await press('Start step');

    expect(getSteps()[5]).toMatchObject({ status: 'recording', startPressureBar: null });
  });

  test('loses only its end pressure to a new shot when it was fired last', async () => {
    const { store, getSteps } = await renderLiveSweep({ steps: { 1: pressures } });

    await addShot(store, 265);

    expect(getSteps()[1]).toMatchObject({ startPressureBar: 250, endPressureBar: null });
  });

  test('loses both pressures to a new shot when a later step has used air', async () => {
    const { store, getSteps } = await renderSweep({
      steps: { 0: { ...pressures, status: 'recording', createdAt: 0 } },
    });

    await addShot(store, 250);

    expect(getSteps()[0]).toMatchObject({ startPressureBar: null, endPressureBar: null });
  });
});

test('starts no step when a double tap on Next step lands on Start step', async () => {
  const { press, getSteps } = await renderLiveSweep();

  await press('Next step');
  await press('Start step');

  expect(getSteps()).toHaveLength(2);
});

test('closes every screen of a sweep that is deleted from its own step', async () => {
  const { press } = await renderLiveSweep();
  for (const name of [
    'Steps',
    /^(1 )?Hammer\s1/,
    'More actions',
    'Open the sweep',
    'More actions',
  ]) {
    await press(name);
  }

  await press('Delete');

  expect(screen.getByRole('button', { name: 'New sweep' })).toBeOnTheScreen();
});
