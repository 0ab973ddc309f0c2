import type { RestAlertService } from '../../src/services/rest-alert/rest-alert-service';

export interface FakeRestAlertService extends RestAlertService {
  /** The time of the scheduled alert, or null without one. */
  alertAtMs: number | null;
}

export function createFakeRestAlertService(): FakeRestAlertService {
  const service: FakeRestAlertService = {
    alertAtMs: null,
    async schedule(delayMs) {
      service.alertAtMs = Date.now() + delayMs;
    },
    async cancel() {
      service.alertAtMs = null;
    },
  };
  return service;
}
