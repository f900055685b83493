import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Ignores touches just after mounting. Use it for a button that appears where the previous one was,
 * which the second tap of a double tap would press unseen.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View pointerEvents={isEnabled ? 'auto' : 'none'}>{children}</View>;
}
