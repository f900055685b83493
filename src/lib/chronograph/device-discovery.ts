import type { Unsubscribe } from '../dependencies';
import type { Chronograph, DiscoveredDevice, ScanFailure } from './chronograph';

const REFRESH_INTERVAL_MS = 1000;
/** A device leaves the list after this many refreshes without an advertisement. */
const MAX_SILENT_REFRESH_COUNT = 10;

export interface DeviceDiscovery {
  isScanning(): boolean;
  /** Returns the same array until its content changes. */
  getDevices(): readonly DiscoveredDevice[];
  startScan(): void;
  stopScan(): void;
  clearDevices(): void;
}

interface DeviceDiscoveryOptions {
  chronograph: Pick<Chronograph, 'scanDevices'>;
  onDevicesChange(): void;
  onFailure(failure: ScanFailure): void;
}

/** Lists a new device at once, and applies every other change once per refresh interval. */
export function createDeviceDiscovery({
  chronograph,
  onDevicesChange,
  onFailure,
}: DeviceDiscoveryOptions): DeviceDiscovery {
  const entriesById = new Map<string, { device: DiscoveredDevice; silentRefreshCount: number }>();
  let devices: readonly DiscoveredDevice[] = [];
  let refreshTimer: ReturnType<typeof setInterval> | undefined;
  let unsubscribeScan: Unsubscribe | undefined;

  function publishDevices(): void {
    const latestDevices = [...entriesById.values()].map((entry) => entry.device);
    const isUnchanged =
      latestDevices.length === devices.length &&
      latestDevices.every((device, index) => areDevicesEqual(device, devices[index]));
    if (!isUnchanged) {
      devices = latestDevices;
      onDevicesChange();
    }
  }

  function recordDevice(device: DiscoveredDevice): void {
    const isNew = !entriesById.has(device.id);
    entriesById.set(device.id, { device, silentRefreshCount: 0 });
    if (isNew) {
      publishDevices();
    }
  }

  function refreshDevices(): void {
    for (const [id, entry] of entriesById) {
      entry.silentRefreshCount += 1;
      if (entry.silentRefreshCount > MAX_SILENT_REFRESH_COUNT) {
        entriesById.delete(id);
      }
    }
    publishDevices();
  }

  return {
    isScanning: () => refreshTimer !== undefined,
    getDevices: () => devices,
    startScan() {
      if (refreshTimer === undefined) {
        refreshTimer = setInterval(refreshDevices, REFRESH_INTERVAL_MS);
        unsubscribeScan = chronograph.scanDevices(recordDevice, onFailure);
      }
    },
    stopScan() {
      clearInterval(refreshTimer);
      unsubscribeScan?.();
      refreshTimer = undefined;
      unsubscribeScan = undefined;
    },
    clearDevices() {
      entriesById.clear();
      publishDevices();
    },
  };
}

function areDevicesEqual(first: DiscoveredDevice, second: DiscoveredDevice | undefined): boolean {
  return (
    first.id === second?.id &&
    first.name === second.name &&
    first.rssiDbm === second.rssiDbm &&
    first.batteryPercent === second.batteryPercent
  );
}
