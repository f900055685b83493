import en from './locales/en.json';

export const RESOURCES = { en: { translation: en } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
