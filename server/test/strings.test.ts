import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  buildContribution,
  buildFullUpload,
  buildGun,
  buildShots,
  buildUpload,
  CREATED_AT,
  editString,
} from './builders.js';
import { readAllRows, setUpTestDatabase } from './test-database.js';
import { expectError, signIn, startTestServer, type TestClient } from './test-server.js';

const testDatabase = await setUpTestDatabase();
let client: TestClient;

beforeEach(async () => {
  client = await signIn(await startTestServer(testDatabase));
});

async function listPopulatedTables(): Promise<string[]> {
  return Object.keys(await readAllRows(testDatabase.database)).sort();
}

describe('PUT /strings/{id}', () => {
  test('restores the string, gun, sweep and user projectile as uploaded', async () => {
    const upload = buildFullUpload();
    await client.putString(upload).expect(204);

    expect(await client.getBackupPage()).toEqual({
      guns: [upload.gun],
      userProjectiles: [upload.userProjectile],
      sweeps: [upload.sweep],
      shotStrings: [upload.shotString],
      nextCursor: null,
    });
  });

  test('stores one copy when an upload is repeated', async () => {
    const upload = buildUpload();
    await client.putString(upload).expect(204);
    await client.putString(upload).expect(204);

    expect((await client.getBackupPage()).shotStrings).toEqual([upload.shotString]);
  });

  test.each([
    ['replaces the string when updatedAt is greater', CREATED_AT + 1, 'edited'],
    ['ignores the string when updatedAt is equal', CREATED_AT, 'original'],
    ['ignores the string when updatedAt is smaller', CREATED_AT - 1, 'original'],
  ])('%s', async (_name, updatedAt, expectedLabel) => {
    const upload = buildUpload({ label: 'original' });
    await client.putString(upload).expect(204);
    await client.putString(editString(upload, { label: 'edited', updatedAt })).expect(204);

    expect((await client.getBackupPage()).shotStrings[0]?.label).toBe(expectedLabel);
  });

  describe.each([
    ['gun', 'guns', { name: 'Renamed' }],
    ['sweep', 'sweeps', { label: 'Renamed' }],
    ['userProjectile', 'userProjectiles', { deletedAt: CREATED_AT }],
  ] as const)('with an edited %s', (uploadKey, pageKey, changes) => {
    test('stores a newer edit that arrives with an unchanged string', async () => {
      const upload = buildFullUpload();
      const newerRecord = { ...upload[uploadKey], ...changes, updatedAt: CREATED_AT + 1 };
      await client.putString(upload).expect(204);
      await client.putString({ ...upload, [uploadKey]: newerRecord }).expect(204);

      expect((await client.getBackupPage())[pageKey]).toEqual([newerRecord]);
    });

    test('ignores an older edit that arrives with a newer string', async () => {
      const upload = buildFullUpload();
      const olderRecord = { ...upload[uploadKey], ...changes, updatedAt: CREATED_AT - 1 };
      const newerUpload = editString(upload, { updatedAt: CREATED_AT + 1 });
      await client.putString(upload).expect(204);
      await client.putString({ ...newerUpload, [uploadKey]: olderRecord }).expect(204);

      expect((await client.getBackupPage())[pageKey]).toEqual([upload[uploadKey]]);
    });
  });

  test('keeps the newest of several concurrent edits', async () => {
    const upload = buildUpload();
    const edits = [3, 9, 1, 7, 5].map((updatedAt) => editString(upload, { updatedAt }));
    await Promise.all(edits.map((edit) => client.putString(edit).expect(204)));

    expect((await client.getBackupPage()).shotStrings[0]?.updatedAt).toBe(9);
  });

  test('deletes a user projectile when its last string changes to another projectile', async () => {
    const upload = buildFullUpload();
    const { projectile } = buildUpload().shotString;
    const edit = editString(upload, { projectile, updatedAt: CREATED_AT + 1 });
    await client.putString(upload).expect(204);
    await client.putString({ ...edit, userProjectile: null }).expect(204);

    expect(await listPopulatedTables()).not.toContain('user_projectiles');
  });

  test('does not store the Bluetooth device id of a shot', async () => {
    const shots = buildShots(1).map((shot) => ({ ...shot, deviceId: 'AA:BB:CC' }));
    await client.putString(buildUpload({ shots })).expect(204);

    expect(JSON.stringify(await readAllRows(testDatabase.database))).not.toContain('AA:BB:CC');
  });

  test.each([0, Number.MIN_VALUE, 0.1 + 0.2, Number.MAX_VALUE])(
    'restores the velocity %d exactly',
    async (velocityMps) => {
      const shots = buildShots(1).map((shot) => ({ ...shot, velocityMps }));
      await client.putString(buildUpload({ shots })).expect(204);

      expect((await client.getBackupPage()).shotStrings[0]?.shots).toEqual(shots);
    },
  );

  test.each(['🎯 Příliš żółć', "'); DROP TABLE guns; -- ? :userId $1", '\\u0000 "\n\u0001'])(
    'restores the text %j exactly',
    async (notes) => {
      await client.putString(buildUpload({}, buildGun({ notes }))).expect(204);

      expect((await client.getBackupPage()).guns[0]?.notes).toBe(notes);
    },
  );

  test('accepts 1,000 shots together with the longest notes', async () => {
    const gun = buildGun({ notes: '\u0001'.repeat(2000) });
    await client.putString(buildUpload({ shots: buildShots(1000) }, gun)).expect(204);

    expect((await client.getBackupPage()).shotStrings[0]?.shots).toHaveLength(1000);
  });
});

describe('DELETE /strings/{id}', () => {
  test('leaves only a tombstone of the last string, its records and its contribution', async () => {
    const upload = buildFullUpload();
    const stringId = upload.shotString.id;
    await client.putString(upload).expect(204);
    await client.postContribution(buildContribution({ stringId })).expect(204);
    await client.deleteString(stringId).expect(204);

    expect(await listPopulatedTables()).toEqual(['sessions', 'string_tombstones', 'users']);
  });

  test('keeps the records that another string refers to', async () => {
    const upload = buildFullUpload();
    await client.putString(upload).expect(204);
    const expectedPage = await client.getBackupPage();
    const sibling = editString(upload, { id: randomUUID() });
    await client.putString(sibling).expect(204);
    await client.deleteString(sibling.shotString.id).expect(204);

    expect(await client.getBackupPage()).toEqual(expectedPage);
  });

  test('succeeds repeatedly for an id that was never stored', async () => {
    const stringId = randomUUID();
    await client.deleteString(stringId).expect(204);
    await client.deleteString(stringId).expect(204);
  });

  test('makes a later upload fail with string_deleted', async () => {
    const upload = buildUpload();
    await client.deleteString(upload.shotString.id).expect(204);

    expectError(await client.putString(upload), 410, 'string_deleted');
  });

  test('leaves no record when uploads race with their deletions', async () => {
    const uploads = Array.from({ length: 30 }, buildFullUpload);
    await Promise.all(
      uploads.flatMap((upload) => [
        client.deleteString(upload.shotString.id).expect(204),
        client.putString(upload),
      ]),
    );

    expect(await listPopulatedTables()).toEqual(['sessions', 'string_tombstones', 'users']);
  });
});
