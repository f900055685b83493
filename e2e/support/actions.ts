import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name }).fill(text);
}

/** Enters each velocity on the open keypad. */
export async function typeShots(page: Page, t: TFunction, velocities: number[]): Promise<void> {
  for (const velocity of velocities) {
    for (const key of String(velocity)) {
      await pressButton(page, key === '.' ? t('recording.decimalMark') : key);
    }
    await pressButton(page, t('recording.addShot'));
  }
}

/** Pairs the fake chronograph through the chip of the open screen, and returns to that screen. */
export async function connectChronograph(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, t('chronographChip.label', { status: t('chronographChip.connect') }));
  await pressButton(page, /FX Pocket Pro-3A1F/);
  await page
    .getByRole('button', {
      name: t('chronographChip.label', { status: t('chronographChip.connected') }),
    })
    .waitFor();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
