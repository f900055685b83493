import type { Advertisement } from '../bluetooth-transport';
import type { DiscoveredDevice } from '../chronograph';
import { acetechAc6000Driver } from './acetech-ac6000';
import type { Driver } from './driver';
import { fxPocketProDriver } from './fx-pocket-pro';
import { fxPocketV2Driver } from './fx-pocket-v2';
import { fxTrueBallisticDriver } from './fx-true-ballistic';

const DRIVERS: readonly Driver[] = [
  fxPocketV2Driver,
  fxPocketProDriver,
  fxTrueBallisticDriver,
  acetechAc6000Driver,
];

export const SUPPORTED_MODELS: readonly string[] = DRIVERS.flatMap((driver) => driver.models);

export function identifyDevice(advertisement: Advertisement): DiscoveredDevice | null {
  for (const driver of DRIVERS) {
    const identity = driver.identify(advertisement);
    if (identity !== null) {
      return { id: advertisement.deviceId, rssiDbm: advertisement.rssiDbm, ...identity };
    }
  }
  return null;
}

export function getDriver(model: string): Driver {
  const driver = DRIVERS.find((candidate) => candidate.models.includes(model));
  if (!driver) {
    throw new Error(`model must be one of ${SUPPORTED_MODELS.join(', ')}; received "${model}"`);
  }
  return driver;
}
