import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CARD_GAP, SCREEN_MARGIN } from '../../lib/theme/metrics';
import { useAppTheme } from '../hooks/use-app-theme';

export function Divider(): ReactElement {
  const { colors } = useAppTheme();
  return <View style={{ height: 1, backgroundColor: colors.outlineVariant }} />;
}

/** The separator of a list of cards. */
export function CardGap(): ReactElement {
  return <View style={{ height: CARD_GAP }} />;
}

/** The separator of `ListRow`s that span the screen. */
export function InsetDivider(): ReactElement {
  return (
    <View style={{ marginHorizontal: SCREEN_MARGIN }}>
      <Divider />
    </View>
  );
}
