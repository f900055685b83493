import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { pressButton } from './actions';

export async function openStringPicker(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.compare') }).click();
  await pressButton(page, t('compare.choose'));
}

/** Selects the first match for each query in the open string picker, and confirms. */
export async function confirmStrings(page: Page, t: TFunction, queries: string[]): Promise<void> {
  for (const query of queries) {
    await page.getByRole('searchbox').fill(query);
    await page.getByRole('checkbox', { checked: false }).first().click();
  }
  await pressButton(page, t('stringResult.compare'));
}
