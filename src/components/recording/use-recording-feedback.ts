import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { findShotEvents } from '../../lib/analysis/shot-events';
import { describeShot } from '../../lib/i18n/shot-descriptions';
import type { Gun } from '../../lib/model/gun';
import type { ShotString } from '../../lib/model/shot-string';
import { useAppSelector } from '../../lib/store/hooks';
import { selectSettings } from '../../lib/store/settings-slice';
import { useLocalization } from '../hooks/use-localization';
import { useServices } from '../hooks/use-services';

/** Signals each new shot and a lost connection by touch, by speech and to a screen reader. */
export function useRecordingFeedback(
  shotString: ShotString,
  { energyLimitJoules }: Gun,
  shotsPerStep: number | null,
): void {
  const { dependencies, chronographController } = useServices();
  const { haptics, speech } = dependencies;
  const localization = useLocalization();
  const { t, formatters } = localization;
  const { isSpeechEnabled } = useAppSelector(selectSettings);
  const previousShotString = useRef(shotString);

  function speakPhrases(phrases: string[]): void {
    // One utterance per shot, because each utterance interrupts the one before it.
    if (isSpeechEnabled) speech.speak(phrases.join('; '), formatters.language);
  }

  const signalNewShot = useEffectEvent((previous: ShotString, current: ShotString) => {
    const shot = current.shots.at(-1);
    if (!shot || previous.id !== current.id || shot.index <= previous.shots.length) return;
    const events = findShotEvents(previous, current, { energyLimitJoules, shotsPerStep });
    const phrases = events.map((event) => t(`speech.${event}`));

    if (events.includes('stepComplete')) haptics.signalSuccess();
    else if (events.length > 0) haptics.signalWarning();
    else haptics.signalShot();
    speakPhrases([formatters.formatValue('velocity', shot.velocityMps), ...phrases]);
    AccessibilityInfo.announceForAccessibility(
      [describeShot(localization, { ...shot, excluded: false }), ...phrases].join('; '),
    );
  });

  const signalConnectionLoss = useEffectEvent(() => {
    haptics.signalWarning();
    speakPhrases([t('speech.connectionLost')]);
  });

  useEffect(() => {
    signalNewShot(previousShotString.current, shotString);
    previousShotString.current = shotString;
  }, [shotString]);

  useEffect(
    () => chronographController.onConnectionLost(() => signalConnectionLoss()),
    [chronographController],
  );
}
