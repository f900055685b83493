import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { LANGUAGE_NAMES } from '../../../lib/i18n/language';
import { type Language, LANGUAGES } from '../../../lib/model/settings';
import { useAppDispatch, useAppSelector } from '../../../lib/store/hooks';
import { languageChanged, selectSettings } from '../../../lib/store/settings-slice';
import { useLocalization } from '../../hooks/use-localization';
import { Icon } from '../../ui/icon';
import { Chevron, ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

export function LanguageRow(): ReactElement {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const { language: selectedLanguage } = useAppSelector(selectSettings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getLanguageName = (language: Language | null): string =>
    language === null ? t('settings.phoneLanguage') : LANGUAGE_NAMES[language];

  function selectLanguage(language: Language | null): void {
    setIsSheetOpen(false);
    dispatch(languageChanged(language));
  }

  return (
    <>
      <ListRow
        icon="translate"
        title={t('settings.language')}
        description={getLanguageName(selectedLanguage)}
        trailing={<Chevron />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet layout="rows" title={t('settings.language')} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={t('settings.language')}>
            {[null, ...LANGUAGES].map((language) => (
              <ListRow
                key={language ?? 'phone'}
                role="radio"
                aria-checked={language === selectedLanguage}
                title={getLanguageName(language)}
                trailing={language === selectedLanguage && <Icon name="check" color="primary" />}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
