import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { InMemoryServer } from './in-memory-server';

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

/** Serves on a free loopback port. A refused request or a dropped response closes the socket. */
export async function startHttpServer({ handleRequest }: InMemoryServer): Promise<RunningServer> {
  const server = createServer(async (incoming, outgoing) => {
    try {
      const request = new Request(`http://127.0.0.1${incoming.url}`, {
        method: incoming.method,
        headers: { Authorization: incoming.headers.authorization ?? '' },
        body: (await text(incoming)) || undefined,
      });
      const response = await handleRequest(request);
      outgoing.writeHead(response.status, { 'Content-Type': 'application/json' });
      outgoing.end(await response.text());
    } catch {
      outgoing.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      await once(server.close(), 'close');
    },
  };
}
