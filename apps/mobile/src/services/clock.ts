export interface Clock {
  /** Wall-clock time, which the user or the network can change. */
  getNowMs: () => number;
  /** Never decreases, but does not advance while the device sleeps. */
  getMonotonicMs: () => number;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};
