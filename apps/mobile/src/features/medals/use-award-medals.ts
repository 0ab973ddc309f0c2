import { useCallback, useEffect, useRef } from 'react';

import type { Topic } from '../../database/database';
import { useDatabaseObserver } from '../../database/use-database-observer';
import { useToday } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { awardDueMedals } from './award-due-medals';
import { METRIC_TOPICS } from './measure-medals';

/** Only a write made on this phone queues an upload. */
function isLocalMetricWrite(changedTopics: ReadonlySet<Topic>): boolean {
  return changedTopics.has('outbox') && METRIC_TOPICS.some((topic) => changedTopics.has(topic));
}

/** Awards medals after each write. History that arrives by sync earns them without a reveal. */
export function useAwardMedals(): void {
  const { database } = useServices();
  const today = useToday();
  // Counted apart from the checks, because a check that is already running can see a new write.
  const uncheckedWriteCount = useRef(0);

  useEffect(
    () =>
      database.subscribe((changedTopics) => {
        if (isLocalMetricWrite(changedTopics)) uncheckedWriteCount.current += 1;
      }),
    [database],
  );

  const checkMedals = useCallback(
    async (changedTopics: ReadonlySet<Topic> | null) => {
      const earlierWriteCount = uncheckedWriteCount.current;
      await awardDueMedals(database, today, changedTopics, () => uncheckedWriteCount.current > 0);
      uncheckedWriteCount.current -= earlierWriteCount;
    },
    [database, today],
  );
  useDatabaseObserver(METRIC_TOPICS, checkMedals);
}
