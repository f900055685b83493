import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import type { Haptics } from '../dependencies';

function logFailure(error: unknown): void {
  console.warn('Haptic feedback failed.', error);
}

export const haptics: Haptics = {
  signalShot() {
    impactAsync(ImpactFeedbackStyle.Medium).catch(logFailure);
  },
  signalSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(logFailure);
  },
  signalWarning() {
    notificationAsync(NotificationFeedbackType.Warning).catch(logFailure);
  },
};
