import type { ApiService } from '../../src/services/api/api-service';
import type { Clock } from '../../src/services/clock';
import type { FakeNetworkService } from './fake-network-service';
import type { TokenStore } from '../../src/services/token-store/token-store';

export function createFakeApiService(_dependencies: {
  network: FakeNetworkService;
  tokenStore: TokenStore;
  clock: Clock;
}): ApiService {
  return {};
}
