import { act, screen } from '@testing-library/react-native';
import {
  buildGun,
  buildShotString,
  buildSweep,
  buildSweepSteps,
  TEST_GUN_ID,
  TEST_TIME_MS,
} from '../../../../test/builders';
import { advanceTime, renderApp } from '../../../../test/render-app';
import type { Log } from '../../../lib/model/log';
import { deleteGun } from '../../../lib/store/deletion-thunks';

async function openGun(log: Partial<Log> = {}) {
  const app = await renderApp({ log: { guns: [buildGun()], ...log } });
  await app.press(/Test rifle/);
  return app;
}

describe('Gun detail', () => {
  test('shows the empty state for a gun without strings', async () => {
    await openGun();
    expect(screen.getByRole('heading', { name: 'No strings yet' })).toBeOnTheScreen();
  });

  test('lists the best tune before a newer string', async () => {
    const shotStrings = [
      buildShotString({ label: 'Newer', createdAt: TEST_TIME_MS + 1 }),
      buildShotString({ label: 'Marked', isBest: true }),
    ];
    await openGun({ shotStrings });
    const [firstCard, secondCard] = screen.getAllByRole('button', { name: /Marked|Newer/ });
    expect(firstCard).toHaveTextContent(/Marked.*Best tune/);
    expect(secondCard).not.toHaveTextContent(/Best tune/);
  });

  test('opens on Sweeps when the gun has only sweeps', async () => {
    const sweep = buildSweep();
    await openGun({ sweeps: [sweep], shotStrings: buildSweepSteps(sweep, [250, 260]) });
    expect(screen.getByRole('radio', { name: 'Sweeps 1' })).toBeChecked();
  });

  test('says that the gun is gone when it is deleted meanwhile', async () => {
    const { store } = await openGun();
    act(() => store.dispatch(deleteGun(TEST_GUN_ID)));
    await advanceTime(0);
    expect(screen.getByText('This has been deleted')).toBeOnTheScreen();
  });
});
