import { type CloudConfig, createCloudDependencies } from './create-cloud-dependencies';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const config: CloudConfig = {
  apiBaseUrl: 'https://api.example.com',
  googleClientIds: { android: 'android-client', ios: 'ios-client' },
  redirectScheme: 'app.kneepoint',
};

test('uses the configured server address', () => {
  expect(createCloudDependencies(config)?.apiBaseUrl).toBe('https://api.example.com');
});

test('returns null with an empty server address', () => {
  expect(createCloudDependencies({ ...config, apiBaseUrl: '' })).toBeNull();
});

test('returns null on iOS with only an Android client id', () => {
  const googleClientIds = { android: 'android-client', ios: undefined };

  expect(createCloudDependencies({ ...config, googleClientIds })).toBeNull();
});
