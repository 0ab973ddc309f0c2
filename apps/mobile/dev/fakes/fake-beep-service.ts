import type { BeepService } from '../../src/services/beep/beep-service';

export function createFakeBeepService(): BeepService {
  return {};
}
