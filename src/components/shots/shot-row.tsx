import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShotRole } from '../../lib/analysis/shot-role';
import { describeShot } from '../../lib/i18n/shot-descriptions';
import type { Shot } from '../../lib/model/shot-string';
import { MIN_TOUCH_SIZE } from '../../lib/theme/metrics';
import { useAppTheme } from '../hooks/use-app-theme';
import { useLocalization } from '../hooks/use-localization';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface ShotRowProps {
  shot: Shot;
  role: ShotRole;
  /** Formatted, so that the row renders again only when the visible text changes. */
  difference: string;
  energy: string;
  isOverLimit: boolean;
  onPress: (shot: Shot) => void;
  onToggleExclusion: (shot: Shot) => void;
}

export const ShotRow = memo(function ShotRow({
  shot,
  role,
  difference,
  energy,
  isOverLimit,
  onPress,
  onToggleExclusion,
}: ShotRowProps): ReactElement {
  const { colors } = useAppTheme();
  const localization = useLocalization();
  const { t, formatters } = localization;
  const dotStyle = {
    regular: { backgroundColor: colors.primary },
    droppedOff: { backgroundColor: colors.error },
    excluded: { borderWidth: 1.5, borderColor: colors.onSurfaceVariant },
  }[role];
  return (
    <Touchable
      aria-label={describeShot(localization, shot)}
      accessibilityActions={[
        { name: 'longpress', label: t(shot.excluded ? 'shots.include' : 'shots.exclude') },
      ]}
      onAccessibilityAction={() => onToggleExclusion(shot)}
      onPress={() => onPress(shot)}
      onLongPress={() => onToggleExclusion(shot)}
      style={[styles.row, { borderColor: colors.outlineVariant }]}
    >
      <View testID={`shot-dot-${role}`} style={[styles.dot, dotStyle]} />
      <Text color="onSurfaceVariant" style={styles.index}>
        {shot.index}
      </Text>
      <Text
        variant="title"
        weight={shot.excluded ? 'regular' : 'semibold'}
        color={shot.excluded ? 'onSurfaceVariant' : 'onSurface'}
        style={[styles.velocity, shot.excluded && styles.struckThrough]}
      >
        {formatters.formatValue('velocity', shot.velocityMps)}
      </Text>
      {!shot.excluded && <Text color="onSurfaceVariant">{difference}</Text>}
      <Text
        align="right"
        color={isOverLimit ? 'error' : 'onSurfaceVariant'}
        weight={isOverLimit ? 'semibold' : 'regular'}
        style={styles.energy}
      >
        {shot.excluded ? t('shots.excluded') : energy}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 4,
    borderBottomWidth: 1,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
  index: { minWidth: 32 },
  velocity: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  energy: { minWidth: 76 },
});
