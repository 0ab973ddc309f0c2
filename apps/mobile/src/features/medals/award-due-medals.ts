import { listDueMedals } from '@hangboard/core';

import type { Database, Topic } from '../../database/database';
import { measureMedals } from './measure-medals';
import { awardMedal } from './medal-repository';

/** Awards the medals whose condition is met. Null `changedTopics` checks all of them. */
export async function awardDueMedals(
  database: Database,
  today: string,
  changedTopics: ReadonlySet<Topic> | null,
): Promise<void> {
  const dueMedals = listDueMedals(await measureMedals(database, today, changedTopics));
  if (dueMedals.length === 0) return;
  // Only a write made on this phone queues an upload. History that arrives by sync gets no reveal.
  const hasReveal = changedTopics?.has('outbox') ?? false;
  await database.write(async (transaction) => {
    for (const { code } of dueMedals) await awardMedal(transaction, code, { hasReveal });
  });
}
