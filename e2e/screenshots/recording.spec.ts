import { SCRIPTS } from '../../dev/chronograph/scripts';
import { LONGEST_NAME } from '../../dev/sample-log';
import { UNIT_PRESETS } from '../../src/lib/model/settings';
import { buildShots } from '../../test/builders';
import { connectChronograph, pressButton, typeShots } from '../support/actions';
import { buildRecordingLog } from '../support/recording';
import { test } from '../support/screenshot-test';

const setup = { hammerSetting: '3.5', regulatorPressureBar: 125, startPressureBar: 250 };

test('rack', async ({ page, openApp, controls, captureScreen, t }) => {
  await openApp();
  await captureScreen('rack-empty');
  await controls.app.loadSampleLog();
  await captureScreen('rack');
  await controls.app.storeLog(buildRecordingLog({}, { name: 'Weihrauch HW100', createdAt: 0 }));
  await page.getByText(t('resume.string')).waitFor();
  await captureScreen('rack-resume');
});

test('rack of 50 guns', async ({ page, openApp, controls, captureScreen }) => {
  await openApp();
  await controls.app.loadLargeSampleLog();
  await page.getByText('Club rifle 1', { exact: true }).hover();
  await page.mouse.wheel(0, 20_000);
  await captureScreen('rack-50-guns');
});

test('a full fill', async ({ page, openApp, controls, captureScreen, t }) => {
  await openApp({ log: buildRecordingLog(setup, { reservoirVolumeCm3: 480 }) });
  await pressButton(page, t('resume.action'));
  await captureScreen('live-string-not-connected');
  await connectChronograph(page, t);
  await captureScreen('live-string-ready');
  for (const velocityMps of SCRIPTS.regulatedFill) await controls.chronograph.fireShot(velocityMps);
  await captureScreen('live-string');
  await pressButton(page, t('recording.finish'));
  await page.getByRole('textbox').fill('110');
  await captureScreen('live-string-finish');
  await pressButton(page, t('finishString.action'));
  await captureScreen('string-result');
  await pressButton(
    page,
    t('explanations.open', { topic: t('explanations.standardDeviation.title') }),
  );
  await captureScreen('string-result-explanation');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.more'));
  await captureScreen('string-result-menu');
  await pressButton(page, t('common.rename'));
  await captureScreen('string-result-rename');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.more'));
  await pressButton(page, t('common.delete'));
  await captureScreen('string-deleted');
});

test('typing while disconnected', async ({ page, openApp, controls, captureScreen, t }) => {
  await openApp({
    log: buildRecordingLog({ ...setup, shots: buildShots([281.2, 282.6, 279.3, 281.7, 279.6]) }),
  });
  await pressButton(page, t('resume.action'));
  await connectChronograph(page, t);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await controls.chronograph.dropConnection();
  await pressButton(page, t('recording.typeShot'));
  await typeShots(page, t, [280.1]);
  for (const digit of '281') await pressButton(page, digit);
  await captureScreen('live-string-keypad');
  await pressButton(page, t('common.close'));
  await controls.chronograph.setAdapterState('poweredOff');
  await captureScreen('live-string-bluetooth-off');
  await pressButton(page, new RegExp(`^${t('shots.number', { index: 6 })} ·`.replace(/ /g, '\\s')));
  await captureScreen('shot-actions');
  await pressButton(page, t('shots.correct'));
  await captureScreen('shot-correction');
});

test('warnings', async ({ page, openApp, controls, captureScreen, t }) => {
  const shots = buildShots([310, 311, 612, 309.5, 296, 310.4, 312.2, 309], [3]);
  await openApp({
    settings: { units: UNIT_PRESETS.us },
    log: buildRecordingLog({ ...setup, shots }, { energyLimitJoules: 56.94 }),
  });
  await pressButton(page, t('resume.action'));
  await captureScreen('live-string-warnings');
  await controls.storage.setWriteFailure(true);
  await pressButton(page, t('misread.action'));
  await captureScreen('live-string-write-failed');
});

test('300 shots and the longest name', async ({ page, openApp, captureScreen, t }) => {
  const velocitiesMps = Array.from(
    { length: 300 },
    (_, offset) => 271 + Math.sin(offset * offset) - Math.max(0, offset - 285),
  );
  const log = buildRecordingLog(
    { ...setup, label: LONGEST_NAME, shots: buildShots(velocitiesMps) },
    { name: LONGEST_NAME },
  );
  const options = { truncatableTexts: [LONGEST_NAME] };
  await openApp({ log });
  await pressButton(page, t('resume.action'));
  await captureScreen('live-string-300-shots', options);
  await pressButton(page, t('recording.finish'));
  await pressButton(page, t('finishString.action'));
  await captureScreen('string-result-300-shots', options);
});

test('two shots', async ({ page, openApp, captureScreen, t }) => {
  await openApp({ log: buildRecordingLog({ shots: buildShots([280, 282]) }) });
  await pressButton(page, t('resume.action'));
  await pressButton(page, t('recording.finish'));
  await pressButton(page, t('finishString.action'));
  await captureScreen('string-result-two-shots');
});
