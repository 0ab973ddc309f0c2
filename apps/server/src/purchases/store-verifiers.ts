import type { Config } from '../config';

export type StoreVerifiers = object;

export function createStoreVerifiers(_config: Config): StoreVerifiers {
  return {};
}
