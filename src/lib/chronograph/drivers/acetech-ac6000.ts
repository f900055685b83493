import { createDataView, findName, type GattDriver, type SetUpContext } from './driver';

const MODEL = 'Acetech AC6000 BT';
const NAME_PREFIX = 'AC6000';
const COMMAND_CHARACTERISTIC = {
  serviceUuid: '53c47fe1-6c22-4ea6-99c7-7b6325ec75b9',
  characteristicUuid: '9c6aa1ee-b4b9-44a1-ba45-1558c9109b4c',
};

/** A frame is: header, total length, command, payload, checksum. */
const FRAME_HEADER = 0xaa;
const ACKNOWLEDGEMENT_FRAME = { command: 0x41, length: 5 };
const KEY_FRAME = { command: 0x4b, length: 6 };
const SHOT_FRAME = { command: 0x52, length: 10 };
const VELOCITY_OFFSET = 5;
const VELOCITY_COUNTS_PER_MPS = 100;
/** The key has this offset both in the manufacturer data and in a key frame. */
const KEY_OFFSET = 3;

/** The library does not signal when notifications become enabled. */
const SUBSCRIPTION_DELAY_MS = 500;
const COMMAND_INTERVAL_MS = 300;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 2000;
/** The device may wait for a button press before it returns its key. */
const KEY_RESPONSE_TIMEOUT_MS = 10_000;

/** Two per-device bytes that enter every checksum except that of a key frame. */
type ChecksumKey = readonly [number, number];
const ZERO_KEY: ChecksumKey = [0, 0];

function calculateChecksum(bytes: Iterable<number>, key: ChecksumKey): number {
  return [...bytes, ...key].reduce((sum, byte) => sum + byte) % 256;
}

function isFrame(bytes: Uint8Array, type: typeof SHOT_FRAME, key: ChecksumKey): boolean {
  return (
    bytes.length === type.length &&
    bytes[0] === FRAME_HEADER &&
    bytes[1] === type.length &&
    bytes[2] === type.command &&
    bytes[type.length - 1] === calculateChecksum(bytes.subarray(0, -1), key)
  );
}

function readKey(bytes: Uint8Array): ChecksumKey | null {
  const [first, second] = bytes.subarray(KEY_OFFSET);
  return first === undefined || second === undefined ? null : [first, second];
}

function encodeKeyFrame(key: ChecksumKey): Uint8Array {
  const bytes = [FRAME_HEADER, KEY_FRAME.length, KEY_FRAME.command, ...key];
  return Uint8Array.of(...bytes, calculateChecksum(bytes, ZERO_KEY));
}

export function decodeAc6000VelocityMps(bytes: Uint8Array, key: ChecksumKey): number | null {
  if (!isFrame(bytes, SHOT_FRAME, key)) return null;
  const velocityCounts = createDataView(bytes).getUint16(VELOCITY_OFFSET, true);
  return velocityCounts === 0 ? null : velocityCounts / VELOCITY_COUNTS_PER_MPS;
}

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Resolves to whether the device acknowledged the key. */
async function sendKey({ sendRequest }: SetUpContext, key: ChecksumKey): Promise<boolean> {
  const acknowledgement = await sendRequest({
    characteristic: COMMAND_CHARACTERISTIC,
    bytes: encodeKeyFrame(key),
    isResponse: (bytes) => isFrame(bytes, ACKNOWLEDGEMENT_FRAME, key),
    timeoutMs: ACKNOWLEDGEMENT_TIMEOUT_MS,
  });
  return acknowledgement !== null;
}

async function requestKey({ sendRequest }: SetUpContext): Promise<ChecksumKey> {
  const response = await sendRequest({
    characteristic: COMMAND_CHARACTERISTIC,
    bytes: encodeKeyFrame(ZERO_KEY),
    isResponse: (bytes) => isFrame(bytes, KEY_FRAME, ZERO_KEY),
    timeoutMs: KEY_RESPONSE_TIMEOUT_MS,
  });
  const key = response && readKey(response);
  if (key === null) throw new Error(`${MODEL} sent no key in ${KEY_RESPONSE_TIMEOUT_MS} ms`);
  return key;
}

async function performHandshake(context: SetUpContext): Promise<ChecksumKey> {
  await waitForDelay(SUBSCRIPTION_DELAY_MS);
  const advertisedKey = readKey(context.manufacturerData);
  if (advertisedKey !== null && (await sendKey(context, advertisedKey))) return advertisedKey;

  // A key that the device itself returned is correct, whether or not it is acknowledged.
  const key = await requestKey(context);
  await waitForDelay(COMMAND_INTERVAL_MS);
  await sendKey(context, key);
  return key;
}

export const acetechAc6000Driver: GattDriver = {
  kind: 'gatt',
  models: [MODEL],
  identify(advertisement) {
    const name = findName(advertisement, NAME_PREFIX);
    return name === undefined ? null : { name, model: MODEL, batteryPercent: null };
  },
  shotCharacteristic: {
    serviceUuid: '5cde0c3d-7b1d-4352-94bb-02269c9f42b5',
    characteristicUuid: '3337e46e-f79e-4ff5-9a49-77c36d170c62',
  },
  needsManufacturerData: true,
  async setUp(context) {
    const key = await performHandshake(context);
    return (bytes) => decodeAc6000VelocityMps(bytes, key);
  },
};
