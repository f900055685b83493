// Generates the native projects in a temporary directory and checks the settings that the config
// plugins write. It needs no native SDK and compiles nothing.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { LANGUAGES } from '../src/lib/model/settings';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const EXPECTED_ANDROID_PERMISSIONS = [
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'INTERNET',
  'VIBRATE',
];
/** expo-dev-client adds the second key, and a build phase removes it from release builds. */
const EXPECTED_IOS_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSLocalNetworkUsageDescription',
];

async function checkAndroidProject(directory: string): Promise<void> {
  const manifestPath = path.join(directory, 'app/src/main/AndroidManifest.xml');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const xml = readFileSync(manifestPath, 'utf8');
  assert.match(xml, /BLUETOOTH_SCAN" android:usesPermissionFlags="neverForLocation"/);
  assert.match(xml, /ACCESS_FINE_LOCATION" android:maxSdkVersion="30"/);
  assert.match(xml, /android:allowBackup="true"/);
  // expo-secure-store's backup rules would leave AsyncStorage's database out of the device backup.
  assert.doesNotMatch(xml, /secure_store_backup_rules/);

  const gradleProperties = readFileSync(path.join(directory, 'gradle.properties'), 'utf8');
  assert.match(gradleProperties, /^AsyncStorage_db_size_in_MB=512$/m);
}

function checkIosProject(directory: string): void {
  const infoPlist = readFileSync(path.join(directory, 'Kneepoint/Info.plist'), 'utf8');
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.match(infoPlist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  assert.match(infoPlist, /<key>ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/);
  // CoreBluetooth throws on a state restoration identifier without this background mode.
  assert.match(infoPlist, /UIBackgroundModes<\/key>\s*<array>\s*<string>bluetooth-central</);

  const privacyManifestPath = path.join(directory, 'Kneepoint/PrivacyInfo.xcprivacy');
  assert.match(readFileSync(privacyManifestPath, 'utf8'), /NSPrivacyCollectedDataTypeUserID/);

  for (const language of LANGUAGES) {
    const stringsPath = path.join(
      directory,
      `Kneepoint/Supporting/${language}.lproj/InfoPlist.strings`,
    );
    assert.match(readFileSync(stringsPath, 'utf8'), /NSBluetoothAlwaysUsageDescription/);
  }
}

async function checkNativeConfig(): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'kneepoint-prebuild-'));
  try {
    for (const input of PREBUILD_INPUTS) {
      cpSync(input, path.join(directory, input), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
    execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: directory, stdio: 'inherit' });

    await checkAndroidProject(path.join(directory, 'android'));
    checkIosProject(path.join(directory, 'ios'));
    console.log('The Android and iOS projects have the expected settings.');
  } finally {
    rmSync(directory, { recursive: true });
  }
}

void checkNativeConfig();
