import { type Language, LANGUAGES } from '../model/settings';

/** Each language's own name, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fi: 'Suomi',
  sv: 'Svenska',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  cs: 'Čeština',
  pl: 'Polski',
};

/** Returns the first supported language among the phone's BCP 47 tags, or English. */
export function findDeviceLanguage(languageTags: string[]): Language {
  for (const tag of languageTags) {
    const language = LANGUAGES.find((candidate) => candidate === tag.split('-')[0]);
    if (language) return language;
  }
  return 'en';
}
