import type { BackupRecord, ContributionState } from '../model/backup-record';
import { accountDeleted, selectAccount, sharingChanged, signedIn } from './account-slice';
import { commitLogChange } from './commit-log-change';
import type { AppThunk } from './types';

export type BackupRecordChange = Pick<BackupRecord, 'id'> & Partial<BackupRecord>;

const EMPTY_RECORD: Omit<BackupRecord, 'id'> = {
  acknowledgedRevision: null,
  acknowledgedAt: null,
  rejectedRevision: null,
  deletionStatus: null,
  contribution: null,
};

export const UNSENT_CONTRIBUTION: ContributionState = {
  checkedUpdatedAt: null,
  fingerprint: null,
  isRejected: false,
  isCancelled: false,
};

/** Creates each record that does not exist yet. */
export function updateBackupRecords(changes: BackupRecordChange[]): AppThunk {
  return (dispatch, getState) => {
    const stored = getState().log.backupRecords;
    const backupRecords = changes.map((change) => ({
      ...(stored[change.id] ?? EMPTY_RECORD),
      ...change,
    }));
    dispatch(commitLogChange({ saved: { backupRecords } }));
  };
}

function clearBackupRecords(): AppThunk {
  return (dispatch, getState) => {
    const backupRecords = Object.keys(getState().log.backupRecords);
    dispatch(commitLogChange({ removedIds: { backupRecords } }));
  };
}

/** The backup records of another user say nothing about this user's backup. */
export function activateAccount(userId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectAccount(getState()).userId !== userId) dispatch(clearBackupRecords());
    dispatch(signedIn(userId));
  };
}

export function clearAccount(): AppThunk {
  return (dispatch) => {
    // The account changes first: while it is signed in, cleared records would start an upload.
    dispatch(accountDeleted());
    dispatch(clearBackupRecords());
  };
}

/** The server may hold an unconfirmed contribution, so that one is queued for withdrawal. */
function cancelUnsentContributions(): AppThunk {
  return (dispatch, getState) => {
    const { backupRecords, shotStrings } = getState().log;
    const changes = Object.values(backupRecords).flatMap(({ id, contribution }) => {
      if (!contribution || contribution.fingerprint !== null) return [];
      const isConfirmedAbsent =
        contribution.checkedUpdatedAt === shotStrings[id]?.updatedAt && !contribution.isRejected;
      const cancelled = { ...UNSENT_CONTRIBUTION, isCancelled: true };
      return [{ id, contribution: isConfirmedAbsent ? null : cancelled }];
    });
    dispatch(updateBackupRecords(changes));
  };
}

/** Disabling also cancels the unsent contributions, so enabling again does not send them. */
export function setSharingEnabled(isEnabled: boolean): AppThunk {
  return (dispatch) => {
    if (!isEnabled) dispatch(cancelUnsentContributions());
    dispatch(sharingChanged(isEnabled));
  };
}

/** Returns every rejected upload, deletion and contribution to the queue. */
export function clearRejections(): AppThunk {
  return (dispatch, getState) => {
    const changes = Object.values(getState().log.backupRecords).flatMap(
      ({ id, rejectedRevision, deletionStatus, contribution }): BackupRecordChange[] => {
        if (deletionStatus === 'rejected') return [{ id, deletionStatus: null }];
        if (contribution?.isRejected) {
          const unchecked = { ...contribution, checkedUpdatedAt: null, isRejected: false };
          return [{ id, rejectedRevision: null, contribution: unchecked }];
        }
        return rejectedRevision ? [{ id, rejectedRevision: null }] : [];
      },
    );
    dispatch(updateBackupRecords(changes));
  };
}
