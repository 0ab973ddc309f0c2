import type { DateRange, Workout } from '@hangboard/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { between, desc } from 'drizzle-orm';

import type { DatabaseReader } from '../../database/database';
import { useDatabaseQuery } from '../../database/database-hooks';
import { findRecord } from '../../database/record-store';
import { workouts } from '../../database/workout-tables';

export type WorkoutRow = typeof workouts.$inferSelect;

/** Returns the latest `limit` workouts, the newest first. */
export function listLatestWorkoutRows(
  { orm }: DatabaseReader,
  limit: number,
): Promise<WorkoutRow[]> {
  return orm
    .select()
    .from(workouts)
    .orderBy(desc(workouts.date), desc(workouts.startedAt))
    .limit(limit);
}

/** Returns the workouts in the range, the newest first. */
export function listWorkoutRows(
  { orm }: DatabaseReader,
  { startDate, endDate }: DateRange,
): Promise<WorkoutRow[]> {
  return orm
    .select()
    .from(workouts)
    .where(between(workouts.date, startDate, endDate))
    .orderBy(desc(workouts.date), desc(workouts.startedAt));
}

export function useLatestWorkoutRows(limit: number): UseQueryResult<WorkoutRow[]> {
  return useDatabaseQuery({
    queryKey: ['latestWorkoutRows', limit],
    topics: ['workouts'],
    read: (reader) => listLatestWorkoutRows(reader, limit),
    placeholderData: keepPreviousData,
  });
}

export function useWorkoutRows(dateRange: DateRange): UseQueryResult<WorkoutRow[]> {
  return useDatabaseQuery({
    queryKey: ['workoutRows', dateRange],
    topics: ['workouts'],
    read: (reader) => listWorkoutRows(reader, dateRange),
    placeholderData: keepPreviousData,
  });
}

export function useWorkout(id: string): UseQueryResult<Workout | null> {
  return useDatabaseQuery({
    queryKey: ['workout', id],
    topics: ['workouts'],
    read: (reader) => findRecord(reader, 'workouts', id),
  });
}
