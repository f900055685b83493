import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorToken, createTint } from '../../lib/theme/palette';
import { useAppTheme } from '../hooks/use-app-theme';
import { useIsCompact } from '../hooks/use-is-compact';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  /** An icon name, or a picture. */
  illustration: IconName | ReactElement;
  color?: ColorToken;
  title: string;
  message: string;
  /** The actions that lead out of this state. */
  children?: ReactNode;
}

/** A centred explanation of an empty or failed state. Put it in `ScrollContent` or a list. */
export function EmptyState({
  illustration,
  color = 'primary',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useAppTheme();
  // A small phone has no room for the icon above the actions.
  const hasRoomForIcon = !useIsCompact() || !children;
  return (
    <View style={styles.container}>
      {typeof illustration !== 'string' && illustration}
      {typeof illustration === 'string' && hasRoomForIcon && (
        <View style={[styles.badge, { backgroundColor: createTint(colors[color]) }]}>
          <Icon name={illustration} size={36} color={color} />
        </View>
      )}
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="title" weight="regular" color="onSurfaceVariant" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 16, gap: 8 },
  badge: {
    width: 80,
    height: 80,
    borderRadius: 40,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { marginTop: 12 },
  actions: { alignSelf: 'stretch', marginTop: 16, gap: 8 },
});
