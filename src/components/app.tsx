import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { Services } from '../lib/services';
import { CrashScreen } from './app-shell/crash-screen';
import { LocalizationProvider } from './app-shell/localization-provider';
import { StorageGate } from './app-shell/storage-gate';
import { ThemeProvider } from './app-shell/theme-provider';
import { ServicesContext } from './hooks/use-services';
import { RootNavigation } from './navigation/root-navigation';

const FONTS = { IBMPlexSans_400Regular, IBMPlexSans_500Medium, IBMPlexSans_600SemiBold };

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // The splash screen stays up until the first render. After an error the system font is used.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={services.store}>
            <LocalizationProvider>
              <ThemeProvider>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <StorageGate>
                    <RootNavigation />
                  </StorageGate>
                </ErrorBoundary>
              </ThemeProvider>
            </LocalizationProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
