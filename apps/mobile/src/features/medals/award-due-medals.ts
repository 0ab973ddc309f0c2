import { listDueMedals } from '@hangboard/core';

import type { Database, Topic } from '../../database/database';
import { measureMedals } from './measure-medals';
import { awardMedal } from './medal-repository';

/** Awards the medals whose condition is met. Null `changedTopics` checks all of them. */
export async function awardDueMedals(
  database: Database,
  today: string,
  changedTopics: ReadonlySet<Topic> | null,
  shouldReveal = (): boolean => false,
): Promise<void> {
  const dueMedals = listDueMedals(await measureMedals(database, today, changedTopics));
  if (dueMedals.length === 0) return;
  const hasReveal = shouldReveal();
  await database.write(async (transaction) => {
    for (const { code } of dueMedals) await awardMedal(transaction, code, { hasReveal });
  });
}
