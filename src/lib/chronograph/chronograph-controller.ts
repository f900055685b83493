import type { AppLifecycle, Unsubscribe } from '../dependencies';
import type {
  AdapterState,
  BluetoothAccess,
  Chronograph,
  ChronographDevice,
  ScanFailure,
} from './chronograph';
import type { Availability, ChronographState } from './chronograph-state';
import { createConnectionManager, type ConnectionEvents } from './connection-manager';
import { createDeviceDiscovery } from './device-discovery';
import { createEmitter } from './emitter';

/** The returned promises resolve once the permission is known; outcomes appear in the state. */
export interface ChronographController extends ConnectionEvents {
  /** Returns the same snapshot until the state changes. */
  getState(): ChronographState;
  subscribe(listener: () => void): Unsubscribe;
  /** Requests permission and scans whenever possible until `stopScanning`. Also retries a scan. */
  startScanning(): Promise<void>;
  stopScanning(): void;
  /** Requests permission and makes one attempt, during which the scan pauses. */
  connect(device: ChronographDevice): Promise<void>;
  /** Reconnects to a remembered device without a prompt, unless another connection is in use. */
  resume(device: ChronographDevice): Promise<void>;
  disconnect(): void;
  dispose(): void;
}

interface ChronographControllerDependencies {
  chronograph: Chronograph;
  bluetoothAccess: BluetoothAccess;
  appLifecycle: AppLifecycle;
}

/** Leaves the Bluetooth adapter untouched until the first scan or connection. */
export function createChronographController({
  chronograph,
  bluetoothAccess,
  appLifecycle,
}: ChronographControllerDependencies): ChronographController {
  const stateChanges = createEmitter();
  const discovery = createDeviceDiscovery({
    chronograph,
    onDevicesChange: publishState,
    onFailure: setScanFailure,
  });
  const connectionManager = createConnectionManager({
    chronograph,
    onChange: synchroniseScan,
    onScanFailure: setScanFailure,
  });
  let permission: 'unknown' | 'granted' | 'denied' = 'unknown';
  let adapterState: AdapterState = 'unknown';
  let scanFailure: ScanFailure | null = null;
  let isScanRequested = false;
  let isDisposed = false;
  let unsubscribeAdapterState: Unsubscribe | undefined;
  let state = buildState();

  function getAdapterAvailability(): Availability {
    if (permission === 'unknown') return 'unknown';
    if (permission === 'denied') return 'permissionDenied';
    return adapterState === 'poweredOn' ? 'available' : adapterState;
  }

  function getAvailability(): Availability {
    const adapterAvailability = getAdapterAvailability();
    return adapterAvailability === 'available' ? (scanFailure ?? 'available') : adapterAvailability;
  }

  function buildState(): ChronographState {
    return {
      availability: getAvailability(),
      isScanning: discovery.isScanning(),
      devices: discovery.getDevices(),
      connection: connectionManager.getConnection(),
    };
  }

  function publishState(): void {
    const nextState = buildState();
    const keys = Object.keys(nextState) as (keyof ChronographState)[];
    if (keys.some((key) => nextState[key] !== state[key])) {
      state = nextState;
      stateChanges.emit();
    }
  }

  function synchroniseScan(): void {
    const canScan = isScanRequested && getAvailability() === 'available';
    // On Android a running scan makes a connection attempt less reliable.
    const isConnecting = connectionManager.getConnection().status === 'connecting';
    if (canScan && !isConnecting) discovery.startScan();
    else discovery.stopScan();
    if (!canScan) discovery.clearDevices();
    publishState();
  }

  function setScanFailure(failure: ScanFailure | null): void {
    scanFailure = failure;
    synchroniseScan();
  }

  /** Any change of permission or adapter state is a reason to retry a failed scan. */
  function handleAccessChange(): void {
    scanFailure = null;
    connectionManager.setAdapterAvailability(getAdapterAvailability());
    synchroniseScan();
  }

  async function applyPermission(permissionResult: Promise<boolean>): Promise<void> {
    const isGranted = await permissionResult.catch(() => false);
    if (isDisposed) return;
    permission = isGranted ? 'granted' : 'denied';
    if (isGranted) {
      unsubscribeAdapterState ??= chronograph.onAdapterState((nextAdapterState) => {
        adapterState = nextAdapterState;
        handleAccessChange();
      });
    }
    handleAccessChange();
  }

  function requestPermission(): Promise<void> {
    if (permission === 'denied') {
      permission = 'unknown';
      handleAccessChange();
    }
    return applyPermission(bluetoothAccess.requestPermission());
  }

  /** The user may have changed a permission or location services in the system settings. */
  async function handleForeground(): Promise<void> {
    if (permission === 'unknown') return;
    await applyPermission(bluetoothAccess.hasPermission());
    if (!isDisposed) connectionManager.attemptConnection();
  }

  const subscriptions = [
    appLifecycle.onForeground(handleForeground),
    connectionManager.events.onConnected(() => setScanFailure(null)),
  ];

  return {
    ...connectionManager.events,
    getState: () => state,
    subscribe: stateChanges.subscribe,
    startScanning() {
      isScanRequested = true;
      return requestPermission();
    },
    stopScanning() {
      isScanRequested = false;
      synchroniseScan();
    },
    connect(device) {
      const permissionRequest = requestPermission();
      connectionManager.open(device, 'connecting');
      return permissionRequest;
    },
    async resume(device) {
      const { status } = connectionManager.getConnection();
      if (status !== 'disconnected' && status !== 'failed') return;
      connectionManager.open(device, 'reconnecting');
      await applyPermission(bluetoothAccess.hasPermission());
    },
    disconnect: connectionManager.close,
    dispose() {
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      unsubscribeAdapterState?.();
      discovery.stopScan();
      connectionManager.dispose();
    },
  };
}
