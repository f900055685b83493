import { selectIsSignedIn } from '../store/account-slice';
import { selectLoadStatus } from '../store/storage-slice';
import { backoffChanged, selectSyncActivity } from '../store/sync-slice';
import type { AppStore } from '../store/types';
import { restoreBackup } from './restore-backup';
import type { SessionManager } from './session-manager';
import {
  type TaskStatus,
  type TaskThunk,
  updateContribution,
  uploadDeletion,
  uploadString,
} from './string-tasks';
import { selectSyncQueue, type SyncTask } from './sync-selectors';

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60_000;

export interface SyncWorker {
  /** Ends the current wait, and starts the next one at its initial length. */
  resetBackoff(): void;
  dispose(): void;
}

function createTaskThunk(session: SessionManager, task: SyncTask): TaskThunk {
  switch (task.type) {
    case 'restore':
      return restoreBackup(session);
    case 'upload':
      return uploadString(session, task.records);
    case 'deletion':
      return uploadDeletion(session, task.shotStringId);
    case 'contribution':
      return updateContribution(session, task.records.shotString);
  }
}

/** Runs the tasks of `selectSyncQueue` one at a time, while signed in and connected. */
export function startSyncWorker(store: AppStore, session: SessionManager): SyncWorker {
  let status: 'idle' | 'running' | 'backingOff' | 'disposed' = 'idle';
  let hasCheckedToken = false;
  let failureCount = 0;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;

  function startNextTask(): void {
    const state = store.getState();
    if (status !== 'idle' || selectLoadStatus(state) !== 'loaded') return;
    if (!selectIsSignedIn(state)) return;
    if (!hasCheckedToken) {
      hasCheckedToken = true;
      void session.checkToken();
    }
    if (!selectSyncActivity(state).isConnected) return;

    // Each failure advances the index, so a task that always gets a 5xx blocks no other.
    const queue = selectSyncQueue(state);
    const task = queue.length > 0 && queue[failureCount % queue.length];
    if (task) void runTask(task);
  }

  async function runTask(task: SyncTask): Promise<void> {
    status = 'running';
    let taskStatus: TaskStatus = 'unavailable';
    try {
      taskStatus = await store.dispatch(createTaskThunk(session, task));
    } finally {
      finishTask(taskStatus);
    }
  }

  function finishTask(taskStatus: TaskStatus): void {
    if (status === 'disposed') return;
    if (taskStatus === 'unavailable') {
      const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
      failureCount += 1;
      status = 'backingOff';
      backoffTimer = setTimeout(endBackoff, backoffMs);
      store.dispatch(backoffChanged(true));
    } else {
      failureCount = 0;
      status = 'idle';
      startNextTask();
    }
  }

  function endBackoff(): void {
    clearTimeout(backoffTimer);
    status = 'idle';
    // The subscription below starts the next task.
    store.dispatch(backoffChanged(false));
  }

  const unsubscribe = store.subscribe(startNextTask);

  return {
    resetBackoff() {
      failureCount = 0;
      if (status === 'backingOff') endBackoff();
    },
    dispose() {
      status = 'disposed';
      clearTimeout(backoffTimer);
      unsubscribe();
    },
  };
}
