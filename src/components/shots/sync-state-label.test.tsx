import { screen } from '@testing-library/react-native';
import { openProfile } from '../../../test/open-profile';

test('is absent for a user who has never signed in', async () => {
  const { press } = await openProfile(1);
  await press('Rack', 'tab');
  await press(/Test rifle/);
  expect(screen.getByRole('button', { name: /9 Jan/ })).not.toHaveTextContent(/On this phone/);
});

test.each([
  [undefined, 'Backed up'],
  [503, 'Backup pending'],
  [400, 'Upload failed'],
])('after an upload with forced status %s, reads "%s"', async (status, label) => {
  const { server, signIn, press } = await openProfile(1);
  server.switches.getForcedStatus = ({ method }) => (method === 'PUT' ? status : undefined);
  await signIn();
  await press('Rack', 'tab');
  await press(/Test rifle/);
  expect(screen.getByText(label)).toBeOnTheScreen();
});
