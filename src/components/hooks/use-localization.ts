import { createContext, useContext } from 'react';
import type { Localization } from '../../lib/i18n/localization';

export const LocalizationContext = createContext<Localization | null>(null);

/** Returns `t` and the formatters for the user's language and units. */
export function useLocalization(): Localization {
  const localization = useContext(LocalizationContext);
  if (!localization) throw new Error('useLocalization requires a LocalizationProvider ancestor.');
  return localization;
}
