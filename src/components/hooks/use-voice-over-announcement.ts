import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each new `message` on iOS, where `aria-live` and the `alert` role have no effect. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'ios' || message === undefined) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
