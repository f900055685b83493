import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../lib/theme/metrics';
import { useAndroidBack } from '../hooks/use-android-back';
import { useAppTheme } from '../hooks/use-app-theme';
import { useLocalization } from '../hooks/use-localization';
import { FormScrollView } from './form-scroll-view';
import { IconButton } from './icon-button';
import { useRegisterSheet } from './open-sheets';
import { Row } from './stack';
import { Text } from './text';

const FADE_DURATION_MS = 140;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** `rows` has no side margin. `fullHeight` is for children that scroll by themselves. */
  layout?: 'content' | 'rows' | 'fullHeight';
  /** Set while the sheet holds typed text, which a stray tap beside it must not discard. */
  ignoresBackdrop?: boolean;
}

/**
 * A bottom sheet that is open while it is mounted. Its content renders in a portal, outside the
 * navigator: call navigation hooks in the parent.
 */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  layout = 'content',
  ignoresBackdrop = false,
}: SheetProps): ReactElement {
  const { colors } = useAppTheme();
  const { t } = useLocalization();
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));
  const isFullHeight = layout === 'fullHeight';
  useAndroidBack(onClose);
  // `KeyboardAvoidingView` misses a keyboard that opened before it mounted, which would cover the
  // sheet. A layout effect runs before the portal mounts a field with `autoFocus`.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useRegisterSheet();
  useEffect(() => {
    const options = { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: false };
    const animation = Animated.timing(opacity, options);
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Portal>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop, opacity }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={ignoresBackdrop ? undefined : onClose}
          style={{ flexGrow: isFullHeight ? 0 : 1, minHeight: insets.top + SCREEN_MARGIN }}
        />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isFullHeight && styles.fill,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + CARD_GAP },
          ]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="appBar" numberOfLines={3} style={styles.fill}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="onSurfaceVariant"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {isFullHeight ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <FormScrollView contentContainerStyle={layout === 'content' && styles.content}>
              {children}
            </FormScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: 4, paddingVertical: 8 },
  fill: { flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4, gap: CARD_GAP },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: CARD_GAP, gap: 8 },
});
