import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { pressButton } from './actions';

/** Starts a step at `setting`, or at the proposed setting if it is omitted. */
export async function startNextStep(page: Page, t: TFunction, setting?: string): Promise<void> {
  await pressButton(page, t('liveSweep.nextStep'));
  if (setting !== undefined)
    await page.getByRole('dialog').getByRole('textbox').first().fill(setting);
  await pressButton(page, t('nextStep.start'));
}
