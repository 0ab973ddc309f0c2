import type { AppStateService } from '../../src/services/app-state';
import { createObservableFlag } from './observable-flag';

export interface FakeAppStateService extends AppStateService {
  setForeground: (isForeground: boolean) => void;
}

export function createFakeAppStateService(): FakeAppStateService {
  const flag = createObservableFlag(true);
  return { isForeground: flag.getValue, setForeground: flag.setValue, subscribe: flag.subscribe };
}
