import { convertFromUnit } from '../../units/conversion';
import { findName, type GattDriver } from './driver';

const MODEL = 'FX Pocket Pro';
const VELOCITY_SERVICE_UUID = '5445883a-3cab-42e5-b625-ca4e243f5a2c';
const MAX_VELOCITY_FPS = 10_000;
/** Velocity in fps, angle, ballistic coefficient and drag model. Further fields are ignored. */
const SHOT_PATTERN = /^\s*(\d+(?:\.\d+)?),[^,]*,[^,]*,\s*\d/;

export function decodePocketProVelocityMps(bytes: Uint8Array): number | null {
  const match = SHOT_PATTERN.exec(String.fromCharCode(...bytes));
  if (match === null) return null;
  const velocityFps = Number(match[1]);
  if (velocityFps === 0 || velocityFps > MAX_VELOCITY_FPS) return null;
  return convertFromUnit(velocityFps, 'fps');
}

export const fxPocketProDriver: GattDriver = {
  kind: 'gatt',
  models: [MODEL],
  identify(advertisement) {
    const name = findName(advertisement, MODEL);
    const isMatch =
      name !== undefined || advertisement.serviceUuids.includes(VELOCITY_SERVICE_UUID);
    return isMatch ? { name: name ?? MODEL, model: MODEL, batteryPercent: null } : null;
  },
  shotCharacteristic: {
    serviceUuid: VELOCITY_SERVICE_UUID,
    characteristicUuid: '5445883a-3cab-42e5-b625-ca4e243f5a2d',
  },
  setUp: async () => decodePocketProVelocityMps,
};
