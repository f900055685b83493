import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useAppSelector } from '../../lib/store/hooks';
import { selectSettings } from '../../lib/store/settings-slice';
import { createAppTheme } from '../../lib/theme/app-theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { theme: preference } = useAppSelector(selectSettings);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = useMemo(() => createAppTheme(isDark), [isDark]);
  // The native root view, visible before a screen is drawn, otherwise ignores the app's theme.
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);
  return (
    <PaperThemeProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperThemeProvider>
  );
}
