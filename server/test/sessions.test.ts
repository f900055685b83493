import { createHash, randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { beforeEach, describe, expect, test } from 'vitest';
import { saveContribution } from '../src/community/queries.js';
import { buildContribution, buildFullUpload } from './builders.js';
import { readAllRows, setUpTestDatabase } from './test-database.js';
import {
  expectError,
  postIdToken,
  signIn,
  startTestServer,
  type TestClient,
} from './test-server.js';

const MS_PER_DAY = 86_400_000;

const testDatabase = await setUpTestDatabase();
const { database } = testDatabase;
let serverUrl: string;

beforeEach(async () => {
  serverUrl = await startTestServer(testDatabase);
});

async function expireAllSessions(): Promise<void> {
  await database('sessions').update({ expires_at: new Date(0) });
}

describe('sign-in', () => {
  test('refuses an ID token that the verifier rejects', async () => {
    expectError(await postIdToken(serverUrl, 'invalid'), 401, 'invalid_id_token');
  });

  test('identifies one user when an account signs in twice concurrently', async () => {
    const [first, second] = await Promise.all([signIn(serverUrl), signIn(serverUrl)]);

    expect(second.userId).toBe(first.userId);
  });

  test('stores only the hash of the session token', async () => {
    const { sessionToken, userId, expiresAt } = await signIn(serverUrl);

    expect(await database('sessions')).toEqual([
      {
        token_hash: createHash('sha256').update(sessionToken).digest(),
        user_id: userId,
        expires_at: new Date(expiresAt),
      },
    ]);
  });

  test('sets the expiry from SESSION_LIFETIME_DAYS', async () => {
    const client = await signIn(
      await startTestServer(testDatabase, { SESSION_LIFETIME_DAYS: '7' }),
    );

    expect(Math.round((client.expiresAt - Date.now()) / MS_PER_DAY)).toBe(7);
  });

  test('deletes expired sessions', async () => {
    await signIn(serverUrl, 'first');
    await expireAllSessions();
    const { userId } = await signIn(serverUrl, 'second');

    expect(await database('sessions').pluck('user_id')).toEqual([userId]);
  });
});

describe('a session', () => {
  test.each([
    ['put', '/strings/1'],
    ['delete', '/strings/1'],
    ['get', '/backup'],
    ['post', '/community/contributions'],
    ['delete', '/community/contributions/1'],
    ['get', '/community/projectiles/1'],
    ['delete', '/auth/session'],
    ['delete', '/account'],
  ] as const)('is required for %s %s', async (method, path) => {
    expectError(await supertest(serverUrl)[method](path), 401, 'invalid_session');
  });

  // An upload verifies its session in SQL; every other route uses the middleware.
  describe.each([
    ['an upload', (client: TestClient) => client.putString(buildFullUpload())],
    ['a restore', (client: TestClient) => client.agent.get('/backup')],
  ])('in %s', (_name, sendRequest) => {
    test('is refused after its expiry', async () => {
      const client = await signIn(serverUrl);
      await expireAllSessions();

      expectError(await sendRequest(client), 401, 'invalid_session');
    });

    test('is refused after sign-out', async () => {
      const client = await signIn(serverUrl);
      await client.agent.delete('/auth/session').expect(204);

      expectError(await sendRequest(client), 401, 'invalid_session');
    });
  });

  test("survives the sign-out of the user's other phone", async () => {
    const firstPhone = await signIn(serverUrl);
    const secondPhone = await signIn(serverUrl);
    await firstPhone.agent.delete('/auth/session').expect(204);

    await secondPhone.agent.get('/backup').expect(200);
  });

  test('is accepted by another instance on the same database', async () => {
    const { sessionToken } = await signIn(serverUrl);
    const otherInstance = supertest(await startTestServer(testDatabase));

    await otherInstance.get('/backup').auth(sessionToken, { type: 'bearer' }).expect(200);
  });
});

describe('account deletion', () => {
  test('leaves no row in any table', async () => {
    const client = await signIn(serverUrl);
    await client.putString(buildFullUpload()).expect(204);
    await client.postContribution(buildContribution()).expect(204);
    await client.deleteString(randomUUID()).expect(204);
    await client.agent.delete('/account').expect(204);

    expect(await readAllRows(database)).toEqual({});
  });

  test("revokes the session of the user's other phone", async () => {
    const firstPhone = await signIn(serverUrl);
    const secondPhone = await signIn(serverUrl);
    await firstPhone.agent.delete('/account').expect(204);

    expectError(await secondPhone.agent.get('/backup'), 401, 'invalid_session');
  });

  test('fails a contribution that was authenticated before it', async () => {
    const client = await signIn(serverUrl);
    await client.agent.delete('/account').expect(204);

    await expect(
      saveContribution(database, client.userId, buildContribution()),
    ).rejects.toMatchObject({ code: 'invalid_session' });
  });

  test('leaves no row when uploads race with it', async () => {
    const client = await signIn(serverUrl);
    const createUploadRequests = () =>
      Array.from({ length: 10 }, () => client.putString(buildFullUpload()));
    const responses = await Promise.all([
      ...createUploadRequests(),
      client.agent.delete('/account'),
      ...createUploadRequests(),
    ]);

    expect(responses.filter(({ status }) => status !== 204 && status !== 401)).toEqual([]);
    expect(await readAllRows(database)).toEqual({});
  });
});
