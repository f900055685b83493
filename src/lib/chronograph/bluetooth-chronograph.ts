import type { Reading } from '../model/reading';
import { openAdvertisementSession } from './advertisement-session';
import type { BluetoothTransport } from './bluetooth-transport';
import type { Chronograph, ChronographDevice } from './chronograph';
import type { DeviceSession } from './device-session';
import { getDriver, identifyDevice } from './drivers/driver-list';
import { createEmitter } from './emitter';
import { openGattSession } from './gatt-session';
import { createSharedScanner } from './shared-scanner';

/** Bounds a whole attempt, including the time that the user spends in a pairing dialog. */
const ATTEMPT_TIMEOUT_MS = 45_000;

/** Combines the drivers and a Bluetooth transport into a `Chronograph`. */
export function createBluetoothChronograph(
  transport: BluetoothTransport,
  getCurrentTimeMs: () => number,
): Chronograph {
  const scan = createSharedScanner(transport, getCurrentTimeMs);
  const readings = createEmitter<[Reading]>();
  const batteryLevels = createEmitter<[number]>();
  const disconnections = createEmitter();
  let currentAbortController: AbortController | undefined;

  function disconnect(): void {
    currentAbortController?.abort();
  }

  function openSession(session: DeviceSession, model: string): Promise<void> {
    const driver = getDriver(model);
    return driver.kind === 'gatt'
      ? openGattSession(session, driver, transport, scan)
      : openAdvertisementSession(session, driver, scan);
  }

  function connect({ id: deviceId, model }: ChronographDevice): Promise<void> {
    disconnect();
    const abortController = new AbortController();
    const { signal } = abortController;
    currentAbortController = abortController;

    return new Promise((resolve, reject) => {
      let isEstablished = false;
      const session: DeviceSession = {
        deviceId,
        signal,
        reportShot(shot) {
          if (!signal.aborted)
            readings.emit({ deviceId, ...shot, timestampMs: getCurrentTimeMs() });
        },
        reportBatteryLevel(batteryPercent) {
          if (!signal.aborted) batteryLevels.emit(batteryPercent);
        },
        fail(error) {
          if (signal.aborted) return;
          reject(error);
          abortController.abort();
          if (isEstablished) disconnections.emit();
        },
      };
      const opening = openSession(session, model);
      const timer = setTimeout(() => {
        session.fail(new Error(`Connection to ${deviceId} exceeded ${ATTEMPT_TIMEOUT_MS} ms`));
      }, ATTEMPT_TIMEOUT_MS);
      signal.addEventListener('abort', () => {
        clearTimeout(timer);
        reject(new Error(`Connection to ${deviceId} was cancelled`));
      });
      opening.then(() => {
        clearTimeout(timer);
        isEstablished = true;
        resolve();
      }, session.fail);
    });
  }

  return {
    onAdapterState: transport.onAdapterState,
    scanDevices: (onDevice, onFailure) =>
      scan((advertisement) => {
        const device = identifyDevice(advertisement);
        if (device !== null) onDevice(device);
      }, onFailure),
    connect,
    disconnect,
    onReading: readings.subscribe,
    onBatteryLevel: batteryLevels.subscribe,
    onDisconnect: disconnections.subscribe,
  };
}
