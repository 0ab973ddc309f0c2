import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { TokenStore } from './token-store';

const TOKEN_KEY = 'bearerToken';
// By default iOS cannot read the token while the phone is locked, as it may be during a workout.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readToken: () => getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => setItemAsync(TOKEN_KEY, token, OPTIONS),
  clearToken: () => deleteItemAsync(TOKEN_KEY, OPTIONS),
};
