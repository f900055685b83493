import type { ApiClient, Session, SessionApi } from '../api/api-client';
import type { ApiResult } from '../api/send-request';
import type { TokenStorage } from '../dependencies';
import { sessionExpired } from '../store/account-slice';
import { activateAccount } from '../store/backup-thunks';
import type { AppStore } from '../store/types';

/** `superseded` replaces the response to a token that has been deleted or replaced meanwhile. */
export type SessionResult<Data = undefined> = ApiResult<Data> | { status: 'superseded' };

/** Owns the session token, which never enters the Redux state. */
export interface SessionManager {
  /** Rejects if the token cannot be stored. */
  startSession(session: Session): Promise<void>;
  /** Deletes the token, and tries once to revoke it on the server. */
  endSession(): Promise<void>;
  /** Expires the session if the token is missing, as on a phone restored from a device backup. */
  checkToken(): Promise<void>;
  /** A missing token or a 401 expires the session. */
  callApi<Data>(call: (api: SessionApi) => Promise<ApiResult<Data>>): Promise<SessionResult<Data>>;
}

export function createSessionManager(
  store: AppStore,
  apiClient: ApiClient,
  tokenStorage: TokenStorage,
): SessionManager {
  /** Increases whenever the token is replaced or deleted. */
  let generation = 0;

  async function readToken(): Promise<ApiResult<string>> {
    try {
      const token = await tokenStorage.getToken();
      return token === null ? { status: 'unauthorized' } : { status: 'ok', data: token };
    } catch {
      // A read error does not prove that the token is lost: the keychain may be locked.
      return { status: 'unavailable' };
    }
  }

  const callApi: SessionManager['callApi'] = async (call) => {
    const startGeneration = generation;
    const token = await readToken();
    if (generation !== startGeneration) return { status: 'superseded' };
    const result =
      token.status === 'ok' ? await call(apiClient.createSessionApi(token.data)) : token;
    if (generation !== startGeneration) return { status: 'superseded' };
    if (result.status === 'unauthorized') store.dispatch(sessionExpired());
    return result;
  };

  return {
    async startSession({ sessionToken, userId }) {
      generation += 1;
      await tokenStorage.setToken(sessionToken);
      store.dispatch(activateAccount(userId));
    },

    async endSession() {
      generation += 1;
      const token = await readToken();
      // Either step alone makes the token unusable, and a signed-out account never reads it.
      await Promise.allSettled([
        tokenStorage.deleteToken(),
        token.status === 'ok' && apiClient.createSessionApi(token.data).signOut(),
      ]);
    },

    async checkToken() {
      await callApi(async () => ({ status: 'ok', data: undefined }));
    },

    callApi,
  };
}
