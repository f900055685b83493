import { createI18n } from '../src/lib/i18n/create-i18n';
import { buildGun, buildShotString } from '../test/builders';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { pressButton } from './support/actions';
import { expect, test } from './support/test';

const log = { guns: [buildGun()], shotStrings: [buildShotString()] };

test.describe('after choosing German in Settings', () => {
  const germanRackTitle = createI18n('de').t('tabs.rack');

  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ log });
    await page.getByRole('tab', { name: 'Settings' }).click();
    await pressButton(page, /^Language/);
    await expectNoAccessibilityViolations(page);
    await page.getByRole('radio', { name: 'Deutsch' }).click();
    await page.getByRole('tab', { name: germanRackTitle }).click();
  });

  test('figures have a decimal comma', async ({ page }) => {
    await expect(page.getByText('281,0')).toBeVisible();
  });

  test('the texts are German, also after a restart', async ({ page }) => {
    await page.reload();

    await expect(page.getByRole('tab', { name: 'Katalog' })).toBeVisible();
  });
});

test.describe('on a Polish phone', () => {
  test.use({ locale: 'pl-PL' });

  test('dates are Polish by default', async ({ page, openApp }) => {
    await openApp({ log });

    await pressButton(page, /Test rifle/);

    await expect(page.getByText(/9 sty/).first()).toBeVisible();
  });
});
