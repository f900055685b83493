import { type CloudConfig, createCloudDependencies } from './create-cloud-dependencies';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const config: CloudConfig = {
  apiBaseUrl: 'https://api.example.com',
  googleClientIds: { android: 'android-client', ios: 'ios-client' },
  redirectScheme: 'app.kneepoint',
};

it('uses the configured server address', () => {
  expect(createCloudDependencies(config)?.apiBaseUrl).toBe('https://api.example.com');
});

it('returns null with an empty server address', () => {
  expect(createCloudDependencies({ ...config, apiBaseUrl: '' })).toBeNull();
});

it('returns null on iOS with only an Android client id', () => {
  const googleClientIds = { android: 'android-client', ios: undefined };

  expect(createCloudDependencies({ ...config, googleClientIds })).toBeNull();
});
