import { encodeAscii } from '../../../../test/fake-peripherals';
import { decodePocketProVelocityMps } from './fx-pocket-pro';

describe('decodePocketProVelocityMps', () => {
  test.each([
    ['decimals', '3200.5,1.5,0.013,1\0', 975.5124],
    ['a whole velocity and a negative angle', '900,-12.5,0.000,0\0', 274.32],
    ['an extra field', '900,0.0,0.031,4,17\0', 274.32],
  ])('converts a message with %s', (_name, text, expectedMps) => {
    expect(decodePocketProVelocityMps(encodeAscii(text))).toBeCloseTo(expectedMps, 6);
  });

  test.each([
    ['an empty message', ''],
    ['a truncated velocity', '90'],
    ['a missing field', '900,1.5,0.013'],
    ['a velocity of zero', '0.0,1.5,0.013,1\0'],
    ['a negative velocity', '-900,1.5,0.013,1\0'],
    ['a velocity above 10,000 fps', '10000.1,1.5,0.013,1\0'],
    ['a corrupt velocity', '9x0,1.5,0.013,1\0'],
  ])('rejects %s', (_name, text) => {
    expect(decodePocketProVelocityMps(encodeAscii(text))).toBeNull();
  });
});
