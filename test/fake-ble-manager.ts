import {
  BleErrorCode,
  State,
  type BleError,
  type Characteristic,
  type Device,
} from 'react-native-ble-plx';
import { createEmitter } from '../src/lib/chronograph/emitter';
import type { BleClient } from '../src/lib/platform/ble-transport';
import type { FakePeripheral } from './fake-peripherals';

const ADVERTISING_INTERVAL_MS = 200;

export interface FakeBleManager {
  /** Pass `() => client` to `createBleChronograph`. */
  client: BleClient;
  /** The time of every native scan start. */
  scanStartTimesMs: number[];
  /** Every write as `[characteristicUuid, bytes]`. */
  writes: [string, Uint8Array][];
  isScanning(): boolean;
  isConnected(peripheral: FakePeripheral): boolean;
  /** Sends `bytes` on the peripheral's shot characteristic. */
  notify(peripheral: FakePeripheral, bytes: Uint8Array): void;
  /** Replaces the manufacturer data and advertises it at once. */
  broadcast(peripheral: FakePeripheral, manufacturerData: Uint8Array): void;
  switchOn(peripheral: FakePeripheral): void;
  switchOff(peripheral: FakePeripheral): void;
  setState(state: State): void;
  failScan(errorCode: BleErrorCode): void;
}

const encodeBase64 = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');
const buildError = (errorCode: BleErrorCode) =>
  Object.assign(new Error(`BLE error ${errorCode}`), { errorCode }) as BleError;
const buildCharacteristic = (bytes: Uint8Array) =>
  ({ value: encodeBase64(bytes) }) as Characteristic;

function buildDevice({ id, localName, manufacturerData }: FakePeripheral): Device {
  return {
    id,
    name: null,
    localName,
    rssi: -60,
    serviceUUIDs: null,
    manufacturerData: manufacturerData && encodeBase64(manufacturerData),
  } as Device;
}

/** Imitates `BleManager`, with `peripherals` switched on and in range. It needs fake timers. */
export function createFakeBleManager(peripherals: FakePeripheral[]): FakeBleManager {
  const states = createEmitter<[State]>();
  const disconnections = createEmitter<[string]>();
  const notifications = createEmitter<[string, BleError | null, Characteristic | null]>();
  const poweredPeripherals = new Map(peripherals.map((peripheral) => [peripheral.id, peripheral]));
  const connectedIds = new Set<string>();
  const discoveredIds = new Set<string>();
  let state = State.PoweredOn;
  let scanListener: ((error: BleError | null, device: Device | null) => void) | null = null;
  let advertisingTimer: ReturnType<typeof setInterval> | undefined;

  function advertise(peripheral: FakePeripheral) {
    if (state === State.PoweredOn && !connectedIds.has(peripheral.id)) {
      scanListener?.(null, buildDevice(peripheral));
    }
  }

  function closeConnection(id: string) {
    discoveredIds.delete(id);
    if (!connectedIds.delete(id)) return;
    notifications.emit(id, buildError(BleErrorCode.DeviceDisconnected), null);
    disconnections.emit(id);
  }

  function getDiscoveredPeripheral(id: string): FakePeripheral {
    if (!discoveredIds.has(id)) throw buildError(BleErrorCode.ServicesNotDiscovered);
    return poweredPeripherals.get(id)!;
  }

  const client: BleClient = {
    state: async () => state,
    onStateChange: (listener) => ({ remove: states.subscribe(listener) }),
    async startDeviceScan(_uuids, _options, listener) {
      if (scanListener) throw new Error('startDeviceScan was called during a scan');
      manager.scanStartTimesMs.push(Date.now());
      scanListener = listener;
      advertisingTimer = setInterval(
        () => poweredPeripherals.forEach(advertise),
        ADVERTISING_INTERVAL_MS,
      );
    },
    async stopDeviceScan() {
      scanListener = null;
      clearInterval(advertisingTimer);
    },
    async connectToDevice(id, options) {
      const peripheral = poweredPeripherals.get(id);
      if (!peripheral) {
        await new Promise((resolve) => setTimeout(resolve, options?.timeout));
        throw buildError(BleErrorCode.OperationCancelled);
      }
      connectedIds.add(id);
      return buildDevice(peripheral);
    },
    async cancelDeviceConnection(id) {
      if (!connectedIds.has(id)) throw buildError(BleErrorCode.DeviceNotConnected);
      closeConnection(id);
      return { id } as Device;
    },
    onDeviceDisconnected: (id, listener) => ({
      remove: disconnections.subscribe((disconnectedId) => {
        if (disconnectedId === id) listener(null, { id } as Device);
      }),
    }),
    async discoverAllServicesAndCharacteristicsForDevice(id) {
      if (!connectedIds.has(id)) throw buildError(BleErrorCode.DeviceNotConnected);
      discoveredIds.add(id);
      return { id } as Device;
    },
    async readCharacteristicForDevice(id, _serviceUuid, characteristicUuid) {
      const bytes = getDiscoveredPeripheral(id).readableValues?.[characteristicUuid];
      if (!bytes) throw buildError(BleErrorCode.CharacteristicReadFailed);
      return buildCharacteristic(bytes);
    },
    async writeCharacteristicWithResponseForDevice(id, _serviceUuid, characteristicUuid, value) {
      const peripheral = getDiscoveredPeripheral(id);
      const bytes = new Uint8Array(Buffer.from(value, 'base64'));
      manager.writes.push([characteristicUuid, bytes]);
      const response = peripheral.respondToWrite?.(bytes);
      if (response) manager.notify(peripheral, response);
      return buildCharacteristic(bytes);
    },
    monitorCharacteristicForDevice(id, serviceUuid, characteristicUuid, listener) {
      const { shotCharacteristic } = getDiscoveredPeripheral(id);
      if (shotCharacteristic !== `${serviceUuid}/${characteristicUuid}`) {
        setTimeout(() => listener(buildError(BleErrorCode.CharacteristicNotFound), null));
        return { remove: () => undefined };
      }
      const unsubscribe = notifications.subscribe((sourceId, error, characteristic) => {
        if (sourceId === id) listener(error, characteristic);
      });
      return {
        remove() {
          unsubscribe();
          // The library reports the cancellation asynchronously, as an error.
          setTimeout(() => listener(buildError(BleErrorCode.OperationCancelled), null));
        },
      };
    },
  };

  const manager: FakeBleManager = {
    client,
    scanStartTimesMs: [],
    writes: [],
    isScanning: () => scanListener !== null,
    isConnected: ({ id }) => connectedIds.has(id),
    notify: ({ id }, bytes) => notifications.emit(id, null, buildCharacteristic(bytes)),
    broadcast(peripheral, manufacturerData) {
      peripheral.manufacturerData = manufacturerData;
      advertise(peripheral);
    },
    switchOn: (peripheral) => poweredPeripherals.set(peripheral.id, peripheral),
    switchOff({ id }) {
      poweredPeripherals.delete(id);
      closeConnection(id);
    },
    setState(nextState) {
      state = nextState;
      states.emit(state);
      if (state !== State.PoweredOn) connectedIds.forEach(closeConnection);
    },
    failScan: (errorCode) => scanListener?.(buildError(errorCode), null),
  };
  return manager;
}
