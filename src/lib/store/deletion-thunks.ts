import type { LogRecord } from '../model/record';
import type { Tombstone } from '../model/tombstone';
import { commitLogChange } from './commit-log-change';
import { applyLogChange, type LogChange, type LogState } from './log-reducer';
import {
  isShotStringVisible,
  selectRecordingStep,
  selectSweepSteps,
  selectVisibleShotStrings,
} from './log-selectors';
import { editRecord, getRecord, sortNewestFirst } from './records';
import { resolveConflicts } from './resolve-conflicts';
import type { AppThunk } from './types';

export const UNDO_TIMEOUT_MS = 5000;

/** Identifies what `undoDeletion` restores. */
export interface Deletion {
  recordType: 'sweep' | 'shotString';
  id: string;
}

/** Purges the deleted records that `isDue` accepts, with the records that belong to them. */
export function purgeDeletedRecords(isDue: (record: LogRecord) => boolean = () => true): AppThunk {
  return (dispatch, getState) => {
    const { log } = getState();
    function getDeletedAt(record: LogRecord | undefined): number | null {
      return record && isDue(record) ? record.deletedAt : null;
    }
    const tombstones: Tombstone[] = [];
    function purgeCollection<Type extends LogRecord>(
      recordType: Tombstone['recordType'],
      collection: Record<string, Type>,
      getParentDeletedAt: (record: Type) => number | null,
    ): string[] {
      return Object.values(collection).flatMap((record) => {
        const deletedAt = getDeletedAt(record) ?? getParentDeletedAt(record);
        if (deletedAt === null) return [];
        tombstones.push({ id: record.id, recordType, deletedAt });
        return [record.id];
      });
    }
    const removedIds = {
      guns: purgeCollection('gun', log.guns, () => null),
      sweeps: purgeCollection('sweep', log.sweeps, ({ gunId }) => getDeletedAt(log.guns[gunId])),
      shotStrings: purgeCollection(
        'shotString',
        log.shotStrings,
        ({ gunId, sweepStep }) =>
          getDeletedAt(log.guns[gunId]) ??
          (sweepStep && getDeletedAt(log.sweeps[sweepStep.sweepId])),
      ),
    };
    dispatch(commitLogChange({ saved: { tombstones }, removedIds }));
  };
}

function markDeleted<Type extends LogRecord>(record: Type, nowMs: number): Type {
  return editRecord<LogRecord>(record, { deletedAt: record.deletedAt ?? nowMs }, nowMs) as Type;
}

/** After an Undo, a later deletion has its own `deletedAt` and its own timer. */
function schedulePurge({ id, deletedAt }: LogRecord): AppThunk {
  return (dispatch) => {
    const isDue = (record: LogRecord): boolean =>
      record.id === id && record.deletedAt === deletedAt;
    setTimeout(() => dispatch(purgeDeletedRecords(isDue)), UNDO_TIMEOUT_MS);
  };
}

/**
 * Deletes a gun with its strings and sweeps, without Undo. The gun's `deletedAt` is stored first,
 * so the next launch completes an interrupted cascade.
 */
export function deleteGun(gunId: string): AppThunk {
  return (dispatch, getState, { getCurrentTimeMs }) => {
    const gun = markDeleted(getRecord(getState().log.guns, gunId), getCurrentTimeMs());
    dispatch(commitLogChange({ saved: { guns: [gun] } }));
    dispatch(purgeDeletedRecords(({ id }) => id === gunId));
  };
}

/** Hides a sweep and its steps, and purges them after `UNDO_TIMEOUT_MS`. */
export function deleteSweep(sweepId: string): AppThunk<Deletion> {
  return (dispatch, getState, { getCurrentTimeMs }) => {
    const sweep = markDeleted(getRecord(getState().log.sweeps, sweepId), getCurrentTimeMs());
    dispatch(commitLogChange({ saved: { sweeps: [sweep] } }));
    dispatch(schedulePurge(sweep));
    return { recordType: 'sweep', id: sweepId };
  };
}

/** Deletes a sweep and its steps without Undo. */
export function purgeSweep(sweepId: string): AppThunk {
  return (dispatch, getState, { getCurrentTimeMs }) => {
    const sweep = markDeleted(getRecord(getState().log.sweeps, sweepId), getCurrentTimeMs());
    dispatch(commitLogChange({ saved: { sweeps: [sweep] } }));
    dispatch(purgeDeletedRecords(({ id }) => id === sweepId));
  };
}

/**
 * Hides a string or a step, and purges it after `UNDO_TIMEOUT_MS`. Deleting the current step
 * reopens the step that was fired last; deleting the only step deletes the sweep.
 */
export function deleteShotString(shotStringId: string): AppThunk<Deletion> {
  return (dispatch, getState, { getCurrentTimeMs }) => {
    const state = getState();
    const nowMs = getCurrentTimeMs();
    const shotString = getRecord(state.log.shotStrings, shotStringId);
    const deleted = markDeleted(shotString, nowMs);
    const shotStrings = [deleted];

    if (shotString.sweepStep) {
      const { sweepId } = shotString.sweepStep;
      const otherSteps = selectSweepSteps(state, sweepId).filter(({ id }) => id !== shotStringId);
      const lastStep = sortNewestFirst(otherSteps)[0];
      if (!lastStep) return dispatch(deleteSweep(sweepId));
      if (selectRecordingStep(state, sweepId) === shotString) {
        shotStrings.push(editRecord(lastStep, { status: 'recording' }, nowMs));
      }
    }
    dispatch(commitLogChange({ saved: { shotStrings } }));
    dispatch(schedulePurge(deleted));
    return { recordType: 'shotString', id: shotStringId };
  };
}

function getRestoration(log: LogState, deletion: Deletion, nowMs: number): LogChange | undefined {
  const changes = { deletedAt: null };
  if (deletion.recordType === 'sweep') {
    const sweep = log.sweeps[deletion.id];
    return sweep && { saved: { sweeps: [editRecord(sweep, changes, nowMs)] } };
  }
  const shotString = log.shotStrings[deletion.id];
  return shotString && { saved: { shotStrings: [editRecord(shotString, changes, nowMs)] } };
}

/**
 * Returns false if the record is already purged. A restored current step records again, unless
 * its sweep has ended and another recording has started.
 */
export function undoDeletion(deletion: Deletion): AppThunk<boolean> {
  return (dispatch, getState, { getCurrentTimeMs }) => {
    const state = getState();
    const restoration = getRestoration(state.log, deletion, getCurrentTimeMs());
    if (!restoration) return false;

    const log = applyLogChange(state.log, restoration);
    const visible = selectVisibleShotStrings(state);
    const visibleIds = new Set(visible.map(({ id }) => id));
    const restored = Object.values(log.shotStrings).filter(
      (shotString) => !visibleIds.has(shotString.id) && isShotStringVisible(log, shotString),
    );
    const resumesSweep = restored.some(
      ({ status, sweepStep }) =>
        status === 'recording' && sweepStep && selectRecordingStep(state, sweepStep.sweepId),
    );
    const { saved, removedIds } = resolveConflicts(
      resumesSweep ? [...restored, ...visible] : [...visible, ...restored],
    );
    // A restored step stays hidden, and is in neither list, while its sweep is deleted.
    const hidden = (restoration.saved?.shotStrings ?? []).filter(
      (step) => !restored.includes(step),
    );
    const shotStrings = [...hidden, ...saved.shotStrings];
    dispatch(commitLogChange({ saved: { ...restoration.saved, shotStrings }, removedIds }));
    return true;
  };
}
