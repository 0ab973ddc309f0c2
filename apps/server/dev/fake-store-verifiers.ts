import type { StoreVerifiers } from '../src/purchases/store-verifiers';

export function createFakeStoreVerifiers(): StoreVerifiers {
  return {};
}
