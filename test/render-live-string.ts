import { act, screen, within } from '@testing-library/react-native';
import type { Units } from '../src/lib/model/settings';
import { buildGun, buildShots, buildShotString } from './builders';
import { advanceTime, renderApp } from './render-app';

interface LiveStringOptions {
  velocitiesMps?: number[];
  startPressureBar?: number | null;
  units?: Partial<Units>;
}

/** Opens Live string on a recording string that already holds `velocitiesMps`. */
export async function renderLiveString({
  velocitiesMps = [],
  startPressureBar = null,
  units,
}: LiveStringOptions = {}) {
  const shotString = buildShotString({
    status: 'recording',
    shots: buildShots(velocitiesMps),
    startPressureBar,
  });
  const app = await renderApp({ log: { guns: [buildGun()], shotStrings: [shotString] }, units });
  await app.press('Resume');
  return {
    ...app,
    getShotString: () => app.store.getState().log.shotStrings[shotString.id]!,
    async typeShot(digits: string) {
      if (!screen.queryByRole('button', { name: 'Add shot' })) await app.press('Type a shot');
      const keypad = within(screen.getByLabelText('Keypad'));
      for (const digit of digits) await app.user.press(keypad.getByText(digit));
      await app.press('Add shot');
    },
    async connect() {
      await app.press(/^Chronograph/);
      await advanceTime(2000);
      await app.press(/FX Pocket Pro-3A1F/);
      await advanceTime(2000);
    },
    async fireShots(firedVelocitiesMps: number[]) {
      for (const velocityMps of firedVelocitiesMps) {
        act(() => app.controls.chronograph.fireShot(velocityMps));
        await advanceTime(1000);
      }
    },
  };
}
