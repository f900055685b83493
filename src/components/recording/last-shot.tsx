import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { getShotRole } from '../../lib/analysis/shot-role';
import { analyseShotString } from '../../lib/analysis/shot-string-analysis';
import { isPlausibleVelocity, PLAUSIBLE_VELOCITY_RANGE_MPS } from '../../lib/model/limits';
import type { Shot, ShotString } from '../../lib/model/shot-string';
import { CARD_RADIUS } from '../../lib/theme/metrics';
import { createTint } from '../../lib/theme/palette';
import { useAppTheme } from '../hooks/use-app-theme';
import { useLocalization } from '../hooks/use-localization';
import { useReducedMotion } from '../hooks/use-reduced-motion';
import { Figure } from '../ui/figure';
import { Column } from '../ui/stack';
import { Caption, Text } from '../ui/text';

const HIGHLIGHT_DURATION_MS = 600;

export function LastShot({
  shotString,
  shot,
}: {
  shotString: ShotString;
  shot: Shot;
}): ReactElement {
  const { t, formatters } = useLocalization();
  const { statistics, plateau } = analyseShotString(shotString);
  const role = getShotRole(shot, plateau);

  function getCaptionText(): string {
    if (!shot.excluded) {
      const differenceMps = shot.velocityMps - (statistics.meanMps ?? shot.velocityMps);
      const difference = formatters.formatDifference('velocity', differenceMps);
      return t('recording.fromAverage', { difference });
    }
    if (isPlausibleVelocity(shot.velocityMps)) return t('shots.excluded');
    return t('recording.outOfRange', {
      min: formatters.formatValue('velocity', PLAUSIBLE_VELOCITY_RANGE_MPS.min),
      max: formatters.formatQuantity('velocity', PLAUSIBLE_VELOCITY_RANGE_MPS.max),
    });
  }

  return (
    <Column accessible role="group" align="center" style={styles.container}>
      <Highlight shotIndex={shot.index} />
      <Caption>{t('shots.number', { index: shot.index })}</Caption>
      <Figure
        variant="lastShot"
        value={formatters.formatValue('velocity', shot.velocityMps)}
        unit={formatters.quantities.velocity.symbol}
        color={shot.excluded ? 'onSurfaceVariant' : 'onSurface'}
      />
      <Text
        weight="medium"
        align="center"
        color={role === 'droppedOff' ? 'error' : 'onSurfaceVariant'}
      >
        {getCaptionText()}
      </Text>
    </Column>
  );
}

/** A tint that fades out after each new shot. */
function Highlight({ shotIndex }: { shotIndex: number }): ReactElement {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (isMotionReduced) return;
    opacity.setValue(1);
    const options = { toValue: 0, duration: HIGHLIGHT_DURATION_MS, useNativeDriver: true };
    const animation = Animated.timing(opacity, options);
    animation.start();
    return () => animation.stop();
  }, [shotIndex, isMotionReduced, opacity]);
  return (
    <Animated.View
      style={[styles.highlight, { opacity, backgroundColor: createTint(colors.primary) }]}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 4 },
  highlight: { position: 'absolute', inset: 0, borderRadius: CARD_RADIUS },
});
