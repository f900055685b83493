import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../lib/theme/metrics';
import { type ColorToken, createTint } from '../../lib/theme/palette';
import { useAppTheme } from '../hooks/use-app-theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  color?: ColorToken;
}

/** A tinted label that is not a control. */
export function Chip({ label, icon, color = 'onSurfaceVariant' }: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.chip, { backgroundColor: createTint(colors[color]) }]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

/** A chip inside a full-size touch target. */
export function ChipButton({
  label,
  icon,
  color,
  ...touchableProps
}: ChipProps & Omit<TouchableProps, 'children' | 'style'>): ReactElement {
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <Chip label={label} icon={icon} color={color} />
    </Touchable>
  );
}

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a filter or a set of shortcuts. */
export function ChoiceChip({ label, isSelected, onPress }: ChoiceChipProps): ReactElement {
  return (
    <ChipButton
      role="radio"
      aria-checked={isSelected}
      label={label}
      icon={isSelected ? 'check' : undefined}
      color={isSelected ? 'primary' : 'onSurfaceVariant'}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 28,
    minWidth: MIN_TOUCH_SIZE,
    borderRadius: 14,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  label: { flexShrink: 1 },
  target: { minHeight: MIN_TOUCH_SIZE, borderRadius: 14, justifyContent: 'center', flexShrink: 1 },
});
