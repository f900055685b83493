import { screen } from '@testing-library/react-native';
import { buildGun, buildShots, buildShotString } from '../../../../test/builders';
import { renderApp } from '../../../../test/render-app';
import type { Units } from '../../../lib/model/settings';
import type { Shot } from '../../../lib/model/shot-string';

const DROPPING_SHOTS = buildShots([280, 281, 279, 280, 280, 260, 251]);

async function openExportSheet(shots: Shot[], units?: Partial<Units>) {
  const shotStrings = [buildShotString({ label: 'Full fill', shots })];
  const app = await renderApp({ log: { guns: [buildGun()], shotStrings }, units });
  await app.press(/Test rifle/);
  await app.press(/Full fill/);
  await app.press('Export');
  return app;
}

test('copies the average of the plateau by default', async () => {
  const { press, dependencies } = await openExportSheet(DROPPING_SHOTS);

  await press('Copy: Muzzle velocity');

  expect(dependencies.clipboard.copyText).toHaveBeenCalledWith('280.0');
});

test('copies the average of the whole string when that is chosen', async () => {
  const { press, dependencies } = await openExportSheet(DROPPING_SHOTS);

  await press('Whole string', 'radio');
  await press('Copy: Muzzle velocity');

  expect(dependencies.clipboard.copyText).toHaveBeenCalledWith('273.0');
});

test("copies a figure in the user's unit", async () => {
  const { press, dependencies } = await openExportSheet(DROPPING_SHOTS, { velocity: 'fps' });

  await press('Copy: Muzzle velocity');

  expect(dependencies.clipboard.copyText).toHaveBeenCalledWith('918.6');
});

test('removes the copy confirmation when the scope changes', async () => {
  const { press } = await openExportSheet(DROPPING_SHOTS);
  await press('Copy: SD');
  expect(screen.getByText('Copied')).toBeOnTheScreen();

  await press('Whole string', 'radio');

  expect(screen.queryByText('Copied')).toBeNull();
});

test('reports a clipboard failure instead of confirming the copy', async () => {
  const { press, dependencies } = await openExportSheet(DROPPING_SHOTS);
  jest.mocked(dependencies.clipboard.copyText).mockRejectedValue(new Error('Rejected.'));

  await press('Copy: SD');

  expect(screen.getByText(/could not be copied/, { includeHiddenElements: true })).toBeTruthy();
  expect(screen.queryByText('Copied')).toBeNull();
});

test('offers no scope for a string without a plateau', async () => {
  await openExportSheet(buildShots([280, 281]));

  expect(screen.getByText('From 2 included shots. This string has no plateau.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Plateau' })).toBeNull();
});

test('says that SD and ES need two shots', async () => {
  await openExportSheet(buildShots([280]));

  expect(screen.getAllByText('Needs 2 shots')).toHaveLength(2);
});

test('says that the BC is unknown instead of offering a copy', async () => {
  await openExportSheet(DROPPING_SHOTS);

  expect(screen.getByText('Not known for this projectile')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy: Ballistic coefficient' })).toBeNull();
});

test('offers only the CSV file when every shot is excluded', async () => {
  await openExportSheet(buildShots([280], [1]));

  expect(screen.getByRole('button', { name: 'All shots (CSV)' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Figures (JSON)' })).toBeNull();
});
