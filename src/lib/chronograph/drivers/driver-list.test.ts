import fc from 'fast-check';
import { buildPocketV2Broadcast, encodeAscii, parseHex } from '../../../../test/fake-peripherals';
import type { Advertisement } from '../bluetooth-transport';
import { decodeAc6000VelocityMps } from './acetech-ac6000';
import { getDriver, identifyDevice } from './driver-list';
import { decodePocketProVelocityMps } from './fx-pocket-pro';
import { fxPocketV2Driver } from './fx-pocket-v2';
import { decodeTrueBallisticVelocityMps } from './fx-true-ballistic';

function buildAdvertisement(overrides: Partial<Advertisement>): Advertisement {
  return {
    deviceId: 'device',
    names: [],
    serviceUuids: [],
    manufacturerData: new Uint8Array(),
    rssiDbm: -60,
    ...overrides,
  };
}

describe('identifyDevice', () => {
  test.each<[string, string, Partial<Advertisement>]>([
    ['FX Pocket V2', 'signature', { manufacturerData: buildPocketV2Broadcast(5, 892) }],
    [
      'FX Pocket D1',
      'signature',
      { manufacturerData: parseHex('59 00 30 0E 01 00 0C 00 57 65 FD CD 55 00 05 03 7C') },
    ],
    ['FX Pocket Pro', 'name', { names: ['FX Pocket Pro-3A1F'] }],
    ['FX Pocket Pro', 'service', { serviceUuids: ['5445883a-3cab-42e5-b625-ca4e243f5a2c'] }],
    ['FX True Ballistic', 'second name', { names: ['nRF52', 'vXfS3c6k01'] }],
    ['Acetech AC6000 BT', 'name', { names: ['AC6000 BT-1731'] }],
  ])('identifies an %s by its %s', (model, _field, overrides) => {
    expect(identifyDevice(buildAdvertisement(overrides))?.model).toBe(model);
  });

  test('ignores another product', () => {
    const overrides = { names: ['Headphones'], manufacturerData: parseHex('59 00 01 02') };

    expect(identifyDevice(buildAdvertisement(overrides))).toBeNull();
  });
});

describe('getDriver', () => {
  test('names an unsupported model in its error', () => {
    expect(() => getDriver('FX Radar')).toThrow('received "FX Radar"');
  });
});

function decodePocketV2VelocityMps(bytes: Uint8Array) {
  const decode = fxPocketV2Driver.createDecoder();
  decode(buildPocketV2Broadcast(0, 0));
  return decode(bytes)?.newShot?.velocityMps ?? null;
}

describe.each([
  ['FX Pocket V2', decodePocketV2VelocityMps, buildPocketV2Broadcast(5, 892)],
  ['FX Pocket Pro', decodePocketProVelocityMps, encodeAscii('900.5,1.5,0.013,1\0')],
  ['FX True Ballistic', decodeTrueBallisticVelocityMps, parseHex('0B 00 C8 00 3E 00 00 00 05')],
  [
    'Acetech AC6000 BT',
    (bytes: Uint8Array) => decodeAc6000VelocityMps(bytes, [0xdf, 0x02]),
    parseHex('AA 0A 52 00 00 49 2D 00 00 5D'),
  ],
])('%s decoder', (_model, decodeVelocityMps, validPacket) => {
  test('returns null or a positive finite velocity for arbitrary bytes', () => {
    // A valid prefix of any length takes the input past the header checks.
    const packets = fc
      .tuple(fc.nat(validPacket.length), fc.uint8Array({ maxLength: 24, size: 'max' }))
      .map(([prefixLength, suffix]) =>
        Uint8Array.of(...validPacket.subarray(0, prefixLength), ...suffix),
      );

    fc.assert(
      fc.property(packets, (packet) => {
        const velocityMps = decodeVelocityMps(packet);
        return velocityMps === null || (Number.isFinite(velocityMps) && velocityMps > 0);
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});
