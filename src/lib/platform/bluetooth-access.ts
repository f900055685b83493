import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, PermissionsAndroid, Platform, type Permission } from 'react-native';
import type { BluetoothAccess } from '../chronograph/chronograph';

const ANDROID_12_API_LEVEL = 31;

/** From Android 12 a scan needs no location, because the manifest declares `neverForLocation`. */
function getRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

async function hasPermission(): Promise<boolean> {
  const results = await Promise.all(
    getRuntimePermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every((isGranted) => isGranted);
}

async function requestPermission(): Promise<boolean> {
  if (await hasPermission()) return true;
  const results = await PermissionsAndroid.requestMultiple(getRuntimePermissions());
  return Object.values(results).every((result) => result === PermissionsAndroid.RESULTS.GRANTED);
}

/** iOS has no public link to a system page, so it opens the app's own settings. */
async function openSystemSettings(androidAction: ActivityAction): Promise<void> {
  if (Platform.OS === 'android') await startActivityAsync(androidAction);
  else await Linking.openSettings();
}

export function createBluetoothAccess(): BluetoothAccess {
  return {
    hasPermission,
    requestPermission,
    openAppSettings: () => Linking.openSettings(),
    openBluetoothSettings: () => openSystemSettings(ActivityAction.BLUETOOTH_SETTINGS),
    openLocationSettings: () => openSystemSettings(ActivityAction.LOCATION_SOURCE_SETTINGS),
  };
}
