import type { BeepName } from '@hangboard/core';

export interface BeepService {
  /** Loads the sounds, so that the first beep is on time. */
  prepare: () => Promise<void>;
  /** `volume` is 0-1. */
  play: (name: BeepName, volume: number) => Promise<void>;
}
