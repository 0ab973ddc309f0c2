import { createHttpApiService } from '../../src/services/api/http-api-service';
import { createHttpClient } from '../../src/services/http/http-client';
import { createProductionServices } from '../../src/services/production-services';
import type { DevServices } from '../dev-services';
import { createFakeNetworkService, createSwitchableFetch } from '../fakes/fake-network-service';
import { createFakePurchaseService } from '../fakes/fake-purchase-service';

/** The real device services, with fake purchases and a network that the dev menu can cut. */
export async function createPhoneServices(): Promise<DevServices> {
  const services = await createProductionServices();
  const { cacheStorage, clock, serverUrl } = services;
  const network = createFakeNetworkService();
  const http = createHttpClient(serverUrl, createSwitchableFetch(network));
  return {
    ...services,
    network,
    api: createHttpApiService({ http }),
    purchases: createFakePurchaseService({ storage: cacheStorage, network, clock }),
  };
}
