import { buildGun, buildShots, buildShotString } from '../test/builders';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { pressButton } from './support/actions';
import { expect, test } from './support/test';

const DARK_THEME_TEXT_COLOR = 'rgb(237, 243, 246)';

test('applies the dark theme and keeps it after a reload', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('radio', { name: 'Dark' }).click();

  const heading = page.getByRole('heading', { name: 'Settings' });
  await expect(heading).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
  await expectNoAccessibilityViolations(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Rack' })).toHaveCSS(
    'color',
    DARK_THEME_TEXT_COLOR,
  );
});

test('acceptance check 7: shows 280 m/s as 918.6 fps and leaves the stored value', async ({
  page,
  openApp,
  controls,
}) => {
  const shotString = buildShotString({ shots: buildShots([280]) });
  await openApp({ log: { guns: [buildGun()], shotStrings: [shotString] } });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'fps' }).click();
  await page.getByRole('radio', { name: 'gr', exact: true }).click();
  await page.getByRole('tab', { name: 'Rack' }).click();
  await pressButton(page, /^Test rifle/);

  await expect(page.getByRole('group', { name: 'Average 918.6 fps' })).toBeVisible();
  await expect(page.getByRole('button', { name: /18\.13\sgr/ })).toBeVisible();
  const { log } = await controls.app.getState();
  expect(log.shotStrings[shotString.id]?.shots).toEqual(shotString.shots);
});
