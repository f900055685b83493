import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Interval } from '../../lib/analysis/statistics';
import type { ColorToken } from '../../lib/theme/palette';
import { useAppTheme } from '../hooks/use-app-theme';

const DOT_DIAMETER = 10;

interface IntervalBarProps {
  valueMps: number;
  interval: Interval;
  /** The value at the right end. The left end is zero. */
  scaleMaxMps: number;
  color?: ColorToken;
}

/** A figure as a dot inside its 95% interval. It is decorative: print the bounds beside it. */
export function IntervalBar({
  valueMps,
  interval,
  scaleMaxMps,
  color = 'primary',
}: IntervalBarProps): ReactElement {
  const { colors } = useAppTheme();
  const formatOffset = (offsetMps: number): `${number}%` =>
    `${scaleMaxMps > 0 ? (offsetMps / scaleMaxMps) * 100 : 0}%`;
  const backgroundColor = colors[color];
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.track, { backgroundColor: colors.outlineVariant }]} />
      <View
        style={[
          styles.interval,
          {
            backgroundColor,
            left: formatOffset(interval.lowerMps),
            width: formatOffset(interval.upperMps - interval.lowerMps),
          },
        ]}
      />
      <View style={[styles.dot, { backgroundColor, left: formatOffset(valueMps) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 16, justifyContent: 'center' },
  track: { height: 2, borderRadius: 1 },
  interval: { position: 'absolute', height: 8, borderRadius: 4, opacity: 0.45 },
  dot: {
    position: 'absolute',
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: DOT_DIAMETER / 2,
    marginLeft: -DOT_DIAMETER / 2,
  },
});
