import { type CommunityFigure, createApiClient } from '../api/api-client';
import type { AppLifecycle, CloudDependencies } from '../dependencies';
import { restoreRequested, signedOut } from '../store/account-slice';
import { clearRejections, clearAccount } from '../store/backup-thunks';
import { connectivityChanged, signInStatusChanged } from '../store/sync-slice';
import type { AppStore } from '../store/types';
import { watchFinishedRecordings } from './contribution';
import { createSessionManager } from './session-manager';
import { createSignInFlow, type SignInFlow } from './sign-in-flow';
import { startSyncWorker } from './sync-worker';

export interface CloudService extends SignInFlow {
  /** Takes effect at once, also offline. */
  signOut(): void;
  /** Resolves to true only if the server has confirmed the deletion. */
  deleteAccount(): Promise<boolean>;
  requestRestore(): void;
  /** Retries the failed and the pending strings now. */
  retryBackup(): void;
  /** Resolves to null if the figure cannot be loaded. */
  getCommunityFigure(projectileId: string): Promise<CommunityFigure | null>;
  dispose(): void;
}

/** Connects sign-in, the session and the sync worker to the store. */
export function createCloudService(
  store: AppStore,
  cloud: CloudDependencies,
  appLifecycle: AppLifecycle,
): CloudService {
  const apiClient = createApiClient(cloud);
  const session = createSessionManager(store, apiClient, cloud.tokenStorage);
  const worker = startSyncWorker(store, session);
  const subscriptions = [
    watchFinishedRecordings(store),
    appLifecycle.onForeground(worker.resetBackoff),
    cloud.connectivity.onChange((isConnected) => {
      store.dispatch(connectivityChanged(isConnected));
      if (isConnected) worker.resetBackoff();
    }),
  ];

  return {
    ...createSignInFlow({
      store,
      apiClient,
      googleSignIn: cloud.googleSignIn,
      startSession: (newSession) => session.startSession(newSession).then(worker.resetBackoff),
    }),

    signOut() {
      store.dispatch(signedOut());
      void session.endSession();
    },

    async deleteAccount() {
      const { status } = await session.callApi((api) => api.deleteAccount());
      if (status === 'unauthorized') store.dispatch(signInStatusChanged('requiredForDeletion'));
      if (status !== 'ok') return false;
      store.dispatch(clearAccount());
      void session.endSession();
      return true;
    },

    requestRestore() {
      store.dispatch(restoreRequested());
      worker.resetBackoff();
    },

    retryBackup() {
      store.dispatch(clearRejections());
      worker.resetBackoff();
    },

    async getCommunityFigure(projectileId) {
      const result = await session.callApi((api) => api.getCommunityFigure(projectileId));
      return result.status === 'ok' ? result.data : null;
    },

    dispose() {
      worker.dispose();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
