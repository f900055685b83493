import { beforeEach, expect, test } from 'vitest';
import type { BackupPage } from '../src/contract/backup.js';
import { buildContribution, buildFullUpload, buildVelocities, CREATED_AT } from './builders.js';
import { setUpTestDatabase } from './test-database.js';
import { signIn, startTestServer, type TestClient } from './test-server.js';

const testDatabase = await setUpTestDatabase();
const upload = buildFullUpload();
const stringId = upload.shotString.id;
let owner: TestClient;
let otherUser: TestClient;
let ownerPage: BackupPage;

beforeEach(async () => {
  const serverUrl = await startTestServer(testDatabase);
  owner = await signIn(serverUrl, 'owner');
  otherUser = await signIn(serverUrl, 'other');
  await owner.putString(upload).expect(204);
  await owner.postContribution(buildContribution({ stringId })).expect(204);
  ownerPage = await owner.getBackupPage();
});

async function expectOwnerDataUnchanged(): Promise<void> {
  expect(await owner.getBackupPage()).toEqual(ownerPage);
  expect(
    await testDatabase
      .database('contributions')
      .where('user_id', owner.userId)
      .pluck('standard_deviation_mps'),
  ).toEqual([expect.closeTo(1, 10)]);
}

test("does not return another user's records", async () => {
  expect(await otherUser.getBackupPage()).toEqual({
    guns: [],
    userProjectiles: [],
    sweeps: [],
    shotStrings: [],
    nextCursor: null,
  });
});

test('keeps separate copies when two users upload the same ids', async () => {
  const updatedAt = CREATED_AT + 1;
  const newerUpload = {
    shotString: { ...upload.shotString, updatedAt },
    gun: { ...upload.gun, updatedAt },
    sweep: { ...upload.sweep, updatedAt },
    userProjectile: { ...upload.userProjectile, updatedAt },
  };
  await otherUser.putString(newerUpload).expect(204);

  await expectOwnerDataUnchanged();
  expect((await otherUser.getBackupPage()).shotStrings).toEqual([newerUpload.shotString]);
});

test("does not delete another user's string", async () => {
  await otherUser.deleteString(stringId).expect(204);

  await expectOwnerDataUnchanged();
});

test("does not apply another user's tombstone", async () => {
  await otherUser.deleteString(stringId).expect(204);

  await owner.putString(upload).expect(204);
  await owner.postContribution(buildContribution({ stringId })).expect(204);
});

test("does not replace another user's contribution", async () => {
  const contribution = buildContribution({ stringId, velocitiesMps: buildVelocities(5) });
  await otherUser.postContribution(contribution).expect(204);

  await expectOwnerDataUnchanged();
});

test("does not withdraw another user's contribution", async () => {
  await otherUser.deleteContribution(stringId).expect(204);

  await expectOwnerDataUnchanged();
});

test("does not delete another user's data with an account", async () => {
  await otherUser.agent.delete('/account').expect(204);

  await expectOwnerDataUnchanged();
});
