const baseConfig = require('./jest.config');

// Jest's default preset is iOS. This runs the production entry point's test again as Android.
module.exports = {
  ...baseConfig,
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/test/production-app.test.tsx'],
  transform: {
    // Unlike the default preset, the Android one expects a babel.config.js.
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        caller: { name: 'metro', bundler: 'jest', platform: 'android' },
      },
    ],
    ...baseConfig.transform,
  },
};
