import { screen } from '@testing-library/react-native';
import { buildGun, buildShotString, buildUserProjectile } from '../../../test/builders';
import { renderApp } from '../../../test/render-app';
import type { Log } from '../../lib/model/log';

async function openPicker(log?: Partial<Log>) {
  const app = await renderApp({ log: { guns: [buildGun({ calibreMm: 5.5 })], ...log } });
  await app.press(/^Test rifle/);
  await app.press('New string');
  await app.press(/^Projectile: /);
  return app;
}

test('lists recently used, then own projectiles before the catalogue', async () => {
  await openPicker({ shotStrings: [buildShotString()], userProjectiles: [buildUserProjectile()] });

  const [first, second] = screen.getAllByRole('button', { name: /\(\.22\)/ });

  expect(first).toHaveTextContent(/Exact Jumbo Heavy/);
  expect(second).toHaveTextContent(/Cast slug/);
});

test('omits an own projectile of another calibre', async () => {
  await openPicker({ userProjectiles: [buildUserProjectile({ calibreMm: 4.5 })] });

  expect(screen.queryByText('Cast slug')).not.toBeOnTheScreen();
});

test('returns to the set-up with a newly added projectile chosen', async () => {
  const { press, user } = await openPicker();
  await user.paste(screen.getByRole('searchbox'), 'Swaged');

  await press('Add my own');
  await user.paste(screen.getByLabelText('Weight (g)'), '2');
  await press('Save');

  expect(screen.getByRole('button', { name: /^Projectile: Swaged 2\.000/ })).toBeOnTheScreen();
});
