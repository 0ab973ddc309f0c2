import {
  archiveRemovedSessions,
  copyPlan,
  createUniqueName,
  type IdGenerator,
  type Plan,
  type PlanDraft,
} from '@hangboard/core';
import type { UseQueryResult } from '@tanstack/react-query';

import type { Transaction } from '../../database/database';
import { useDatabaseQuery } from '../../database/database-hooks';
import { deleteRecord, findRecord, listRecords, saveRecord } from '../../database/record-store';
import { deleteDraft } from '../plan-editor/draft-store';
import { readActiveSchedule, type ScheduledPlan } from '../schedule/schedule-queries';
import {
  activatePlan,
  getEarliestStartDate,
  updateSchedule,
} from '../schedule/schedule-repository';

/**
 * Stores `draft` and archives the sessions that it no longer has. A new plan becomes active when
 * no plan is active or the active one is finished. `today` is the local date.
 */
export async function savePlan(
  transaction: Transaction,
  draft: PlanDraft,
  today: string,
): Promise<Plan> {
  const storedPlan = await findRecord(transaction, 'plans', draft.id);
  if (storedPlan)
    return saveRecord(transaction, 'plans', archiveRemovedSessions(draft, storedPlan));

  const active = await readActiveSchedule(transaction, today);
  const createdAt = new Date(transaction.nowMs).toISOString();
  const plan = await saveRecord(transaction, 'plans', { ...draft, createdAt });
  if (!active || active.status === 'finished') {
    await activatePlan(transaction, { planId: plan.id, today });
  }
  return plan;
}

/** Stores a copy of `plan` with new ids and a name that no other plan has. */
export async function savePlanCopy(
  transaction: Transaction,
  { plan, today, createId }: { plan: PlanDraft; today: string; createId: IdGenerator },
): Promise<Plan> {
  const usedNames = (await listRecords(transaction, 'plans')).map(({ name }) => name);
  const name = createUniqueName(plan.name, usedNames);
  return savePlan(transaction, { ...copyPlan(plan, createId), name }, today);
}

/** Activates a copy of a finished plan, on the same weekdays and 48 h after its last workout. */
export async function repeatPlan(
  transaction: Transaction,
  finishedPlan: ScheduledPlan,
  { today, createId }: { today: string; createId: IdGenerator },
): Promise<Plan> {
  const { plan, schedule } = finishedPlan;
  const copy = await savePlanCopy(transaction, { plan, today, createId });
  const startDate = getEarliestStartDate(finishedPlan, today);
  const changes = { startDate, trainingWeekdays: schedule.trainingWeekdays };
  await updateSchedule(transaction, { planId: copy.id, today, changes });
  await activatePlan(transaction, { planId: copy.id, today });
  return copy;
}

/** The workouts of the plan stay. So does its schedule, in case another phone restores the plan. */
export async function deletePlan(transaction: Transaction, planId: string): Promise<void> {
  await deleteRecord(transaction, 'plans', planId);
  await deleteDraft(transaction, planId);
}

/** Newest first. */
export function usePlans(): UseQueryResult<Plan[]> {
  return useDatabaseQuery({
    queryKey: ['plans'],
    topics: ['plans'],
    read: async (reader) =>
      (await listRecords(reader, 'plans')).sort(
        (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
  });
}

export function usePlan(id: string): UseQueryResult<Plan | null> {
  return useDatabaseQuery({
    queryKey: ['plan', id],
    topics: ['plans'],
    read: (reader) => findRecord(reader, 'plans', id),
  });
}
