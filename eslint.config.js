const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const developmentImports = { group: ['**/dev/**'], message: 'src must not import from dev.' };
const componentImports = {
  group: ['**/components/**'],
  message: 'lib must not import from components.',
};
const missingFromHermes = 'Hermes does not implement this API.';

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'android', 'ios', 'src/lib/api/schema.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.strict.reduce(
        (rules, config) => ({ ...rules, ...config.rules }),
        {},
      ),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-dynamic-delete': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      // The TypeScript compiler already performs these checks.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
      'max-params': ['error', 4],
      'max-lines': ['error', { max: 250, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: testFiles, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [developmentImports] }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: missingFromHermes },
        { property: 'formatToParts', message: missingFromHermes },
        { object: 'Object', property: 'groupBy', message: missingFromHermes },
        { object: 'Map', property: 'groupBy', message: missingFromHermes },
        { object: 'Intl', property: 'ListFormat', message: missingFromHermes },
        { object: 'Intl', property: 'RelativeTimeFormat', message: missingFromHermes },
      ],
    },
  },
  {
    files: ['src/lib/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [developmentImports, componentImports] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
