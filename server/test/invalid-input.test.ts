import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import type { StringUpload } from '../src/contract/backup.js';
import { MAX_BODY_BYTES } from '../src/http/json-body.js';
import {
  buildContribution,
  buildFullUpload,
  buildGun,
  buildShots,
  buildUpload,
  editString,
} from './builders.js';
import { setUpTestDatabase } from './test-database.js';
import { expectError, signIn, startTestServer, type TestClient } from './test-server.js';

const testDatabase = await setUpTestDatabase();
let client: TestClient;

beforeEach(async () => {
  client = await signIn(await startTestServer(testDatabase));
});

function buildUploadWithShot(changes: object): StringUpload {
  return buildUpload({ shots: buildShots(1).map((shot) => ({ ...shot, ...changes })) });
}

describe('an invalid upload', () => {
  const fullUpload = buildFullUpload();

  test.each<[string, string, StringUpload]>([
    ['NUL in text', 'gun.notes', buildUpload({}, buildGun({ notes: 'a\0b' }))],
    ['an unpaired surrogate', 'shotString.label', buildUpload({ label: 'a\ud83c' })],
    ['a 61-character label', 'shotString.label', buildUpload({ label: 'a'.repeat(61) })],
    [
      '2,001 characters of notes',
      'gun.notes',
      buildUpload({}, buildGun({ notes: 'a'.repeat(2001) })),
    ],
    [
      'a negative velocity',
      'shotString.shots.0.velocityMps',
      buildUploadWithShot({ velocityMps: -1 }),
    ],
    [
      'an overflowing shot index',
      'shotString.shots.0.index',
      buildUploadWithShot({ index: 2 ** 31 }),
    ],
    ['an overflowing timestamp', 'shotString.updatedAt', buildUpload({ updatedAt: 2 ** 63 })],
    ['a fractional timestamp', 'shotString.updatedAt', buildUpload({ updatedAt: 1.5 })],
    ['1,001 shots', 'shotString.shots', buildUpload({ shots: buildShots(1001) })],
    ['an unrelated gun', 'gun.id', buildUpload({ gunId: randomUUID() })],
    ['a step without its sweep', 'sweep', { ...fullUpload, sweep: null }],
    ['a sweep without a step', 'sweep', editString(fullUpload, { sweepStep: null })],
    [
      'a sweep of another gun',
      'sweep.gunId',
      { ...fullUpload, sweep: { ...fullUpload.sweep, gunId: randomUUID() } },
    ],
    [
      'an unrelated user projectile',
      'userProjectile.id',
      { ...buildUpload(), userProjectile: fullUpload.userProjectile },
    ],
  ])('with %s is refused, naming %s', async (_name, path, upload) => {
    const response = await client.putString(upload);

    expectError(response, 400, 'invalid_request');
    expect(response.body.error.message.split(':')[0]).toBe(path);
  });

  test('with a velocity that overflows a double is refused', async () => {
    const upload = buildUploadWithShot({ velocityMps: 123.456 });
    const body = JSON.stringify(upload).replace('123.456', '1e999');
    const response = await client.agent
      .put(`/strings/${upload.shotString.id}`)
      .type('json')
      .send(body);

    expectError(response, 400, 'invalid_request');
  });

  test('with a path id that differs from the body is refused', async () => {
    const response = await client.agent.put(`/strings/${randomUUID()}`).send(buildUpload());

    expectError(response, 400, 'id_mismatch');
  });
});

describe.each([
  ['put', '/strings/7b1f0c52-3a5e-4d0b-9a57-0d6c1f2e8b44'],
  ['post', '/community/contributions'],
  ['post', '/auth/google'],
] as const)('%s %s', (method, path) => {
  test.each([
    ['malformed JSON', 'application/json', '{"a":', 400, 'invalid_json'],
    ['an array', 'application/json', '[]', 400, 'invalid_request'],
    ['an empty body', 'application/json', '', 400, 'invalid_request'],
    [
      'an oversized body',
      'application/json',
      ' '.repeat(MAX_BODY_BYTES + 1),
      413,
      'body_too_large',
    ],
    ['plain text', 'text/plain', '{}', 415, 'unsupported_media_type'],
    [
      'an unsupported charset',
      'application/json; charset=latin1',
      '{}',
      415,
      'unsupported_media_type',
    ],
  ] as const)('refuses %s', async (_name, contentType, body, status, code) => {
    expectError(await client.agent[method](path).type(contentType).send(body), status, code);
  });

  test('refuses a corrupt gzip body', async () => {
    const response = await client.agent[method](path).set('Content-Encoding', 'gzip').send({});

    expectError(response, 400, 'invalid_request');
  });
});

test.each([
  ['four velocities', { velocitiesMps: [280, 281, 282, 283] }],
  ['1,001 velocities', { velocitiesMps: Array<number>(1001).fill(280) }],
  ['a negative velocity', { velocitiesMps: [280, 281, 282, 283, -1] }],
  ['NUL in the projectile id', { projectileId: 'a\0' }],
])('refuses a contribution with %s', async (_name, changes) => {
  expectError(await client.postContribution(buildContribution(changes)), 400, 'invalid_request');
});

test.each([
  ['delete', '/strings/1'],
  ['delete', '/community/contributions/1'],
  ['get', '/backup?cursor=1'],
  ['get', '/community/projectiles/%00'],
  ['get', '/community/projectiles/%E0%A4%A'],
] as const)('refuses the parameter in %s %s', async (method, path) => {
  expectError(await client.agent[method](path), 400, 'invalid_request');
});

test('answers an unknown route with not_found', async () => {
  expectError(await client.agent.get('/unknown'), 404, 'not_found');
});
