import type { RestAlertService } from './rest-alert-service';

export function createExpoRestAlertService(): RestAlertService {
  return {};
}
