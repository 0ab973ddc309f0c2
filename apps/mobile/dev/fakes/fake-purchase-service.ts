import type { Clock } from '../../src/services/clock';
import type { KeyValueStorage } from '../../src/services/key-value-storage';
import type { FakeNetworkService } from './fake-network-service';

export interface FakePurchaseService {
  setTier: (tier: 'none' | 'weekly' | 'yearly' | 'lifetime') => Promise<void>;
}

export function createFakePurchaseService({
  storage,
}: {
  storage: KeyValueStorage;
  network: FakeNetworkService;
  clock: Clock;
}): FakePurchaseService {
  return { setTier: (tier) => storage.setItem('fakeTier', tier) };
}
