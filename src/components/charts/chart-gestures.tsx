import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { findNearestPoint } from '../../lib/charts/paths';
import type { Point } from '../../lib/charts/plot';

const TOUCH_RADIUS = 28;

interface ChartGesturesProps<ChartPoint extends Point> {
  points: readonly ChartPoint[];
  /** Receives undefined for a tap beside every point. */
  onTap: (point: ChartPoint | undefined) => void;
  onLongPress?: (point: ChartPoint) => void;
  children: ReactNode;
}

/** Resolves a tap or long press to the nearest point. A drag still scrolls the screen. */
export function ChartGestures<ChartPoint extends Point>({
  points,
  onTap,
  onLongPress,
  children,
}: ChartGesturesProps<ChartPoint>): ReactElement {
  const gesture = Gesture.Exclusive(
    Gesture.LongPress()
      .runOnJS(true)
      .withTestId('chart-long-press')
      .onStart((event) => {
        const point = findNearestPoint(points, event, TOUCH_RADIUS);
        if (point) onLongPress?.(point);
      }),
    Gesture.Tap()
      .runOnJS(true)
      .withTestId('chart-tap')
      .maxDistance(10)
      .onStart((event) => onTap(findNearestPoint(points, event, TOUCH_RADIUS))),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
