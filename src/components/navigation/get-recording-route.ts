import type { ShotString } from '../../lib/model/shot-string';

/** The screen that shows a string while it is recording. */
export function getRecordingRoute(shotString: ShotString): 'LiveString' | 'LiveSweep' {
  return shotString.sweepStep ? 'LiveSweep' : 'LiveString';
}
