import { act, screen, within } from '@testing-library/react-native';
import { buildShotString } from '../../../../test/builders';
import { openProfile } from '../../../../test/open-profile';
import { advanceTime, renderApp } from '../../../../test/render-app';

async function submitAccountDeletion(confirmation: string, status?: number) {
  const app = await openProfile();
  await app.signIn();
  app.server.switches.getForcedStatus = () => status;
  await app.press('Delete account');
  await app.user.type(screen.getByLabelText('Type DELETE to confirm'), confirmation);
  const sheet = within(screen.getByLabelText('Delete your account?'));
  await app.user.press(sheet.getByRole('button', { name: 'Delete account' }));
  await advanceTime(0);
  return app;
}

function forceUploadStatus(status: number) {
  return ({ method }: { method: string }) => (method === 'PUT' ? status : undefined);
}

test('says that backup is unavailable in a build without a server', async () => {
  const { press } = await renderApp({ dependencies: { cloud: null } });
  await press('Profile', 'tab');
  expect(screen.getByText('Backup is unavailable')).toBeOnTheScreen();
});

test('says that signing in is optional', async () => {
  await openProfile();
  expect(screen.getByText(/Signing in is optional/)).toBeOnTheScreen();
});

test('disables the button while signing in', async () => {
  const { server, signIn } = await openProfile();
  server.switches.delayMs = 5000;
  await signIn();
  expect(screen.getByRole('button', { name: 'Signing in…' })).toBeDisabled();
});

test.each([
  ['cancelled', 'Sign-in cancelled'],
  ['failed', 'Could not sign in'],
] as const)('reports a %s sign-in', async (outcome, message) => {
  const { controls, signIn } = await openProfile();
  controls.googleSignIn.setOutcome(outcome);
  await signIn();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('reports an unreachable server at sign-in', async () => {
  const { server, signIn } = await openProfile();
  server.switches.isRefusingConnections = true;
  await signIn();
  expect(screen.getByText(/The server cannot be reached/)).toBeOnTheScreen();
});

test('asks about sharing after the first sign-in, then offers a switch', async () => {
  const { signIn, press } = await openProfile();
  await signIn();
  await press('Don’t share');
  await press(/Share to community/, 'switch');
  expect(screen.getByRole('switch')).toBeChecked();
});

test('shows the count and the time of the backup', async () => {
  const { signIn } = await openProfile();
  await signIn();
  expect(screen.getByLabelText('Strings backed up 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText(/^Backed up 9 Jan/)).toBeOnTheScreen();
});

test('shows the pending count while offline', async () => {
  const { server, controls, signIn } = await openProfile();
  server.switches.getForcedStatus = forceUploadStatus(503);
  await signIn();
  act(() => controls.network.setAirplaneMode(true));
  expect(screen.getByText('2 strings pending')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test('shows failed strings, and uploads them on Retry', async () => {
  const { server, signIn, press } = await openProfile();
  server.switches.getForcedStatus = forceUploadStatus(400);
  await signIn();
  expect(screen.getByText('2 strings failed to upload')).toBeOnTheScreen();
  server.switches.getForcedStatus = () => undefined;
  await press('Retry');
  expect(screen.getByLabelText('Strings backed up 2 of 2')).toBeOnTheScreen();
});

test('shows the progress and the result of a restore', async () => {
  const { server, signIn, press } = await openProfile();
  await signIn();
  const fromOtherPhone = buildShotString();
  server.getUserData()!.shotStrings.set(fromOtherPhone.id, fromOtherPhone);
  server.switches.delayMs = 5000;
  await press(/Restore from backup/);
  expect(screen.getByText('Restoring your backup…')).toBeOnTheScreen();
  await advanceTime(5000);
  expect(screen.getByText('1 string restored')).toBeOnTheScreen();
});

test('warns about pending strings before signing out', async () => {
  const { server, signIn, press } = await openProfile(1);
  server.switches.getForcedStatus = forceUploadStatus(503);
  await signIn();
  await press('Sign out');
  expect(screen.getByText(/1 string is not backed up yet/)).toBeOnTheScreen();
});

test('asks a different user to confirm after the session has expired', async () => {
  const { server, controls, signIn, press } = await openProfile();
  server.switches.getForcedStatus = forceUploadStatus(401);
  await signIn();
  expect(screen.getByText('Your session has expired')).toBeOnTheScreen();
  server.switches.getForcedStatus = () => undefined;
  controls.googleSignIn.setAccountId('second');
  await signIn();
  await press('Upload log');
  expect(screen.getByText('Share to the community?')).toBeOnTheScreen();
});

test('keeps the account unless DELETE is typed', async () => {
  const { server } = await submitAccountDeletion('delete');
  expect(screen.getByText('Type DELETE in capital letters.')).toBeOnTheScreen();
  expect(server.getUserData()).toBeDefined();
});

test('deletes the account and signs out', async () => {
  const { server } = await submitAccountDeletion('DELETE');
  expect(screen.getByText(/^Account deleted/)).toBeOnTheScreen();
  expect(server.getUserData()).toBeUndefined();
});

test('reports a failed account deletion', async () => {
  await submitAccountDeletion('DELETE', 503);
  expect(screen.getByText('Could not delete your account')).toBeOnTheScreen();
});

test('asks for a sign-in when the session expires during account deletion', async () => {
  await submitAccountDeletion('DELETE', 401);
  expect(screen.getByText('Sign in again to delete your account.')).toBeOnTheScreen();
});
