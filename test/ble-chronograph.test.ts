import { BleErrorCode, State } from 'react-native-ble-plx';
import { createFakeChronograph } from '../dev/chronograph/fake-chronograph';
import { createChronographController } from '../src/lib/chronograph/chronograph-controller';
import type { Reading } from '../src/lib/model/reading';
import { createBleChronograph } from '../src/lib/platform/ble-chronograph';
import { createFakeBleManager } from './fake-ble-manager';
import {
  AC6000_CAPTURES,
  AC6000_MKIII_CAPTURES,
  buildAc6000,
  buildAc6000Mkiii,
  buildPocketPro,
  buildPocketV2,
  buildPocketV2Broadcast,
  buildTrueBallistic,
  buildTrueBallisticFrame,
  encodeAscii,
  formatHex,
  parseHex,
  TRUE_BALLISTIC_CAPTURES,
  type FakePeripheral,
} from './fake-peripherals';

const POCKET_PRO_SHOT = encodeAscii('900.0,1.5,0.013,1\0');

function createFixture(...peripherals: FakePeripheral[]) {
  const manager = createFakeBleManager(peripherals);
  const createManager = jest.fn(() => manager.client);
  const controller = createChronographController({
    chronograph: createBleChronograph(Date.now, createManager),
    bluetoothAccess: createFakeChronograph().bluetoothAccess,
    appLifecycle: { onForeground: () => jest.fn() },
  });
  const readings: Reading[] = [];
  controller.onReading((reading) => readings.push(reading));
  return {
    manager,
    createManager,
    controller,
    readings,
    getVelocitiesMps: () => readings.map((reading) => reading.velocityMps),
    getStatus: () => controller.getState().connection.status,
  };
}

async function createConnectedFixture(
  peripheral: FakePeripheral,
  ...otherPeripherals: FakePeripheral[]
) {
  const fixture = createFixture(peripheral, ...otherPeripherals);
  await fixture.controller.connect(peripheral);
  await jest.advanceTimersByTimeAsync(15_000);
  return fixture;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('scanning', () => {
  test('creates no manager before Bluetooth is used', () => {
    expect(createFixture().createManager).not.toHaveBeenCalled();
  });

  test('lists supported devices only', async () => {
    const headphones = { ...buildPocketPro(), id: 'headphones', localName: 'Headphones' };
    const { controller } = createFixture(buildPocketV2(), headphones, buildAc6000Mkiii());

    await controller.startScanning();
    await jest.advanceTimersByTimeAsync(1000);

    expect(controller.getState().devices).toMatchObject([
      { name: 'FX Pocket V2', rssiDbm: -60, batteryPercent: 85 },
      { name: 'AC6000BT-009809', rssiDbm: -60, batteryPercent: null },
    ]);
  });

  test.each([
    [State.Unauthorized, 'permissionDenied'],
    [State.PoweredOff, 'poweredOff'],
    [State.Unsupported, 'unsupported'],
    [State.Resetting, 'unknown'],
  ])('reports adapter state %s as %s', async (state, expected) => {
    const { controller, manager } = createFixture();
    manager.setState(state);

    await controller.startScanning();
    await jest.advanceTimersByTimeAsync(0);

    expect(controller.getState()).toMatchObject({ availability: expected, isScanning: false });
  });

  test.each([
    [BleErrorCode.LocationServicesDisabled, 'locationServicesOff'],
    [BleErrorCode.ScanStartFailed, 'scanFailed'],
  ])('reports scan error %i as %s', async (errorCode, expected) => {
    const { controller, manager } = createFixture();
    await controller.startScanning();
    await jest.advanceTimersByTimeAsync(0);

    manager.failScan(errorCode);

    expect(controller.getState()).toMatchObject({ availability: expected, isScanning: false });
  });

  test('defers a sixth scan start until 30 s after the first', async () => {
    const { controller, manager } = createFixture();

    for (let startCount = 0; startCount < 6; startCount += 1) {
      controller.stopScanning();
      await controller.startScanning();
      await jest.advanceTimersByTimeAsync(1000);
    }
    await jest.advanceTimersByTimeAsync(30_000);

    expect(manager.scanStartTimesMs[5]! - manager.scanStartTimesMs[0]!).toBeGreaterThan(30_000);
  });
});

describe('FX Pocket V2', () => {
  test('reports each shot of the selected device once', async () => {
    const [selected, neighbour] = [buildPocketV2('selected'), buildPocketV2('neighbour')];
    const { manager, readings } = await createConnectedFixture(selected, neighbour);

    manager.broadcast(neighbour, buildPocketV2Broadcast(6, 700));
    manager.broadcast(selected, buildPocketV2Broadcast(6, 900));
    await jest.advanceTimersByTimeAsync(2000);

    expect(readings).toMatchObject([
      { deviceId: 'selected', sequenceNumber: 6, velocityMps: expect.closeTo(274.32) },
    ]);
  });

  test('stays connected when the device list stops scanning', async () => {
    const { controller, getStatus } = await createConnectedFixture(buildPocketV2());

    await controller.startScanning();
    controller.stopScanning();
    await jest.advanceTimersByTimeAsync(4000);

    expect(getStatus()).toBe('connected');
  });

  test('restarts a long scan without losing the connection', async () => {
    const { controller, manager } = await createConnectedFixture(buildPocketV2());
    const snapshot = controller.getState();

    await jest.advanceTimersByTimeAsync(5 * 60_000);

    expect(manager.scanStartTimesMs).toHaveLength(2);
    expect(controller.getState()).toBe(snapshot);
  });

  test('loses the connection after 3 s without an advertisement', async () => {
    const peripheral = buildPocketV2();
    const { manager, getStatus } = await createConnectedFixture(peripheral);

    manager.switchOff(peripheral);
    await jest.advanceTimersByTimeAsync(3000);

    expect(getStatus()).toBe('reconnecting');
  });

  test('reports disabled location services during a connection attempt', async () => {
    const { controller, manager } = createFixture();
    await controller.resume(buildPocketV2());
    await jest.advanceTimersByTimeAsync(0);

    manager.failScan(BleErrorCode.LocationServicesDisabled);
    await jest.advanceTimersByTimeAsync(0);

    expect(controller.getState().availability).toBe('locationServicesOff');
  });
});

describe('FX Pocket Pro', () => {
  test('reports two equal velocities as two shots', async () => {
    const peripheral = buildPocketPro();
    const { manager, readings } = await createConnectedFixture(peripheral);

    manager.notify(peripheral, POCKET_PRO_SHOT);
    manager.notify(peripheral, POCKET_PRO_SHOT);

    expect(readings.map((reading) => reading.sequenceNumber)).toEqual([1, 2]);
  });

  test('reports each shot once across a power cycle', async () => {
    const peripheral = buildPocketPro();
    const { manager, readings } = await createConnectedFixture(peripheral);
    manager.notify(peripheral, POCKET_PRO_SHOT);

    manager.switchOff(peripheral);
    await jest.advanceTimersByTimeAsync(5000);
    manager.switchOn(peripheral);
    await jest.advanceTimersByTimeAsync(12_000);
    manager.notify(peripheral, POCKET_PRO_SHOT);

    expect(readings).toHaveLength(2);
  });

  test('closes the native connection when the user disconnects', async () => {
    const peripheral = buildPocketPro();
    const { controller, manager } = await createConnectedFixture(peripheral);

    controller.disconnect();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(manager.isConnected(peripheral)).toBe(false);
  });

  test('fails when service discovery never completes', async () => {
    const peripheral = buildPocketPro();
    const { controller, manager, getStatus } = createFixture(peripheral);
    manager.client.discoverAllServicesAndCharacteristicsForDevice = () =>
      new Promise(() => undefined);

    await controller.connect(peripheral);
    await jest.advanceTimersByTimeAsync(45_000);

    expect(getStatus()).toBe('failed');
  });
});

describe('FX True Ballistic', () => {
  test('reports the captured shots as the device displayed them', async () => {
    const peripheral = buildTrueBallistic();
    const { manager, getVelocitiesMps } = await createConnectedFixture(peripheral);

    for (const { dopplerShiftHz } of TRUE_BALLISTIC_CAPTURES) {
      manager.notify(peripheral, buildTrueBallisticFrame(dopplerShiftHz));
    }

    expect(getVelocitiesMps()).toEqual(
      TRUE_BALLISTIC_CAPTURES.map(({ displayedMps }) => expect.closeTo(displayedMps, 1)),
    );
  });

  test('reads the battery level', async () => {
    const { controller } = await createConnectedFixture(buildTrueBallistic());

    expect(controller.getState().connection).toMatchObject({ batteryPercent: 50 });
  });

  test('stays connected when the battery level cannot be read', async () => {
    const { getStatus } = await createConnectedFixture({
      ...buildTrueBallistic(),
      readableValues: {},
    });

    expect(getStatus()).toBe('connected');
  });

  test('does not number a truncated or foreign packet', async () => {
    const peripheral = buildTrueBallistic();
    const { manager, readings } = await createConnectedFixture(peripheral);

    [parseHex('0B 00 C8'), POCKET_PRO_SHOT, buildTrueBallisticFrame(51200)].forEach((packet) =>
      manager.notify(peripheral, packet),
    );

    expect(readings).toMatchObject([{ sequenceNumber: 1 }]);
  });
});

describe('Acetech AC6000 BT', () => {
  test.each([
    ['advertises its key', buildAc6000Mkiii(), AC6000_MKIII_CAPTURES],
    ['returns its key on request', buildAc6000(), AC6000_CAPTURES],
    [
      'advertises data that is not its key',
      { ...buildAc6000(), manufacturerData: parseHex('01 02 03 04 05') },
      AC6000_CAPTURES,
    ],
  ])('reports the captured shots of a unit that %s', async (_name, peripheral, captures) => {
    const { manager, getVelocitiesMps } = await createConnectedFixture(peripheral);

    captures.forEach(({ frame }) => manager.notify(peripheral, parseHex(frame)));

    expect(getVelocitiesMps()).toEqual(captures.map(({ velocityMps }) => velocityMps));
  });

  test('writes only the captured key frame, to the command characteristic', async () => {
    const { manager } = await createConnectedFixture(buildAc6000Mkiii());

    expect(manager.writes.map(([uuid, bytes]) => [uuid, formatHex(bytes)])).toEqual([
      ['9c6aa1ee-b4b9-44a1-ba45-1558c9109b4c', 'AA 06 4B C4 94 53'],
    ]);
  });

  test('fails when the unit never answers the handshake', async () => {
    const { getStatus } = await createConnectedFixture({
      ...buildAc6000(),
      respondToWrite: undefined,
    });

    expect(getStatus()).toBe('failed');
  });
});
