import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import type { Unsubscribe } from '../../lib/dependencies';

/** Registers an open sheet until the returned function is called. */
export const SheetHostContext = createContext<(() => Unsubscribe) | null>(null);

/** Hides the screens from screen readers while a sheet covers them. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);
  return (
    <SheetHostContext value={registerSheet}>
      <View aria-hidden={openSheetCount > 0} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
    </SheetHostContext>
  );
}
