import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { createInMemoryServer } from '../../dev/in-memory-server/in-memory-server';
import { type RunningServer, startHttpServer } from '../../dev/in-memory-server/start-http-server';
import { createApiClient } from '../../src/lib/api/api-client';
import type { ApiResult } from '../../src/lib/api/send-request';
import type { ShotString } from '../../src/lib/model/shot-string';
import { buildStringUpload } from '../../src/lib/sync/string-upload';
import {
  buildGun,
  buildShots,
  buildShotString,
  buildSweep,
  buildUserProjectile,
  TEST_TIME_MS,
} from '../builders';
import { startRealServer } from './start-real-server';

// Runs the app's API client over HTTP. It uses node:test, because Jest's preset replaces fetch.

const SERVERS = {
  'the in-memory server': () => startHttpServer(createInMemoryServer()),
  'the real server': startRealServer,
};

function getData<Data>(result: ApiResult<Data>): Data {
  assert(result.status === 'ok', `Expected status "ok", received "${result.status}".`);
  return result.data;
}

function buildUpload(shotString: ShotString, gun = buildGun()) {
  return buildStringUpload({ shotString, gun, sweep: null, userProjectile: null });
}

/** The sample SD of the velocities is `standardDeviationMps`. */
function buildContribution(projectileId: string, standardDeviationMps = 1) {
  const velocitiesMps = [-1, -1, 0, 1, 1].map((offset) => 280 + offset * standardDeviationMps);
  return { stringId: randomUUID(), projectileId, velocitiesMps };
}

for (const [name, startServer] of Object.entries(SERVERS)) {
  describe(name, () => {
    let server: RunningServer;
    before(async () => {
      server = await startServer();
    });
    after(() => server.stop());

    const createClient = () => createApiClient({ apiBaseUrl: server.url, fetch });

    async function signIn(accountId: string = randomUUID()) {
      const { sessionToken, userId } = getData(
        await createClient().signIn(`test-account:${accountId}`),
      );
      return { ...createClient().createSessionApi(sessionToken), userId, accountId };
    }

    test('refuses an invalid ID token', async () => {
      assert.equal((await createClient().signIn('invalid')).status, 'unauthorized');
    });

    test('gives one account the same user id at every sign-in', async () => {
      const api = await signIn();
      assert.equal((await signIn(api.accountId)).userId, api.userId);
    });

    test('revokes the token at sign-out', async () => {
      const api = await signIn();
      getData(await api.signOut());
      assert.equal((await api.getBackupPage()).status, 'unauthorized');
    });

    test('returns an upload equal, with its gun, sweep and user projectile', async () => {
      const api = await signIn();
      const [gun, sweep] = [buildGun(), buildSweep()];
      const userProjectile = buildUserProjectile({ deletedAt: TEST_TIME_MS });
      const { createdAt, updatedAt, deletedAt, ...projectile } = userProjectile;
      const shotString = buildShotString({
        projectile,
        isBest: true,
        sweepStep: { sweepId: sweep.id, settingValue: 2.5 },
        shots: buildShots([280.123456789, 0, 9999], [2, 3]),
      });
      getData(await api.saveString(buildStringUpload({ shotString, gun, sweep, userProjectile })));
      assert.deepEqual(getData(await api.getBackupPage()), {
        guns: [gun],
        sweeps: [sweep],
        userProjectiles: [userProjectile],
        shotStrings: [shotString],
        nextCursor: null,
      });
    });

    test('acknowledges and ignores an older write', async () => {
      const api = await signIn();
      const newer = buildShotString({ label: 'Newer', updatedAt: TEST_TIME_MS + 1 });
      await api.saveString(buildUpload(newer));
      getData(
        await api.saveString(buildUpload({ ...newer, label: 'Older', updatedAt: TEST_TIME_MS })),
      );
      assert.deepEqual(getData(await api.getBackupPage()).shotStrings, [newer]);
    });

    test('stores a newer gun that arrives with an unchanged string', async () => {
      const api = await signIn();
      const shotString = buildShotString();
      const gun = buildGun({ name: 'Renamed', updatedAt: TEST_TIME_MS + 1 });
      await api.saveString(buildUpload(shotString));
      await api.saveString(buildUpload(shotString, gun));
      assert.deepEqual(getData(await api.getBackupPage()).guns, [gun]);
    });

    test('rejects a negative velocity', async () => {
      const api = await signIn();
      const upload = buildUpload(buildShotString({ shots: buildShots([-1]) }));
      assert.equal((await api.saveString(upload)).status, 'rejected');
    });

    test('paginates the backup', async () => {
      const api = await signIn();
      for (let index = 0; index < 101; index++)
        await api.saveString(buildUpload(buildShotString()));
      const first = getData(await api.getBackupPage());
      const second = getData(await api.getBackupPage(first.nextCursor!));
      assert.deepEqual(
        [first.shotStrings.length, second.shotStrings.length, second.nextCursor],
        [100, 1, null],
      );
    });

    test('keeps the backups of two users apart', async () => {
      await (await signIn()).saveString(buildUpload(buildShotString()));
      assert.deepEqual(getData(await (await signIn()).getBackupPage()).shotStrings, []);
    });

    test('refuses a string after its repeated deletion', async () => {
      const api = await signIn();
      const shotString = buildShotString();
      getData(await api.deleteString(shotString.id));
      getData(await api.deleteString(shotString.id));
      assert.equal((await api.saveString(buildUpload(shotString))).status, 'gone');
    });

    test("publishes the mean of each contributor's mean SD", async () => {
      const [first, second, projectileId] = [await signIn(), await signIn(), randomUUID()];
      await first.saveContribution(buildContribution(projectileId, 1));
      await first.saveContribution(buildContribution(projectileId, 3));
      await second.saveContribution(buildContribution(projectileId, 4));
      const figure = getData(await first.getCommunityFigure(projectileId));
      assert.deepEqual(
        [figure.meanStandardDeviationMps?.toFixed(6), figure.stringCount, figure.contributorCount],
        ['3.000000', 3, 2],
      );
    });

    test('rejects a contribution of four velocities', async () => {
      const api = await signIn();
      const contribution = { ...buildContribution('pellet'), velocitiesMps: [280, 281, 282, 283] };
      assert.equal((await api.saveContribution(contribution)).status, 'rejected');
    });

    for (const method of ['withdrawContribution', 'deleteString', 'deleteAccount'] as const) {
      test(`removes a contribution on ${method}`, async () => {
        const api = await signIn();
        const contribution = buildContribution(randomUUID());
        getData(await api.saveContribution(contribution));
        getData(await api[method](contribution.stringId));
        assert.deepEqual(
          getData(await (await signIn()).getCommunityFigure(contribution.projectileId)),
          {
            meanStandardDeviationMps: null,
            stringCount: 0,
            contributorCount: 0,
          },
        );
      });
    }

    test('revokes every session of a deleted account', async () => {
      const first = await signIn();
      const second = await signIn(first.accountId);
      getData(await first.deleteAccount());
      assert.equal((await second.getBackupPage()).status, 'unauthorized');
    });

    test('has an empty backup after the account is deleted', async () => {
      const api = await signIn();
      await api.saveString(buildUpload(buildShotString()));
      await api.deleteAccount();
      assert.deepEqual(
        getData(await (await signIn(api.accountId)).getBackupPage()).shotStrings,
        [],
      );
    });
  });
}
