import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CARD_GAP } from '../../lib/theme/metrics';
import { useAppTheme } from '../hooks/use-app-theme';

export function Divider(): ReactElement {
  const { colors } = useAppTheme();
  return <View style={{ height: 1, backgroundColor: colors.outlineVariant }} />;
}

/** The separator of a list of cards. */
export function CardGap(): ReactElement {
  return <View style={{ height: CARD_GAP }} />;
}
