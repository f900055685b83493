import { buildPocketV2Broadcast, parseHex } from '../../../../test/fake-peripherals';
import { fxPocketV2Driver } from './fx-pocket-v2';

function decodeSequenceNumbers(shotCounters: number[]) {
  const decode = fxPocketV2Driver.createDecoder();
  return shotCounters.flatMap(
    (shotCounter) =>
      decode(buildPocketV2Broadcast(shotCounter, 892))?.newShot?.sequenceNumber ?? [],
  );
}

describe('fxPocketV2Driver', () => {
  test('decodes the battery level, counter and velocity', () => {
    const decode = fxPocketV2Driver.createDecoder();
    decode(buildPocketV2Broadcast(4, 880));

    expect(decode(parseHex('59 00 30 0E 01 00 0C 00 57 65 FD CE 55 00 05 03 7C'))).toEqual({
      batteryPercent: 85,
      newShot: { sequenceNumber: 5, velocityMps: expect.closeTo(271.8816, 6) },
    });
  });

  test.each([
    ['ignores the shot in the first advertisement', [5], []],
    ['reports a repeated advertisement once', [5, 6, 6, 6], [6]],
    ['keeps a gap in the counter', [5, 6, 9], [6, 9]],
    ['counts a wraparound as a shot', [65534, 65535, 0], [65535, 65536]],
    ['does not count a restart as a shot', [5, 0], []],
    ['gives a shot after a restart a new sequence number', [0, 1, 0, 1], [1, 2]],
  ])('%s', (_name, shotCounters, expected) => {
    expect(decodeSequenceNumbers(shotCounters)).toEqual(expected);
  });

  test('reports no shot when the velocity is zero', () => {
    const decode = fxPocketV2Driver.createDecoder();
    decode(buildPocketV2Broadcast(5, 892));

    expect(decode(buildPocketV2Broadcast(6, 0))?.newShot).toBeNull();
  });

  test.each([
    ['a truncated packet', '59 00 30 0E 01 00 0C 00 57 65 FD CE 55 00 05 03'],
    ['another company', '4C 00 30 0E 01 00 0C 00 57 65 FD CE 55 00 05 03 7C'],
    ['another device type', '59 00 31 0E 01 00 0C 00 57 65 FD CE 55 00 05 03 7C'],
    ['an unknown model', '59 00 30 0E 01 00 0C 00 57 65 FD 00 55 00 05 03 7C'],
  ])('rejects %s', (_name, packet) => {
    expect(fxPocketV2Driver.createDecoder()(parseHex(packet))).toBeNull();
  });
});
