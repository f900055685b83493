import { buildGun } from '../../test/builders';
import { connectChronograph, pressButton } from '../support/actions';
import { test } from '../support/screenshot-test';

const BLUETOOTH_FAILURES = [
  'poweredOff',
  'permissionDenied',
  'locationServicesOff',
  'unsupported',
  'scanFailed',
] as const;

test.beforeEach(({ openApp }) => openApp({ log: { guns: [buildGun()] } }));

test('search', async ({ page, controls, captureScreen, t }) => {
  await pressButton(page, t('chronographChip.label', { status: t('chronographChip.connect') }));
  await page.getByText('FX Pocket V2').waitFor();
  await captureScreen('connect');
  await pressButton(page, t('connect.supported.open'));
  await captureScreen('connect-supported');
  await pressButton(page, t('common.close'));
  await controls.chronograph.dropConnection();
  await pressButton(page, /FX Pocket V2/);
  await page.getByText(t('connect.failedMessage')).waitFor();
  await captureScreen('connect-failed');
});

test('connected', async ({ page, captureScreen, t }) => {
  await connectChronograph(page, t);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await pressButton(page, t('chronographChip.label', { status: t('chronographChip.connected') }));
  await captureScreen('connect-connected');
});

for (const failure of BLUETOOTH_FAILURES) {
  test(failure, async ({ page, controls, captureScreen, t }) => {
    await pressButton(page, t('chronographChip.label', { status: t('chronographChip.connect') }));
    await page.getByText('FX Pocket V2').waitFor();
    await controls.chronograph.failScan(failure);
    await captureScreen(`connect-${failure}`);
  });
}
