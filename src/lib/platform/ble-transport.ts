import { fromByteArray, toByteArray } from 'base64-js';
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type BleError,
  type Device,
} from 'react-native-ble-plx';
import type {
  Advertisement,
  BluetoothTransport,
  GattConnection,
} from '../chronograph/bluetooth-transport';
import type { AdapterState, ScanFailure } from '../chronograph/chronograph';

export type BleClient = Pick<
  BleManager,
  | 'state'
  | 'onStateChange'
  | 'startDeviceScan'
  | 'stopDeviceScan'
  | 'connectToDevice'
  | 'cancelDeviceConnection'
  | 'onDeviceDisconnected'
  | 'discoverAllServicesAndCharacteristicsForDevice'
  | 'readCharacteristicForDevice'
  | 'writeCharacteristicWithResponseForDevice'
  | 'monitorCharacteristicForDevice'
>;

/** The defaults, duplicate filtering on iOS and low power on Android, would lose broadcast shots. */
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
/** Android's default MTU carries 20 bytes, which an FX Pocket Pro notification can exceed. */
const CONNECTION_OPTIONS = { timeout: 10_000, requestMTU: 185 };

const ADAPTER_STATES: Record<State, AdapterState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'permissionDenied',
  [State.PoweredOff]: 'poweredOff',
  [State.PoweredOn]: 'poweredOn',
};

const SCAN_FAILURES: Partial<Record<BleErrorCode, ScanFailure>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothPoweredOff]: 'poweredOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationServicesOff',
};

/**
 * A null identifier is reported to crash iOS release builds (react-native-ble-plx #1278). iOS
 * accepts an identifier only with the config plugin option `modes: ["central"]`.
 */
export function createNativeBleManager(): BleClient {
  return new BleManager({
    restoreStateIdentifier: 'kneepoint-chronograph',
    // The controller reconnects to the remembered device itself.
    restoreStateFunction: () => undefined,
  });
}

/** The only module that calls react-native-ble-plx. */
export function createBleTransport(createManager: () => BleClient): BluetoothTransport {
  let cachedManager: BleClient | undefined;
  let pendingCancellation: Promise<unknown> = Promise.resolve();
  const getManager = (): BleClient => (cachedManager ??= createManager());

  return {
    onAdapterState(listener) {
      const manager = getManager();
      let needsInitialState = true;
      const reportState = (state: State): void => {
        needsInitialState = false;
        listener(ADAPTER_STATES[state]);
      };
      // The library's `emitCurrentState` option leaves a rejected query unhandled.
      const subscription = manager.onStateChange(reportState);
      void manager
        .state()
        .catch(() => State.Unknown)
        .then((state) => {
          if (needsInitialState) reportState(state);
        });
      return () => {
        needsInitialState = false;
        subscription.remove();
      };
    },

    startScan(onAdvertisement, onFailure) {
      const manager = getManager();
      let isScanning = true;
      const reportError = (error: BleError): void => {
        if (isScanning) onFailure(SCAN_FAILURES[error.errorCode] ?? 'scanFailed');
      };
      // There is no service filter, because some models advertise no service.
      manager
        .startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
          if (error) reportError(error);
          else if (device) onAdvertisement(convertAdvertisement(device));
        })
        .catch(reportError);
      return () => {
        isScanning = false;
        // The listener is removed synchronously, so a rejection has no consequence.
        manager.stopDeviceScan().catch(() => undefined);
      };
    },

    async connect(deviceId, signal, onError) {
      const manager = getManager();
      await pendingCancellation;
      assertNotAborted(signal, deviceId);
      signal.addEventListener('abort', () => {
        // Rejects if the device is already disconnected, which is the intended result.
        pendingCancellation = manager.cancelDeviceConnection(deviceId).catch(() => undefined);
      });
      await manager.connectToDevice(deviceId, CONNECTION_OPTIONS);
      assertNotAborted(signal, deviceId);

      // Registered only now, because the event also follows a failed or cancelled attempt.
      const subscription = manager.onDeviceDisconnected(deviceId, () => {
        onError(new Error(`Device ${deviceId} disconnected`));
      });
      signal.addEventListener('abort', () => subscription.remove());
      await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
      assertNotAborted(signal, deviceId);
      return createGattConnection(manager, deviceId, signal, onError);
    },
  };
}

function createGattConnection(
  manager: BleClient,
  deviceId: string,
  signal: AbortSignal,
  onError: (error: Error) => void,
): GattConnection {
  return {
    async read({ serviceUuid, characteristicUuid }) {
      const { value } = await manager.readCharacteristicForDevice(
        deviceId,
        serviceUuid,
        characteristicUuid,
      );
      return toByteArray(value ?? '');
    },
    async write({ serviceUuid, characteristicUuid }, bytes) {
      assertNotAborted(signal, deviceId);
      await manager.writeCharacteristicWithResponseForDevice(
        deviceId,
        serviceUuid,
        characteristicUuid,
        fromByteArray(bytes),
      );
    },
    monitor({ serviceUuid, characteristicUuid }, listener) {
      const subscription = manager.monitorCharacteristicForDevice(
        deviceId,
        serviceUuid,
        characteristicUuid,
        (error, characteristic) => {
          if (error) onError(error);
          else listener(toByteArray(characteristic?.value ?? ''));
        },
      );
      signal.addEventListener('abort', () => subscription.remove());
    },
  };
}

function convertAdvertisement(device: Device): Advertisement {
  return {
    deviceId: device.id,
    // Android keeps the NUL padding of a name.
    names: [device.localName, device.name].flatMap((name) => name?.replace(/\0+$/, '') ?? []),
    serviceUuids: device.serviceUUIDs?.map((uuid) => uuid.toLowerCase()) ?? [],
    manufacturerData: toByteArray(device.manufacturerData ?? ''),
    // iOS reports 127 when the signal strength is unavailable.
    rssiDbm: device.rssi !== null && device.rssi < 0 ? device.rssi : null,
  };
}

function assertNotAborted(signal: AbortSignal, deviceId: string): void {
  if (signal.aborted) throw new Error(`Connection to ${deviceId} was cancelled`);
}
