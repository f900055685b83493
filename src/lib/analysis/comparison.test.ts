import { buildShots, buildShotString } from '../../../test/builders';
import type { ShotString } from '../model/shot-string';
import { compareShotStrings } from './comparison';
import type { AnalysisScope } from './shot-string-analysis';

function buildAlternatingString(spreadMps: number, tailMps: number[] = []) {
  const velocitiesMps = Array.from({ length: 20 }, (_, offset) => 280 + (offset % 2) * spreadMps);
  return buildShotString({
    id: `spread-${spreadMps}`,
    shots: buildShots([...velocitiesMps, ...tailMps]),
  });
}

function getVerdicts(first: ShotString, second: ShotString, scope: AnalysisScope = 'whole') {
  const [pair] = compareShotStrings([first, second], scope).pairs;
  return [pair?.standardDeviation, pair?.extremeSpread];
}

describe('compareShotStrings', () => {
  test('reports overlapping intervals as not distinguishable', () => {
    expect(getVerdicts(buildAlternatingString(2), buildAlternatingString(2.2))).toEqual([
      'notDistinguishable',
      'notDistinguishable',
    ]);
  });

  test.each([
    [1, 6, 'firstTighter'],
    [6, 1, 'secondTighter'],
  ])('judges spreads of %d and %d m/s as %s', (firstMps, secondMps, expected) => {
    expect(
      getVerdicts(buildAlternatingString(firstMps), buildAlternatingString(secondMps)),
    ).toEqual([expected, expected]);
  });

  test('judges SD and ES separately', () => {
    const oneFlyer = buildAlternatingString(0, [284]);
    expect(getVerdicts(oneFlyer, buildAlternatingString(4))).toEqual([
      'firstTighter',
      'notDistinguishable',
    ]);
  });

  test('gives no verdict for a string with two shots', () => {
    const twoShots = buildShotString({ shots: buildShots([280, 281]) });
    expect(getVerdicts(twoShots, buildAlternatingString(2))).toEqual([
      'tooFewShots',
      'tooFewShots',
    ]);
  });

  test('leaves the drop-off out in the plateau scope', () => {
    const fullFill = buildAlternatingString(2, [270, 260, 250]);
    expect(getVerdicts(fullFill, buildAlternatingString(2.2), 'plateau')).toEqual([
      'notDistinguishable',
      'notDistinguishable',
    ]);
  });

  test('gives the figures of the scope for each string', () => {
    const { entries } = compareShotStrings([buildAlternatingString(2, [270, 260])], 'plateau');
    expect(entries).toMatchObject([
      { statistics: { shotCount: 20, meanMps: 281 }, usableShotCount: 20 },
    ]);
  });

  test('lists every pair of four strings once', () => {
    const { pairs } = compareShotStrings(
      [1, 2, 3, 4].map((spreadMps) => buildAlternatingString(spreadMps)),
      'whole',
    );
    expect(pairs.map((pair) => `${pair.firstOffset}-${pair.secondOffset}`)).toEqual([
      '0-1',
      '0-2',
      '0-3',
      '1-2',
      '1-3',
      '2-3',
    ]);
  });
});
