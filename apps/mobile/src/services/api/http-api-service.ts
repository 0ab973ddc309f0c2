import type { ApiService } from './api-service';
import type { Clock } from '../clock';
import type { HttpClient } from '../http/http-client';
import type { TokenStore } from '../token-store/token-store';

export function createHttpApiService(_dependencies: {
  http: HttpClient;
  tokenStore: TokenStore;
  clock: Clock;
}): ApiService {
  return {};
}
