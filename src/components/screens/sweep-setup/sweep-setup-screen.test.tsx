import { screen } from '@testing-library/react-native';
import { buildGun, buildShotString } from '../../../../test/builders';
import { renderApp } from '../../../../test/render-app';
import { fillField } from '../../../../test/render-sweep';
import type { ShotString } from '../../../lib/model/shot-string';
import { selectSweeps } from '../../../lib/store/log-selectors';

async function renderSetup(lastShotString: Partial<ShotString> = {}) {
  const shotStrings = [
    buildShotString({ hammerSetting: '3.5', regulatorPressureBar: 125, ...lastShotString }),
  ];
  const app = await renderApp({ log: { guns: [buildGun()], shotStrings } });
  await app.press(/^Test rifle/);
  await app.press('New sweep');
  return { ...app, getSweeps: () => selectSweeps(app.store.getState()) };
}

test('starts a hammer sweep at the last regulator pressure', async () => {
  const { press, getSweeps } = await renderSetup();

  fillField('First setting', '1');
  await press('Start sweep');

  expect(getSweeps()).toMatchObject([
    { parameter: 'hammer', regulatorPressureBar: 125, hammerSetting: null, shotsPerStep: 5 },
  ]);
});

test('starts a regulator sweep in ascending order at the last hammer setting', async () => {
  const { press, getSweeps } = await renderSetup();
  await press('Less tension', 'radio');

  await press('Regulator', 'radio');
  fillField('First setting (bar)', '100');
  await press('Start sweep');

  expect(getSweeps()).toMatchObject([
    { settingOrder: 'ascending', regulatorPressureBar: null, hammerSetting: '3.5' },
  ]);
});

test('clears the first setting when the parameter changes', async () => {
  const { press } = await renderSetup();
  fillField('First setting', '12');

  await press('Regulator', 'radio');

  expect(screen.getByLabelText('First setting (bar)')).toHaveDisplayValue('');
});

test.each(['2', '21', '4.5', ''])('refuses "%s" shots per step', async (text) => {
  const { press } = await renderSetup();

  fillField('Shots per step', text);
  await press('Start sweep');

  expect(screen.getByText('Enter a whole number from 3 to 20.')).toBeOnTheScreen();
});

test('offers Resume in place of Start while a string is recording', async () => {
  const { press } = await renderSetup({ status: 'recording' });
  expect(screen.queryByRole('button', { name: 'Start sweep' })).toBeNull();

  await press('Resume');

  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

test('returns to the list of sweeps', async () => {
  const { press } = await renderSetup();
  fillField('First setting', '1');
  await press('Start sweep');

  await press('Back');

  expect(screen.getByRole('radio', { name: 'Sweeps 1' })).toBeChecked();
});
