import { createBleChronograph } from '../src/lib/platform/ble-chronograph';
import { createServices } from '../src/lib/services';
import { buildGun, buildShotString } from './builders';
import { createTestDependencies } from './create-test-dependencies';
import { createStorageWithRecords, loadTestStore } from './create-test-store';
import { createFakeBleManager } from './fake-ble-manager';
import {
  AC6000_CAPTURES,
  buildAc6000,
  buildPocketPro,
  buildPocketV2,
  buildPocketV2Broadcast,
  buildTrueBallistic,
  buildTrueBallisticFrame,
  encodeAscii,
  type FakePeripheral,
  parseHex,
  TRUE_BALLISTIC_CAPTURES,
} from './fake-peripherals';

async function startRecording(peripheral: FakePeripheral) {
  const shotString = buildShotString({ status: 'recording', shots: [] });
  const keyValueStorage = createStorageWithRecords({
    guns: [buildGun()],
    shotStrings: [shotString],
  });
  const manager = createFakeBleManager([peripheral]);
  const chronograph = createBleChronograph(Date.now, () => manager.client);
  const services = createServices(
    createTestDependencies({ keyValueStorage, chronograph }).dependencies,
  );
  await services.chronographController.connect(peripheral);
  await jest.advanceTimersByTimeAsync(15_000);

  /** Reads the shots back from storage, as a restarted app would. */
  async function readStoredShots() {
    await jest.advanceTimersByTimeAsync(1000);
    const restart = loadTestStore(keyValueStorage);
    await jest.advanceTimersByTimeAsync(0);
    return (await restart).store.getState().log.shotStrings[shotString.id]!.shots;
  }
  return { manager, readStoredShots };
}

beforeEach(() => jest.useFakeTimers());

test('stores the captured True Ballistic values as the device displayed them', async () => {
  const peripheral = buildTrueBallistic();
  const { manager, readStoredShots } = await startRecording(peripheral);

  for (const { dopplerShiftHz } of TRUE_BALLISTIC_CAPTURES) {
    manager.notify(peripheral, buildTrueBallisticFrame(dopplerShiftHz));
  }

  expect(await readStoredShots()).toMatchObject(
    TRUE_BALLISTIC_CAPTURES.map(({ displayedMps }) => ({
      velocityMps: expect.closeTo(displayedMps, 1),
    })),
  );
});

test('stores the captured AC6000 frames, and excludes the one below 30 m/s', async () => {
  const peripheral = buildAc6000();
  const { manager, readStoredShots } = await startRecording(peripheral);

  for (const { frame } of AC6000_CAPTURES) manager.notify(peripheral, parseHex(frame));

  expect(await readStoredShots()).toMatchObject([
    { index: 1, velocityMps: 2.03, excluded: true },
    { index: 2, velocityMps: 96.97, excluded: false },
    { index: 3, velocityMps: 115.93, excluded: false },
  ]);
});

test('stores two equal Pocket Pro readings as two shots', async () => {
  const peripheral = buildPocketPro();
  const { manager, readStoredShots } = await startRecording(peripheral);

  manager.notify(peripheral, encodeAscii('900.0,1.5,0.013,1\0'));
  manager.notify(peripheral, encodeAscii('900.0,1.5,0.013,1\0'));

  expect(await readStoredShots()).toHaveLength(2);
});

test('stores a repeated Pocket V2 advertisement once', async () => {
  const peripheral = buildPocketV2();
  const { manager, readStoredShots } = await startRecording(peripheral);

  manager.broadcast(peripheral, buildPocketV2Broadcast(6, 900));

  expect(await readStoredShots()).toMatchObject([
    { source: 'device', velocityMps: expect.closeTo(274.32) },
  ]);
});

test.each([
  ['truncated', 'AA 0A 52 00 00 E1'],
  ['corrupt', 'AA 0A 52 00 00 E1 25 00 00 EE'],
  ['foreign', '0B 00 C8 00 3E 00 00 00 05'],
])('stores nothing for a %s packet', async (_name, packet) => {
  const peripheral = buildAc6000();
  const { manager, readStoredShots } = await startRecording(peripheral);

  manager.notify(peripheral, parseHex(packet));

  expect(await readStoredShots()).toEqual([]);
});
