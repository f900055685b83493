import { expect, test } from './support/test';

test('the control panel loads the sample log into an empty app', async ({ page, openApp }) => {
  await openApp({ isControlPanelHidden: false });

  await page.getByRole('button', { name: 'Open development controls' }).click();
  await page.getByRole('button', { name: 'Load sample log' }).click();

  await expect(page.getByText('FX Impact M3')).toBeVisible();
});
