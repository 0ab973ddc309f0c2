import {
  ACTIVE_PLAN_RECORD_ID,
  type CalculatedSchedule,
  calculateSchedule,
  createDefaultSchedule,
  type Plan,
  type PlanSchedule,
  type RecordInput,
} from '@hangboard/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import type { DatabaseReader } from '../../database/database';
import { useDatabaseQuery } from '../../database/database-hooks';
import { findRecord } from '../../database/record-store';
import { useToday } from '../../services/calendar-context';
import { listLoggedSessions } from '../workouts/workout-repository';

export const SCHEDULE_TOPICS = ['plans', 'planSchedules', 'activePlan', 'workouts'];

export interface ScheduledPlan extends CalculatedSchedule {
  plan: Plan;
  schedule: RecordInput<PlanSchedule>;
  loggedSessions: Awaited<ReturnType<typeof listLoggedSessions>>;
  /** The dates and the status of an inactive plan are not shown. */
  isActive: boolean;
}

/** The id can be that of a deleted plan. */
async function readActivePlanId(reader: DatabaseReader): Promise<string | null> {
  return (await findRecord(reader, 'activePlan', ACTIVE_PLAN_RECORD_ID))?.activePlanId ?? null;
}

export async function readScheduledPlan(
  reader: DatabaseReader,
  planId: string,
  today: string,
): Promise<ScheduledPlan | null> {
  const plan = await findRecord(reader, 'plans', planId);
  if (!plan) return null;
  const schedule =
    (await findRecord(reader, 'planSchedules', planId)) ?? createDefaultSchedule(plan, today);
  const loggedSessions = await listLoggedSessions(reader, planId);
  return {
    plan,
    schedule,
    loggedSessions,
    isActive: (await readActivePlanId(reader)) === planId,
    ...calculateSchedule({ plan, schedule, loggedSessions, today }),
  };
}

/** Returns null when no plan is active. The result changes with `SCHEDULE_TOPICS`. */
export async function readActiveSchedule(
  reader: DatabaseReader,
  today: string,
): Promise<ScheduledPlan | null> {
  const planId = await readActivePlanId(reader);
  return planId === null ? null : readScheduledPlan(reader, planId, today);
}

export function useActiveSchedule(): UseQueryResult<ScheduledPlan | null> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['activeSchedule', today],
    topics: SCHEDULE_TOPICS,
    read: (reader) => readActiveSchedule(reader, today),
    placeholderData: keepPreviousData,
  });
}

export function useScheduledPlan(planId: string): UseQueryResult<ScheduledPlan | null> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['scheduledPlan', planId, today],
    topics: SCHEDULE_TOPICS,
    read: (reader) => readScheduledPlan(reader, planId, today),
  });
}
