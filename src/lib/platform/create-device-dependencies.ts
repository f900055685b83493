import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import uuid from 'react-native-uuid';
import type { Dependencies } from '../dependencies';
import { appLifecycle } from './app-lifecycle';
import { clipboard } from './clipboard';
import { filePicker } from './file-picker';
import { fileSharing } from './file-sharing';
import { haptics } from './haptics';
import { screenLock } from './screen-lock';
import { speech } from './speech';

type DeviceDependencies = Omit<Dependencies, 'chronograph' | 'bluetoothAccess' | 'cloud'>;

/** The adapters that need neither a radio nor an account. */
export function createDeviceDependencies(): DeviceDependencies {
  return {
    keyValueStorage: AsyncStorage,
    appLifecycle,
    haptics,
    screenLock,
    speech,
    clipboard,
    fileSharing,
    filePicker,
    createId: () => uuid.v4(),
    getCurrentTimeMs: () => Date.now(),
    getDeviceLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  };
}
