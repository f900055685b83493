import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/render-app';
import { UNIT_PRESETS } from '../../../lib/model/settings';
import { selectSettings } from '../../../lib/store/settings-slice';

async function openSettings() {
  const app = await renderApp();
  await app.press('Settings', 'tab');
  return { ...app, getSettings: () => selectSettings(app.store.getState()) };
}

describe('Settings', () => {
  test('changes one unit and leaves the other three', async () => {
    const { press, getSettings } = await openSettings();
    await press('psi', 'radio');
    expect(getSettings().units).toEqual({ ...UNIT_PRESETS.metric, pressure: 'psi' });
  });

  test('selects the four units of a preset', async () => {
    const { press } = await openSettings();
    await press('UK', 'radio');
    for (const name of ['fps', 'bar', 'gr', 'ft·lb']) {
      expect(screen.getByRole('radio', { name })).toBeChecked();
    }
  });

  test('returns to the language of the phone', async () => {
    const { press, getSettings } = await openSettings();
    await press(/^Language/);
    await press('English', 'radio');
    expect(getSettings().language).toBe('en');
    await press(/^Language/);
    await press('Same as the phone', 'radio');
    expect(getSettings().language).toBeNull();
  });

  test('turns spoken velocity on', async () => {
    const { press, getSettings } = await openSettings();
    await press(/^Spoken velocity/, 'switch');
    expect(getSettings().isSpeechEnabled).toBe(true);
  });
});
