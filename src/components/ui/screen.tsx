import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { KeyboardAvoidingView, type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../lib/theme/metrics';
import { useAppTheme } from '../hooks/use-app-theme';
import { FormScrollView } from './form-scroll-view';
import { WriteFailureBanner } from './write-failure-banner';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** The main actions, which stay at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** Replaces the footer with a full-width panel that applies the bottom inset itself. */
  bottomPanel?: ReactNode;
}

/** Keeps a screen clear of the status bar, the home indicator and the keyboard. */
export function Screen({ header, children, footer, bottomPanel }: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar || bottomPanel ? 0 : insets.bottom;
  return (
    // Android draws edge to edge and does not resize the window, so both platforms pad.
    // The keyboard covers the bottom inset, which the negative offset takes back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.column, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        {header}
        <WriteFailureBanner />
        <View style={styles.fill}>{children}</View>
        {bottomPanel || (footer ? <View style={styles.footer}>{footer}</View> : null)}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScrollContentProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen, with the screen margin and the gap between cards. */
export function ScrollContent({ children, ref }: ScrollContentProps): ReactElement {
  return (
    <FormScrollView ref={ref} contentContainerStyle={[LIST_CONTENT_STYLE, styles.scrollContent]}>
      {children}
    </FormScrollView>
  );
}

/** The `contentContainerStyle` of a list that fills a screen. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: SCREEN_MARGIN, paddingBottom: CARD_GAP };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: CARD_GAP },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: CARD_GAP, gap: 8 },
});
