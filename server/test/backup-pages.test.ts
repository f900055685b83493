import { beforeEach, expect, test } from 'vitest';
import type { BackupPage } from '../src/contract/backup.js';
import { buildGun, buildShots, buildUpload } from './builders.js';
import { setUpTestDatabase } from './test-database.js';
import { signIn, startTestServer, type TestClient } from './test-server.js';

const testDatabase = await setUpTestDatabase();
let client: TestClient;

beforeEach(async () => {
  client = await signIn(await startTestServer(testDatabase));
});

/** Uploads strings of one gun, and returns their ids in page order. */
async function uploadStrings(stringCount: number, shotCount: number): Promise<string[]> {
  const gun = buildGun();
  const shots = buildShots(shotCount);
  const uploads = Array.from({ length: stringCount }, () => buildUpload({ shots }, gun));
  for (const upload of uploads) {
    await client.putString(upload).expect(204);
  }
  return uploads.map((upload) => upload.shotString.id).sort();
}

async function getAllPages(cursor?: string): Promise<BackupPage[]> {
  const page = await client.getBackupPage(cursor);
  return page.nextCursor === null ? [page] : [page, ...(await getAllPages(page.nextCursor))];
}

function listStringIds(pages: BackupPage[]): string[] {
  return pages.flatMap((page) => page.shotStrings.map((shotString) => shotString.id));
}

test('returns one empty page for a new user', async () => {
  expect(await getAllPages()).toEqual([
    { guns: [], userProjectiles: [], sweeps: [], shotStrings: [], nextCursor: null },
  ]);
});

test('ends a page at 100 strings', async () => {
  await uploadStrings(101, 1);

  expect((await getAllPages()).map((page) => page.shotStrings.length)).toEqual([100, 1]);
});

test('ends a page at 5,000 shots, with no empty page after a full one', async () => {
  await uploadStrings(10, 1000);

  expect((await getAllPages()).map((page) => page.shotStrings.length)).toEqual([5, 5]);
});

test('returns every string once across the pages', async () => {
  const stringIds = await uploadStrings(12, 1000);

  expect(listStringIds(await getAllPages())).toEqual(stringIds);
});

test('includes a shared gun once in every page', async () => {
  await uploadStrings(7, 1000);

  expect((await getAllPages()).map((page) => page.guns.length)).toEqual([1, 1]);
});

test('continues from a cursor whose string has been deleted', async () => {
  const stringIds = await uploadStrings(7, 1000);
  const cursor = String((await client.getBackupPage()).nextCursor);
  await client.deleteString(cursor).expect(204);

  expect(listStringIds(await getAllPages(cursor))).toEqual(stringIds.slice(5));
});
