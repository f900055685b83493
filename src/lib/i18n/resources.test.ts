import { LANGUAGES } from '../model/settings';
import { createI18n } from './create-i18n';
import { RESOURCES } from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const englishTexts = new Map(flattenTexts(RESOURCES.en.translation));

describe.each(LANGUAGES)('%s', (language) => {
  const texts = flattenTexts(RESOURCES[language].translation);

  test("has every English key, with the language's own plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );

    expect(new Set(texts.map(([key]) => key))).toEqual(new Set(expectedKeys));
  });

  test('has the placeholders of the English text in every text', () => {
    const getEnglishText = (key: string) =>
      englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';

    expect(texts.map(([key, text]) => [key, listPlaceholders(text)])).toEqual(
      texts.map(([key]) => [key, listPlaceholders(getEnglishText(key))]),
    );
  });

  test('has no empty text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test('falls back to English for a missing text', () => {
  const i18n = createI18n('fi');
  i18n.removeResourceBundle('fi', 'translation');

  expect(i18n.t('common.save')).toBe('Save');
});
