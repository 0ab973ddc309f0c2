import type { ScreenService } from '../../src/services/screen/screen-service';

export interface FakeScreenService extends ScreenService {
  isKeptAwake: boolean;
  isRotationAllowed: boolean;
}

export function createFakeScreenService(): FakeScreenService {
  const service: FakeScreenService = {
    isKeptAwake: false,
    isRotationAllowed: true,
    async setKeepAwake(isKeptAwake) {
      service.isKeptAwake = isKeptAwake;
    },
    async setRotationAllowed(isAllowed) {
      service.isRotationAllowed = isAllowed;
    },
  };
  return service;
}
