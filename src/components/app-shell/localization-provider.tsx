import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createI18n } from '../../lib/i18n/create-i18n';
import { findDeviceLanguage } from '../../lib/i18n/language';
import { useAppSelector } from '../../lib/store/hooks';
import { selectSettings } from '../../lib/store/settings-slice';
import { createFormatters } from '../../lib/units/formatters';
import { LocalizationContext } from '../hooks/use-localization';
import { useServices } from '../hooks/use-services';

export function LocalizationProvider({ children }: { children: ReactNode }): ReactElement {
  const { dependencies } = useServices();
  const { language: chosenLanguage, units } = useAppSelector(selectSettings);
  const language = chosenLanguage ?? findDeviceLanguage(dependencies.getDeviceLanguageTags());
  const i18n = useMemo(() => createI18n(language), [language]);
  const { t } = useTranslation(undefined, { i18n });
  const localization = useMemo(
    () => ({ t, formatters: createFormatters(language, units) }),
    [t, language, units],
  );
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}
