import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { DARK_PALETTE } from '../../src/lib/theme/palette';
import { FONT_FAMILIES } from '../../src/lib/theme/typography';

interface ControlChipProps {
  label: string;
  /** The state of a switch; undefined for a button. */
  isEnabled: boolean | undefined;
  onPress(): void;
}

export function ControlChip({ label, isEnabled, onPress }: ControlChipProps): ReactElement {
  const isSwitch = isEnabled !== undefined;
  return (
    <Pressable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isEnabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        isSwitch && styles.switch,
        isEnabled && styles.enabledSwitch,
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.label, isEnabled && styles.enabledLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 12,
    backgroundColor: DARK_PALETTE.surfaceVariant,
  },
  switch: {
    borderRadius: 24,
    borderWidth: 1,
    borderColor: DARK_PALETTE.onSurfaceVariant,
    backgroundColor: 'transparent',
  },
  enabledSwitch: { borderColor: DARK_PALETTE.tertiary, backgroundColor: DARK_PALETTE.tertiary },
  pressed: { opacity: 0.6 },
  label: { color: DARK_PALETTE.onSurface, fontFamily: FONT_FAMILIES.medium, fontSize: 14 },
  enabledLabel: { color: DARK_PALETTE.background },
});
