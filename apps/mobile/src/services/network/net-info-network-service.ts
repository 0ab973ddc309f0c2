import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from './network-service';

export function createNetInfoNetworkService(): NetworkService {
  // The reachability probe would send requests to a third party; API requests reveal the same.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
