import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import type { GoogleSignIn, GoogleSignInResult } from '../dependencies';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

interface GoogleClient {
  clientId: string;
  redirectUri: string;
}

async function runAuthorizationCodeFlow(client: GoogleClient): Promise<GoogleSignInResult> {
  const request = new AuthRequest({
    ...client,
    // The server needs only the `sub` claim, so neither the email address nor the name is requested.
    scopes: ['openid'],
    prompt: Prompt.SelectAccount,
    usePKCE: true,
  });
  const response = await request.promptAsync(GOOGLE_ENDPOINTS);

  if (response.type === 'error') {
    return { status: response.params.error === 'access_denied' ? 'cancelled' : 'failed' };
  }
  if (response.type !== 'success') return { status: 'cancelled' };

  const { code } = response.params;
  if (!code || !request.codeVerifier) return { status: 'failed' };

  const { idToken } = await exchangeCodeAsync(
    { ...client, code, extraParams: { code_verifier: request.codeVerifier } },
    GOOGLE_ENDPOINTS,
  );
  return idToken ? { status: 'signedIn', idToken } : { status: 'failed' };
}

export function createGoogleSignIn(client: GoogleClient): GoogleSignIn {
  return {
    requestIdToken: () => runAuthorizationCodeFlow(client).catch(() => ({ status: 'failed' })),
  };
}
