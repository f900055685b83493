import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { CARD_RADIUS } from '../../lib/theme/metrics';
import { useAppTheme } from '../hooks/use-app-theme';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Removes the padding, for a card of list rows. */
  isList?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, isList = false, style }: CardProps): ReactElement {
  const { colors } = useAppTheme();
  const cardStyle = [
    styles.card,
    !isList && styles.padded,
    { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: 16, gap: 8 },
});
