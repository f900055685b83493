import type { Plateau, ShotSample } from './plateau';

export type ShotRole = 'regular' | 'droppedOff' | 'excluded';

/** The drop-off shot and every included shot after it were fired off the regulator. */
export function getShotRole(shot: ShotSample, plateau: Plateau | null): ShotRole {
  if (shot.excluded) return 'excluded';
  const dropOffIndex = plateau?.dropOffIndex ?? Infinity;
  return shot.index >= dropOffIndex ? 'droppedOff' : 'regular';
}
