import fc from 'fast-check';
import { buildGun, buildShotString, buildSweep } from '../../../test/builders';
import { createTestStore, loadTestStore, type TestStore } from '../../../test/create-test-store';
import { createMemoryStorage } from '../../../test/memory-storage';
import {
  restartTestPhone,
  runTimers,
  startSignedInPhone,
  type TestPhone,
} from '../../../test/start-test-phone';
import type { Log } from '../model/log';
import type { Reading } from '../model/reading';
import { buildStringUpload, getUploadRecords } from '../sync/string-upload';
import { deleteShotString, UNDO_TIMEOUT_MS, undoDeletion, type Deletion } from './deletion-thunks';
import { selectLog, selectRecordingShotString, selectVisibleShotStrings } from './log-selectors';
import { mergeLog } from './merge-log';
import { finishShotString, startShotString } from './shot-string-thunks';
import { recordReading, toggleShotExclusion } from './shot-thunks';
import { flushWrites } from './storage-thunks';
import { finishSweep, reopenSweepStep, startNextStep, startSweep } from './sweep-thunks';

/** Maps the sequence number of each shot that the user should see to its excluded flag. */
type ExpectedShots = Record<number, boolean>;

interface Scenario extends TestStore {
  expectedShots: ExpectedShots;
  /** The values of `expectedShots` since the last time that every write was known to be stored. */
  unconfirmedHistory: ExpectedShots[];
  readingCount: number;
  lastDeletion?: { deletion: Deletion; shots: ExpectedShots };
  exportedLog?: Log;
}

/** `choice` is a random integer that selects the operation's target. */
type Operation = (scenario: Scenario, choice: number) => unknown;

function buildReading(sequenceNumber: number): Reading {
  return { deviceId: 'fx', sequenceNumber, timestampMs: sequenceNumber, velocityMps: 280 };
}

function chooseShotString({ store }: Scenario, choice: number) {
  const shotStrings = selectVisibleShotStrings(store.getState());
  return shotStrings[choice % shotStrings.length];
}

/** Fails if a shot appears twice. */
function readVisibleShots({ store }: Scenario): ExpectedShots {
  const shots = selectVisibleShotStrings(store.getState()).flatMap((record) => record.shots);
  const visibleShots = Object.fromEntries(
    shots.map((shot) => [shot.sequenceNumber, shot.excluded]),
  );
  expect(Object.keys(visibleShots)).toHaveLength(shots.length);
  return visibleShots;
}

const OPERATIONS = {
  startString: ({ store }) => store.dispatch(startShotString(buildShotString())),
  startSweep: ({ store }) => store.dispatch(startSweep(buildSweep(), { settingValue: 0 })),
  fireShot(scenario) {
    const sequenceNumber = ++scenario.readingCount;
    if (selectRecordingShotString(scenario.store.getState())) {
      scenario.expectedShots[sequenceNumber] = false;
    }
    scenario.store.dispatch(recordReading(buildReading(sequenceNumber)));
  },
  resendReading({ store, expectedShots }, choice) {
    const sequenceNumbers = Object.keys(expectedShots).map(Number);
    const sequenceNumber = sequenceNumbers[choice % sequenceNumbers.length];
    if (sequenceNumber) store.dispatch(recordReading(buildReading(sequenceNumber)));
  },
  toggleExclusion(scenario, choice) {
    const shotString = chooseShotString(scenario, choice);
    const shot = shotString?.shots[choice % shotString.shots.length];
    if (!shot) return;
    scenario.store.dispatch(toggleShotExclusion(shotString.id, shot.index));
    scenario.expectedShots[shot.sequenceNumber!] = !scenario.expectedShots[shot.sequenceNumber!];
  },
  startNextStep({ store }, choice) {
    const sweepStep = selectRecordingShotString(store.getState())?.sweepStep;
    if (sweepStep) store.dispatch(startNextStep(sweepStep.sweepId, { settingValue: choice % 4 }));
  },
  reopenStep(scenario, choice) {
    const shotString = chooseShotString(scenario, choice);
    if (shotString?.sweepStep) scenario.store.dispatch(reopenSweepStep(shotString.id));
  },
  finishRecording({ store }) {
    const current = selectRecordingShotString(store.getState());
    if (current?.sweepStep) store.dispatch(finishSweep(current.sweepStep.sweepId));
    else if (current) store.dispatch(finishShotString(current.id));
  },
  deleteString(scenario, choice) {
    const shotString = chooseShotString(scenario, choice);
    if (!shotString) return;
    const shots: ExpectedShots = {};
    for (const { sequenceNumber } of shotString.shots) {
      shots[sequenceNumber!] = scenario.expectedShots[sequenceNumber!]!;
      delete scenario.expectedShots[sequenceNumber!];
    }
    const deletion = scenario.store.dispatch(deleteShotString(shotString.id));
    scenario.lastDeletion = { deletion, shots };
  },
  undoDeletion(scenario) {
    const { store, lastDeletion, expectedShots } = scenario;
    if (lastDeletion && store.dispatch(undoDeletion(lastDeletion.deletion))) {
      Object.assign(expectedShots, lastDeletion.shots);
    }
    scenario.lastDeletion = undefined;
  },
  exportLog(scenario) {
    scenario.exportedLog = selectLog(scenario.store.getState());
  },
  mergeExportedLog: ({ store, exportedLog }) =>
    exportedLog && store.dispatch(mergeLog(exportedLog)),
  expireTimers: () => jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS),
  toggleWriteFailure({ storage }) {
    storage.shouldFailWrites = !storage.shouldFailWrites;
  },
  async flushWrites(scenario) {
    if (await scenario.store.dispatch(flushWrites())) scenario.unconfirmedHistory = [];
  },
  /** Kills the app without waiting: only changes that are not stored yet may be lost. */
  async restartApp(scenario) {
    jest.clearAllTimers();
    const storage = createMemoryStorage(scenario.storage.entries);
    Object.assign(scenario, await loadTestStore(storage, scenario.clock));
    const loadedShots = readVisibleShots(scenario);
    expect(scenario.unconfirmedHistory).toContainEqual(loadedShots);
    // The export may hold the lost changes, which this model does not track.
    Object.assign(scenario, {
      expectedShots: loadedShots,
      unconfirmedHistory: [],
      exportedLog: undefined,
      lastDeletion: undefined,
    });
  },
} satisfies Record<string, Operation>;

type SyncScenario = Scenario & TestPhone;

const { toggleWriteFailure, restartApp, ...EDIT_OPERATIONS } = OPERATIONS;

const SERVER_FAULTS = [
  { isRefusingConnections: true },
  { isDroppingResponses: true },
  { delayMs: 1000 },
  { delayMs: 60_000 },
  ...[400, 401, 429, 500].map((status) => ({ getForcedStatus: () => status })),
];

const SYNC_OPERATIONS = {
  ...EDIT_OPERATIONS,
  injectServerFault: ({ server }, choice) =>
    Object.assign(server.switches, SERVER_FAULTS[choice % SERVER_FAULTS.length]),
  async repairServer({ server, getAccount, signIn, cloudService }) {
    server.resetSwitches();
    if (getAccount().status === 'expired') await signIn();
    cloudService.retryBackup();
  },
  restoreBackup: ({ cloudService }) => cloudService.requestRestore(),
  /** Abandons the request in flight. Unlike `restartApp`, it loses no write. */
  async restartServices(scenario) {
    await scenario.store.dispatch(flushWrites());
    jest.clearAllTimers();
    Object.assign(scenario, await restartTestPhone(scenario), { lastDeletion: undefined });
  },
} satisfies Record<string, (scenario: SyncScenario, choice: number) => unknown>;

function generateOperationList<Name extends string>(operations: Record<Name, unknown>) {
  const operationName = fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...(Object.keys(operations) as Name[])) },
    { weight: 1, arbitrary: fc.constant('fireShot' as const) },
  );
  return fc.array(fc.tuple(operationName, fc.nat(100)), { maxLength: 80, size: 'max' });
}

function createModel() {
  return { expectedShots: {}, unconfirmedHistory: [{}], readingCount: 0 };
}

test('no sequence of operations loses or duplicates a stored shot', async () => {
  const property = fc.asyncProperty(generateOperationList(OPERATIONS), async (operations) => {
    jest.clearAllTimers();
    const scenario: Scenario = {
      ...(await createTestStore({ guns: [buildGun()] })),
      ...createModel(),
    };
    for (const [name, choice] of operations) {
      scenario.clock.nowMs += 1;
      await OPERATIONS[name](scenario, choice);
      scenario.unconfirmedHistory.push({ ...scenario.expectedShots });

      expect(readVisibleShots(scenario)).toEqual(scenario.expectedShots);
      const shotStrings = selectVisibleShotStrings(scenario.store.getState());
      expect(shotStrings.filter(({ status }) => status === 'recording').length).toBeLessThanOrEqual(
        1,
      );
    }
  });
  await fc.assert(property, { seed: 20270111, numRuns: 300 });
});

test('no sequence of sync failures changes a shot or leaves the backup incomplete', async () => {
  const property = fc.asyncProperty(generateOperationList(SYNC_OPERATIONS), async (operations) => {
    jest.clearAllTimers();
    const phone = await startSignedInPhone();
    const scenario: SyncScenario = { ...phone, ...createModel(), clock: { nowMs: Date.now() } };
    for (const [name, choice] of operations) {
      await SYNC_OPERATIONS[name](scenario, choice);
      await runTimers(1);
      expect(readVisibleShots(scenario)).toEqual(scenario.expectedShots);
    }

    SYNC_OPERATIONS.finishRecording(scenario);
    // The first pass may still receive the 400 or 401 of a delayed request.
    for (let pass = 0; pass < 2; pass++) {
      await SYNC_OPERATIONS.repairServer(scenario);
      await runTimers(60_000);
    }
    expect(readVisibleShots(scenario)).toEqual(scenario.expectedShots);
    const state = scenario.store.getState();
    const uploads = selectVisibleShotStrings(state).map(
      (shotString) => buildStringUpload(getUploadRecords(state.log, shotString)).shotString,
    );
    expect(scenario.server.getUserData()?.shotStrings).toEqual(
      new Map(uploads.map((upload) => [upload.id, upload])),
    );
  });
  await fc.assert(property, { seed: 20270111, numRuns: 100 });
});
