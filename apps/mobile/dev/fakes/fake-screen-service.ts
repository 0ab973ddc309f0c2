import type { ScreenService } from '../../src/services/screen/screen-service';

export function createFakeScreenService(): ScreenService {
  return {};
}
