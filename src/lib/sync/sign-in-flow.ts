import type { ApiClient, Session } from '../api/api-client';
import type { GoogleSignIn } from '../dependencies';
import { selectAccount } from '../store/account-slice';
import { selectSyncActivity, type SignInStatus, signInStatusChanged } from '../store/sync-slice';
import type { AppStore } from '../store/types';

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
      const { userId } = selectAccount(store.getState());
      if (userId === null || userId === result.data.userId) return acceptSession(result.data);
      unconfirmedSession = result.data;
      setStatus('confirmingUser');
    },

    async confirmUserChange() {
      if (!unconfirmedSession) return;
      const session = unconfirmedSession;
      unconfirmedSession = null;
      setStatus('signingIn');
      await acceptSession(session);
    },

    cancelUserChange() {
      if (!unconfirmedSession) return;
      void apiClient.createSessionApi(unconfirmedSession.sessionToken).signOut();
      unconfirmedSession = null;
      setStatus('cancelled');
    },
  };
}
