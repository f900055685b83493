import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import uuid from 'react-native-uuid';
import type { ScreenLock } from '../dependencies';

/** Both calls reject on Android while the app has no activity, and thus no screen to keep on. */
function logFailure(error: unknown): void {
  console.warn('Changing the keep-awake state failed.', error);
}

export const screenLock: ScreenLock = {
  keepAwake() {
    // One tag per caller, so that releasing one lock leaves the others active.
    const tag = uuid.v4();
    const activation = activateKeepAwakeAsync(tag).catch(logFailure);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(logFailure);
    };
  },
};
