import { shallowEqual } from 'react-redux';
import type { Log } from '../model/log';
import { restoreFailed, restoreFinished } from '../store/account-slice';
import { updateBackupRecords } from '../store/backup-thunks';
import { mergeLog } from '../store/merge-log';
import { indexById } from '../store/records';
import { backupPageMerged } from '../store/sync-slice';
import type { AppThunk } from '../store/types';
import type { SessionManager } from './session-manager';
import type { TaskThunk } from './string-tasks';
import { getRevision, getUploadRecords } from './string-upload';

/** Records the server's revision of each string, so only a newer local copy is uploaded. */
function mergeBackupPage(page: Log): AppThunk {
  return (dispatch, getState, { getCurrentTimeMs }) => {
    const { addedCount, updatedCount } = dispatch(mergeLog(page)).shotStrings;
    const { shotStrings, backupRecords } = getState().log;
    const parents = {
      guns: indexById(page.guns),
      sweeps: indexById(page.sweeps),
      userProjectiles: indexById(page.userProjectiles),
    };
    const changes = page.shotStrings
      .filter(({ id }) => id in shotStrings)
      .map((shotString) => ({
        id: shotString.id,
        acknowledgedRevision: getRevision(getUploadRecords(parents, shotString)),
        acknowledgedAt: getCurrentTimeMs(),
      }))
      .filter(
        ({ id, acknowledgedRevision }) =>
          !shallowEqual(acknowledgedRevision, backupRecords[id]?.acknowledgedRevision),
      );
    dispatch(updateBackupRecords(changes));
    dispatch(backupPageMerged(addedCount + updatedCount));
  };
}

/** The next upload of such a string either stores it again or learns of its deletion by a 410. */
function unacknowledgeMissingStrings(serverIds: Set<string>): AppThunk {
  return (dispatch, getState) => {
    const changes = Object.values(getState().log.backupRecords)
      .filter(({ id, acknowledgedRevision }) => acknowledgedRevision && !serverIds.has(id))
      .map(({ id }) => ({ id, acknowledgedRevision: null }));
    dispatch(updateBackupRecords(changes));
  };
}

/** Merges every page of the backup. An interrupted restore starts again, which changes nothing. */
export function restoreBackup(session: SessionManager): TaskThunk {
  return async (dispatch) => {
    const serverIds = new Set<string>();
    let cursor: string | undefined;
    do {
      const result = await session.callApi((api) => api.getBackupPage(cursor));
      if (result.status === 'rejected' || result.status === 'gone') dispatch(restoreFailed());
      if (result.status !== 'ok') return result.status;
      dispatch(mergeBackupPage(result.data));
      result.data.shotStrings.forEach(({ id }) => serverIds.add(id));
      cursor = result.data.nextCursor ?? undefined;
    } while (cursor);

    dispatch(unacknowledgeMissingStrings(serverIds));
    dispatch(restoreFinished());
    return 'ok';
  };
}
