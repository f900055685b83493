import { buildGun, buildShots, buildShotString } from '../test/builders';
import { expectNoAccessibilityViolations } from './support/accessibility';
import { pressButton } from './support/actions';
import { confirmStrings, openStringPicker } from './support/comparison';
import { expect, test } from './support/test';

const log = {
  guns: [buildGun()],
  shotStrings: [
    buildShotString({ label: 'Morning', shots: buildShots([280, 282, 281, 279, 283]) }),
    buildShotString({ label: 'Evening', shots: buildShots([278, 281, 280, 277, 282]) }),
  ],
};

test('acceptance check 10: overlapping intervals are not distinguishable', async ({
  page,
  openApp,
  t,
}) => {
  await openApp({ log });

  await openStringPicker(page, t);
  await confirmStrings(page, t, ['morning', 'evening']);

  await expect(page.getByText('Not distinguishable: A and B')).toHaveCount(2);
});

test('starts a comparison from String result', async ({ page, openApp, t }) => {
  await openApp({ log });
  await pressButton(page, /^Test rifle/);
  await pressButton(page, /^Evening/);

  await pressButton(page, 'Compare');
  await confirmStrings(page, t, ['morning']);

  await expect(page.getByRole('button', { name: /^A Evening/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^B Morning/ })).toBeVisible();
});

test('finds strings of different guns among 1,000', async ({ page, openApp, controls, t }) => {
  await openApp({ log });
  await controls.app.loadLargeSampleLog();

  await openStringPicker(page, t);
  await confirmStrings(page, t, ['evening', 'sniper 4.75']);

  await expect(page.getByRole('button', { name: /^B Hammer\s4\.75/ })).toBeVisible();
});

test('the picker and the comparison have no accessibility violations', async ({
  page,
  openApp,
  t,
}) => {
  await openApp({ log });

  await openStringPicker(page, t);
  await expectNoAccessibilityViolations(page);
  await confirmStrings(page, t, ['morning', 'evening']);
  await expectNoAccessibilityViolations(page);
});
