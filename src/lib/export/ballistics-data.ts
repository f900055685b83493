import { getShotStringStatistics, type AnalysisScope } from '../analysis/shot-string-analysis';
import { getShotStringIntervals } from '../analysis/shot-string-intervals';
import type { Interval } from '../analysis/statistics';
import type { BallisticCoefficient, Projectile } from '../model/projectile';
import type { ShotString } from '../model/shot-string';

/** The names of these fields are part of the exported file's format. */
export interface BallisticsData {
  scope: AnalysisScope;
  shotCount: number;
  muzzleVelocityMps: number;
  standardDeviationMps: number | null;
  standardDeviationInterval95: Interval | null;
  extremeSpreadMps: number | null;
  extremeSpreadInterval95: Interval | null;
  projectile: Pick<Projectile, 'maker' | 'name' | 'kind' | 'calibreMm' | 'weightGr'> & {
    ballisticCoefficientLbPerIn2: number | null;
    dragModel: BallisticCoefficient['dragModel'] | null;
  };
}

/** Returns null when `scope` has no included shot, as for the plateau of a string without one. */
export function getBallisticsData(
  shotString: ShotString,
  scope: AnalysisScope,
): BallisticsData | null {
  const statistics = getShotStringStatistics(shotString, scope);
  if (statistics.meanMps === null) return null;
  const intervals = getShotStringIntervals(shotString, scope);
  const { maker, name, kind, calibreMm, weightGr, ballisticCoefficient } = shotString.projectile;
  return {
    scope,
    shotCount: statistics.shotCount,
    muzzleVelocityMps: statistics.meanMps,
    standardDeviationMps: statistics.standardDeviationMps,
    standardDeviationInterval95: intervals.standardDeviation,
    extremeSpreadMps: statistics.extremeSpreadMps,
    extremeSpreadInterval95: intervals.extremeSpread,
    projectile: {
      maker,
      name,
      kind,
      calibreMm,
      weightGr,
      ballisticCoefficientLbPerIn2: ballisticCoefficient?.value ?? null,
      dragModel: ballisticCoefficient?.dragModel ?? null,
    },
  };
}
