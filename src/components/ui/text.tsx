import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorToken } from '../../lib/theme/palette';
import {
  FONT_FAMILIES,
  type FontWeight,
  type TextVariant,
  TYPE_SCALE,
} from '../../lib/theme/typography';
import { useAppTheme } from '../hooks/use-app-theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  weight,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useAppTheme();
  const { fontSize, lineHeight, maxScale, weight: defaultWeight } = TYPE_SCALE[variant];
  const fontFamily = FONT_FAMILIES[weight ?? defaultWeight];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...textProps}
      style={[{ fontFamily, fontSize, lineHeight, color: colors[color], textAlign: align }, style]}
    />
  );
}

/** Small secondary text: labels, units and subtitles. */
export function Caption(props: TextProps): ReactElement {
  return <Text variant="caption" color="onSurfaceVariant" {...props} />;
}
