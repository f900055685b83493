import { createSelector } from '@reduxjs/toolkit';
import { max } from 'd3-array';
import { selectAccount, selectIsBackupEnabled } from '../store/account-slice';
import { selectFinishedShotStrings } from '../store/log-selectors';
import type { RootState } from '../store/types';
import { getUploadRecords, type UploadRecords } from './string-upload';
import { getUploadStates, type SyncState } from './upload-states';

/** A change to one string that the server does not have yet. */
export type StringTask = { shotStringId: string; isRejected: boolean } & (
  { type: 'deletion' } | { type: 'upload' | 'contribution'; records: UploadRecords }
);

export type SyncTask = StringTask | { type: 'restore' };

export interface BackupSummary {
  finishedCount: number;
  syncedCount: number;
  pendingCount: number;
  failedCount: number;
  contributedCount: number;
  lastBackupAt: number | null;
}

// No input below changes when a shot is recorded, so a shot recomputes nothing in this module.

function selectBackupRecords(state: RootState): RootState['log']['backupRecords'] {
  return state.log.backupRecords;
}

const selectUploads = createSelector(
  [
    selectFinishedShotStrings,
    (state: RootState) => state.log.guns,
    (state: RootState) => state.log.sweeps,
    (state: RootState) => state.log.userProjectiles,
  ],
  (shotStrings, guns, sweeps, userProjectiles) =>
    shotStrings.map((record) => getUploadRecords({ guns, sweeps, userProjectiles }, record)),
);

const selectUploadStates = createSelector([selectUploads, selectBackupRecords], getUploadStates);

/** Only a tombstone causes a deletion. A string that is absent or unreadable has no task. */
const selectDeletionTasks = createSelector(
  [(state: RootState) => state.log.tombstones, selectBackupRecords],
  (tombstones, backupRecords) =>
    Object.values(tombstones).flatMap(({ id, recordType }): StringTask[] => {
      const status = backupRecords[id]?.deletionStatus;
      if (recordType !== 'shotString' || status === 'acknowledged') return [];
      return [{ type: 'deletion', shotStringId: id, isRejected: status === 'rejected' }];
    }),
);

const selectUploadTasks = createSelector([selectUploads, selectUploadStates], (uploads, states) =>
  uploads.flatMap((records): StringTask[] => {
    const shotStringId = records.shotString.id;
    const state = states.get(shotStringId);
    if (state !== 'pending' && state !== 'failed') return [];
    return [{ type: 'upload', shotStringId, records, isRejected: state === 'failed' }];
  }),
);

const selectContributionTasks = createSelector(
  [selectUploads, selectBackupRecords],
  (uploads, backupRecords) =>
    uploads.flatMap((records): StringTask[] => {
      const { id, updatedAt } = records.shotString;
      const contribution = backupRecords[id]?.contribution;
      if (!contribution) return [];
      const isChecked = contribution.checkedUpdatedAt === updatedAt;
      if (isChecked && !contribution.isRejected) return [];
      return [{ type: 'contribution', shotStringId: id, records, isRejected: isChecked }];
    }),
);

const selectStringTasks = createSelector(
  [selectUploadTasks, selectDeletionTasks, selectContributionTasks],
  (uploads, deletions, contributions) => [...uploads, ...deletions, ...contributions],
);

/** The worker's queue. It is derived from stored state alone, so it survives a restart. */
export const selectSyncQueue = createSelector(
  [(state: RootState) => selectAccount(state).restoreStatus, selectStringTasks],
  (restoreStatus, tasks): SyncTask[] => {
    const pendingTasks = tasks.filter(({ isRejected }) => !isRejected);
    return restoreStatus === 'pending' ? [{ type: 'restore' }, ...pendingTasks] : pendingTasks;
  },
);

function collectShotStringIds(tasks: StringTask[]): Set<string> {
  return new Set(tasks.map(({ shotStringId }) => shotStringId));
}

const selectFailedIds = createSelector([selectStringTasks], (tasks) =>
  collectShotStringIds(tasks.filter(({ isRejected }) => isRejected)),
);

export function selectSyncState(state: RootState, shotStringId: string): SyncState {
  const uploadState = selectUploadStates(state).get(shotStringId) ?? 'local';
  if (!selectIsBackupEnabled(state)) return uploadState === 'synced' ? 'synced' : 'local';
  return selectFailedIds(state).has(shotStringId) ? 'failed' : uploadState;
}

export const selectBackupSummary = createSelector(
  [selectUploadStates, selectStringTasks, selectFailedIds, selectBackupRecords],
  (states, tasks, failedIds, backupRecords): BackupSummary => {
    const records = Object.values(backupRecords);
    return {
      finishedCount: states.size,
      syncedCount: [...states.values()].filter((state) => state === 'synced').length,
      pendingCount: collectShotStringIds(tasks.filter(({ isRejected }) => !isRejected)).size,
      failedCount: failedIds.size,
      contributedCount: records.filter(({ contribution }) => contribution?.fingerprint).length,
      lastBackupAt: max(records, ({ acknowledgedAt }) => acknowledgedAt) ?? null,
    };
  },
);
