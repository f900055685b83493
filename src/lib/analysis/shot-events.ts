import type { ShotString } from '../model/shot-string';
import { findEnergyLimitExceedance } from './energy-limit';
import { analyseShotString } from './shot-string-analysis';
import { isStepComplete } from './step-completion';

export type ShotEvent = 'excluded' | 'overLimit' | 'dropOff' | 'stepComplete';

interface ShotEventLimits {
  energyLimitJoules: number | null;
  /** Null outside a sweep. */
  shotsPerStep: number | null;
}

/** Lists what the shots added between `previous` and `current` have caused. */
export function findShotEvents(
  previous: ShotString,
  current: ShotString,
  { energyLimitJoules, shotsPerStep }: ShotEventLimits,
): ShotEvent[] {
  const hasDropOff = (shotString: ShotString): boolean =>
    analyseShotString(shotString).plateau?.dropOffIndex != null;
  const completesStep =
    shotsPerStep !== null &&
    isStepComplete(current, shotsPerStep) &&
    !isStepComplete(previous, shotsPerStep);
  const exceedingIndexes = findEnergyLimitExceedance(current, energyLimitJoules)?.shotIndexes;

  const events: ShotEvent[] = [];
  if (current.shots.at(-1)?.excluded) events.push('excluded');
  if (exceedingIndexes?.some((index) => index > previous.shots.length)) events.push('overLimit');
  if (hasDropOff(current) && !hasDropOff(previous)) events.push('dropOff');
  if (completesStep) events.push('stepComplete');
  return events;
}
