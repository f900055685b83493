import { createBluetoothChronograph } from '../chronograph/bluetooth-chronograph';
import type { Chronograph } from '../chronograph/chronograph';
import { createBleTransport, createNativeBleManager, type BleClient } from './ble-transport';

/** `createManager` runs at the first use of Bluetooth, because on iOS it prompts the user. */
export function createBleChronograph(
  getCurrentTimeMs: () => number = Date.now,
  createManager: () => BleClient = createNativeBleManager,
): Chronograph {
  return createBluetoothChronograph(createBleTransport(createManager), getCurrentTimeMs);
}
