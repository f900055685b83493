import { fireEvent, screen } from '@testing-library/react-native';
import { buildGun, buildShotString, TEST_GUN_ID } from '../../../../test/builders';
import { advanceTime, renderApp } from '../../../../test/render-app';
import type { Gun } from '../../../lib/model/gun';
import { UNIT_PRESETS, type Units } from '../../../lib/model/settings';
import type { ShotString } from '../../../lib/model/shot-string';
import { selectGuns } from '../../../lib/store/log-selectors';

async function openNewGun() {
  const app = await renderApp();
  await app.press('Add your first airgun');
  return app;
}

async function openStoredGun(options: { gun?: Gun; units?: Units; shotStrings?: ShotString[] }) {
  const { gun = buildGun(), units, shotStrings } = options;
  const app = await renderApp({ log: { guns: [gun], shotStrings }, units });
  await app.press(/Test rifle/);
  await app.press('Edit airgun');
  return { ...app, getGun: () => app.store.getState().log.guns[TEST_GUN_ID] };
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

describe('Gun editor', () => {
  test('refuses a regulator pressure above the fill pressure', async () => {
    const { press } = await openStoredGun({ gun: buildGun({ fillPressureBar: 200 }) });
    await enterText('Regulator pressure (bar)', '250');
    await press('Save');
    expect(screen.getByText('This is above the fill pressure of 200 bar.')).toBeOnTheScreen();
  });

  test('requires a name and a calibre', async () => {
    const { press } = await openNewGun();
    await press('Save');
    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the gun’s calibre.')).toBeOnTheScreen();
  });

  test('adds one gun when Save is pressed twice', async () => {
    const { press, store } = await openNewGun();
    await press(/^Catalogue model/);
    await enterText('Search by maker or model', 'ftp 900');
    await press(/^Air Arms FTP 900/);
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);
    expect(selectGuns(store.getState())).toMatchObject([
      { catalogueModelId: 'air-arms-ftp-900', name: 'Air Arms FTP 900', calibreMm: 4.5 },
    ]);
  });

  test('uses the search text as the name of a gun that is not in the catalogue', async () => {
    const { press } = await openNewGun();
    await press(/^Catalogue model/);
    await enterText('Search by maker or model', 'Workshop special');
    await press('Use “Workshop special” as the name');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Workshop special');
  });

  test('asks before discarding a catalogue pick', async () => {
    const { press } = await openNewGun();
    await press(/^Catalogue model/);
    await press(/^Air Arms FTP 900/);
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('shows a calibre that is not a choice in its own field', async () => {
    await openStoredGun({ gun: buildGun({ calibreMm: 6.5 }) });
    expect(screen.getByLabelText('Exact calibre (mm)')).toHaveDisplayValue('6.5');
  });

  test.each([
    { shortcut: '12 ft·lb', units: UNIT_PRESETS.metric, expectedJoules: 12 / 0.737562 },
    { shortcut: '7.5 J', units: UNIT_PRESETS.uk, expectedJoules: 7.5 },
  ])('stores exactly $shortcut in the other unit', async ({ shortcut, units, expectedJoules }) => {
    const { press, getGun } = await openStoredGun({ units });
    await press(/^Energy limit and reservoir/);
    await press(shortcut, 'radio');
    await press('Save');
    expect(getGun()?.energyLimitJoules).toBe(expectedJoules);
  });

  test('stores a limit that is typed over a shortcut', async () => {
    const { press, getGun } = await openStoredGun({ gun: buildGun({ energyLimitJoules: 20 }) });
    await press('17 J', 'radio');
    await enterText('Energy limit (J)', '16');
    await press('Save');
    expect(getGun()?.energyLimitJoules).toBe(16);
  });

  test('counts a recording string among those that a deletion takes', async () => {
    const shotStrings = [buildShotString(), buildShotString({ status: 'recording' })];
    const { press } = await openStoredGun({ shotStrings });
    await press('Delete airgun');
    expect(screen.getByText(/Its strings \(2\) and sweeps \(0\)/)).toBeOnTheScreen();
  });

  test('keeps the gun when its deletion is cancelled', async () => {
    const { press, getGun } = await openStoredGun({});
    await press('Delete airgun');
    await press('Cancel');
    expect(getGun()?.deletedAt).toBeNull();
  });
});
