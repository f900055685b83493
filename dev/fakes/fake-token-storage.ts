import type { KeyValueStorage, TokenStorage } from '../../src/lib/dependencies';

const TOKEN_KEY = 'dev:session-token';

/** Keeps the token unencrypted in `storage`. */
export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: (token) => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
  };
}
