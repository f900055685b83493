import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { RunningServer } from '../../dev/in-memory-server/start-http-server';

/** Starts the development server on a free port, with a temporary database at DATABASE_URL. */
export async function startRealServer(): Promise<RunningServer> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/temporary.ts'], {
    cwd: 'server',
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  async function stop() {
    child.kill('SIGTERM');
    await exit;
  }

  for await (const line of createInterface(child.stdout)) {
    const url = /listening on (\S+)/.exec(line)?.[1];
    if (url) return { url, stop };
  }
  throw new Error('The server exited before it listened. Is DATABASE_URL a running PostgreSQL?');
}
