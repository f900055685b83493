import { screen } from '@testing-library/react-native';
import { buildGun, buildShots, buildShotString } from '../../../../test/builders';
import { renderApp } from '../../../../test/render-app';

const TEN_VELOCITIES_MPS = [280, 281, 279, 280, 281, 279, 280, 281, 279, 280];

test('invites the user to add a gun when the log is empty', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Add your first airgun' })).toBeOnTheScreen();
});

test('applies a unit preset from the empty state', async () => {
  const { press } = await renderApp();

  await press('US', 'radio');

  expect(screen.getByText('fps · psi · gr · ft·lb')).toBeOnTheScreen();
});

test('shows the average of the best tune rather than of the latest string', async () => {
  const best = buildShotString({ shots: buildShots(TEN_VELOCITIES_MPS) });
  const latest = buildShotString({ createdAt: best.createdAt + 1, shots: buildShots([250, 251]) });

  await renderApp({ log: { guns: [buildGun()], shotStrings: [best, latest] } });

  expect(screen.getByText('280.0')).toBeOnTheScreen();
});

test('says that a best tune needs 10 shots when no string qualifies', async () => {
  await renderApp({ log: { guns: [buildGun()], shotStrings: [buildShotString()] } });

  expect(screen.getByText('Latest string. A best tune needs 10 shots.')).toBeOnTheScreen();
});

test('resumes a string that was recording before the restart', async () => {
  const shotStrings = [buildShotString({ status: 'recording' })];
  const { press } = await renderApp({ log: { guns: [buildGun()], shotStrings } });

  await press('Resume');

  expect(screen.getByRole('button', { name: /^Shot 5 · 283.0/ })).toBeOnTheScreen();
});
