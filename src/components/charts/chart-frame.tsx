import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { Size } from '../../lib/charts/plot';

interface ChartFrameProps {
  height: number;
  /** What a screen reader says instead of the picture. */
  summary: string;
  children: (size: Size) => ReactNode;
}

/** Measures the available width, then draws the chart at that size. */
export function ChartFrame({ height, summary, children }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      // A covered screen can report a width of zero; the last real width stays valid.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      style={{ height }}
    >
      {width > 0 && children({ width, height })}
    </View>
  );
}
