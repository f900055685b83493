import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { createTint } from '../../../lib/theme/palette';
import { useAppTheme } from '../../hooks/use-app-theme';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useReducedMotion } from '../../hooks/use-reduced-motion';
import { Icon } from '../../ui/icon';

const RING_SCALES = [1, 0.74, 0.5];
const PULSE_DURATION_MS = 1800;

/** Concentric rings, which pulse while the search runs. */
export function ScanIllustration({ isConnected }: { isConnected: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const diameter = useIsCompact() ? 112 : 176;
  const isPulsing = !useReducedMotion() && !isConnected;
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (!isPulsing) return;
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.inOut(Easing.sin),
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isPulsing, progress]);

  return (
    <View style={[styles.container, { width: diameter, height: diameter }]}>
      {RING_SCALES.map((ringScale) => {
        const outputRange = [ringScale, ringScale * 0.88, ringScale];
        const scale = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange });
        return (
          <Animated.View
            key={ringScale}
            style={[
              StyleSheet.absoluteFill,
              {
                borderRadius: diameter / 2,
                backgroundColor: createTint(colors.primary),
                opacity: 1.5 - ringScale,
                transform: [{ scale }],
              },
            ]}
          />
        );
      })}
      <Icon name={isConnected ? 'check' : 'bluetooth'} size={diameter / 4} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', marginBottom: 8 },
});
