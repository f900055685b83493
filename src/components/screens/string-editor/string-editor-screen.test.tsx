import { fireEvent, screen } from '@testing-library/react-native';
import { buildGun, buildShotString, buildSweep } from '../../../../test/builders';
import { renderApp } from '../../../../test/render-app';
import type { ShotString } from '../../../lib/model/shot-string';

const sweep = buildSweep();

async function openEditor(overrides: Partial<ShotString>) {
  const shotString = buildShotString({ label: 'Cold morning', ...overrides });
  const app = await renderApp({
    log: { guns: [buildGun()], sweeps: [sweep], shotStrings: [shotString] },
  });
  await app.press(/Test rifle/);
  await app.press(/Cold morning/);
  await app.press('More actions');
  await app.press('Edit details');
  return { ...app, getShotString: () => app.store.getState().log.shotStrings[shotString.id] };
}

describe('String editor', () => {
  test('clears a setting whose field is emptied', async () => {
    const { press, getShotString } = await openEditor({ hammerSetting: '3' });
    fireEvent.changeText(screen.getByLabelText('Hammer setting'), '');
    await press('Save');
    expect(getShotString()?.hammerSetting).toBeNull();
  });

  test('rejects an end pressure above the start pressure', async () => {
    const { press } = await openEditor({ startPressureBar: 200 });
    fireEvent.changeText(screen.getByLabelText('End pressure (bar)'), '210');
    await press('Save');
    expect(screen.getByText('This is above the start pressure of 200 bar.')).toBeOnTheScreen();
  });

  test('refers to the sweep for the settings of a step', async () => {
    await openEditor({ isBest: true, sweepStep: { sweepId: sweep.id, settingValue: 3 } });
    expect(screen.queryByLabelText('Hammer setting')).toBeNull();
    expect(screen.getByText(/changed in the sweep/)).toBeOnTheScreen();
  });
});
