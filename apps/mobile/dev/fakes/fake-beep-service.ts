import type { BeepName } from '@hangboard/core';

import type { BeepService } from '../../src/services/beep/beep-service';

export interface FakeBeepService extends BeepService {
  playedBeeps: { name: BeepName; volume: number; atMs: number }[];
}

export function createFakeBeepService(): FakeBeepService {
  const playedBeeps: FakeBeepService['playedBeeps'] = [];
  return {
    playedBeeps,
    prepare: async () => undefined,
    play: async (name, volume) => void playedBeeps.push({ name, volume, atMs: Date.now() }),
  };
}
