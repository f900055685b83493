import type { Language } from '../model/settings';
import cs from './locales/cs.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fi from './locales/fi.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import pl from './locales/pl.json';
import sv from './locales/sv.json';

export const RESOURCES: Record<Language, { translation: object }> = {
  en: { translation: en },
  fi: { translation: fi },
  sv: { translation: sv },
  de: { translation: de },
  fr: { translation: fr },
  es: { translation: es },
  it: { translation: it },
  cs: { translation: cs },
  pl: { translation: pl },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
