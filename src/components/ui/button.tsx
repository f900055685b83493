import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { CONTROL_HEIGHT, CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../lib/theme/metrics';
import { type ColorToken, createTint } from '../../lib/theme/palette';
import { useAppTheme } from '../hooks/use-app-theme';
import { useIsCompact } from '../hooks/use-is-compact';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorToken> = {
  primary: 'onPrimary',
  secondary: 'onSurface',
  destructive: 'error',
  text: 'primary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const isCompact = useIsCompact();
  const backgroundColor = {
    primary: disabled ? colors.surfaceVariant : colors.primary,
    secondary: colors.surfaceVariant,
    destructive: disabled ? colors.surfaceVariant : createTint(colors.error),
    text: 'transparent',
  }[variant];
  const color = disabled ? 'onSurfaceVariant' : LABEL_COLORS[variant];
  const isText = variant === 'text';
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, isText && styles.textButton, { backgroundColor }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={18} color={colors[color]} />}
      {icon && !isLoading && !isCompact && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={isText || isCompact ? 'body' : 'title'}
        weight="semibold"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays out buttons side by side at equal widths, the main action last. */
export function ButtonRow({ children }: { children: ReactNode[] }): ReactElement {
  return (
    <View style={styles.row}>
      {children.map(
        (button, index) =>
          button && (
            <View key={index} style={styles.rowCell}>
              {button}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    borderRadius: CONTROL_RADIUS,
    paddingHorizontal: 12,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  textButton: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  rowCell: { flex: 1 },
});
