import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Portal, ThemeProvider } from 'react-native-paper';
import { LocalizationContext } from '../src/components/hooks/use-localization';
import { createAppTheme } from '../src/lib/theme/app-theme';
import { createTestLocalization } from './create-test-localization';

const theme = createAppTheme(false);
const localization = createTestLocalization();

function Providers({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider theme={theme}>
      <LocalizationContext value={localization}>
        <Portal.Host>{children}</Portal.Host>
      </LocalizationContext>
    </ThemeProvider>
  );
}

beforeEach(() => jest.useFakeTimers());

/** Renders a shared component with the theme, English texts and a portal host, but no store. */
export function renderInProviders(element: ReactElement) {
  render(element, { wrapper: Providers });
}
