import type { Clock } from '../../src/services/clock';

export interface FakeClock extends Clock {
  /** Moves only the wall clock, as a clock change or device sleep does. */
  shiftWallClock: (offsetMs: number) => void;
}

/** Follows `Date.now()`, which the test's fake timers control. */
export function createFakeClock(): FakeClock {
  const startMs = Date.now();
  let wallOffsetMs = 0;
  return {
    getNowMs: () => Date.now() + wallOffsetMs,
    getMonotonicMs: () => Date.now() - startMs,
    shiftWallClock(offsetMs) {
      wallOffsetMs += offsetMs;
    },
  };
}
