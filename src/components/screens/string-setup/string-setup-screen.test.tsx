import { screen } from '@testing-library/react-native';
import { buildGun, buildShotString } from '../../../../test/builders';
import { renderApp } from '../../../../test/render-app';
import { UNIT_PRESETS } from '../../../lib/model/settings';
import type { ShotString } from '../../../lib/model/shot-string';
import { selectRecordingShotString } from '../../../lib/store/log-selectors';

async function openSetup(shotStrings: ShotString[]) {
  const app = await renderApp({ log: { guns: [buildGun()], shotStrings }, units: UNIT_PRESETS.us });
  await app.press(/Test rifle/);
  await app.press('New string');
  return app;
}

describe('String set-up', () => {
  test('starts with the exact set-up of the last string at the third tap', async () => {
    const setup = { hammerSetting: '3.5', regulatorPressureBar: 125, startPressureBar: 232 };
    const { press, store } = await openSetup([buildShotString(setup)]);
    await press('Start string');
    expect(screen.getByRole('button', { name: 'Type a shot' })).toBeOnTheScreen();
    expect(selectRecordingShotString(store.getState())).toMatchObject(setup);
  });

  test('keeps recording when a double tap on Start string lands on Finish', async () => {
    const { press, store } = await openSetup([buildShotString()]);
    await press('Start string');
    await press('Finish');
    expect(selectRecordingShotString(store.getState())).toBeDefined();
  });

  test('requires a projectile', async () => {
    const { press } = await openSetup([]);
    await press('Start string');
    expect(screen.getByText('Choose a pellet or slug.')).toBeOnTheScreen();
  });

  test('offers Resume in place of Start while a string is recording', async () => {
    const { press } = await openSetup([buildShotString({ status: 'recording' })]);
    expect(screen.queryByRole('button', { name: 'Start string' })).toBeNull();
    await press('Resume');
    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });
});
