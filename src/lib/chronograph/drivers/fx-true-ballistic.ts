import { createDataView, findName, type GattDriver } from './driver';

const MODEL = 'FX True Ballistic';
const NAME_PREFIX = 'vXfS3c6k';
const DATA_SERVICE_UUID = '00001623-88ec-688c-644b-3fa706c0bb76';
const SHOT_FRAME_LENGTHS_BY_TYPE = new Map([
  [0x0a, 20],
  [0x0b, 9],
  [0x0c, 19],
]);
const SPEED_OF_LIGHT_MPS = 299_792_458;
const CARRIER_FREQUENCY_HZ = 24_080_000_000;

/** A shot frame starts with its type and the Doppler shift in Hz, as a big-endian uint24. */
export function decodeTrueBallisticVelocityMps(bytes: Uint8Array): number | null {
  const frameLength = SHOT_FRAME_LENGTHS_BY_TYPE.get(bytes[0] ?? 0);
  if (frameLength === undefined || bytes.length < frameLength) return null;
  const dopplerShiftHz = createDataView(bytes).getUint32(0) & 0xffffff;
  const isIdleFrame = dopplerShiftHz === 0;
  return isIdleFrame ? null : (dopplerShiftHz * SPEED_OF_LIGHT_MPS) / (2 * CARRIER_FREQUENCY_HZ);
}

export const fxTrueBallisticDriver: GattDriver = {
  kind: 'gatt',
  models: [MODEL],
  // The advertised name means nothing to a user, so the model replaces it.
  identify: (advertisement) =>
    findName(advertisement, NAME_PREFIX) === undefined
      ? null
      : { name: MODEL, model: MODEL, batteryPercent: null },
  shotCharacteristic: {
    serviceUuid: DATA_SERVICE_UUID,
    characteristicUuid: '00001624-88ec-688c-644b-3fa706c0bb76',
  },
  batteryCharacteristic: {
    serviceUuid: DATA_SERVICE_UUID,
    characteristicUuid: '00001627-88ec-688c-644b-3fa706c0bb76',
  },
  setUp: async () => decodeTrueBallisticVelocityMps,
};
