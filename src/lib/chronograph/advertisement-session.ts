import type { Unsubscribe } from '../dependencies';
import type { Advertisement } from './bluetooth-transport';
import { ScanError } from './chronograph';
import type { DeviceSession } from './device-session';
import type { AdvertisementDriver } from './drivers/driver';
import type { Scan } from './shared-scanner';

const FIRST_ADVERTISEMENT_TIMEOUT_MS = 10_000;
const NEXT_ADVERTISEMENT_TIMEOUT_MS = 3000;

/** Reports the advertisements of the session's device, and fails the session when they cease. */
export function watchAdvertisements(
  session: DeviceSession,
  scan: Scan,
  listener: (advertisement: Advertisement) => void,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      session.fail(new Error(`No advertisement from ${session.deviceId} in ${timeoutMs} ms`));
    }, timeoutMs);
  }

  function stopWatching(): void {
    clearTimeout(timer);
    stopScan();
  }

  restartTimeout(FIRST_ADVERTISEMENT_TIMEOUT_MS);
  const stopScan = scan(
    (advertisement) => {
      if (advertisement.deviceId !== session.deviceId) return;
      restartTimeout(NEXT_ADVERTISEMENT_TIMEOUT_MS);
      listener(advertisement);
    },
    (failure) => session.fail(new ScanError(failure)),
  );
  session.signal.addEventListener('abort', stopWatching);
  return stopWatching;
}

/** Resolves at the first valid advertisement. Such a device accepts no connection. */
export function openAdvertisementSession(
  session: DeviceSession,
  driver: AdvertisementDriver,
  scan: Scan,
): Promise<void> {
  const decodeAdvertisement = driver.createDecoder();
  return new Promise((resolve) => {
    watchAdvertisements(session, scan, ({ manufacturerData }) => {
      const status = decodeAdvertisement(manufacturerData);
      if (status === null) return;
      resolve();
      if (status.batteryPercent !== null) session.reportBatteryLevel(status.batteryPercent);
      if (status.newShot !== null) session.reportShot(status.newShot);
    });
  });
}
