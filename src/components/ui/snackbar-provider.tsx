import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UNDO_TIMEOUT_MS } from '../../lib/store/deletion-thunks';
import { CONTROL_HEIGHT, CONTROL_RADIUS, SCREEN_MARGIN } from '../../lib/theme/metrics';
import { useAppTheme } from '../hooks/use-app-theme';
import type { Action } from './banner';
import { Button } from './button';
import { useIsSheetOpen } from './open-sheets';
import { Text } from './text';

/** Clears a screen's footer or the tab bar. */
const BOTTOM_OFFSET = CONTROL_HEIGHT + 24;

interface SnackbarContent {
  message: string;
  action?: Action;
}

const SnackbarContext = createContext<((content: SnackbarContent) => void) | null>(null);

export function useShowSnackbar(): (content: SnackbarContent) => void {
  const showSnackbar = useContext(SnackbarContext);
  if (!showSnackbar) throw new Error('useShowSnackbar requires a SnackbarProvider ancestor.');
  return showSnackbar;
}

/** Shows one message at a time, above whichever screen is open. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isSheetOpen = useIsSheetOpen();
  const [content, setContent] = useState<SnackbarContent | null>(null);
  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(() => setContent(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <SnackbarContext value={setContent}>
      {children}
      {content && (
        <View
          role="status"
          style={[
            styles.snackbar,
            // At the bottom it would cover a sheet's fields.
            isSheetOpen
              ? { top: insets.top + SCREEN_MARGIN }
              : { bottom: insets.bottom + BOTTOM_OFFSET },
            {
              backgroundColor: colors.surfaceVariant,
              borderColor: colors.onSurfaceVariant,
            },
          ]}
        >
          <Text weight="medium" style={styles.message}>
            {content.message}
          </Text>
          {content.action && (
            <Button
              variant="text"
              label={content.action.label}
              onPress={() => {
                setContent(null);
                content.action?.onPress();
              }}
            />
          )}
        </View>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT + 6,
    paddingRight: 4,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, padding: 16 },
});
