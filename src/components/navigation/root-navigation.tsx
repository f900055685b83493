import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { createNavigationTheme } from '../../lib/theme/app-theme';
import { useAppTheme } from '../hooks/use-app-theme';
import { UnrecordedReadingNotice } from '../recording/unrecorded-reading-notice';
import { OpenSheetsProvider, useIsSheetOpen } from '../ui/open-sheets';
import { SnackbarProvider } from '../ui/snackbar-provider';
import { RootStack } from './root-stack';

/** The screens, with the sheets and messages that appear above them. */
export function RootNavigation(): ReactElement {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <OpenSheetsProvider>
        <SnackbarProvider>
          <Portal.Host>
            <HiddenUnderSheets>
              <RootStack />
            </HiddenUnderSheets>
          </Portal.Host>
          <UnrecordedReadingNotice />
        </SnackbarProvider>
      </OpenSheetsProvider>
    </NavigationContainer>
  );
}

/** Hides its children from screen readers while a sheet covers them. */
function HiddenUnderSheets({ children }: { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden={useIsSheetOpen()} collapsable={false} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
