import { SCRIPTS } from '../../dev/chronograph/scripts';
import { buildGun, buildShots, buildShotString } from '../../test/builders';
import { pressButton, typeShots } from '../support/actions';
import { test } from '../support/screenshot-test';

const gun = buildGun({ name: 'FX Impact M3', reservoirVolumeCm3: 480 });

function buildRecordingLog(velocitiesMps: readonly number[], excludedIndexes: number[] = []) {
  const shotString = buildShotString({
    status: 'recording',
    hammerSetting: '3.5',
    startPressureBar: 250,
    shots: buildShots([...velocitiesMps], excludedIndexes),
  });
  return { guns: [gun], shotStrings: [shotString] };
}

test('rack', async ({ openApp, controls, captureScreen }) => {
  await openApp();
  await captureScreen('rack-empty');
  await controls.app.loadSampleLog();
  await captureScreen('rack');
});

test('a full fill', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ log: buildRecordingLog(SCRIPTS.regulatedFill, [14]) });
  await pressButton(page, t('resume.action'));
  await captureScreen('live-string');
  await pressButton(page, t('recording.typeShot'));
  await typeShots(page, t, [250.5]);
  await captureScreen('live-string-keypad');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('recording.finish'));
  await page.getByRole('textbox').fill('110');
  await captureScreen('live-string-finish');
  await pressButton(page, t('finishString.action'));
  await captureScreen('string-result');
  await pressButton(page, t('common.more'));
  await captureScreen('string-result-menu');
});
