import { buildShots, buildShotString, buildUserProjectile } from '../../../test/builders';
import {
  restartTestPhone,
  runTimers,
  startSignedInPhone,
  type TestPhone,
} from '../../../test/start-test-phone';
import { setSharingEnabled } from '../store/backup-thunks';
import { addImportedShotString, updateShotString } from '../store/shot-string-thunks';
import { toggleShotExclusion } from '../store/shot-thunks';
import { buildContribution } from './contribution';

const SIX_VELOCITIES_MPS = [280, 282, 281, 279, 283, 280];

async function startSharingPhone() {
  const phone = await startSignedInPhone();
  await phone.applyThunk(setSharingEnabled(true));
  return phone;
}

function getContributions({ server }: TestPhone) {
  return [...server.getUserData()!.contributions.values()];
}

/** The server holds one contribution, and the phone has not received the response. */
async function startPhoneWithLostResponse() {
  const phone = await startSharingPhone();
  phone.server.switches.isDroppingResponses = true;
  await phone.recordString();
  await runTimers(2000);
  expect(getContributions(phone)).toHaveLength(1);
  phone.server.switches.isDroppingResponses = false;
  return phone;
}

describe('buildContribution', () => {
  test('holds only the string id, the catalogue id and the plateau', () => {
    const shotString = buildShotString({
      label: 'Private',
      shots: buildShots([...SIX_VELOCITIES_MPS, 250]),
    });
    expect(buildContribution(shotString)).toEqual({
      stringId: shotString.id,
      projectileId: shotString.projectile.id,
      velocitiesMps: SIX_VELOCITIES_MPS,
    });
  });

  test('holds the included shots when there is no plateau', () => {
    const shots = buildShots([280, 270, 260, 250, 240, 230], [2]);
    expect(buildContribution(buildShotString({ shots }))?.velocitiesMps).toEqual([
      280, 260, 250, 240, 230,
    ]);
  });

  test('is null with four included shots', () => {
    expect(
      buildContribution(buildShotString({ shots: buildShots([280, 280, 280, 280]) })),
    ).toBeNull();
  });

  test('is null for a user projectile', () => {
    expect(buildContribution(buildShotString({ projectile: buildUserProjectile() }))).toBeNull();
  });
});

test('contributes a string that is finished while sharing is enabled', async () => {
  const phone = await startSharingPhone();
  const stringId = await phone.recordString();
  expect(getContributions(phone)).toMatchObject([{ stringId }]);
});

test('never contributes a string that was finished before the choice', async () => {
  const phone = await startSignedInPhone();
  const id = await phone.recordString(SIX_VELOCITIES_MPS);
  await phone.applyThunk(setSharingEnabled(true));
  await phone.applyThunk(toggleShotExclusion(id, 1));
  expect(getContributions(phone)).toEqual([]);
});

test('does not contribute a string that was finished while signed out', async () => {
  const phone = await startSharingPhone();
  phone.cloudService.signOut();
  await phone.recordString();
  await phone.signIn();
  expect(getContributions(phone)).toEqual([]);
});

test('does not contribute an imported string', async () => {
  const phone = await startSharingPhone();
  await phone.applyThunk(addImportedShotString(buildShotString()));
  expect(getContributions(phone)).toEqual([]);
});

test('sends an unsent contribution after a restart', async () => {
  const phone = await startSharingPhone();
  phone.controls.network.setAirplaneMode(true);
  await phone.recordString();
  expect(getContributions(await restartTestPhone(phone))).toHaveLength(1);
});

test('disabling sharing cancels unsent contributions, even if it is enabled again', async () => {
  const phone = await startSharingPhone();
  phone.controls.network.setAirplaneMode(true);
  await phone.recordString();
  await phone.applyThunk(setSharingEnabled(false));
  await phone.applyThunk(setSharingEnabled(true));
  phone.controls.network.setAirplaneMode(false);
  await runTimers();
  expect(getContributions(phone)).toEqual([]);
});

test('an exclusion replaces the contribution', async () => {
  const phone = await startSharingPhone();
  await phone.applyThunk(toggleShotExclusion(await phone.recordString(SIX_VELOCITIES_MPS), 1));
  expect(getContributions(phone)).toMatchObject([{ velocitiesMps: SIX_VELOCITIES_MPS.slice(1) }]);
});

test('an exclusion that leaves four shots withdraws the contribution', async () => {
  const phone = await startSharingPhone();
  await phone.applyThunk(toggleShotExclusion(await phone.recordString(), 1));
  expect(getContributions(phone)).toEqual([]);
});

test('an exclusion withdraws a contribution whose response was lost', async () => {
  const phone = await startSharingPhone();
  phone.server.switches.isDroppingResponses = true;
  const id = await phone.recordString();
  await runTimers(2000);
  expect(getContributions(phone)).toHaveLength(1);
  phone.server.switches.isDroppingResponses = false;
  await phone.applyThunk(toggleShotExclusion(id, 1));
  await runTimers(4000);
  expect(getContributions(phone)).toEqual([]);
});

test('disabling sharing withdraws a contribution whose response was lost', async () => {
  const phone = await startPhoneWithLostResponse();
  await phone.applyThunk(setSharingEnabled(false));
  await runTimers(4000);
  expect(getContributions(phone)).toEqual([]);
});

test('withdraws a cancelled contribution after a restart with sharing enabled again', async () => {
  const phone = await startPhoneWithLostResponse();
  await phone.applyThunk(setSharingEnabled(false));
  await phone.applyThunk(setSharingEnabled(true));
  expect(getContributions(await restartTestPhone(phone))).toEqual([]);
});

test('disabling sharing withdraws a contribution that is awaiting its response', async () => {
  const phone = await startSharingPhone();
  phone.server.switches.delayMs = 1000;
  await phone.recordString();
  await runTimers(1000);
  expect(getContributions(phone)).toHaveLength(1);
  await phone.applyThunk(setSharingEnabled(false));
  await runTimers(2000);
  expect(getContributions(phone)).toEqual([]);
});

test('disabling sharing sends no request for a string that has no contribution', async () => {
  const phone = await startSharingPhone();
  await phone.recordString([280]);
  const requestCount = phone.server.requests.length;
  await phone.applyThunk(setSharingEnabled(false));
  expect(phone.server.requests).toHaveLength(requestCount);
});

test('an exclusion while sharing is disabled withdraws the contribution', async () => {
  const phone = await startSharingPhone();
  const id = await phone.recordString(SIX_VELOCITIES_MPS);
  await phone.applyThunk(setSharingEnabled(false));
  await phone.applyThunk(toggleShotExclusion(id, 1));
  expect(getContributions(phone)).toEqual([]);
});

test('a rename while sharing is disabled keeps the contribution', async () => {
  const phone = await startSharingPhone();
  const id = await phone.recordString();
  await phone.applyThunk(setSharingEnabled(false));
  await phone.applyThunk(updateShotString(id, { label: 'Renamed' }));
  expect(getContributions(phone)).toHaveLength(1);
});

test('a rejected contribution fails until Retry', async () => {
  const phone = await startSharingPhone();
  phone.server.switches.getForcedStatus = ({ method }) => (method === 'POST' ? 400 : undefined);
  const id = await phone.recordString();
  expect(phone.getSyncState(id)).toBe('failed');
  phone.server.switches.getForcedStatus = () => undefined;
  phone.cloudService.retryBackup();
  await runTimers();
  expect(getContributions(phone)).toHaveLength(1);
});
