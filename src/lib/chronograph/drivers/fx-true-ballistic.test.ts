import { parseHex } from '../../../../test/fake-peripherals';
import { decodeTrueBallisticVelocityMps } from './fx-true-ballistic';

describe('decodeTrueBallisticVelocityMps', () => {
  test.each([
    ['a frame with a ballistic coefficient', '0B 00 C8 00 3E 00 00 00 05', 318.72],
    ['a frame without one', `0C 00 C8 00 ${'00'.repeat(15)}`, 318.72],
    ['a type 0A frame', `0A 00 C8 00 ${'00'.repeat(16)}`, 318.72],
    ['a Doppler shift that needs three bytes', '0B 02 34 C7 3E 00 00 00 05', 900.02],
  ])('decodes %s', (_name, frame, expectedMps) => {
    expect(decodeTrueBallisticVelocityMps(parseHex(frame))).toBeCloseTo(expectedMps, 2);
  });

  test.each([
    ['an empty frame', ''],
    ['an idle frame', '0B 00 00 00 00 00 00 00 00'],
    ['a truncated frame', '0B 00 C8 00 3E 00 00 00'],
    ['an unknown frame type', '0D 00 C8 00 3E 00 00 00 05'],
  ])('rejects %s', (_name, frame) => {
    expect(decodeTrueBallisticVelocityMps(parseHex(frame))).toBeNull();
  });
});
