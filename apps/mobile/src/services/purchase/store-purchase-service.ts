import type { PurchaseService } from './purchase-service';
import type { Clock } from '../clock';
import type { HttpClient } from '../http/http-client';
import type { TokenStore } from '../token-store/token-store';

export function createStorePurchaseService(_dependencies: {
  http: HttpClient;
  tokenStore: TokenStore;
  clock: Clock;
}): PurchaseService {
  return {};
}
