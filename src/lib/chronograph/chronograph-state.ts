import type { ChronographDevice, DiscoveredDevice, ScanFailure } from './chronograph';

/** `unknown` lasts until the permission and the adapter state have been determined. */
export type Availability = 'unknown' | 'available' | ScanFailure;

/** `failed` ends an attempt that the user started; `reconnecting` retries indefinitely. */
export type Connection =
  | { status: 'disconnected' }
  | { status: 'connecting' | 'failed' | 'reconnecting'; device: ChronographDevice }
  | { status: 'connected'; device: ChronographDevice; batteryPercent: number | null };

export interface ChronographState {
  availability: Availability;
  isScanning: boolean;
  /** In order of discovery. Most models stop advertising, and leave this list, once connected. */
  devices: readonly DiscoveredDevice[];
  connection: Connection;
}
