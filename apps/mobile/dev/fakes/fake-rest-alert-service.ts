import type { RestAlertService } from '../../src/services/rest-alert/rest-alert-service';

export function createFakeRestAlertService(): RestAlertService {
  return {};
}
