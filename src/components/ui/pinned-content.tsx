import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, SCREEN_MARGIN } from '../../lib/theme/metrics';

/** Content that stays in position above a screen's list, with the screen margin. */
export function PinnedContent({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP, gap: 8 },
});
