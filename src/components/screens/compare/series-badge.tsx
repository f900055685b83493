import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSeries } from '../../../lib/comparison/series';
import { createTint } from '../../../lib/theme/palette';
import { useAppTheme } from '../../hooks/use-app-theme';
import { Text } from '../../ui/text';

/** The letter of the compared string at `offset`, or an empty ring for null. */
export function SeriesBadge({ offset }: { offset: number | null }): ReactElement {
  const { colors } = useAppTheme();
  if (offset === null) {
    return <View style={[styles.badge, styles.ring, { borderColor: colors.onSurfaceVariant }]} />;
  }
  const { letter, color } = getSeries(offset);
  return (
    <View style={[styles.badge, { backgroundColor: createTint(colors[color]) }]}>
      <Text weight="semibold" color={color} maxFontSizeMultiplier={1.3}>
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 30,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderWidth: 1.5 },
});
