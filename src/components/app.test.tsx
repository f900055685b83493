import { render, screen, userEvent } from '@testing-library/react-native';
import { buildGun, buildShotString } from '../../test/builders';
import { createTestDependencies } from '../../test/create-test-dependencies';
import { createStorageWithRecords } from '../../test/create-test-store';
import { advanceTime, renderApp } from '../../test/render-app';
import { renderLiveString } from '../../test/render-live-string';
import { createServices } from '../lib/services';
import { getRecordKey } from '../lib/storage/stored-format';
import { App } from './app';

test('opens the log on Retry after a failed read', async () => {
  const keyValueStorage = createStorageWithRecords({ guns: [buildGun()] });
  keyValueStorage.shouldFailReads = true;
  render(
    <App services={createServices(createTestDependencies({ keyValueStorage }).dependencies)} />,
  );
  await advanceTime(0);
  expect(screen.getByText('Your log could not be opened')).toBeOnTheScreen();

  keyValueStorage.shouldFailReads = false;
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Test rifle')).toBeOnTheScreen();
});

test('reports an unreadable record and shows the others', async () => {
  const keyValueStorage = createStorageWithRecords({ guns: [buildGun()] });
  keyValueStorage.entries.set(getRecordKey('shotStrings', buildShotString().id), '{');

  await renderApp({ dependencies: { keyValueStorage } });

  expect(screen.getByText('1 saved item could not be read')).toBeOnTheScreen();
  expect(screen.getByText('Test rifle')).toBeOnTheScreen();
});

test('shows a failed write until a retry succeeds', async () => {
  const { controls, typeShot } = await renderLiveString();
  controls.storage.setWriteFailure(true);
  await typeShot('280');
  expect(screen.getByText('Not saved to the phone yet')).toBeOnTheScreen();

  controls.storage.setWriteFailure(false);
  await advanceTime(2000);

  expect(screen.queryByText('Not saved to the phone yet')).toBeNull();
});

test('recovers from a crash of a screen without writing to the log', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const log = { guns: [buildGun()], shotStrings: [buildShotString({ status: 'recording' })] };
  const keyValueStorage = createStorageWithRecords(log);
  const keepAwake = () => {
    throw new Error('Injected failure in keepAwake.');
  };
  const { press } = await renderApp({
    dependencies: { keyValueStorage, screenLock: { keepAwake } },
  });
  const entriesBeforeCrash = new Map(keyValueStorage.entries);
  await press('Resume');

  await press('Back to the Rack');

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(keyValueStorage.entries).toEqual(entriesBeforeCrash);
  consoleError.mockRestore();
});
