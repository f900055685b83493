import { buildGun, buildShotString } from '../../test/builders';
import { openTab, pressButton } from '../support/actions';
import {
  finishRecording,
  forceStatus,
  openProjectile,
  signIn,
  startSignIn,
} from '../support/cloud';
import { test } from '../support/screenshot-test';

function buildLog(stringCount: number) {
  return {
    guns: [buildGun()],
    shotStrings: Array.from({ length: stringCount }, () => buildShotString()),
  };
}

test('no server', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ isCloudDisabled: true });
  await openTab(page, t('tabs.profile'));
  await captureScreen('profile-unavailable');
});

test('signing in', async ({ page, openApp, controls, captureScreen, t, apiUrl }) => {
  await openApp();
  await openTab(page, t('tabs.profile'));
  await captureScreen('profile-signed-out');
  await pressButton(page, new RegExp(t('privacy.title')));
  await captureScreen('profile-privacy');
  await pressButton(page, t('common.close'));
  for (const outcome of ['cancelled', 'failed'] as const) {
    await controls.googleSignIn.setOutcome(outcome);
    await pressButton(page, t('signIn.action'));
    await captureScreen(`profile-sign-in-${outcome}`);
  }
  await controls.googleSignIn.setOutcome('signedIn');
  await page.route(`${apiUrl}/auth/google`, () => {});
  await pressButton(page, t('signIn.action'));
  await captureScreen('profile-signing-in');
});

test('backup', async ({ page, openApp, controls, captureScreen, t, apiUrl }) => {
  await openApp();
  await startSignIn(page, t);
  await page.getByText(t('backup.restoreUnchanged')).waitFor();
  await captureScreen('profile-sharing-choice');
  await pressButton(page, t('communitySharing.accept'));
  await controls.app.storeLog(buildLog(24));
  await page.getByText(t('backup.idle')).waitFor();
  await captureScreen('profile-backed-up');
  await controls.network.setAirplaneMode(true);
  await controls.app.storeLog(buildLog(3));
  await captureScreen('profile-offline');
  await forceStatus(page, `${apiUrl}/strings/*`, 503);
  await controls.network.setAirplaneMode(false);
  await captureScreen('profile-server-unavailable');
  await forceStatus(page, `${apiUrl}/strings/*`, 400);
  await forceStatus(page, `${apiUrl}/backup`, 400);
  await pressButton(page, new RegExp(t('backup.restore')));
  await page.getByText(t('backup.failed', { count: 3 })).scrollIntoViewIfNeeded();
  await captureScreen('profile-failed');
});

test('restore', async ({ page, openApp, captureScreen, t, apiUrl }) => {
  await openApp();
  await page.route(`${apiUrl}/backup`, (route) =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { ...buildLog(100), sweeps: [], userProjectiles: [], nextCursor: 'second' },
    }),
  );
  await page.route(/cursor=second/, () => {});
  await signIn(page, t);
  await captureScreen('profile-restoring');
});

test('account', async ({ page, openApp, controls, captureScreen, t, apiUrl }) => {
  await openApp({ log: buildLog(2) });
  await signIn(page, t);
  await pressButton(page, t('account.signOut'));
  await captureScreen('profile-sign-out');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('deleteAccount.action'));
  const deleteButton = page
    .getByRole('dialog')
    .getByRole('button', { name: t('deleteAccount.action') });
  await deleteButton.click();
  await captureScreen('profile-delete-account');
  await controls.network.setAirplaneMode(true);
  await page.getByRole('textbox').fill('DELETE');
  await deleteButton.click();
  await captureScreen('profile-delete-account-failed');
  await controls.network.setAirplaneMode(false);
  await forceStatus(page, `${apiUrl}/account`, 401);
  await deleteButton.click();
  await captureScreen('profile-expired');
  await startSignIn(page, t);
  await page.getByRole('dialog').waitFor();
  await captureScreen('profile-other-user');
  await page.unrouteAll();
  await pressButton(page, t('signIn.otherUserAction'));
  await pressButton(page, t('deleteAccount.action'));
  await page.getByRole('textbox').fill('DELETE');
  await deleteButton.click();
  await page.getByText(t('deleteAccount.deleted')).waitFor();
  await captureScreen('profile-account-deleted');
});

test('community', async ({ page, openApp, captureScreen, t, apiUrl }) => {
  await openApp({
    apiBaseUrl: apiUrl,
    log: { guns: [buildGun()], shotStrings: [buildShotString({ status: 'recording' })] },
  });
  await signIn(page, t, { isSharing: true });
  await finishRecording(page, t);
  await page.getByText(t('syncState.synced'), { exact: true }).last().scrollIntoViewIfNeeded();
  await captureScreen('string-result-synced');
  await page.reload();
  await openProjectile(page, t, 'Exact Jumbo Heavy');
  await page.getByText(t('community.explanation')).scrollIntoViewIfNeeded();
  await captureScreen('projectile-community');
});
