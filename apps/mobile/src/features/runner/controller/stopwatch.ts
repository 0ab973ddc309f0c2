import type { Clock } from '../../../services/clock';

interface Stopwatch {
  /** Returns the time since the previous call, or since the stopwatch was created. */
  takeLapMs: () => number;
  setForeground: (isForeground: boolean) => void;
}

/**
 * Measures with the monotonic clock, so a change of the device's time has no effect. That clock
 * excludes device sleep, so a stay in the background takes the larger of both clocks' differences.
 */
export function createStopwatch(clock: Clock, isInitiallyForeground: boolean): Stopwatch {
  const readClocks = (): { monotonicMs: number; wallMs: number } => ({
    monotonicMs: clock.getMonotonicMs(),
    wallMs: clock.getNowMs(),
  });
  let isForeground = isInitiallyForeground;
  let origin = readClocks();
  /** The part of the time since `origin` that earlier laps returned. */
  let takenMs = 0;

  function measureSinceOriginMs(): number {
    const monotonicMs = clock.getMonotonicMs() - origin.monotonicMs;
    const wallMs = isForeground ? 0 : clock.getNowMs() - origin.wallMs;
    return Math.max(monotonicMs, wallMs);
  }

  return {
    takeLapMs() {
      const lapMs = Math.max(0, measureSinceOriginMs() - takenMs);
      takenMs += lapMs;
      return lapMs;
    },

    setForeground(nextIsForeground) {
      takenMs = Math.min(0, takenMs - measureSinceOriginMs());
      origin = readClocks();
      isForeground = nextIsForeground;
    },
  };
}
