import { selectAccount } from '../store/account-slice';
import { selectSyncActivity } from '../store/sync-slice';
import type { RootState } from '../store/types';
import { selectBackupSummary } from './sync-selectors';

export type BackupStatus = 'offline' | 'serverUnavailable' | 'restoring' | 'uploading' | 'idle';

/** What the worker is doing, or why it waits. */
export function selectBackupStatus(state: RootState): BackupStatus {
  const { isConnected, isBackingOff } = selectSyncActivity(state);
  const isRestoring = selectAccount(state).restoreStatus === 'pending';
  if (!isConnected) return 'offline';
  if (!isRestoring && selectBackupSummary(state).pendingCount === 0) return 'idle';
  if (isBackingOff) return 'serverUnavailable';
  return isRestoring ? 'restoring' : 'uploading';
}
