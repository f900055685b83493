import { memo, type ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';
import type { Point } from '../../lib/charts/plot';
import type { ColorToken } from '../../lib/theme/palette';
import { FONT_FAMILIES } from '../../lib/theme/typography';
import { useAppTheme } from '../hooks/use-app-theme';

interface ChartLabelProps extends Point {
  text: string;
  anchor: 'start' | 'middle' | 'end';
  /** A coloured label names a marker; a plain one is an axis tick. */
  color?: ColorToken;
}

export const ChartLabel = memo(function ChartLabel({
  x,
  y,
  text,
  anchor,
  color,
}: ChartLabelProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors[color ?? 'onSurfaceVariant']}
      fontFamily={color ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular}
      fontSize={color ? 12 : 11}
    >
      {text}
    </SvgText>
  );
});
