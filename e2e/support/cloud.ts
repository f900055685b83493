import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { openTab, pressButton } from './actions';
import { createRemoteControls } from './remote-controls';

/** Opens Profile and presses the sign-in button. The default account is new to the server. */
export async function startSignIn(page: Page, t: TFunction, accountId: string = randomUUID()) {
  await createRemoteControls(page).googleSignIn.setAccountId(accountId);
  await openTab(page, t('tabs.profile'));
  await pressButton(page, t('signIn.action'));
}

/** Signs in, answers the sharing question, and returns the account id. */
export async function signIn(
  page: Page,
  t: TFunction,
  { accountId = randomUUID() as string, isSharing = false } = {},
): Promise<string> {
  await startSignIn(page, t, accountId);
  await pressButton(page, t(isSharing ? 'communitySharing.accept' : 'communitySharing.decline'));
  return accountId;
}

/** Finishes the recording string from the Rack, and leaves String result open. */
export async function finishRecording(page: Page, t: TFunction): Promise<void> {
  await openTab(page, t('tabs.rack'));
  await pressButton(page, t('resume.action'));
  await pressButton(page, t('recording.finish'));
  await pressButton(page, t('finishString.action'));
}

export async function openProjectile(page: Page, t: TFunction, name: string): Promise<void> {
  await openTab(page, t('tabs.catalogue'));
  await page.getByRole('radio', { name: new RegExp(t('catalogue.projectiles')) }).click();
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).first().click();
}

/** Answers the requests to `url` with `status`, in place of the server. */
export async function forceStatus(page: Page, url: string, status: number): Promise<void> {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(url, (route) => route.fulfill({ status, headers }));
}
