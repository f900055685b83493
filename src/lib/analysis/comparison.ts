import type { ShotString } from '../model/shot-string';
import { calculateEnergyJoules } from './energy';
import {
  analyseShotString,
  type AnalysisScope,
  getShotStringStatistics,
} from './shot-string-analysis';
import { getShotStringIntervals, type SpreadIntervals } from './shot-string-intervals';
import type { Interval, Statistics } from './statistics';

/** One string's figures within the compared scope. */
export interface ComparisonEntry {
  shotString: ShotString;
  statistics: Statistics;
  intervals: SpreadIntervals;
  meanEnergyJoules: number | null;
  /** Null without a plateau. */
  usableShotCount: number | null;
}

export type Verdict = 'tooFewShots' | 'notDistinguishable' | 'firstTighter' | 'secondTighter';

export interface PairComparison {
  /** Offsets into the compared strings; `firstOffset` is the smaller. */
  firstOffset: number;
  secondOffset: number;
  standardDeviation: Verdict;
  extremeSpread: Verdict;
}

export interface Comparison {
  entries: ComparisonEntry[];
  pairs: PairComparison[];
}

/** Judges each pair of strings, for SD and for ES separately. */
export function compareShotStrings(
  shotStrings: readonly ShotString[],
  scope: AnalysisScope,
): Comparison {
  const entries = shotStrings.map((shotString) => buildEntry(shotString, scope));
  const pairs = entries.flatMap(({ intervals: first }, firstOffset) =>
    entries.slice(firstOffset + 1).map(({ intervals: second }, distance) => ({
      firstOffset,
      secondOffset: firstOffset + 1 + distance,
      standardDeviation: compareIntervals(first.standardDeviation, second.standardDeviation),
      extremeSpread: compareIntervals(first.extremeSpread, second.extremeSpread),
    })),
  );
  return { entries, pairs };
}

function buildEntry(shotString: ShotString, scope: AnalysisScope): ComparisonEntry {
  const statistics = getShotStringStatistics(shotString, scope);
  const { meanMps } = statistics;
  return {
    shotString,
    statistics,
    intervals: getShotStringIntervals(shotString, scope),
    meanEnergyJoules:
      meanMps === null ? null : calculateEnergyJoules(meanMps, shotString.projectile.weightGr),
    usableShotCount: analyseShotString(shotString).plateau?.usableShotCount ?? null,
  };
}

/** Intervals that only touch count as overlapping. */
function compareIntervals(first: Interval | null, second: Interval | null): Verdict {
  if (!first || !second) return 'tooFewShots';
  if (first.upperMps < second.lowerMps) return 'firstTighter';
  if (second.upperMps < first.lowerMps) return 'secondTighter';
  return 'notDistinguishable';
}
