import { readStorage } from '../storage/read-storage';
import { commitLogChange } from './commit-log-change';
import { purgeDeletedRecords } from './deletion-thunks';
import { logChanged } from './log-reducer';
import { selectVisibleShotStrings } from './log-selectors';
import { resolveConflicts, sortByLastEdit } from './resolve-conflicts';
import { loadFailed, loadStarted, loadSucceeded, selectLoadStatus } from './storage-slice';
import type { AppThunk } from './types';

/** Loads the log and the stored slices. Dispatch it at launch, and again to retry a failed load. */
export function loadStorage(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keyValueStorage, slicePersistence }) => {
    const loadStatus = selectLoadStatus(getState());
    if (loadStatus === 'loading' || loadStatus === 'loaded') return;

    dispatch(loadStarted());
    const result = await readStorage(keyValueStorage);
    if (result.status !== 'read') {
      dispatch(loadFailed(result.status));
      return;
    }
    await slicePersistence.rehydrate(result.slices);
    dispatch(logChanged({ saved: result.records }));
    dispatch(loadSucceeded({ unreadableRecordCount: result.unreadableRecordCount }));

    // Complete the changes that the previous run did not finish writing.
    dispatch(purgeDeletedRecords());
    const shotStrings = sortByLastEdit(selectVisibleShotStrings(getState()));
    dispatch(commitLogChange(resolveConflicts(shotStrings)));
  };
}

/**
 * Resolves to true when every change is stored, or to false when a write fails. After a failure it
 * retries immediately.
 */
export function flushWrites(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { slicePersistence, writeQueue }) => {
    const [, isStored] = await Promise.all([slicePersistence.flush(), writeQueue.flush()]);
    return isStored;
  };
}
