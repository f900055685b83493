import type { Log } from '../model/log';

function hasUniqueIds({ guns, userProjectiles, sweeps, shotStrings }: Log): boolean {
  const ids = [...guns, ...userProjectiles, ...sweeps, ...shotStrings].map(({ id }) => id);
  return new Set(ids).size === ids.length;
}

function hasValidReferences({ guns, sweeps, shotStrings }: Log): boolean {
  const gunIds = new Set(guns.map(({ id }) => id));
  const gunIdsBySweepId = new Map(sweeps.map(({ id, gunId }) => [id, gunId]));
  return (
    [...sweeps, ...shotStrings].every(({ gunId }) => gunIds.has(gunId)) &&
    shotStrings.every(
      ({ gunId, sweepStep }) => !sweepStep || gunIdsBySweepId.get(sweepStep.sweepId) === gunId,
    )
  );
}

function hasConsecutiveShotIndexes({ shotStrings }: Log): boolean {
  return shotStrings.every(({ shots }) => shots.every(({ index }, offset) => index === offset + 1));
}

/** Checks the invariants that the schema of a single record cannot express. */
export function isLogConsistent(log: Log): boolean {
  return hasUniqueIds(log) && hasValidReferences(log) && hasConsecutiveShotIndexes(log);
}
