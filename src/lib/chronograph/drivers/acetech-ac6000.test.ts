import { parseHex } from '../../../../test/fake-peripherals';
import { decodeAc6000VelocityMps } from './acetech-ac6000';

const KEY = [0xdf, 0x02] as const;

describe('decodeAc6000VelocityMps', () => {
  test('decodes a shot frame', () => {
    expect(decodeAc6000VelocityMps(parseHex('AA 0A 52 00 00 49 2D 00 00 5D'), KEY)).toBe(115.93);
  });

  test.each([
    ['a truncated frame', 'AA 0A 52 00 00 49 2D 00 00'],
    ['a corrupt velocity', 'AA 0A 52 00 00 49 2E 00 00 5D'],
    ['a checksum made with another key', 'AA 0A 52 00 00 45 01 00 00 A4'],
    ['another command', 'AA 0A 5A 00 00 49 2D 00 00 65'],
    ['a velocity of zero', 'AA 0A 52 00 00 00 00 00 00 E7'],
    ['the power-off byte', '00'],
  ])('rejects %s', (_name, frame) => {
    expect(decodeAc6000VelocityMps(parseHex(frame), KEY)).toBeNull();
  });
});
