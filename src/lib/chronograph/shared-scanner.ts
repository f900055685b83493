import type { Unsubscribe } from '../dependencies';
import type { Advertisement, BluetoothTransport } from './bluetooth-transport';
import type { ScanFailure } from './chronograph';
import { createEmitter } from './emitter';

/** Android allows 5 scan starts in 30 s. The window has a margin for the delay of native calls. */
const MAX_STARTS_PER_WINDOW = 5;
const START_WINDOW_MS = 31_000;
/** Android throttles a scan that runs for too long. */
const RESTART_INTERVAL_MS = 4 * 60_000;

export type Scan = BluetoothTransport['startScan'];

/** Serves any number of subscribers from one native scan, and defers starts beyond the limit. */
export function createSharedScanner(
  transport: BluetoothTransport,
  getCurrentTimeMs: () => number,
): Scan {
  const advertisements = createEmitter<[Advertisement]>();
  const failures = createEmitter<[ScanFailure]>();
  let recentStartTimesMs: number[] = [];
  let startTimer: ReturnType<typeof setTimeout> | undefined;
  let stopNativeScan: Unsubscribe | undefined;

  function stopScan(): void {
    clearTimeout(startTimer);
    stopNativeScan?.();
    stopNativeScan = undefined;
  }

  function startScan(): void {
    stopScan();
    const nowMs = getCurrentTimeMs();
    // A start time in the future means that the system clock was set back.
    recentStartTimesMs = recentStartTimesMs.filter(
      (timeMs) => timeMs <= nowMs && nowMs - timeMs < START_WINDOW_MS,
    );
    if (recentStartTimesMs.length >= MAX_STARTS_PER_WINDOW) {
      startTimer = setTimeout(startScan, Math.min(...recentStartTimesMs) + START_WINDOW_MS - nowMs);
      return;
    }
    recentStartTimesMs.push(nowMs);
    startTimer = setTimeout(startScan, RESTART_INTERVAL_MS);
    stopNativeScan = transport.startScan(advertisements.emit, failures.emit);
  }

  return (onAdvertisement, onFailure) => {
    const isFirstSubscriber = !advertisements.hasListeners();
    const unsubscribeAdvertisements = advertisements.subscribe(onAdvertisement);
    const unsubscribeFailures = failures.subscribe((failure) => {
      unsubscribe();
      onFailure(failure);
    });

    function unsubscribe(): void {
      unsubscribeAdvertisements();
      unsubscribeFailures();
      if (!advertisements.hasListeners()) stopScan();
    }

    if (isFirstSubscriber) startScan();
    return unsubscribe;
  };
}
