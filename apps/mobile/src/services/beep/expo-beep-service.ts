import type { BeepService } from './beep-service';

export function createExpoBeepService(): BeepService {
  return {};
}
