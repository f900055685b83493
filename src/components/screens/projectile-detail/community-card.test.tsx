import { fireEvent, screen } from '@testing-library/react-native';
import { buildProjectile } from '../../../../test/builders';
import { openProfile } from '../../../../test/open-profile';
import { advanceTime } from '../../../../test/render-app';

type App = Awaited<ReturnType<typeof openProfile>>;

async function openSignedInProfile() {
  const app = await openProfile(0);
  await app.signIn();
  return app;
}

async function openProjectile({ press, user }: App) {
  await press('Catalogue', 'tab');
  await press(/Projectiles/, 'radio');
  fireEvent.changeText(screen.getByRole('searchbox'), 'JSB Exact Jumbo Heavy 18.13');
  await advanceTime(0);
  await user.press(screen.getAllByRole('button', { name: /Exact Jumbo Heavy/ })[0]!);
  await advanceTime(0);
  expect(screen.getByText('Your strings')).toBeOnTheScreen();
}

test('shows the mean SD with its counts', async () => {
  const app = await openSignedInProfile();
  app.server.getUserData()!.contributions.set('string', {
    stringId: 'string',
    projectileId: buildProjectile().id,
    velocitiesMps: [280, 282, 281, 279, 283],
  });
  await openProjectile(app);
  for (const label of ['Mean SD 1.58 m/s', 'Strings 1', 'Tuners 1']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('says when nobody has contributed', async () => {
  await openProjectile(await openSignedInProfile());
  expect(screen.getByText(/^Nobody has shared/)).toBeOnTheScreen();
});

test('is hidden when the figure cannot load', async () => {
  const app = await openSignedInProfile();
  app.server.switches.getForcedStatus = () => 503;
  await openProjectile(app);
  expect(screen.queryByText('Community')).toBeNull();
});

test('sends no request while signed out', async () => {
  const app = await openProfile(0);
  await openProjectile(app);
  expect(app.server.requests).toEqual([]);
});
