import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Stops listening, and resolves when the requests in progress have finished or timed out. */
  stop(): Promise<void>;
}

export async function startServer(
  app: RequestListener,
  host: string,
  port: number,
): Promise<RunningServer> {
  const server = createServer(app).listen(port, host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      // close() ends only the keep-alive connections that are idle at the time of the call.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(shutdownTimer);
    },
  };
}
