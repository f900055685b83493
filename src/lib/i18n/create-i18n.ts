// Hermes has no Intl.PluralRules, without which i18next picks wrong Czech and Polish plurals.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../model/settings';
import { RESOURCES } from './resources';

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    resources: RESOURCES,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders text, not markup.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
