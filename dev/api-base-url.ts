import { NativeModules, Platform } from 'react-native';

const DEVELOPMENT_SERVER_PORT = 3000;

function getMetroHostname(): string {
  if (Platform.OS === 'web') return location.hostname;
  return new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
}

/** Defaults to the machine that serves the bundle, which a development phone can already reach. */
export function getApiBaseUrl(): string {
  return (
    process.env.EXPO_PUBLIC_API_URL || `http://${getMetroHostname()}:${DEVELOPMENT_SERVER_PORT}`
  );
}
