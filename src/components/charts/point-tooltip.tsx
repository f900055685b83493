import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point, Size } from '../../lib/charts/plot';
import { useAppTheme } from '../hooks/use-app-theme';
import { Text } from '../ui/text';

const POINT_CLEARANCE = 14;

interface PointTooltipProps {
  point: Point;
  chartSize: Size;
  text: string;
}

/** Opens towards the middle of the chart, so that it never leaves the frame. */
export function PointTooltip({ point, chartSize, text }: PointTooltipProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, height } = chartSize;
  const horizontalStyle =
    point.x < width / 2 ? { left: point.x - 12 } : { right: Math.max(0, width - point.x - 12) };
  const verticalStyle =
    point.y < height / 3
      ? { top: point.y + POINT_CLEARANCE }
      : { bottom: height - point.y + POINT_CLEARANCE };
  return (
    <View
      style={[
        styles.tooltip,
        horizontalStyle,
        verticalStyle,
        { backgroundColor: colors.onSurface },
      ]}
    >
      <Text variant="caption" weight="semibold" color="surface">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    pointerEvents: 'none',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 8,
  },
});
