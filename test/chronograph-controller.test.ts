import {
  createFakeChronograph,
  FAKE_POCKET_PRO,
  FAKE_POCKET_V2,
} from '../dev/chronograph/fake-chronograph';
import { createChronographController } from '../src/lib/chronograph/chronograph-controller';
import { createEmitter } from '../src/lib/chronograph/emitter';

function createFixture() {
  const { chronograph, bluetoothAccess, controls } = createFakeChronograph();
  const foregroundEvents = createEmitter();
  const controller = createChronographController({
    chronograph,
    bluetoothAccess,
    appLifecycle: { onForeground: foregroundEvents.subscribe },
  });
  const velocitiesMps: number[] = [];
  controller.onReading((reading) => velocitiesMps.push(reading.velocityMps));
  return {
    chronograph,
    bluetoothAccess,
    controls,
    controller,
    velocitiesMps,
    getStatus: () => controller.getState().connection.status,
    async enterForeground() {
      foregroundEvents.emit();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

async function createConnectedFixture() {
  const fixture = createFixture();
  await fixture.controller.connect(FAKE_POCKET_V2);
  await jest.advanceTimersByTimeAsync(0);
  return fixture;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('scanning', () => {
  test('lists the devices in range', async () => {
    const { controller } = createFixture();

    await controller.startScanning();

    expect(controller.getState()).toEqual({
      availability: 'available',
      isScanning: true,
      devices: [FAKE_POCKET_PRO, FAKE_POCKET_V2],
      connection: { status: 'disconnected' },
    });
  });

  test('keeps the same snapshot when advertisements repeat', async () => {
    const { controller } = createFixture();
    await controller.startScanning();
    const snapshot = controller.getState();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(controller.getState()).toBe(snapshot);
  });

  test('does not scan when stopped before the permission is granted', async () => {
    const { controller } = createFixture();

    const permissionRequest = controller.startScanning();
    controller.stopScanning();
    await permissionRequest;

    expect(controller.getState().isScanning).toBe(false);
  });

  test('pauses while a connection attempt is pending', async () => {
    const { controller, chronograph } = createFixture();
    jest.spyOn(chronograph, 'connect').mockReturnValue(new Promise(() => undefined));
    await controller.startScanning();

    await controller.connect(FAKE_POCKET_PRO);

    expect(controller.getState().isScanning).toBe(false);
  });

  test('reports a denied permission', async () => {
    const { controller, bluetoothAccess } = createFixture();
    jest.spyOn(bluetoothAccess, 'requestPermission').mockResolvedValue(false);

    await controller.startScanning();

    expect(controller.getState().availability).toBe('permissionDenied');
  });

  test('starts once the permission is granted in the system settings', async () => {
    const { controller, bluetoothAccess, enterForeground } = createFixture();
    jest.spyOn(bluetoothAccess, 'requestPermission').mockResolvedValue(false);
    await controller.startScanning();

    await enterForeground();

    expect(controller.getState().isScanning).toBe(true);
  });

  test.each(['poweredOff', 'unsupported'] as const)(
    'stops when the adapter is %s',
    async (state) => {
      const { controller, controls } = createFixture();
      await controller.startScanning();

      controls.setAdapterState(state);

      expect(controller.getState()).toMatchObject({
        availability: state,
        isScanning: false,
        devices: [],
      });
    },
  );

  test('starts when Bluetooth is switched on', async () => {
    const { controller, controls } = createFixture();
    controls.setAdapterState('poweredOff');
    await controller.startScanning();

    controls.setAdapterState('poweredOn');

    expect(controller.getState().isScanning).toBe(true);
  });

  test('retries a failed scan on return to the foreground', async () => {
    const { controller, controls, enterForeground } = createFixture();
    await controller.startScanning();
    controls.failScan('locationServicesOff');

    await enterForeground();

    expect(controller.getState()).toMatchObject({ availability: 'available', isScanning: true });
  });
});

describe('connecting', () => {
  test('reports the device and its battery level', async () => {
    const { controller } = await createConnectedFixture();

    expect(controller.getState().connection).toEqual({
      status: 'connected',
      device: { id: FAKE_POCKET_V2.id, name: 'FX Pocket V2', model: 'FX Pocket V2' },
      batteryPercent: 85,
    });
  });

  test('does not retry a failed first attempt', async () => {
    const { controller, controls, getStatus } = createFixture();
    controls.dropConnection();
    await controller.connect(FAKE_POCKET_PRO);

    controls.restartDevice();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getStatus()).toBe('failed');
  });

  test('fails when Bluetooth is off', async () => {
    const { controller, controls, getStatus } = createFixture();
    controls.setAdapterState('poweredOff');

    await controller.connect(FAKE_POCKET_PRO);

    expect(getStatus()).toBe('failed');
  });

  test('ignores the result of an attempt that the user cancelled', async () => {
    const { controller, getStatus } = createFixture();
    await controller.startScanning();

    void controller.connect(FAKE_POCKET_PRO);
    controller.disconnect();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getStatus()).toBe('disconnected');
  });

  test('resumes a remembered device without requesting permission', async () => {
    const { controller, bluetoothAccess, getStatus } = createFixture();
    const requestPermission = jest.spyOn(bluetoothAccess, 'requestPermission');

    await controller.resume(FAKE_POCKET_PRO);
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus()).toBe('connected');
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('keeps the current connection when asked to resume', async () => {
    const { controller } = await createConnectedFixture();
    const { connection } = controller.getState();

    await controller.resume(FAKE_POCKET_PRO);

    expect(controller.getState().connection).toBe(connection);
  });
});

describe('readings', () => {
  test('ignores a repeated sequence number', async () => {
    const { controls, velocitiesMps } = await createConnectedFixture();

    controls.fireShot(280);
    controls.repeatSequenceNumber();

    expect(velocitiesMps).toEqual([280]);
  });

  test('reports a gap in the counter as missed shots', async () => {
    const { controller, controls } = await createConnectedFixture();
    const onMissedShots = jest.fn();
    controller.onMissedShots(onMissedShots);

    controls.fireShot(280);
    controls.skipSequenceNumber();
    controls.fireShot(281);

    expect(onMissedShots.mock.calls).toEqual([[1]]);
  });

  test('accepts a reused sequence number after the device restarts', async () => {
    const { controls, velocitiesMps } = await createConnectedFixture();
    controls.fireShot(280);

    controls.restartDevice();
    await jest.advanceTimersByTimeAsync(2000);
    controls.fireShot(280);

    expect(velocitiesMps).toEqual([280, 280]);
  });
});

describe('reconnecting', () => {
  test('reports one loss and one reconnection, however many attempts fail', async () => {
    const { controller, controls } = await createConnectedFixture();
    const events: string[] = [];
    controller.onConnectionLost(() => events.push('lost'));
    controller.onConnected(() => events.push('connected'));

    controls.dropConnection();
    await jest.advanceTimersByTimeAsync(9000);
    controls.restartDevice();
    await jest.advanceTimersByTimeAsync(2000);

    expect(events).toEqual(['lost', 'connected']);
  });

  test('starts each attempt 2 s after the previous one settles', async () => {
    const { chronograph, controls } = await createConnectedFixture();
    const lossTimeMs = Date.now();
    const attemptTimesMs: number[] = [];
    jest.spyOn(chronograph, 'connect').mockImplementation(() => {
      attemptTimesMs.push(Date.now() - lossTimeMs);
      return new Promise((_resolve, reject) => setTimeout(reject, 5000));
    });

    controls.dropConnection();
    await jest.advanceTimersByTimeAsync(17_000);

    expect(attemptTimesMs).toEqual([2000, 9000, 16_000]);
  });

  test('reconnects at once when Bluetooth is switched on again', async () => {
    const { controls, getStatus } = await createConnectedFixture();
    controls.setAdapterState('poweredOff');
    await jest.advanceTimersByTimeAsync(60_000);

    controls.setAdapterState('poweredOn');
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus()).toBe('connected');
  });

  test('reconnects at once on return to the foreground', async () => {
    const { controls, getStatus, enterForeground } = await createConnectedFixture();
    controls.restartDevice();

    await enterForeground();

    expect(getStatus()).toBe('connected');
  });

  test('leaves no timer running after dispose', async () => {
    const { controller, controls } = await createConnectedFixture();
    await controller.startScanning();
    controls.dropConnection();

    controller.dispose();

    expect(jest.getTimerCount()).toBe(0);
  });
});
