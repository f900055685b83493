import type { Unsubscribe } from '../dependencies';
import type { Reading } from '../model/reading';
import {
  ScanError,
  type Chronograph,
  type ChronographDevice,
  type ScanFailure,
} from './chronograph';
import type { Availability, Connection } from './chronograph-state';
import { createEmitter } from './emitter';
import { createSequenceTracker } from './sequence-tracker';

const RETRY_DELAY_MS = 2000;

export interface ConnectionEvents {
  /** Reports every shot once. */
  onReading(listener: (reading: Reading) => void): Unsubscribe;
  /** Reports a gap in the device's counter, before the reading that follows the gap. */
  onMissedShots(listener: (count: number) => void): Unsubscribe;
  /** Reports the first connection and every reconnection. */
  onConnected(listener: (device: ChronographDevice) => void): Unsubscribe;
  /** Reports a disconnection that the user did not request. */
  onConnectionLost(listener: () => void): Unsubscribe;
}

export interface ConnectionManager {
  events: ConnectionEvents;
  getConnection(): Connection;
  /** Attempts run only while the adapter is `available`. */
  setAdapterAvailability(availability: Availability): void;
  open(device: ChronographDevice, status: 'connecting' | 'reconnecting'): void;
  close(): void;
  /** Starts an attempt without the retry delay, if one is due and none is pending. */
  attemptConnection(): void;
  dispose(): void;
}

interface ConnectionManagerOptions {
  chronograph: Chronograph;
  onChange(): void;
  onScanFailure(failure: ScanFailure): void;
}

export function createConnectionManager({
  chronograph,
  onChange,
  onScanFailure,
}: ConnectionManagerOptions): ConnectionManager {
  const readings = createEmitter<[Reading]>();
  const missedShots = createEmitter<[number]>();
  const connections = createEmitter<[ChronographDevice]>();
  const connectionLosses = createEmitter();
  let connection: Connection = { status: 'disconnected' };
  let adapterAvailability: Availability = 'unknown';
  let sequenceTracker = createSequenceTracker();
  let batteryPercent: number | null = null;
  let pendingAttempt: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function setConnection(nextConnection: Connection): void {
    connection = nextConnection;
    onChange();
  }

  function releaseDevice(): void {
    clearTimeout(retryTimer);
    pendingAttempt = null;
    chronograph.disconnect();
  }

  function attemptConnection(): void {
    if (connection.status !== 'connecting' && connection.status !== 'reconnecting') return;
    if (pendingAttempt !== null || adapterAvailability === 'unknown') return;
    const { device, status } = connection;
    if (adapterAvailability !== 'available') {
      if (status === 'connecting') setConnection({ status: 'failed', device });
      return;
    }

    clearTimeout(retryTimer);
    sequenceTracker.startConnection();
    batteryPercent = null;
    const attempt: Promise<void> = chronograph.connect(device).then(
      () => {
        if (pendingAttempt !== attempt) return;
        pendingAttempt = null;
        setConnection({ status: 'connected', device, batteryPercent });
        connections.emit(device);
      },
      (error: unknown) => {
        if (pendingAttempt !== attempt) return;
        pendingAttempt = null;
        if (status === 'connecting') setConnection({ status: 'failed', device });
        else retryTimer = setTimeout(attemptConnection, RETRY_DELAY_MS);
        if (error instanceof ScanError) onScanFailure(error.failure);
      },
    );
    pendingAttempt = attempt;
  }

  function handleConnectionLoss(): void {
    if (connection.status !== 'connected') return;
    retryTimer = setTimeout(attemptConnection, RETRY_DELAY_MS);
    setConnection({ status: 'reconnecting', device: connection.device });
    connectionLosses.emit();
  }

  function handleReading(reading: Reading): void {
    const result = sequenceTracker.trackReading(reading);
    if (result.status === 'repeated') return;
    if (result.missedShotCount > 0) missedShots.emit(result.missedShotCount);
    readings.emit(reading);
  }

  function handleBatteryLevel(percent: number): void {
    batteryPercent = percent;
    if (connection.status === 'connected' && connection.batteryPercent !== percent) {
      setConnection({ ...connection, batteryPercent });
    }
  }

  const subscriptions = [
    chronograph.onReading(handleReading),
    chronograph.onBatteryLevel(handleBatteryLevel),
    chronograph.onDisconnect(handleConnectionLoss),
  ];

  return {
    events: {
      onReading: readings.subscribe,
      onMissedShots: missedShots.subscribe,
      onConnected: connections.subscribe,
      onConnectionLost: connectionLosses.subscribe,
    },
    getConnection: () => connection,
    setAdapterAvailability(availability) {
      if (availability === adapterAvailability) return;
      adapterAvailability = availability;
      if (availability !== 'available') {
        releaseDevice();
        handleConnectionLoss();
      }
      attemptConnection();
    },
    open({ id, name, model }, status) {
      releaseDevice();
      sequenceTracker = createSequenceTracker();
      setConnection({ status, device: { id, name, model } });
      attemptConnection();
    },
    close() {
      releaseDevice();
      if (connection.status !== 'disconnected') setConnection({ status: 'disconnected' });
    },
    attemptConnection,
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      releaseDevice();
    },
  };
}
