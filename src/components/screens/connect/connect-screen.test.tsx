import { act, screen } from '@testing-library/react-native';
import { buildGun, buildShotString } from '../../../../test/builders';
import { advanceTime, renderApp } from '../../../../test/render-app';

async function renderRack(shotStrings = [buildShotString()]) {
  const app = await renderApp({ log: { guns: [buildGun()], shotStrings } });
  async function openConnect() {
    await app.press(/^Chronograph/);
    await advanceTime(2000);
  }
  async function pairDevice() {
    await openConnect();
    await app.press(/FX Pocket Pro-3A1F/);
    await advanceTime(2000);
  }
  return { ...app, openConnect, pairDevice };
}

test('lists each device with its signal strength', async () => {
  const { openConnect } = await renderRack();

  await openConnect();

  expect(screen.getByRole('button', { name: /FX Pocket Pro-3A1F/ })).toHaveTextContent(/−\d+ dBm/);
});

test('returns to the previous screen once the device is connected', async () => {
  const { pairDevice } = await renderRack();

  await pairDevice();

  expect(screen.getByRole('button', { name: 'Chronograph: Connected' })).toBeOnTheScreen();
});

test('forgets a device that the user disconnects', async () => {
  const { pairDevice, openConnect, press, store } = await renderRack();
  await pairDevice();
  await openConnect();

  await press('Disconnect');

  expect(store.getState().pairedDevices.devices).toEqual([]);
});

test('reports a reading that arrives while nothing is recording', async () => {
  const { pairDevice, controls } = await renderRack();
  await pairDevice();

  act(() => controls.chronograph.fireShot(280));

  expect(screen.getByText(/280.0 m\/s was not recorded/)).toBeOnTheScreen();
});

test('offers the settings when the permission is denied', async () => {
  const { openConnect, controls } = await renderRack();
  controls.chronograph.setPermissionGranted(false);

  await openConnect();

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('starts the search when Bluetooth is turned on', async () => {
  const { openConnect, controls } = await renderRack();
  controls.chronograph.setAdapterState('poweredOff');
  await openConnect();
  expect(screen.getByText('Turn Bluetooth on')).toBeOnTheScreen();

  act(() => controls.chronograph.setAdapterState('poweredOn'));

  expect(await screen.findByText('Looking for chronographs')).toBeOnTheScreen();
});

test('opens the keypad of the recording string for typing by hand', async () => {
  const { openConnect, press } = await renderRack([buildShotString({ status: 'recording' })]);
  await openConnect();

  await press('Type shots by hand');

  expect(screen.getByRole('button', { name: 'Add shot' })).toBeOnTheScreen();
});
