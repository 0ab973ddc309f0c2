import type { NetworkService } from '../../src/services/network/network-service';
import { createObservableFlag } from './observable-flag';

export interface FakeNetworkService extends NetworkService {
  isOnline: () => boolean;
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetworkService(): FakeNetworkService {
  const flag = createObservableFlag(true);
  return {
    isOnline: flag.getValue,
    setOnline: flag.setValue,
    subscribe(listener) {
      // Like NetInfo, report the current state to a new listener.
      listener(flag.getValue());
      return flag.subscribe(listener);
    },
  };
}

/** Returns a `fetch` that fails while `network` is offline. */
export function createSwitchableFetch(network: FakeNetworkService): typeof fetch {
  return async (...parameters) => {
    if (!network.isOnline()) throw new TypeError('Network request failed');
    return fetch(...parameters);
  };
}
