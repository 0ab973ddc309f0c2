import { ACTIVE_PLAN_RECORD_ID, type PlanSchedule } from '@hangboard/core';

import type { Transaction } from '../../database/database';
import { saveRecord } from '../../database/record-store';
import { readScheduledPlan, type ScheduledPlan } from './schedule-queries';

type ScheduleSettings = Pick<PlanSchedule, 'startDate' | 'trainingWeekdays'>;

interface PlanOnDate {
  planId: string;
  today: string;
}

async function getScheduledPlan(
  transaction: Transaction,
  { planId, today }: PlanOnDate,
): Promise<ScheduledPlan> {
  const scheduledPlan = await readScheduledPlan(transaction, planId, today);
  if (!scheduledPlan) throw new Error(`Plan ${planId} does not exist`);
  return scheduledPlan;
}

/** Makes the plan the active one. A plan without workouts starts today at the earliest. */
export async function activatePlan(
  transaction: Transaction,
  { planId, today }: PlanOnDate,
): Promise<PlanSchedule> {
  const { schedule, loggedSessions } = await getScheduledPlan(transaction, { planId, today });
  const isRestarted = loggedSessions.length === 0 && schedule.startDate < today;
  await saveRecord(transaction, 'activePlan', { id: ACTIVE_PLAN_RECORD_ID, activePlanId: planId });
  return saveRecord(transaction, 'planSchedules', {
    ...schedule,
    startDate: isRestarted ? today : schedule.startDate,
  });
}

export async function setSessionSkipped(
  transaction: Transaction,
  { sessionId, isSkipped, ...planOnDate }: PlanOnDate & { sessionId: string; isSkipped: boolean },
): Promise<void> {
  const { schedule } = await getScheduledPlan(transaction, planOnDate);
  const otherIds = schedule.skippedSessionIds.filter((id) => id !== sessionId);
  const skippedSessionIds = isSkipped ? [...otherIds, sessionId] : otherIds;
  await saveRecord(transaction, 'planSchedules', { ...schedule, skippedSessionIds });
}

export async function updateSchedule(
  transaction: Transaction,
  { changes, ...planOnDate }: PlanOnDate & { changes: ScheduleSettings },
): Promise<void> {
  const { schedule } = await getScheduledPlan(transaction, planOnDate);
  await saveRecord(transaction, 'planSchedules', { ...schedule, ...changes });
}
