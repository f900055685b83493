import type { Unsubscribe } from '../dependencies';
import type { AdapterState, ScanFailure } from './chronograph';

export interface Advertisement {
  deviceId: string;
  /** The advertised name first, then the name that the operating system has cached. */
  names: readonly string[];
  /** In lower-case 128-bit form. */
  serviceUuids: readonly string[];
  /** Starts with the company identifier. Empty if the advertisement has none. */
  manufacturerData: Uint8Array;
  rssiDbm: number | null;
}

export interface CharacteristicAddress {
  serviceUuid: string;
  characteristicUuid: string;
}

export interface GattConnection {
  read(address: CharacteristicAddress): Promise<Uint8Array>;
  write(address: CharacteristicAddress, bytes: Uint8Array): Promise<void>;
  /** Subscribes for the lifetime of the connection. */
  monitor(address: CharacteristicAddress, listener: (bytes: Uint8Array) => void): void;
}

/** The operations that the drivers need from a Bluetooth LE library. */
export interface BluetoothTransport {
  /** Reports the current state first, then every change. */
  onAdapterState(listener: (state: AdapterState) => void): Unsubscribe;
  /** At most one scan may run at a time. */
  startScan(
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): Unsubscribe;
  /**
   * Connects and discovers services. Aborting `signal` cancels the attempt or closes the
   * connection. `onError` reports a disconnection or a failed subscription, possibly repeatedly.
   */
  connect(
    deviceId: string,
    signal: AbortSignal,
    onError: (error: Error) => void,
  ): Promise<GattConnection>;
}
