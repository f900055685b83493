test('selects Polish plural forms in an engine without Intl.PluralRules, such as Hermes', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  const { createI18n } = jest.requireActual('./create-i18n');
  const { t } = createI18n('pl');

  expect([1, 2, 5, 22].map((count) => t('shots.count', { count }))).toEqual([
    '1 strzał',
    '2 strzały',
    '5 strzałów',
    '22 strzały',
  ]);
});
