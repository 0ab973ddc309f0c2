import type { ScreenService } from './screen-service';

export function createExpoScreenService(): ScreenService {
  return {};
}
