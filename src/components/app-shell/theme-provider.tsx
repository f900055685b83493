import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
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
  return (
    <PaperThemeProvider theme={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperThemeProvider>
  );
}
