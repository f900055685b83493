import { screen } from '@testing-library/react-native';
import {
  buildGun,
  buildShots,
  buildShotString,
  buildUserProjectile,
} from '../../../../test/builders';
import { renderApp } from '../../../../test/render-app';
import type { Log } from '../../../lib/model/log';
import { selectShotString, selectUserProjectiles } from '../../../lib/store/log-selectors';

async function openProjectile(name: string, log?: Partial<Log>) {
  const app = await renderApp({ log, units: { mass: 'grain' } });
  await app.press('Catalogue', 'tab');
  await app.user.paste(screen.getByRole('searchbox'), `${name} 5.5`);
  await app.press(new RegExp(`^${name}`));
  return app;
}

test('says so when the catalogue has no BC', async () => {
  await openProjectile('Baracuda Green');

  expect(screen.getByLabelText('Ballistic coefficient Not known')).toBeOnTheScreen();
});

test('saves an edited copy of a catalogue projectile as an own projectile', async () => {
  const { press, user, store } = await openProjectile('Baracuda Green');

  await press('Copy and edit');
  await user.paste(screen.getByLabelText('Ballistic coefficient'), '0,02');
  await press('GA', 'radio');
  await press('Save');

  expect(selectUserProjectiles(store.getState())).toMatchObject([
    { maker: 'H&N', weightGr: 12.96, ballisticCoefficient: { value: 0.02, dragModel: 'GA' } },
  ]);
});

test('lists the best string with this projectile first', async () => {
  const best = buildShotString({ label: 'Tune one', isBest: true });
  const newer = buildShotString({
    label: 'Tune two',
    createdAt: best.createdAt + 1,
    shots: buildShots([250, 251]),
  });

  await openProjectile('Exact Jumbo Heavy', { guns: [buildGun()], shotStrings: [newer, best] });

  expect(screen.getAllByRole('button', { name: /^Tune/ })[0]).toHaveTextContent(/^Tune one/);
});

test('leaves the weight of a past string unchanged after an edit', async () => {
  const projectile = buildUserProjectile({ weightGr: 25 });
  const shotString = buildShotString({ projectile });
  const { press, user, store } = await openProjectile('Cast slug', {
    guns: [buildGun()],
    userProjectiles: [projectile],
    shotStrings: [shotString],
  });

  await press('Edit');
  await user.paste(screen.getByLabelText('Weight (gr)'), '30');
  await press('Save');

  expect(screen.getByLabelText('Weight 30 gr')).toBeOnTheScreen();
  expect(selectShotString(store.getState(), shotString.id)?.projectile.weightGr).toBe(25);
});

test('removes a deleted projectile from the catalogue', async () => {
  const { press } = await openProjectile('Cast slug', { userProjectiles: [buildUserProjectile()] });

  await press('Delete');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('restores a deleted projectile on Undo', async () => {
  const { press } = await openProjectile('Cast slug', { userProjectiles: [buildUserProjectile()] });
  await press('Delete');

  await press('Undo');

  expect(screen.getByRole('button', { name: /^Cast slug/ })).toBeOnTheScreen();
});
