import type { PairComparison } from '../analysis/comparison';
import type { Localization } from '../i18n/localization';
import { getSeries } from './series';

export type SpreadMeasure = 'standardDeviation' | 'extremeSpread';

export interface VerdictDescriptions {
  /** "A and B", for each pair whose intervals overlap. */
  overlappingPairs: string[];
  /** "A is tighter than C", for each pair whose intervals are separate. */
  separatePairs: string[];
}

/** A pair that lacks an interval is in neither list. */
export function describeVerdicts(
  { t }: Localization,
  pairs: readonly PairComparison[],
  measure: SpreadMeasure,
): VerdictDescriptions {
  const overlappingPairs: string[] = [];
  const separatePairs: string[] = [];
  for (const pair of pairs) {
    const first = getSeries(pair.firstOffset).letter;
    const second = getSeries(pair.secondOffset).letter;
    const verdict = pair[measure];
    if (verdict === 'notDistinguishable') {
      overlappingPairs.push(t('compare.pair', { first, second }));
    } else if (verdict === 'firstTighter') {
      separatePairs.push(t('compare.tighter', { tighter: first, wider: second }));
    } else if (verdict === 'secondTighter') {
      separatePairs.push(t('compare.tighter', { tighter: second, wider: first }));
    }
  }
  return { overlappingPairs, separatePairs };
}
