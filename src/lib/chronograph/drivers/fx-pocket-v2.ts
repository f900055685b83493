import { convertFromUnit } from '../../units/conversion';
import { createDataView, decodeBatteryPercent, type AdvertisementDriver } from './driver';

const NORDIC_COMPANY_ID = 0x0059;
const DEVICE_TYPE = 0x30;
const MIN_LENGTH = 17;
const OFFSETS = { companyId: 0, deviceType: 2, model: 8, battery: 12, counter: 13, velocity: 15 };
const MODELS_BY_SIGNATURE = new Map([
  [0x5765fdce, 'FX Pocket V2'],
  [0x5765fdcd, 'FX Pocket D1'],
]);

const COUNTER_MODULUS = 0x10000;
const MIN_COUNTER_BEFORE_WRAP = 65_000;
const MAX_COUNTER_AFTER_WRAP = 999;

interface Broadcast {
  model: string;
  batteryPercent: number | null;
  shotCounter: number;
  velocityFps: number;
}

function decodeBroadcast(bytes: Uint8Array): Broadcast | null {
  if (bytes.length < MIN_LENGTH) return null;
  const view = createDataView(bytes);
  if (view.getUint16(OFFSETS.companyId, true) !== NORDIC_COMPANY_ID) return null;
  if (view.getUint8(OFFSETS.deviceType) !== DEVICE_TYPE) return null;
  const model = MODELS_BY_SIGNATURE.get(view.getUint32(OFFSETS.model));
  if (model === undefined) return null;
  return {
    model,
    batteryPercent: decodeBatteryPercent(view.getUint8(OFFSETS.battery)),
    shotCounter: view.getUint16(OFFSETS.counter),
    velocityFps: view.getUint16(OFFSETS.velocity),
  };
}

/** A decrease other than a wraparound is a restart of the device, not a shot. */
function countNewShots(previousCounter: number, counter: number): number {
  const hasWrapped =
    previousCounter >= MIN_COUNTER_BEFORE_WRAP && counter <= MAX_COUNTER_AFTER_WRAP;
  return Math.max(0, counter + (hasWrapped ? COUNTER_MODULUS : 0) - previousCounter);
}

/** FX Pocket V2 and D1 repeat their latest shot in every advertisement. */
export const fxPocketV2Driver: AdvertisementDriver = {
  kind: 'advertisement',
  models: [...MODELS_BY_SIGNATURE.values()],
  identify({ manufacturerData }) {
    const broadcast = decodeBroadcast(manufacturerData);
    if (broadcast === null) return null;
    const { model, batteryPercent } = broadcast;
    return { name: model, model, batteryPercent };
  },
  createDecoder() {
    let previous: { shotCounter: number; sequenceNumber: number } | null = null;
    return (manufacturerData) => {
      const broadcast = decodeBroadcast(manufacturerData);
      if (broadcast === null) return null;
      const { shotCounter, velocityFps, batteryPercent } = broadcast;
      // The first advertisement holds a shot from before the session.
      previous ??= { shotCounter, sequenceNumber: shotCounter };
      const newShotCount = countNewShots(previous.shotCounter, shotCounter);
      // The sequence number follows the counter, but keeps rising across a wraparound or restart.
      const sequenceNumber = previous.sequenceNumber + newShotCount;
      previous = { shotCounter, sequenceNumber };
      const hasNewShot = newShotCount > 0 && velocityFps > 0;
      const velocityMps = convertFromUnit(velocityFps, 'fps');
      return { batteryPercent, newShot: hasNewShot ? { sequenceNumber, velocityMps } : null };
    };
  },
};
