import type { ShotString } from '../model/shot-string';
import { getShotStringStatistics } from './shot-string-analysis';

/** Only included shots count towards `shotsPerStep`. */
export function isStepComplete(step: ShotString, shotsPerStep: number): boolean {
  return getShotStringStatistics(step).shotCount >= shotsPerStep;
}
