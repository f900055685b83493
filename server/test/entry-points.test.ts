import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { text } from 'node:stream/consumers';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createRequire } from 'node:module';
import { describe, expect, onTestFinished, test } from 'vitest';
import { setUpTestDatabase } from './test-database.js';
import { expectError, postIdToken, signIn } from './test-server.js';

const TSX_URL = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

const { database, databaseUrl } = await setUpTestDatabase();

/** Runs outside the server directory, so that a developer's `.env` is not loaded. */
function spawnEntryPoint(path: string, environment: NodeJS.ProcessEnv) {
  const entryPath = fileURLToPath(new URL(`../${path}`, import.meta.url));
  const child = spawn(process.execPath, ['--import', TSX_URL, entryPath], {
    cwd: tmpdir(),
    env: {
      ...process.env,
      GOOGLE_CLIENT_IDS: '',
      HOST: '',
      LOG_LEVEL: '',
      PORT: '0',
      ...environment,
    },
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(async () => {
    child.kill();
    await exitCode;
  });
  return { child, exitCode };
}

describe('the production entry point', () => {
  async function startProductionServer() {
    const { child, exitCode } = spawnEntryPoint('src/index.ts', {
      DATABASE_URL: databaseUrl,
      GOOGLE_CLIENT_IDS: 'test.apps.googleusercontent.com',
      HOST: '127.0.0.1',
    });
    const [firstLine] = await once(child.stdout, 'data');
    return { child, exitCode, serverUrl: `http://127.0.0.1:${JSON.parse(firstLine).port}` };
  }

  test('refuses to start without GOOGLE_CLIENT_IDS', async () => {
    const { child, exitCode } = spawnEntryPoint('src/index.ts', { DATABASE_URL: databaseUrl });

    expect(await text(child.stderr)).toContain('GOOGLE_CLIENT_IDS');
    expect(await exitCode).toBe(1);
  });

  test('refuses a test account', async () => {
    const { serverUrl } = await startProductionServer();

    expectError(await postIdToken(serverUrl, 'test-account:first'), 401, 'invalid_id_token');
  });

  test('exits with code 0 on SIGTERM', async () => {
    const { child, exitCode } = await startProductionServer();
    child.kill('SIGTERM');

    expect(await exitCode).toBe(0);
  });
});

describe('the development entry point', () => {
  test.each([
    ['unset', ''],
    ['unreachable', databaseUrl.replace('kneepoint_temporary', 'missing')],
  ])('prints one line and exits with code 0 when DATABASE_URL is %s', async (_name, url) => {
    const { child, exitCode } = spawnEntryPoint('dev/index.ts', { DATABASE_URL: url });

    expect(await text(child.stdout)).toMatch(/^Server not started: .*\n$/);
    expect(await exitCode).toBe(0);
  });
});

describe('the temporary entry point', () => {
  test.each(['SIGINT', 'SIGTERM'] as const)('drops its database on %s', async (signal) => {
    // The application name identifies this child's connections among those of other tests.
    const applicationName = `entry-point-test-${process.pid}`;
    const { child, exitCode } = spawnEntryPoint('dev/temporary.ts', {
      DATABASE_URL: databaseUrl,
      PGAPPNAME: applicationName,
    });
    const [firstLine] = await once(child.stdout, 'data');
    await signIn(String(/http:\/\/127\.0\.0\.1:\d+/.exec(firstLine)));
    const { datname } = await database('pg_stat_activity')
      .where('application_name', applicationName)
      .first('datname');
    child.kill(signal);

    expect(await exitCode).toBe(0);
    expect(await database('pg_database').where({ datname })).toEqual([]);
  });
});
