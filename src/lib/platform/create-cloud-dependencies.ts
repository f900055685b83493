import { Platform } from 'react-native';
import type { CloudDependencies } from '../dependencies';
import { createConnectivity } from './connectivity';
import { createGoogleSignIn } from './google-sign-in';
import { tokenStorage } from './token-storage';

export interface CloudConfig {
  apiBaseUrl: string | undefined;
  googleClientIds: { android: string | undefined; ios: string | undefined };
  /** The application id, which Google requires as the scheme of the redirect URI. */
  redirectScheme: string;
}

/** Returns null when `config` lacks the server address or this platform's Google client id. */
export function createCloudDependencies(config: CloudConfig): CloudDependencies | null {
  const clientId = Platform.select(config.googleClientIds);
  if (!config.apiBaseUrl || !clientId) return null;

  return {
    apiBaseUrl: config.apiBaseUrl,
    fetch: (request) => fetch(request),
    connectivity: createConnectivity(),
    googleSignIn: createGoogleSignIn({
      clientId,
      redirectUri: `${config.redirectScheme}:/oauthredirect`,
    }),
    tokenStorage,
  };
}
