import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';

import { useServices } from '../services/services-context';
import type { Topic } from './database';

/** `changedTopics` is null when the run has another cause than a write, so anything may be stale. */
type ObserverTask = (changedTopics: ReadonlySet<Topic> | null) => Promise<void>;

/**
 * Runs `task` on mount, when it changes, on each foreground and after each write to one of
 * `topics`. Runs never overlap, and the triggers that arrive during one share the next.
 * Both arguments must be memoized.
 */
export function useDatabaseObserver(topics: readonly Topic[], task: ObserverTask): void {
  const { appState, database } = useServices();
  const [mutex] = useState(() => new Mutex());

  useEffect(() => {
    let isActive = true;
    let queuedRun: { changedTopics: Set<Topic> | null } | undefined;

    function queueRun(changedTopics: ReadonlySet<Topic> | null): void {
      if (queuedRun) {
        const queuedTopics = queuedRun.changedTopics;
        queuedRun.changedTopics =
          queuedTopics && changedTopics && new Set([...queuedTopics, ...changedTopics]);
        return;
      }
      const run = { changedTopics: changedTopics && new Set(changedTopics) };
      queuedRun = run;
      mutex
        .runExclusive(async () => {
          queuedRun = undefined;
          if (isActive) await task(run.changedTopics);
        })
        .catch((error: unknown) =>
          console.warn('Observer task failed; the next trigger retries', error),
        );
    }

    queueRun(null);
    const unsubscribeFromWrites = database.subscribe((changedTopics) => {
      if (topics.some((topic) => changedTopics.has(topic))) queueRun(changedTopics);
    });
    const unsubscribeFromAppState = appState.subscribe((isForeground) => {
      if (isForeground) queueRun(null);
    });
    return () => {
      isActive = false;
      unsubscribeFromWrites();
      unsubscribeFromAppState();
    };
  }, [appState, database, mutex, task, topics]);
}
