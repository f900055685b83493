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
  transformIgnorePatterns: [`/node_modules/(?!(${esModulePackages.join('|')}))`],
  testTimeout: 60_000,
};
