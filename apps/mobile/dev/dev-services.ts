import type { Services } from '../src/services/services';
import type { FakeNetworkService } from './fakes/fake-network-service';
import type { FakePurchaseService } from './fakes/fake-purchase-service';

/** The services of both dev entries, with the fakes that the dev menu controls. */
export interface DevServices extends Services {
  network: FakeNetworkService;
  purchases: FakePurchaseService;
}
