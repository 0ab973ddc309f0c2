import type { KeyValueStorage } from '../../src/services/key-value-storage';
import type { TokenStore } from '../../src/services/token-store/token-store';

const TOKEN_KEY = 'fakeBearerToken';

export function createFakeTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    readToken: () => storage.getItem(TOKEN_KEY),
    writeToken: (token) => storage.setItem(TOKEN_KEY, token),
    clearToken: () => storage.removeItem(TOKEN_KEY),
  };
}
