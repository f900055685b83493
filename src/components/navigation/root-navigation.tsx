import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { Portal } from 'react-native-paper';
import { createNavigationTheme } from '../../lib/theme/app-theme';
import { useAppTheme } from '../hooks/use-app-theme';
import { UnrecordedReadingNotice } from '../recording/unrecorded-reading-notice';
import { SheetHost } from '../ui/sheet-host';
import { SnackbarProvider } from '../ui/snackbar-provider';
import { RootStack } from './root-stack';

/** The screens, with the sheets and messages that appear above them. */
export function RootNavigation(): ReactElement {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <SnackbarProvider>
        <Portal.Host>
          <SheetHost>
            <RootStack />
          </SheetHost>
        </Portal.Host>
        <UnrecordedReadingNotice />
      </SnackbarProvider>
    </NavigationContainer>
  );
}
