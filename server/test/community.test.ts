import { beforeEach, expect, test } from 'vitest';
import { buildContribution, buildUpload, buildVelocities } from './builders.js';
import { setUpTestDatabase } from './test-database.js';
import { expectError, signIn, startTestServer, type TestClient } from './test-server.js';

const EMPTY_FIGURE = { meanStandardDeviationMps: null, stringCount: 0, contributorCount: 0 };

const testDatabase = await setUpTestDatabase();
let serverUrl: string;
let client: TestClient;

beforeEach(async () => {
  serverUrl = await startTestServer(testDatabase);
  client = await signIn(serverUrl);
});

test('has no figure for a projectile without contributions', async () => {
  await client.postContribution(buildContribution()).expect(204);

  expect(await client.getFigure('other-pellet')).toEqual(EMPTY_FIGURE);
});

test('contributes nothing when a string is backed up', async () => {
  await client.putString(buildUpload()).expect(204);

  expect(await client.getFigure()).toEqual(EMPTY_FIGURE);
});

test('computes the sample SD of the velocities', async () => {
  const velocitiesMps = [280, 282, 281, 279, 283];
  await client.postContribution(buildContribution({ velocitiesMps })).expect(204);

  // The squared deviations from 281 sum to 10, and n - 1 is 4.
  expect((await client.getFigure()).meanStandardDeviationMps).toBeCloseTo(Math.sqrt(10 / 4), 10);
});

test('gives each contributor the same weight', async () => {
  const otherClient = await signIn(serverUrl, 'second');
  for (const velocitiesMps of [1, 2, 3].map(buildVelocities)) {
    await client.postContribution(buildContribution({ velocitiesMps })).expect(204);
  }
  await otherClient.postContribution(buildContribution({ velocitiesMps: buildVelocities(6) }));

  expect(await client.getFigure()).toEqual({
    meanStandardDeviationMps: expect.closeTo((2 + 6) / 2, 10),
    stringCount: 4,
    contributorCount: 2,
  });
});

test('replaces the earlier contribution of a string', async () => {
  const contribution = buildContribution();
  await client.postContribution(contribution).expect(204);
  await client.postContribution({ ...contribution, velocitiesMps: buildVelocities(3) }).expect(204);

  expect(await client.getFigure()).toEqual({
    meanStandardDeviationMps: expect.closeTo(3, 10),
    stringCount: 1,
    contributorCount: 1,
  });
});

test('moves a contribution when its projectile is corrected', async () => {
  const contribution = buildContribution();
  await client.postContribution(contribution).expect(204);
  await client.postContribution({ ...contribution, projectileId: 'other-pellet' }).expect(204);

  expect((await client.getFigure()).stringCount).toBe(0);
  expect((await client.getFigure('other-pellet')).stringCount).toBe(1);
});

test('withdraws a contribution', async () => {
  const contribution = buildContribution();
  await client.postContribution(contribution).expect(204);
  await client.deleteContribution(contribution.stringId).expect(204);

  expect(await client.getFigure()).toEqual(EMPTY_FIGURE);
});

test('accepts a contribution after a withdrawal of the same string', async () => {
  const contribution = buildContribution();
  await client.deleteContribution(contribution.stringId).expect(204);
  await client.postContribution(contribution).expect(204);

  expect((await client.getFigure()).stringCount).toBe(1);
});

test('refuses the contribution of a deleted string', async () => {
  const contribution = buildContribution();
  await client.deleteString(contribution.stringId).expect(204);

  expectError(await client.postContribution(contribution), 410, 'string_deleted');
});

test.each([
  [29.9, 0],
  [30, 1],
  [450, 1],
  [450.1, 0],
  [Number.MAX_VALUE, 0],
])('after a replacement that includes %d m/s, counts %d strings', async (velocityMps, count) => {
  const contribution = buildContribution();
  const velocitiesMps = [...contribution.velocitiesMps, velocityMps];
  await client.postContribution(contribution).expect(204);
  await client.postContribution({ ...contribution, velocitiesMps }).expect(204);

  expect((await client.getFigure()).stringCount).toBe(count);
});
