import { type PlannedLoad, type Session, setPlannedLoad } from '@hangboard/core';

import type { DatabaseReader, Transaction } from '../../database/database';
import { findRecord, saveRecord } from '../../database/record-store';
import { listLoggedSessions } from '../workouts/workout-repository';

interface PlannedLoadChange {
  exerciseIds: readonly string[];
  load: PlannedLoad;
}

/** Returns the sessions of the plan that are neither logged nor skipped, in order. */
export async function listRemainingSessions(
  reader: DatabaseReader,
  planId: string,
): Promise<Session[]> {
  const plan = await findRecord(reader, 'plans', planId);
  const schedule = await findRecord(reader, 'planSchedules', planId);
  const loggedSessions = await listLoggedSessions(reader, planId);
  const finishedIds = new Set([
    ...loggedSessions.map(({ sessionId }) => sessionId),
    ...(schedule?.skippedSessionIds ?? []),
  ]);
  return plan?.sessions.filter((session) => !finishedIds.has(session.id)) ?? [];
}

export async function savePlannedLoads(
  transaction: Transaction,
  { planId, changes }: { planId: string; changes: readonly PlannedLoadChange[] },
): Promise<void> {
  const plan = await findRecord(transaction, 'plans', planId);
  if (!plan) throw new Error(`No plan has the id ${planId}`);
  const changedPlan = changes.reduce(
    (result, { exerciseIds, load }) => setPlannedLoad(result, exerciseIds, load),
    plan,
  );
  await saveRecord(transaction, 'plans', changedPlan);
}
