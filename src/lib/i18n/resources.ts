import cloud from './locales/en/cloud.json';
import core from './locales/en.json';

const en = { ...core, ...cloud };

export const RESOURCES = { en: { translation: en } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
