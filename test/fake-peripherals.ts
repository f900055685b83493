import type { ChronographDevice } from '../src/lib/chronograph/chronograph';

/** A device for `createFakeBleManager`. It is also a valid argument of `connect`. */
export interface FakePeripheral extends ChronographDevice {
  localName: string | null;
  manufacturerData: Uint8Array | null;
  /** `serviceUuid/characteristicUuid` */
  shotCharacteristic?: string;
  readableValues?: Record<string, Uint8Array>;
  respondToWrite?(bytes: Uint8Array): Uint8Array | undefined;
}

export function parseHex(text: string): Uint8Array {
  return new Uint8Array(Buffer.from(text.replaceAll(' ', ''), 'hex'));
}

export function formatHex(bytes: Uint8Array): string {
  return Buffer.from(bytes)
    .toString('hex')
    .toUpperCase()
    .replace(/..(?!$)/g, '$& ');
}

export function encodeAscii(text: string): Uint8Array {
  return new Uint8Array(Buffer.from(text, 'ascii'));
}

/** Doppler shifts and displayed velocities captured in alessandroCharbonnier/ballisticSolver. */
export const TRUE_BALLISTIC_CAPTURES = [
  { dopplerShiftHz: 51200, displayedMps: 318.7 },
  { dopplerShiftHz: 51651, displayedMps: 321.5 },
  { dopplerShiftHz: 51536, displayedMps: 320.8 },
  { dopplerShiftHz: 52290, displayedMps: 325.5 },
  { dopplerShiftHz: 50974, displayedMps: 317.3 },
  { dopplerShiftHz: 51418, displayedMps: 320.1 },
  { dopplerShiftHz: 52338, displayedMps: 325.8 },
];

/** Frames captured in yhakamay/muzzlemeter, from a unit with key C4 94. */
export const AC6000_MKIII_CAPTURES = [
  { frame: 'AA 0A 52 00 00 45 01 00 00 A4', velocityMps: 3.25 },
  { frame: 'AA 0A 52 00 00 16 01 00 00 75', velocityMps: 2.78 },
  { frame: 'AA 0A 52 00 00 77 01 00 00 D6', velocityMps: 3.75 },
];

/** Frames captured in t1ckrate/ac6000-ble, from a unit with key DF 02. */
export const AC6000_CAPTURES = [
  { frame: 'AA 0A 52 00 00 CB 00 00 00 B2', velocityMps: 2.03 },
  { frame: 'AA 0A 52 00 00 E1 25 00 00 ED', velocityMps: 96.97 },
  { frame: 'AA 0A 52 00 00 49 2D 00 00 5D', velocityMps: 115.93 },
];

/** The captures hold no complete frame, so the ballistic coefficient is synthetic. */
export function buildTrueBallisticFrame(dopplerShiftHz: number): Uint8Array {
  return parseHex(`0B ${dopplerShiftHz.toString(16).padStart(6, '0')} 3E 00 00 00 05`);
}

/** A synthetic FX Pocket V2 advertisement with a battery level of 85%. */
export function buildPocketV2Broadcast(shotCounter: number, velocityFps: number): Uint8Array {
  const fields = [shotCounter, velocityFps].map((value) => value.toString(16).padStart(4, '0'));
  return parseHex(`59 00 30 0E 01 00 0C 00 57 65 FD CE 55 ${fields.join(' ')}`);
}

export function buildPocketV2(id = 'pocket-v2'): FakePeripheral {
  return {
    id,
    name: 'FX Pocket V2',
    model: 'FX Pocket V2',
    localName: null,
    manufacturerData: buildPocketV2Broadcast(5, 892),
  };
}

export function buildPocketPro(): FakePeripheral {
  return {
    id: 'pocket-pro',
    name: 'FX Pocket Pro-3A1F',
    model: 'FX Pocket Pro',
    localName: 'FX Pocket Pro-3A1F',
    manufacturerData: null,
    shotCharacteristic: '5445883a-3cab-42e5-b625-ca4e243f5a2c/5445883a-3cab-42e5-b625-ca4e243f5a2d',
  };
}

export function buildTrueBallistic(): FakePeripheral {
  return {
    id: 'true-ballistic',
    name: 'FX True Ballistic',
    model: 'FX True Ballistic',
    localName: 'vXfS3c6k',
    manufacturerData: null,
    shotCharacteristic: '00001623-88ec-688c-644b-3fa706c0bb76/00001624-88ec-688c-644b-3fa706c0bb76',
    readableValues: { '00001627-88ec-688c-644b-3fa706c0bb76': parseHex('32') },
  };
}

/** Advertises key C4 94 and acknowledges it. */
export function buildAc6000Mkiii(): FakePeripheral {
  return {
    id: 'ac6000-mkiii',
    name: 'AC6000BT-009809',
    model: 'Acetech AC6000 BT',
    localName: 'AC6000BT-009809\0\0',
    manufacturerData: parseHex('00 05 08 C4 94 52 04'),
    shotCharacteristic: '5cde0c3d-7b1d-4352-94bb-02269c9f42b5/3337e46e-f79e-4ff5-9a49-77c36d170c62',
    respondToWrite: (bytes) =>
      formatHex(bytes) === 'AA 06 4B C4 94 53' ? parseHex('AA 05 41 4B 93') : undefined,
  };
}

/** Advertises no key, and returns key DF 02 on request. */
export function buildAc6000(): FakePeripheral {
  return {
    ...buildAc6000Mkiii(),
    id: 'ac6000',
    name: 'AC6000-BT5580',
    localName: 'AC6000-BT5580',
    manufacturerData: null,
    respondToWrite: (bytes) =>
      formatHex(bytes) === 'AA 06 4B 00 00 FB' ? parseHex('AA 06 4B DF 02 DC') : undefined,
  };
}
