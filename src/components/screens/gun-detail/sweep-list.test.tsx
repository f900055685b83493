import { screen } from '@testing-library/react-native';
import { buildGun, buildSweep, buildSweepSteps } from '../../../../test/builders';
import { renderApp } from '../../../../test/render-app';
import { KNEE_MEANS_MPS } from '../../../../test/render-sweep';

test('explains sweeps when the gun has none', async () => {
  const { press } = await renderApp({ log: { guns: [buildGun()] } });

  await press(/^Test rifle/);
  await press('Sweeps 0', 'radio');

  expect(screen.getByText('No sweeps yet')).toBeOnTheScreen();
});

test('lists a sweep with a knee before a newer one without', async () => {
  const older = buildSweep({ label: 'Older' });
  const newer = buildSweep({ label: 'Newer', createdAt: older.createdAt + 1 });
  const shotStrings = [...buildSweepSteps(older, KNEE_MEANS_MPS), ...buildSweepSteps(newer, [250])];
  const { press } = await renderApp({
    log: { guns: [buildGun()], sweeps: [newer, older], shotStrings },
  });

  await press(/^Test rifle/);

  expect(screen.getAllByText(/^(Older|Newer)$/)[0]).toHaveTextContent('Older');
});
