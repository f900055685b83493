import { pino } from 'pino';
import supertest from 'supertest';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createDevelopmentApp } from '../dev/development-app.js';
import { createApp } from '../src/app.js';
import { createDatabase } from '../src/database/create-database.js';
import { buildContribution, buildUpload } from './builders.js';
import { setUpTestDatabase } from './test-database.js';
import {
  buildDependencies,
  expectError,
  postIdToken,
  serveApp,
  signIn,
  startTestServer,
} from './test-server.js';

const testDatabase = await setUpTestDatabase();
const { database } = testDatabase;

describe('GET /health', () => {
  test('succeeds without a session', async () => {
    await supertest(await startTestServer(testDatabase))
      .get('/health')
      .expect(200, { status: 'ok' });
  });

  test('fails with 503 when the database is unavailable', async () => {
    const closedDatabase = createDatabase(testDatabase.databaseUrl, pino({ level: 'silent' }));
    await closedDatabase.destroy();
    const serverUrl = await startTestServer({ ...testDatabase, database: closedDatabase });

    expectError(await supertest(serverUrl).get('/health'), 503, 'service_unavailable');
  });
});

describe('response headers', () => {
  test('include security headers and forbid caching', async () => {
    const { headers } = await supertest(await startTestServer(testDatabase)).get('/health');

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
    });
  });

  test.each([
    ['production', 'http://localhost:8081', false, createApp],
    ['development', 'http://localhost:8081', true, createDevelopmentApp],
    ['development', 'http://127.0.0.1:4173', true, createDevelopmentApp],
    ['development', 'http://localhost.example', false, createDevelopmentApp],
  ])('in %s allow the origin %s: %s', async (_name, origin, isAllowed, createTestedApp) => {
    const serverUrl = await serveApp(createTestedApp(buildDependencies(testDatabase)));
    const { headers } = await supertest(serverUrl).get('/health').set('Origin', origin);

    expect(headers['access-control-allow-origin']).toBe(isAllowed ? origin : undefined);
  });
});

describe('rate limits', () => {
  test('admit a first backup of 1,000 shared strings by default', async () => {
    const client = await signIn(await startTestServer(testDatabase));
    for (const upload of Array.from({ length: 1000 }, () => buildUpload())) {
      await client.putString(upload).expect(204);
      await client
        .postContribution(buildContribution({ stringId: upload.shotString.id }))
        .expect(204);
    }
  }, 180_000);

  test('refuse a request above REQUESTS_PER_MINUTE, with Retry-After', async () => {
    const request = supertest(await startTestServer(testDatabase, { REQUESTS_PER_MINUTE: '1' }));
    await request.get('/health').expect(200);

    expectError(await request.get('/health').expect('Retry-After', /^\d+$/), 429, 'rate_limited');
  });

  test('refuse a sign-in above SIGN_INS_PER_MINUTE', async () => {
    const serverUrl = await startTestServer(testDatabase, { SIGN_INS_PER_MINUTE: '1' });
    await signIn(serverUrl);

    expectError(await postIdToken(serverUrl, 'test-account:first'), 429, 'rate_limited');
  });

  test('count clients separately behind a trusted proxy', async () => {
    const environment = { REQUESTS_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1' };
    const request = supertest(await startTestServer(testDatabase, environment));

    await request.get('/health').set('X-Forwarded-For', '192.0.2.1').expect(200);
    await request.get('/health').set('X-Forwarded-For', '192.0.2.2').expect(200);
  });
});

describe('the log', () => {
  async function signInWithLog() {
    const lines: string[] = [];
    const logger = pino({}, { write: (line) => lines.push(line) });
    const serverUrl = await serveApp(createApp({ ...buildDependencies(testDatabase), logger }));
    return { lines, client: await signIn(serverUrl) };
  }

  test('has one JSON line per request with its method, path and status', async () => {
    const { lines, client } = await signInWithLog();
    await client.getBackupPage();

    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
      { req: { method: 'POST', path: '/auth/google' }, res: { statusCode: 200 } },
      { req: { method: 'GET', path: '/backup' }, res: { statusCode: 200 } },
    ]);
  });

  test('contains no token', async () => {
    const { lines, client } = await signInWithLog();
    await client.getBackupPage();

    expect(lines.join()).not.toContain(client.sessionToken);
    expect(lines.join()).not.toContain('test-account');
  });

  test('reports a database error without the row contents', async () => {
    const { lines, client } = await signInWithLog();
    await database.raw('ALTER TABLE guns ADD CONSTRAINT always_fails CHECK (false)');
    onTestFinished(async () => {
      await database.raw('ALTER TABLE guns DROP CONSTRAINT always_fails');
    });
    const upload = buildUpload();

    expectError(await client.putString(upload), 500, 'internal_error');
    expect(lines.join()).toContain('always_fails');
    expect(lines.join()).not.toContain(upload.gun.id);
  });
});

describe('migrations', () => {
  test('roll back to an empty schema', async () => {
    await database.migrate.rollback(undefined, true);

    expect(await database.schema.hasTable('users')).toBe(false);
  });
});
