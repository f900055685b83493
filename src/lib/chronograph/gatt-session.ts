import { watchAdvertisements } from './advertisement-session';
import type {
  BluetoothTransport,
  CharacteristicAddress,
  GattConnection,
} from './bluetooth-transport';
import type { DeviceSession } from './device-session';
import {
  decodeBatteryPercent,
  type GattDriver,
  type GattRequest,
  type VelocityDecoder,
} from './drivers/driver';
import { createEmitter, type Emitter } from './emitter';
import type { Scan } from './shared-scanner';

const BATTERY_READ_INTERVAL_MS = 60_000;
/** iOS can deliver the scan response separately; some units may have no manufacturer data. */
const MAX_ADVERTISEMENTS_WITHOUT_DATA = 5;

/** Resolves once the device is connected, subscribed and set up. */
export async function openGattSession(
  session: DeviceSession,
  driver: GattDriver,
  transport: BluetoothTransport,
  scan: Scan,
): Promise<void> {
  const manufacturerData = driver.needsManufacturerData
    ? await waitForManufacturerData(session, scan)
    : new Uint8Array();
  const connection = await transport.connect(session.deviceId, session.signal, session.fail);
  const notifications = createEmitter<[Uint8Array]>();
  connection.monitor(driver.shotCharacteristic, notifications.emit);

  const decodeVelocityMps = await driver.setUp({
    manufacturerData,
    sendRequest: (request) => sendRequest(connection, notifications, request),
  });
  if (session.signal.aborted) return;
  notifications.subscribe(createShotListener(session, decodeVelocityMps));
  if (driver.batteryCharacteristic) {
    pollBatteryLevel(session, connection, driver.batteryCharacteristic);
  }
}

/** A device stops advertising once connected, so this precedes the connection. */
function waitForManufacturerData(session: DeviceSession, scan: Scan): Promise<Uint8Array> {
  let advertisementCount = 0;
  return new Promise((resolve) => {
    const stopWatching = watchAdvertisements(session, scan, ({ manufacturerData }) => {
      advertisementCount += 1;
      if (manufacturerData.length === 0 && advertisementCount < MAX_ADVERTISEMENTS_WITHOUT_DATA)
        return;
      stopWatching();
      resolve(manufacturerData);
    });
  });
}

async function sendRequest(
  connection: GattConnection,
  notifications: Emitter<[Uint8Array]>,
  { characteristic, bytes, isResponse, timeoutMs }: GattRequest,
): Promise<Uint8Array | null> {
  // The response can arrive before the write resolves, so the listener is registered first.
  const response = new Promise<Uint8Array | null>((resolve) => {
    const timer = setTimeout(() => settle(null), timeoutMs);
    const unsubscribe = notifications.subscribe((notification) => {
      if (isResponse(notification)) settle(notification);
    });
    function settle(result: Uint8Array | null): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(result);
    }
  });
  await connection.write(characteristic, bytes);
  return response;
}

/** No supported GATT protocol has a shot counter, so the session numbers the shots. */
function createShotListener(
  session: DeviceSession,
  decodeVelocityMps: VelocityDecoder,
): (bytes: Uint8Array) => void {
  let sequenceNumber = 0;
  return (bytes) => {
    const velocityMps = decodeVelocityMps(bytes);
    if (velocityMps === null) return;
    sequenceNumber += 1;
    session.reportShot({ sequenceNumber, velocityMps });
  };
}

function pollBatteryLevel(
  session: DeviceSession,
  connection: GattConnection,
  characteristic: CharacteristicAddress,
): void {
  async function readBatteryLevel(): Promise<void> {
    // A failed read leaves the level as it was: it is no reason to stop recording shots.
    const bytes = await connection.read(characteristic).catch(() => null);
    const batteryPercent = decodeBatteryPercent(bytes?.[0]);
    if (batteryPercent !== null) session.reportBatteryLevel(batteryPercent);
  }
  const timer = setInterval(readBatteryLevel, BATTERY_READ_INTERVAL_MS);
  session.signal.addEventListener('abort', () => clearInterval(timer));
  void readBatteryLevel();
}
