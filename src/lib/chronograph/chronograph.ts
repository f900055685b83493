import type { Unsubscribe } from '../dependencies';
import type { Reading } from '../model/reading';

export interface ChronographDevice {
  id: string;
  name: string;
  /** The product name, such as "FX Pocket Pro". It selects the driver. */
  model: string;
}

export interface DiscoveredDevice extends ChronographDevice {
  rssiDbm: number | null;
  /** Null unless the model advertises its battery level. */
  batteryPercent: number | null;
}

export type AdapterState =
  'unknown' | 'poweredOn' | 'poweredOff' | 'permissionDenied' | 'unsupported';

export type ScanFailure =
  'poweredOff' | 'permissionDenied' | 'unsupported' | 'locationServicesOff' | 'scanFailed';

/** Rejects a connection attempt that depends on a scan, when that scan fails. */
export class ScanError extends Error {
  constructor(readonly failure: ScanFailure) {
    super(`Bluetooth scan failed: ${failure}`);
  }
}

/** Access to supported chronographs, with at most one connection at a time. */
export interface Chronograph {
  /** Reports the current state first, then every change. On iOS the first call prompts the user. */
  onAdapterState(listener: (state: AdapterState) => void): Unsubscribe;
  /** Calls `onDevice` for every advertisement. `onFailure` is asynchronous and ends the scan. */
  scanDevices(
    onDevice: (device: DiscoveredDevice) => void,
    onFailure: (failure: ScanFailure) => void,
  ): Unsubscribe;
  /** Makes one attempt, which replaces any earlier connection and always settles. */
  connect(device: ChronographDevice): Promise<void>;
  /** Closes the connection or cancels the attempt, without calling `onDisconnect` listeners. */
  disconnect(): void;
  onReading(listener: (reading: Reading) => void): Unsubscribe;
  onBatteryLevel(listener: (batteryPercent: number) => void): Unsubscribe;
  /** Reports the loss of an established connection. */
  onDisconnect(listener: () => void): Unsubscribe;
}

/** On iOS both permission methods resolve to true, and a refusal arrives as an adapter state. */
export interface BluetoothAccess {
  /** Never prompts the user. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openAppSettings(): Promise<void>;
  openBluetoothSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
}
