import {
  calculateMedalStreak,
  COMEBACK_GAP_DAYS,
  convertToEpochDay,
  countCompletedDeloadWeeks,
  countFinishedPlans,
  type EarnedMedal,
  evaluateMedals,
  listLockedMetrics,
  type Medal,
  type MedalMetric,
  type MedalMetricValues,
  type PlanHistory,
} from '@hangboard/core';
import { count, gte, type SQL, sql } from 'drizzle-orm';

import type { DatabaseReader, Topic } from '../../database/database';
import { listRecords } from '../../database/record-store';
import { workouts } from '../../database/workout-tables';
import { HABIT_TOPICS, listCheckInDays, listHabits } from '../habits/habit-repository';
import { countRecordWorkouts } from '../progress/record-queries';

interface MetricSource {
  /** The writes that can raise the metric. */
  topics: readonly Topic[];
  measure: (reader: DatabaseReader, today: string) => Promise<number>;
}

function createWorkoutAggregate(aggregate: SQL<number>): MetricSource {
  return {
    topics: ['workouts'],
    async measure({ orm }) {
      const [row] = await orm.select({ value: aggregate }).from(workouts);
      return row?.value ?? 0;
    },
  };
}

async function countComebacks({ orm }: DatabaseReader): Promise<number> {
  const previousDate = sql`lag(${workouts.date}) over (order by ${workouts.date})`;
  const gaps = orm
    .select({
      dayCount: sql<number>`julianday(${workouts.date}) - julianday(${previousDate})`.as(
        'day_count',
      ),
    })
    .from(workouts)
    .as('gaps');
  const [row] = await orm
    .select({ value: count() })
    .from(gaps)
    .where(gte(gaps.dayCount, COMEBACK_GAP_DAYS));
  return row?.value ?? 0;
}

async function findBestStreak(reader: DatabaseReader, today: string): Promise<number> {
  let bestStreak = 0;
  for (const habit of await listHabits(reader)) {
    const checkInDays = await listCheckInDays(reader, habit.id);
    bestStreak = Math.max(
      bestStreak,
      calculateMedalStreak(habit, checkInDays, convertToEpochDay(today)),
    );
  }
  return bestStreak;
}

async function listPlanHistories(reader: DatabaseReader): Promise<PlanHistory[]> {
  const rows = await reader.orm.selectDistinct({ sessionId: workouts.sessionId }).from(workouts);
  const loggedSessionIds = new Set(rows.flatMap(({ sessionId }) => sessionId ?? []));
  const schedules = await listRecords(reader, 'planSchedules');
  return (await listRecords(reader, 'plans')).map((plan) => ({
    plan,
    loggedSessionIds,
    skippedSessionIds: schedules.find(({ id }) => id === plan.id)?.skippedSessionIds ?? [],
  }));
}

async function countTestMonths(reader: DatabaseReader): Promise<number> {
  const maxTests = await listRecords(reader, 'maxTests');
  return new Set(maxTests.map(({ date }) => date.slice(0, 'YYYY-MM'.length))).size;
}

const PLAN_PROGRESS_TOPICS = ['workouts', 'planSchedules', 'plans'];

const METRIC_SOURCES: Record<MedalMetric, MetricSource> = {
  workoutCount: createWorkoutAggregate(count()),
  hangMinuteCount: createWorkoutAggregate(sql`total(${workouts.hangTimeSec}) / 60`),
  warmUpCount: createWorkoutAggregate(sql`total(${workouts.hasWarmUp})`),
  trainingWeekCount: createWorkoutAggregate(
    sql`count(distinct date(${workouts.date}, 'weekday 0'))`,
  ),
  comebackCount: { topics: ['workouts'], measure: countComebacks },
  recordCount: { topics: ['workouts'], measure: countRecordWorkouts },
  bestStreak: { topics: HABIT_TOPICS, measure: findBestStreak },
  finishedPlanCount: {
    topics: PLAN_PROGRESS_TOPICS,
    measure: async (reader) => countFinishedPlans(await listPlanHistories(reader)),
  },
  deloadWeekCount: {
    topics: PLAN_PROGRESS_TOPICS,
    measure: async (reader) => countCompletedDeloadWeeks(await listPlanHistories(reader)),
  },
  testMonthCount: { topics: ['maxTests'], measure: countTestMonths },
  customBoardCount: {
    topics: ['boards'],
    measure: async (reader) => (await listRecords(reader, 'boards')).length,
  },
  // Shares are stored on the server only, so the share screen awards this medal itself.
  sharedPlanCount: { topics: [], measure: () => Promise.resolve(0) },
};

export const METRIC_TOPICS = [
  ...new Set(Object.values(METRIC_SOURCES).flatMap(({ topics }) => topics)),
];

function listAffectedMetrics(
  earnedMedals: readonly EarnedMedal[],
  changedTopics: ReadonlySet<Topic> | null,
): MedalMetric[] {
  return listLockedMetrics(earnedMedals).filter(
    (metric) =>
      !changedTopics || METRIC_SOURCES[metric].topics.some((topic) => changedTopics.has(topic)),
  );
}

/**
 * Returns every medal. It measures only the metrics of locked medals, so a long history needs
 * few queries; with `changedTopics`, only those that such a write can raise.
 */
export async function measureMedals(
  reader: DatabaseReader,
  today: string,
  changedTopics: ReadonlySet<Topic> | null = null,
): Promise<Medal[]> {
  const earnedMedals = await listRecords(reader, 'medals');
  const values: MedalMetricValues = {};
  for (const metric of listAffectedMetrics(earnedMedals, changedTopics)) {
    values[metric] = await METRIC_SOURCES[metric].measure(reader, today);
  }
  return evaluateMedals(earnedMedals, values);
}
