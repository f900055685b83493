import type { BackupRecord, ContributionState } from '../model/backup-record';
import type { ShotString } from '../model/shot-string';
import { UNSENT_CONTRIBUTION, updateBackupRecords } from '../store/backup-thunks';
import type { AppThunk, RootState } from '../store/types';
import { buildContribution, getFingerprint, selectIsSharing } from './contribution';
import type { SessionManager, SessionResult } from './session-manager';
import { buildStringUpload, getRevision, type UploadRecords } from './string-upload';

export type TaskStatus = SessionResult['status'];
export type TaskThunk = AppThunk<Promise<TaskStatus>>;

const DELETED_ON_SERVER: Partial<BackupRecord> = {
  deletionStatus: 'acknowledged',
  acknowledgedRevision: null,
  rejectedRevision: null,
  contribution: null,
};

/** Stores the change that `changesByStatus` lists for `status`, if there is one. */
function recordResponse(
  id: string,
  status: TaskStatus,
  changesByStatus: Partial<Record<TaskStatus, Partial<BackupRecord>>>,
): AppThunk<TaskStatus> {
  return (dispatch) => {
    const changes = status === 'gone' ? DELETED_ON_SERVER : changesByStatus[status];
    if (changes) dispatch(updateBackupRecords([{ id, ...changes }]));
    return status;
  };
}

/** Acknowledges the revision that was sent, so a string edited meanwhile stays pending. */
export function uploadString(session: SessionManager, records: UploadRecords): TaskThunk {
  return async (dispatch, _getState, { getCurrentTimeMs }) => {
    const revision = getRevision(records);
    const { status } = await session.callApi((api) => api.saveString(buildStringUpload(records)));
    const acknowledgedAt = getCurrentTimeMs();
    return dispatch(
      recordResponse(records.shotString.id, status, {
        ok: { acknowledgedRevision: revision, acknowledgedAt, rejectedRevision: null },
        rejected: { rejectedRevision: revision },
      }),
    );
  };
}

export function uploadDeletion(session: SessionManager, shotStringId: string): TaskThunk {
  return async (dispatch) => {
    const { status } = await session.callApi((api) => api.deleteString(shotStringId));
    return dispatch(
      recordResponse(shotStringId, status, {
        ok: DELETED_ON_SERVER,
        rejected: { deletionStatus: 'rejected' },
      }),
    );
  };
}

function selectContributionState(state: RootState, shotStringId: string): ContributionState {
  return state.log.backupRecords[shotStringId]?.contribution ?? UNSENT_CONTRIBUTION;
}

/** Sends, replaces or withdraws a contribution. While sharing is disabled it only withdraws. */
export function updateContribution(session: SessionManager, shotString: ShotString): TaskThunk {
  return async (dispatch, getState) => {
    const { id, updatedAt } = shotString;
    const previous = selectContributionState(getState(), id);
    const contribution = previous.isCancelled ? null : buildContribution(shotString);

    let fingerprint = contribution && getFingerprint(contribution);
    let status: TaskStatus = 'ok';
    if (contribution && selectIsSharing(getState())) {
      ({ status } = await session.callApi((api) => api.saveContribution(contribution)));
    } else if (!contribution || fingerprint !== previous.fingerprint) {
      // Also if `previous.fingerprint` is null: an earlier response may have been lost.
      fingerprint = null;
      ({ status } = await session.callApi((api) => api.withdrawContribution(id)));
    }

    // A cancellation during the request stays in the queue.
    if (selectContributionState(getState(), id).isCancelled !== previous.isCancelled) return status;
    const checked = { ...previous, checkedUpdatedAt: updatedAt };
    const isEligible =
      fingerprint !== null || (selectIsSharing(getState()) && !previous.isCancelled);
    return dispatch(
      recordResponse(id, status, {
        ok: { contribution: isEligible ? { ...checked, fingerprint, isRejected: false } : null },
        rejected: { contribution: { ...checked, isRejected: true } },
      }),
    );
  };
}
