import catalogue from './locales/en/catalogue.json';
import cloud from './locales/en/cloud.json';
import compare from './locales/en/compare.json';
import connect from './locales/en/connect.json';
import guns from './locales/en/guns.json';
import sweep from './locales/en/sweep.json';
import transfer from './locales/en/transfer.json';
import core from './locales/en.json';

const en = {
  ...core,
  ...catalogue,
  ...cloud,
  ...compare,
  ...connect,
  ...guns,
  ...sweep,
  ...transfer,
};

export const RESOURCES = { en: { translation: en } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
