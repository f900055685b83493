import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../hooks/use-app-theme';
import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is one switch. A platform switch inside it would be a second, smaller control. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  const trackStyle = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.onSurfaceVariant };
  const thumbStyle = value
    ? [styles.thumbOn, { backgroundColor: colors.onPrimary }]
    : [styles.thumbOff, { backgroundColor: colors.onSurfaceVariant }];
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <View style={thumbStyle} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, borderRadius: 14, borderWidth: 2, justifyContent: 'center' },
  thumbOn: { width: 20, height: 20, borderRadius: 10, marginLeft: 22 },
  thumbOff: { width: 14, height: 14, borderRadius: 7, marginLeft: 5 },
});
