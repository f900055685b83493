import { FORMAT_VERSION, getRecordKey } from '../../src/lib/storage/stored-format';
import { buildGun, buildShots, buildShotString } from '../../test/builders';
import { connectChronograph, fillField, pressButton } from '../support/actions';
import { buildRecordingLog } from '../support/recording';
import { test } from '../support/screenshot-test';

const STORED_VALUES = {
  'unreadable-record': '{',
  'newer-format': JSON.stringify({ version: FORMAT_VERSION + 1 }),
};

test('a failed read', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ isStorageReadFailing: true });
  await page.getByText(t('storage.loadFailedTitle')).waitFor();
  await captureScreen('load-failed');
});

for (const [name, value] of Object.entries(STORED_VALUES)) {
  test(name, async ({ page, openApp, captureScreen }) => {
    await openApp({ log: { guns: [buildGun()] } });
    const key = getRecordKey('shotStrings', buildShotString().id);
    await page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), { key, value });
    await page.reload();
    await page.getByRole('heading').waitFor();
    await captureScreen(name);
  });
}

test('a missed shot in a continued string', async ({
  page,
  openApp,
  controls,
  captureScreen,
  t,
}) => {
  await openApp({ log: buildRecordingLog({ shots: buildShots(Array(1000).fill(280)) }) });
  await pressButton(page, t('resume.action'));
  await connectChronograph(page, t);
  await controls.chronograph.fireShot(280.4);
  await controls.chronograph.skipSequenceNumber();
  await controls.chronograph.fireShot(279.8);
  await captureScreen('live-string-notices');
});

test('a shot while nothing records', async ({ page, openApp, controls, captureScreen, t }) => {
  await openApp({ log: { guns: [buildGun()] } });
  await connectChronograph(page, t);
  await controls.chronograph.fireShot(280.4);
  await captureScreen('shot-not-recorded');
});

test('leaving an edited form', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await pressButton(page, t('rack.addFirstGun'));
  await fillField(page, t('common.name'), 'Weihrauch HW100');
  await pressButton(page, t('common.back'));
  await captureScreen('discard-changes');
});

test('a record that is deleted while it is open', async ({
  page,
  openApp,
  controls,
  captureScreen,
}) => {
  const gun = buildGun();
  await openApp({ log: { guns: [gun] } });
  await pressButton(page, new RegExp(gun.name));
  await controls.app.storeLog({ guns: [{ ...gun, deletedAt: gun.updatedAt }] });
  await captureScreen('record-deleted');
});
