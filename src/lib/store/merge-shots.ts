import { MAX_SHOTS_PER_STRING } from '../model/limits';
import type { Shot } from '../model/shot-string';

function isSameShot(first: Shot, second: Shot): boolean {
  if (first.source !== second.source) return false;
  // A manual shot's velocity can be corrected, so it does not identify the shot.
  if (first.source === 'manual') return true;
  const hasTimestamps = first.timestampMs !== undefined && second.timestampMs !== undefined;
  if (hasTimestamps && first.timestampMs !== second.timestampMs) return false;
  return first.velocityMps === second.velocityMps;
}

/** Returns the elements of `otherShots` after its longest prefix that is a subsequence of `shots`. */
function findMissingShots(shots: Shot[], otherShots: Shot[]): Shot[] {
  let matchCount = 0;
  for (const shot of shots) {
    const otherShot = otherShots[matchCount];
    if (otherShot && isSameShot(shot, otherShot)) matchCount += 1;
  }
  return otherShots.slice(matchCount);
}

/** No edit removes a shot, so a shot that only `olderShots` has was recorded on another phone. */
export function appendMissingShots(newerShots: Shot[], olderShots: Shot[]): Shot[] {
  const missingShots = findMissingShots(newerShots, olderShots).map((shot, offset) => ({
    ...shot,
    index: newerShots.length + offset + 1,
  }));
  if (missingShots.length === 0) return newerShots;
  return [...newerShots, ...missingShots].slice(0, MAX_SHOTS_PER_STRING);
}

/** A backup omits the device id, sequence number and timestamp of a shot. */
export function copyDeviceFields(incomingShots: Shot[], localShots: Shot[]): Shot[] {
  return incomingShots.map((shot, offset) => {
    const localShot = localShots[offset];
    return localShot && isSameShot(shot, localShot) ? { ...localShot, ...shot } : shot;
  });
}
