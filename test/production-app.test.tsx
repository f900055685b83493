import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../src/components/app';
import { createProductionDependencies } from '../src/lib/platform/create-production-dependencies';
import { createServices } from '../src/lib/services';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// jest-expo has no mock of this Android-only native module.
jest.mock('expo-intent-launcher', () => ({ ActivityAction: {}, startActivityAsync: jest.fn() }));

test(`opens the empty Rack with the production adapters on ${Platform.OS}`, async () => {
  const services = createServices(
    createProductionDependencies({
      apiBaseUrl: 'https://api.kneepoint.test',
      googleClientIds: { android: 'android-client', ios: 'ios-client' },
      redirectScheme: 'app.kneepoint',
    }),
  );

  render(<App services={services} />);

  expect(
    await screen.findByRole('button', { name: 'Add your first airgun' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
  services.dispose();
});
