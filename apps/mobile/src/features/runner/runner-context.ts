import type { RunnerState } from '@hangboard/core';
import { createContext, use, useSyncExternalStore } from 'react';

import type { RunnerController } from './controller/runner-controller';

export const RunnerControllerContext = createContext<RunnerController | null>(null);

export function useRunnerController(): RunnerController {
  const controller = use(RunnerControllerContext);
  if (!controller) throw new Error('useRunnerController requires a RunnerControllerContext');
  return controller;
}

/**
 * Renders again only when the result of `select` changes, so that a tick reaches the clocks and
 * nothing else. `select` must return a primitive, or an object of the state or the timeline.
 */
export function useRunnerValue<Value>(select: (state: RunnerState) => Value): Value {
  const { subscribe, getState } = useRunnerController();
  return useSyncExternalStore(subscribe, () => select(getState()));
}
