import type { ApiClient, Session } from '../api/api-client';
import type { GoogleSignIn } from '../dependencies';
import { selectAccount } from '../store/account-slice';
import { flushWrites } from '../store/storage-thunks';
import { selectSyncActivity, type SignInStatus, signInStatusChanged } from '../store/sync-slice';
import type { AppStore, RootState } from '../store/types';

export interface SignInFlow {
  /** Reports its progress and its outcome in `signInStatus`. */
  signIn(): Promise<void>;
  /** The two answers to the `confirmingUser` status. */
  confirmUserChange(): Promise<void>;
  cancelUserChange(): void;
}

interface SignInFlowOptions {
  store: AppStore;
  apiClient: ApiClient;
  googleSignIn: GoogleSignIn;
  startSession(session: Session): Promise<void>;
}

/** Backup records without a stored `userId` belong to an account whose slice was unreadable. */
function needsConfirmation(state: RootState, newUserId: string): boolean {
  const { userId } = selectAccount(state);
  return userId === null ? Object.keys(state.log.backupRecords).length > 0 : userId !== newUserId;
}

export function createSignInFlow({
  store,
  apiClient,
  googleSignIn,
  startSession,
}: SignInFlowOptions): SignInFlow {
  /** The session of a different user. It is not stored or used before the confirmation. */
  let unconfirmedSession: Session | null = null;

  function setStatus(status: SignInStatus): void {
    store.dispatch(signInStatusChanged(status));
  }

  function acceptSession(session: Session): Promise<void> {
    return startSession(session).catch(() => setStatus('failed'));
  }

  return {
    async signIn() {
      if (selectSyncActivity(store.getState()).signInStatus === 'signingIn') return;
      setStatus('signingIn');
      const google = await googleSignIn.requestIdToken();
      if (google.status !== 'signedIn') return setStatus(google.status);

      const result = await apiClient.signIn(google.idToken);
      if (result.status !== 'ok') {
        return setStatus(result.status === 'unavailable' ? 'serverUnavailable' : 'failed');
      }
      if (!needsConfirmation(store.getState(), result.data.userId))
        return acceptSession(result.data);
      unconfirmedSession = result.data;
      setStatus('confirmingUser');
    },

    async confirmUserChange() {
      if (!unconfirmedSession) return;
      const session = unconfirmedSession;
      unconfirmedSession = null;
      setStatus('signingIn');
      // If the end of the previous session is not stored, a restart would resume it with this token.
      if (await store.dispatch(flushWrites())) await acceptSession(session);
      else setStatus('failed');
    },

    cancelUserChange() {
      if (!unconfirmedSession) return;
      void apiClient.createSessionApi(unconfirmedSession.sessionToken).signOut();
      unconfirmedSession = null;
      setStatus('cancelled');
    },
  };
}
