import type { RequestListener } from 'node:http';
import { pino } from 'pino';
import supertest from 'supertest';
import { expect, onTestFinished } from 'vitest';
import { verifyTestAccountToken } from '../dev/test-account-verifier.js';
import { createApp, type Dependencies } from '../src/app.js';
import { parseConfig, serverConfigSchema } from '../src/config.js';
import { sessionSchema } from '../src/contract/auth.js';
import { backupPageSchema, type StringUpload } from '../src/contract/backup.js';
import { communityFigureSchema, type Contribution } from '../src/contract/community.js';
import type { ErrorCode } from '../src/contract/errors.js';
import { startServer } from '../src/http/start-server.js';
import { PROJECTILE_ID } from './builders.js';
import type { TestDatabase } from './test-database.js';

export function buildDependencies(
  { database, databaseUrl }: TestDatabase,
  environment: NodeJS.ProcessEnv = {},
): Dependencies {
  return {
    database,
    verifyGoogleIdToken: verifyTestAccountToken,
    logger: pino({ level: 'silent' }),
    config: parseConfig(serverConfigSchema, { DATABASE_URL: databaseUrl, ...environment }),
  };
}

/** Serves `app` on loopback until the current test ends, and returns its URL. */
export async function serveApp(app: RequestListener): Promise<string> {
  const server = await startServer(app, '127.0.0.1', 0);
  onTestFinished(() => server.stop());
  return `http://127.0.0.1:${server.port}`;
}

export function startTestServer(
  testDatabase: TestDatabase,
  environment: NodeJS.ProcessEnv = {},
): Promise<string> {
  return serveApp(createApp(buildDependencies(testDatabase, environment)));
}

export function postIdToken(serverUrl: string, idToken: string) {
  return supertest(serverUrl).post('/auth/google').send({ idToken });
}

/** Returns a client whose requests carry a new session of the test account. */
export async function signIn(serverUrl: string, accountId = 'first') {
  const response = await postIdToken(serverUrl, `test-account:${accountId}`).expect(200);
  const session = sessionSchema.parse(response.body);
  const agent = supertest.agent(serverUrl).auth(session.sessionToken, { type: 'bearer' });
  return {
    ...session,
    agent,
    putString: (upload: StringUpload) => agent.put(`/strings/${upload.shotString.id}`).send(upload),
    deleteString: (stringId: string) => agent.delete(`/strings/${stringId}`),
    postContribution: (contribution: Contribution) =>
      agent.post('/community/contributions').send(contribution),
    deleteContribution: (stringId: string) => agent.delete(`/community/contributions/${stringId}`),
    async getBackupPage(cursor?: string) {
      const { body } = await agent.get('/backup').query({ cursor }).expect(200);
      return backupPageSchema.parse(body);
    },
    async getFigure(projectileId = PROJECTILE_ID) {
      const { body } = await agent.get(`/community/projectiles/${projectileId}`).expect(200);
      return communityFigureSchema.parse(body);
    },
  };
}

export type TestClient = Awaited<ReturnType<typeof signIn>>;

export function expectError(response: supertest.Response, status: number, code: ErrorCode): void {
  expect({ status: response.status, body: response.body }).toEqual({
    status,
    body: { error: { code, message: expect.any(String) } },
  });
}
