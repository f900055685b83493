import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { createBluetoothAccess } from './bluetooth-access';

jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(),
}));

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';

function mockAndroid(apiLevel: number, results: Record<string, string> = {}) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue(results as never);
}

afterEach(() => jest.restoreAllMocks());

describe('createBluetoothAccess', () => {
  test.each([
    [31, [SCAN, CONNECT]],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('requests the permissions of Android API level %i', async (apiLevel, expected) => {
    const requestMultiple = mockAndroid(apiLevel);

    await createBluetoothAccess().requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith(expected);
  });

  test.each([
    ['granted', true],
    ['never_ask_again', false],
  ])('maps the Android result %s to %s', async (result, expected) => {
    mockAndroid(31, { [SCAN]: 'granted', [CONNECT]: result });

    expect(await createBluetoothAccess().requestPermission()).toBe(expected);
  });

  test('leaves the prompt to the Bluetooth manager on iOS', async () => {
    expect(await createBluetoothAccess().requestPermission()).toBe(true);
  });

  test('opens the Bluetooth settings on Android', async () => {
    mockAndroid(31);

    await createBluetoothAccess().openBluetoothSettings();

    expect(startActivityAsync).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
  });

  test('opens the app settings in place of the Bluetooth settings on iOS', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await createBluetoothAccess().openBluetoothSettings();

    expect(openSettings).toHaveBeenCalled();
  });
});
