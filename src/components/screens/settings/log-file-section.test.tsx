import { act, screen } from '@testing-library/react-native';
import { buildGun, buildShotString, TEST_TIME_MS } from '../../../../test/builders';
import { advanceTime, renderApp } from '../../../../test/render-app';
import type { Log } from '../../../lib/model/log';
import { deleteShotString } from '../../../lib/store/deletion-thunks';

function buildLogFile(log: Partial<Log>) {
  const emptyLog = { guns: [], userProjectiles: [], sweeps: [], shotStrings: [] };
  const content = JSON.stringify({ format: 'kneepoint-log', version: 1, ...emptyLog, ...log });
  return { name: 'log.json', content };
}

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.press('Settings', 'tab');
  return app;
}

test('disables the export of an empty log', async () => {
  await openSettings();

  expect(screen.getByRole('button', { name: /Export the log/ })).toBeDisabled();
});

test('shows progress while a file is being read', async () => {
  const file = { name: 'log.json', sizeBytes: 1, readText: () => new Promise<string>(() => {}) };
  const filePicker = { pickFile: async () => file };
  const { press } = await openSettings({ dependencies: { filePicker } });

  await press(/Merge a log file/);

  expect(screen.getByRole('progressbar', { name: 'Reading the file…' })).toBeOnTheScreen();
});

test('allows another merge after the picker is cancelled', async () => {
  const { press } = await openSettings();

  await press(/Merge a log file/);

  expect(screen.getByRole('button', { name: /Merge a log file/ })).toBeEnabled();
});

test('counts a newer record as updated', async () => {
  const { press, controls } = await openSettings({ log: { guns: [buildGun()] } });
  controls.filePicker.queueFile(
    buildLogFile({ guns: [buildGun({ updatedAt: TEST_TIME_MS + 1 })] }),
  );

  await press(/Merge a log file/);
  await advanceTime(100);

  expect(screen.getByLabelText('Updated 1')).toBeOnTheScreen();
});

test('counts a deleted string as skipped', async () => {
  const shotString = buildShotString();
  const log = { guns: [buildGun()], shotStrings: [shotString] };
  const { press, controls, store } = await openSettings({ log });
  act(() => void store.dispatch(deleteShotString(shotString.id)));
  controls.filePicker.queueFile(buildLogFile(log));

  await press(/Merge a log file/);
  await advanceTime(100);

  expect(screen.getByLabelText('Skipped as deleted 1')).toBeOnTheScreen();
});

test('says when the log in the file is empty', async () => {
  const { press, controls } = await openSettings();
  controls.filePicker.queueFile(buildLogFile({}));

  await press(/Merge a log file/);
  await advanceTime(100);

  expect(screen.getByText('The log in this file is empty.')).toBeOnTheScreen();
});
