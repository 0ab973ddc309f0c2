import type { HapticPattern, HapticsService } from '../../src/services/haptics/haptics-service';

export interface FakeHapticsService extends HapticsService {
  pulses: { pattern: HapticPattern; atMs: number }[];
}

export function createFakeHapticsService(): FakeHapticsService {
  const pulses: FakeHapticsService['pulses'] = [];
  return { pulses, trigger: (pattern) => void pulses.push({ pattern, atMs: Date.now() }) };
}
