import { ACTIVE_PLAN_RECORD_ID, addDays, type PlanSchedule } from '@hangboard/core';

import type { Transaction } from '../../database/database';
import { saveRecord } from '../../database/record-store';
import { readActiveSchedule, readScheduledPlan, type ScheduledPlan } from './schedule-queries';

const RECOVERY_DAY_COUNT = 2;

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

/** Returns `today`, or the first date 48 h after the last workout of `previousPlan` if later. */
export function getEarliestStartDate(previousPlan: ScheduledPlan | null, today: string): string {
  const lastDate = previousPlan?.loggedSessions.at(-1)?.date;
  const recoveredDate = lastDate === undefined ? today : addDays(lastDate, RECOVERY_DAY_COUNT);
  return recoveredDate > today ? recoveredDate : today;
}

/** Activates the plan. One without workouts starts no earlier than `getEarliestStartDate`. */
export async function activatePlan(
  transaction: Transaction,
  { planId, today }: PlanOnDate,
): Promise<PlanSchedule> {
  const earliestDate = getEarliestStartDate(await readActiveSchedule(transaction, today), today);
  // A plan without a stored schedule gets default weekdays that start on this date.
  const { schedule, loggedSessions } = await getScheduledPlan(transaction, {
    planId,
    today: earliestDate,
  });
  const isRestarted = loggedSessions.length === 0 && schedule.startDate < earliestDate;
  await saveRecord(transaction, 'activePlan', { id: ACTIVE_PLAN_RECORD_ID, activePlanId: planId });
  return saveRecord(transaction, 'planSchedules', {
    ...schedule,
    startDate: isRestarted ? earliestDate : schedule.startDate,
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
