import type { Advertisement, CharacteristicAddress } from '../bluetooth-transport';
import type { DiscoveredDevice } from '../chronograph';

export type DeviceIdentity = Pick<DiscoveredDevice, 'name' | 'model' | 'batteryPercent'>;

export interface DeviceShot {
  sequenceNumber: number;
  velocityMps: number;
}

interface BaseDriver {
  models: readonly string[];
  /** Returns null for an advertisement of any other product. */
  identify(advertisement: Advertisement): DeviceIdentity | null;
}

export interface AdvertisedStatus {
  batteryPercent: number | null;
  newShot: DeviceShot | null;
}

/** A device that broadcasts its latest shot. */
export interface AdvertisementDriver extends BaseDriver {
  kind: 'advertisement';
  /** The decoder holds the state of one session, and returns null for invalid data. */
  createDecoder(): (manufacturerData: Uint8Array) => AdvertisedStatus | null;
}

/** Returns null for anything but a valid shot. Never throws. */
export type VelocityDecoder = (bytes: Uint8Array) => number | null;

export interface GattRequest {
  characteristic: CharacteristicAddress;
  bytes: Uint8Array;
  isResponse(notification: Uint8Array): boolean;
  timeoutMs: number;
}

export interface SetUpContext {
  /** Empty unless the driver sets `needsManufacturerData`. */
  manufacturerData: Uint8Array;
  /** Resolves to the response, or to null after the timeout. */
  sendRequest(request: GattRequest): Promise<Uint8Array | null>;
}

/** A device that notifies each shot over a connection. */
export interface GattDriver extends BaseDriver {
  kind: 'gatt';
  shotCharacteristic: CharacteristicAddress;
  /** Holds one byte, in percent. */
  batteryCharacteristic?: CharacteristicAddress;
  needsManufacturerData?: boolean;
  /** Runs after every subscription, and resolves to the decoder for that connection. */
  setUp(context: SetUpContext): Promise<VelocityDecoder>;
}

export type Driver = AdvertisementDriver | GattDriver;

export function findName(advertisement: Advertisement, prefix: string): string | undefined {
  return advertisement.names.find((name) => name.startsWith(prefix));
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function decodeBatteryPercent(byte: number | undefined): number | null {
  return byte !== undefined && byte <= 100 ? byte : null;
}
