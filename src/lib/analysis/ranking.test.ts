import {
  buildGun,
  buildShots,
  buildShotString,
  buildSweep,
  buildSweepSteps,
} from '../../../test/builders';
import type { ShotString } from '../model/shot-string';
import { findBestShotString, rankShotStrings, rankSweeps } from './ranking';
import { analyseSweep } from './sweep-analysis';

function buildTenShotString(spreadMps: number, overrides: Partial<ShotString> = {}) {
  const velocitiesMps = Array.from({ length: 10 }, (_, offset) => 280 + (offset % 2) * spreadMps);
  return buildShotString({ shots: buildShots(velocitiesMps), ...overrides });
}

describe('rankShotStrings', () => {
  test('orders marked, then lowest SD with ten shots, then newest', () => {
    const marked = buildShotString({ isBest: true, createdAt: 1 });
    const tight = buildTenShotString(1, { createdAt: 2 });
    const wide = buildTenShotString(4, { createdAt: 3 });
    const olderShort = buildShotString({ createdAt: 4 });
    const newerShort = buildShotString({ createdAt: 5 });
    expect(rankShotStrings([olderShort, wide, newerShort, marked, tight])).toEqual([
      marked,
      tight,
      wide,
      newerShort,
      olderShort,
    ]);
  });

  test('puts the newer of two strings with an equal SD first', () => {
    const older = buildTenShotString(1, { createdAt: 1 });
    const newer = buildTenShotString(1, { createdAt: 2 });
    expect(rankShotStrings([older, newer])).toEqual([newer, older]);
  });

  test('ranks the superseded of two marked strings as unmarked', () => {
    const superseded = buildShotString({ isBest: true, updatedAt: 1 });
    const marked = buildShotString({ isBest: true, updatedAt: 2 });
    const tight = buildTenShotString(1);
    expect(rankShotStrings([superseded, tight, marked])).toEqual([marked, tight, superseded]);
  });
});

describe('findBestShotString', () => {
  test('prefers a marked string to a tighter one', () => {
    const marked = buildShotString({ isBest: true });
    expect(findBestShotString([buildTenShotString(1), marked])).toBe(marked);
  });

  test('prefers the most recently updated of several marked strings', () => {
    const latest = buildShotString({ isBest: true, createdAt: 1, updatedAt: 9 });
    const earlier = buildShotString({ isBest: true, createdAt: 2, updatedAt: 3 });
    expect(findBestShotString([earlier, latest])).toBe(latest);
  });

  test('falls back to the lowest SD', () => {
    const tight = buildTenShotString(1);
    expect(findBestShotString([buildTenShotString(4), tight])).toBe(tight);
  });

  test('does not count an excluded shot towards the ten', () => {
    const shots = buildShots(Array(10).fill(280), [1]);
    expect(findBestShotString([buildShotString({ shots })])).toBeNull();
  });

  test('ignores a string that is still recording', () => {
    expect(
      findBestShotString([buildTenShotString(1, { status: 'recording', isBest: true })]),
    ).toBeNull();
  });
});

describe('rankSweeps', () => {
  function buildAnalysis(createdAt: number, meansMps: number[]) {
    const sweep = buildSweep({ createdAt });
    return analyseSweep(sweep, buildSweepSteps(sweep, meansMps), buildGun());
  }

  test('orders sweeps with a knee first, then newest', () => {
    const withKnee = buildAnalysis(1, [250, 265, 275, 278, 279]);
    const older = buildAnalysis(2, [250, 262, 274, 286]);
    const newer = buildAnalysis(3, [250]);
    expect(rankSweeps([older, withKnee, newer])).toEqual([withKnee, newer, older]);
  });
});
