import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { createGoogleSignIn } from './google-sign-in';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (array: Uint8Array) => crypto.randomFillSync(array),
    digestStringAsync: async (_algorithm: string, text: string) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const redirectUri = 'app.kneepoint:/oauthredirect';
const googleSignIn = createGoogleSignIn({ clientId: 'client-id', redirectUri });

function mockRedirect(query: string) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => ({
    type: 'success',
    url: `${redirectUri}?state=${new URL(url).searchParams.get('state')}&${query}`,
  }));
}

function mockTokenResponse(body: object) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue({
    headers: new Map([['content-type', 'application/json']]),
    json: async () => body,
  } as unknown as Response);
}

afterEach(() => jest.restoreAllMocks());

test('exchanges the authorization code for an ID token', async () => {
  mockRedirect('code=abc');
  mockTokenResponse({ access_token: 'access', id_token: 'identity' });

  expect(await googleSignIn.requestIdToken()).toEqual({ status: 'signedIn', idToken: 'identity' });
});

test('sends the PKCE verifier with the code', async () => {
  mockRedirect('code=abc');
  const fetchMock = mockTokenResponse({ access_token: 'access', id_token: 'identity' });

  await googleSignIn.requestIdToken();

  expect(fetchMock.mock.lastCall?.[1]?.body).toMatch(/code_verifier=\w{43,}/);
});

test('reports a closed browser as cancelled', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  expect(await googleSignIn.requestIdToken()).toEqual({ status: 'cancelled' });
});

test('reports refused consent as cancelled', async () => {
  mockRedirect('error=access_denied');

  expect(await googleSignIn.requestIdToken()).toEqual({ status: 'cancelled' });
});

test('reports a rejected code as failed', async () => {
  mockRedirect('code=abc');
  mockTokenResponse({ error: 'invalid_grant' });

  expect(await googleSignIn.requestIdToken()).toEqual({ status: 'failed' });
});
