import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createOpenApiDocument } from './openapi.js';

it('matches openapi.json, which `npm run openapi` regenerates', async () => {
  const committedJson = await readFile(new URL('../../openapi.json', import.meta.url), 'utf8');

  expect(JSON.parse(committedJson)).toEqual(createOpenApiDocument());
});
