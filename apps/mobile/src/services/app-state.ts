import { AppState } from 'react-native';

export interface AppStateService {
  isForeground: () => boolean;
  /** Returns the unsubscribe function. */
  subscribe: (listener: (isForeground: boolean) => void) => () => void;
}

// In the iOS state `inactive` (Control Centre, a system prompt) the app is visible and runs.
export const nativeAppStateService: AppStateService = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
