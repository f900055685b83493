import { analyseShotString } from '../analysis/shot-string-analysis';
import type { Shot, ShotString } from '../model/shot-string';
import { joinDetails } from './descriptions';
import type { Localization } from './localization';

/** "Shot 14 · 261.2 m/s · Excluded". */
export function describeShot({ t, formatters }: Localization, shot: Shot): string {
  return joinDetails([
    t('shots.number', { index: shot.index }),
    formatters.formatQuantity('velocity', shot.velocityMps),
    shot.excluded && t('shots.excluded'),
  ]);
}

/** The text alternative of a string's chart. */
export function summariseShotString(
  { t, formatters }: Localization,
  shotString: ShotString,
): string {
  const { statistics, plateau } = analyseShotString(shotString);
  return joinDetails([
    t('shots.chartSummary'),
    t('shots.count', { count: statistics.shotCount }),
    `${t('statistics.average')} ${formatters.formatQuantity('velocity', statistics.meanMps)}`,
    plateau
      ? t('plateau.range', { first: plateau.firstIndex, last: plateau.lastIndex })
      : t('plateau.none'),
    plateau?.dropOffIndex != null && t('plateau.dropOffMarker', { index: plateau.dropOffIndex }),
  ]);
}
