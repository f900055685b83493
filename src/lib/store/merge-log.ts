import type { Log } from '../model/log';
import type { LogRecord } from '../model/record';
import type { ShotString } from '../model/shot-string';
import { commitLogChange } from './commit-log-change';
import { applyLogChange, type LogState } from './log-reducer';
import { isShotStringVisible, selectRecordingShotString } from './log-selectors';
import { appendMissingShots, copyDeviceFields } from './merge-shots';
import { editRecord, indexById } from './records';
import { resolveConflicts, sortByLastEdit } from './resolve-conflicts';
import type { AppThunk } from './types';

export interface MergeCounts {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Records that are deleted, or whose gun or sweep is. */
  skippedCount: number;
}

export type MergeResult = Record<keyof Log, MergeCounts>;

function getNewerRecord<Type extends LogRecord>(incoming: Type, local: Type): Type {
  return incoming.updatedAt > local.updatedAt ? incoming : local;
}

function mergeCollection<Type extends LogRecord>(
  local: Record<string, Type>,
  incoming: Record<string, Type>,
  isAccepted: (record: Type) => boolean,
  mergeRecord: (incoming: Type, local: Type) => Type = getNewerRecord,
): { winners: Type[]; counts: MergeCounts } {
  const records = Object.values(incoming);
  const accepted = records.filter(isAccepted);
  const winners = accepted
    .map((record) => {
      const localRecord = local[record.id];
      return localRecord ? mergeRecord(record, localRecord) : record;
    })
    .filter((record) => record !== local[record.id]);
  const addedCount = winners.filter(({ id }) => !local[id]).length;
  const counts = {
    addedCount,
    updatedCount: winners.length - addedCount,
    unchangedCount: accepted.length - winners.length,
    skippedCount: records.length - accepted.length,
  };
  return { winners, counts };
}

/** Returns the newer copy with the shots of both, and with the local status and device fields. */
function mergeShotString(incoming: ShotString, local: ShotString): ShotString {
  const [newer, older] =
    incoming.updatedAt > local.updatedAt
      ? [{ ...incoming, shots: copyDeviceFields(incoming.shots, local.shots) }, local]
      : [local, incoming];
  const changes = { shots: appendMissingShots(newer.shots, older.shots), status: local.status };
  return editRecord(newer, changes, newer.updatedAt);
}

function mergeCollections(local: LogState, log: Log): { winners: Log; result: MergeResult } {
  const incoming = {
    guns: indexById(log.guns),
    userProjectiles: indexById(log.userProjectiles),
    sweeps: indexById(log.sweeps),
    shotStrings: indexById(log.shotStrings),
  };
  // A local parent takes precedence, so one that awaits its purge accepts no new string.
  const parents = {
    guns: { ...incoming.guns, ...local.guns },
    sweeps: { ...incoming.sweeps, ...local.sweeps },
  };
  const isPurged = (id: string): boolean =>
    id in local.tombstones && !local.guns[id] && !local.sweeps[id];

  const shotStrings = mergeCollection(
    local.shotStrings,
    incoming.shotStrings,
    (shotString) =>
      shotString.shots.length > 0 &&
      !isPurged(shotString.id) &&
      !local.shotStrings[shotString.id]?.deletedAt &&
      isShotStringVisible(parents, shotString),
    mergeShotString,
  );
  const requiredIds = new Set(
    shotStrings.winners.flatMap(({ gunId, sweepStep }) => [gunId, sweepStep?.sweepId]),
  );
  const isKept = (id: string): boolean => !isPurged(id) || requiredIds.has(id);
  const guns = mergeCollection(
    local.guns,
    incoming.guns,
    (gun) => !gun.deletedAt && isKept(gun.id),
  );
  const sweeps = mergeCollection(
    local.sweeps,
    incoming.sweeps,
    ({ id, gunId, deletedAt }) =>
      !deletedAt && !local.sweeps[id]?.deletedAt && isKept(id) && isKept(gunId),
  );
  const projectiles = mergeCollection(local.userProjectiles, incoming.userProjectiles, () => true);

  return {
    winners: {
      guns: guns.winners,
      userProjectiles: projectiles.winners,
      sweeps: sweeps.winners,
      shotStrings: shotStrings.winners,
    },
    result: {
      guns: guns.counts,
      userProjectiles: projectiles.counts,
      sweeps: sweeps.counts,
      shotStrings: shotStrings.counts,
    },
  };
}

/**
 * Merges a log file or a restore by id; the newer `updatedAt` wins. A deleted string never returns,
 * and a deleted gun or sweep returns only with a string that needs it. Follow with `flushWrites`.
 */
export function mergeLog(log: Log): AppThunk<MergeResult> {
  return (dispatch, getState) => {
    const local = getState().log;
    const { winners, result } = mergeCollections(local, log);

    const merged = applyLogChange(local, { saved: winners });
    const recordingId = selectRecordingShotString(getState())?.id;
    const visible = sortByLastEdit(
      Object.values(merged.shotStrings).filter((record) => isShotStringVisible(merged, record)),
    );
    const { saved, removedIds } = resolveConflicts([
      ...visible.filter(({ id }) => id === recordingId),
      ...visible.filter(({ id }) => id !== recordingId),
    ]);
    const tombstones = [...winners.guns, ...winners.sweeps]
      .map(({ id }) => id)
      .filter((id) => id in local.tombstones);

    dispatch(
      commitLogChange({
        saved: { ...winners, ...saved },
        removedIds: { ...removedIds, tombstones },
      }),
    );
    return result;
  };
}
