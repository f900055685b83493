import {
  createLocalJWKSet,
  errors,
  exportJWK,
  generateKeyPair,
  type JWTPayload,
  SignJWT,
  UnsecuredJWT,
} from 'jose';
import { expect, test } from 'vitest';
import { createGoogleIdTokenVerifier } from './google-id-token.js';

const CLIENT_IDS = ['android.apps.googleusercontent.com', 'ios.apps.googleusercontent.com'];
const KEY_ID = 'test-key';
const NOW_SECONDS = Math.floor(Date.now() / 1000);
const VALID_CLAIMS = {
  iss: 'https://accounts.google.com',
  aud: CLIENT_IDS[0],
  sub: '1234567890',
  exp: NOW_SECONDS + 3600,
};

const { publicKey, privateKey } = await generateKeyPair('RS256');
const keySet = createLocalJWKSet({ keys: [{ ...(await exportJWK(publicKey)), kid: KEY_ID }] });
const verifyGoogleIdToken = createGoogleIdTokenVerifier(keySet, CLIENT_IDS);

function signToken(claims: JWTPayload, key = privateKey, keyId = KEY_ID): Promise<string> {
  return new SignJWT({ ...VALID_CLAIMS, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: keyId })
    .sign(key);
}

test.each([
  ['valid claims', {}],
  ['the issuer without a scheme', { iss: 'accounts.google.com' }],
  ['the second client id', { aud: CLIENT_IDS[1] }],
])('returns the subject of a token with %s', async (_name, claims) => {
  expect(await verifyGoogleIdToken(await signToken(claims))).toBe(VALID_CLAIMS.sub);
});

test.each([
  ['another issuer', { iss: 'https://accounts.example' }],
  ['another audience', { aud: 'other.apps.googleusercontent.com' }],
  ['a past expiry', { exp: NOW_SECONDS - 60 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
])('rejects a token with %s', async (_name, claims) => {
  expect(await verifyGoogleIdToken(await signToken(claims))).toBeNull();
});

test('rejects a token signed with another key', async () => {
  const otherKeyPair = await generateKeyPair('RS256');

  expect(await verifyGoogleIdToken(await signToken({}, otherKeyPair.privateKey))).toBeNull();
});

test('rejects a token with an unknown key id', async () => {
  expect(await verifyGoogleIdToken(await signToken({}, privateKey, 'unknown'))).toBeNull();
});

test('rejects an unsigned token', async () => {
  expect(await verifyGoogleIdToken(new UnsecuredJWT(VALID_CLAIMS).encode())).toBeNull();
});

test('reports service_unavailable when the keys cannot be loaded', async () => {
  const verifyWithoutKeys = createGoogleIdTokenVerifier(
    () => Promise.reject(new errors.JWKSTimeout()),
    CLIENT_IDS,
  );

  await expect(verifyWithoutKeys(await signToken({}))).rejects.toMatchObject({
    code: 'service_unavailable',
  });
});
