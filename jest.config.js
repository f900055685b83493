const expoPreset = require('jest-expo/jest-preset');

const esModulePackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
  'react-error-boundary',
  'd3-',
  'internmap',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  setupFiles: ['<rootDir>/test/jest-setup.ts'],
  // The d3 packages ship `.mjs` files, which the preset does not transform.
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!(${esModulePackages.join('|')}))`],
  testTimeout: 60_000,
};
