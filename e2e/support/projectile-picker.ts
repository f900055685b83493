import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export function openProjectilePicker(page: Page, t: TFunction): Promise<void> {
  return page.getByRole('button', { name: `${t('setup.projectile')}: ` }).click();
}

/** Opens the projectile field of the current screen and selects the first match for `query`. */
export async function chooseProjectile(page: Page, t: TFunction, query: string): Promise<void> {
  await openProjectilePicker(page, t);
  const picker = page.getByRole('dialog');
  await picker.getByRole('searchbox').fill(query);
  // Only projectile rows show a calibre.
  await picker
    .getByRole('button', { name: /\d\smm/ })
    .first()
    .click();
}
