import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import appConfig from './app.json';
import { App } from './src/components/app';
import { createProductionDependencies } from './src/lib/platform/create-production-dependencies';
import { createServices } from './src/lib/services';

const services = createServices(
  createProductionDependencies({
    apiBaseUrl: process.env.EXPO_PUBLIC_API_URL,
    googleClientIds: {
      android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
      ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    },
    redirectScheme: appConfig.expo.scheme,
  }),
);

registerRootComponent(() => createElement(App, { services }));
