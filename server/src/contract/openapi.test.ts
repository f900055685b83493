import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { createOpenApiDocument } from './openapi.js';

test('matches openapi.json, which `npm run openapi` regenerates', async () => {
  const committedJson = await readFile(new URL('../../openapi.json', import.meta.url), 'utf8');

  expect(JSON.parse(committedJson)).toEqual(createOpenApiDocument());
});
