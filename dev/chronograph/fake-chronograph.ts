import type {
  AdapterState,
  BluetoothAccess,
  Chronograph,
  DiscoveredDevice,
  ScanFailure,
} from '../../src/lib/chronograph/chronograph';
import { createEmitter } from '../../src/lib/chronograph/emitter';
import type { Reading } from '../../src/lib/model/reading';
import { SWEEP_STEPS_MPS } from './scripts';

const ADVERTISING_INTERVAL_MS = 1000;

export const FAKE_POCKET_PRO: DiscoveredDevice = {
  id: 'fake-pocket-pro',
  name: 'FX Pocket Pro-3A1F',
  model: 'FX Pocket Pro',
  rssiDbm: -54,
  batteryPercent: null,
};

export const FAKE_POCKET_V2: DiscoveredDevice = {
  id: 'fake-pocket-v2',
  name: 'FX Pocket V2',
  model: 'FX Pocket V2',
  rssiDbm: -73,
  batteryPercent: 85,
};

const DEVICES = [FAKE_POCKET_PRO, FAKE_POCKET_V2];

export interface FakeChronographControls {
  /** Advances the counter. Without a connection the reading is lost, as on a real device. */
  fireShot(velocityMps: number): void;
  /** Fires one velocity per interval, pausing while disconnected. Replaces a running replay. */
  replayScript(velocitiesMps: readonly number[], intervalMs: number): void;
  /** Replays the next step of `SWEEP_STEPS_MPS`; the first step follows the last. */
  replayNextSweepStep(intervalMs: number): void;
  /** Also rewinds the sweep to its first step. */
  stopReplay(): void;
  /** Makes the devices unreachable until `restartDevice`. */
  dropConnection(): void;
  /** Power-cycles the devices: ends any connection and resets the counter. */
  restartDevice(): void;
  /** Sends the last reading again. */
  repeatSequenceNumber(): void;
  /** Advances the counter without a reading. */
  skipSequenceNumber(): void;
  setPermissionGranted(isGranted: boolean): void;
  setAdapterState(state: 'poweredOn' | 'poweredOff' | 'unsupported'): void;
  /** Ends the running scan with `failure`. */
  failScan(failure: ScanFailure): void;
}

export interface FakeChronograph {
  chronograph: Chronograph;
  /** Opening a settings page acts as a user who enables the setting there. */
  bluetoothAccess: BluetoothAccess;
  controls: FakeChronographControls;
}

export function createFakeChronograph(getCurrentTimeMs: () => number = Date.now): FakeChronograph {
  const adapterStates = createEmitter<[AdapterState]>();
  const scanFailures = createEmitter<[ScanFailure]>();
  const readings = createEmitter<[Reading]>();
  const batteryLevels = createEmitter<[number]>();
  const disconnections = createEmitter();
  let isPermissionGranted = true;
  let powerState: AdapterState = 'poweredOn';
  let isReachable = true;
  let connectedDeviceId: string | null = null;
  let shotCounter = 0;
  let lastReading: Reading | null = null;
  let nextSweepStepIndex = 0;
  let replayTimer: ReturnType<typeof setInterval> | undefined;

  const getAdapterState = (): AdapterState =>
    isPermissionGranted ? powerState : 'permissionDenied';

  function endConnection(): void {
    if (connectedDeviceId === null) return;
    connectedDeviceId = null;
    disconnections.emit();
  }

  function publishAdapterState(): void {
    if (getAdapterState() !== 'poweredOn') endConnection();
    adapterStates.emit(getAdapterState());
  }

  const chronograph: Chronograph = {
    onAdapterState(listener) {
      listener(getAdapterState());
      return adapterStates.subscribe(listener);
    },
    scanDevices(onDevice, onFailure) {
      function advertiseDevices(): void {
        if (!isReachable) return;
        DEVICES.filter(({ id }) => id !== connectedDeviceId).forEach((device) => onDevice(device));
      }
      const timer = setInterval(advertiseDevices, ADVERTISING_INTERVAL_MS);
      const unsubscribeFailures = scanFailures.subscribe(onFailure);
      advertiseDevices();
      return () => {
        clearInterval(timer);
        unsubscribeFailures();
      };
    },
    async connect({ id }) {
      const device = DEVICES.find((candidate) => candidate.id === id);
      if (!device || !isReachable || getAdapterState() !== 'poweredOn') {
        throw new Error(`Device ${id} is unreachable`);
      }
      connectedDeviceId = id;
      if (device.batteryPercent !== null) batteryLevels.emit(device.batteryPercent);
    },
    disconnect() {
      connectedDeviceId = null;
    },
    onReading: readings.subscribe,
    onBatteryLevel: batteryLevels.subscribe,
    onDisconnect: disconnections.subscribe,
  };

  const controls: FakeChronographControls = {
    fireShot(velocityMps) {
      shotCounter += 1;
      if (connectedDeviceId === null) return;
      // Two shots never share a timestamp, even under a frozen clock.
      const timestampMs = Math.max(getCurrentTimeMs(), (lastReading?.timestampMs ?? 0) + 1);
      lastReading = {
        deviceId: connectedDeviceId,
        sequenceNumber: shotCounter,
        velocityMps,
        timestampMs,
      };
      readings.emit(lastReading);
    },
    replayScript(velocitiesMps, intervalMs) {
      const remainingVelocitiesMps = [...velocitiesMps];
      clearInterval(replayTimer);
      replayTimer = setInterval(() => {
        if (connectedDeviceId === null) return;
        const velocityMps = remainingVelocitiesMps.shift();
        if (remainingVelocitiesMps.length === 0) clearInterval(replayTimer);
        if (velocityMps !== undefined) controls.fireShot(velocityMps);
      }, intervalMs);
    },
    replayNextSweepStep(intervalMs) {
      controls.replayScript(SWEEP_STEPS_MPS[nextSweepStepIndex] ?? [], intervalMs);
      nextSweepStepIndex = (nextSweepStepIndex + 1) % SWEEP_STEPS_MPS.length;
    },
    stopReplay() {
      clearInterval(replayTimer);
      nextSweepStepIndex = 0;
    },
    dropConnection() {
      isReachable = false;
      endConnection();
    },
    restartDevice() {
      isReachable = true;
      shotCounter = 0;
      endConnection();
    },
    repeatSequenceNumber() {
      if (lastReading?.deviceId === connectedDeviceId) readings.emit(lastReading);
    },
    skipSequenceNumber() {
      shotCounter += 1;
    },
    setPermissionGranted(isGranted) {
      isPermissionGranted = isGranted;
      publishAdapterState();
    },
    setAdapterState(state) {
      powerState = state;
      publishAdapterState();
    },
    failScan: scanFailures.emit,
  };

  // A refusal is reported as an adapter state, as on iOS, because a browser preview has no
  // return to the foreground that would trigger a new permission check.
  const bluetoothAccess: BluetoothAccess = {
    hasPermission: async () => true,
    requestPermission: async () => true,
    openAppSettings: async () => controls.setPermissionGranted(true),
    openBluetoothSettings: async () => controls.setAdapterState('poweredOn'),
    openLocationSettings: async () => publishAdapterState(),
  };

  return { chronograph, bluetoothAccess, controls };
}
