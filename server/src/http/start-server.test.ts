import { EventEmitter, once } from 'node:events';
import { expect, test } from 'vitest';
import { startServer } from './start-server.js';

test('completes a request that is in progress when the server stops', async () => {
  const events = new EventEmitter();
  const server = await startServer(
    (_request, response) => events.emit('request', response),
    '127.0.0.1',
    0,
  );
  const clientResponse = fetch(`http://127.0.0.1:${server.port}`);
  const [serverResponse] = await once(events, 'request');

  const stopped = server.stop();
  serverResponse.end('completed');
  await stopped;

  expect(await (await clientResponse).text()).toBe('completed');
});
