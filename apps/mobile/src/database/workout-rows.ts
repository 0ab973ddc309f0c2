import { calculateWorkoutTotals, listSeriesResults, type Workout } from '@hangboard/core';
import { eq } from 'drizzle-orm';

import type { Transaction } from './database';
import { workouts, workoutSets } from './workout-tables';

function buildSetRows(workout: Workout): (typeof workoutSets.$inferInsert)[] {
  const { id: workoutId, date, startedAt, bodyWeightKg } = workout;
  const resultsBySet = new Map(listSeriesResults(workout).map((result) => [result.set, result]));
  return workout.exercises
    .flatMap(({ exercise, sets }) =>
      sets.map((set) => ({
        ...set,
        isWarmUp: exercise.isWarmUp ?? false,
        seriesKey: resultsBySet.get(set)?.seriesKey,
        totalLoadKg: resultsBySet.get(set)?.totalLoadKg,
      })),
    )
    .map((row, rowIndex) => ({ ...row, workoutId, rowIndex, date, startedAt, bodyWeightKg }));
}

export async function replaceWorkoutRows({ orm }: Transaction, workout: Workout): Promise<void> {
  await orm.delete(workouts).where(eq(workouts.id, workout.id));
  await orm.delete(workoutSets).where(eq(workoutSets.workoutId, workout.id));
  if (workout.deleted) return;

  await orm.insert(workouts).values({
    ...workout,
    hangTimeSec: calculateWorkoutTotals(workout.exercises).hangTimeSec,
    hasWarmUp: workout.exercises.some(({ exercise }) => exercise.isWarmUp),
  });
  const setRows = buildSetRows(workout);
  if (setRows.length > 0) await orm.insert(workoutSets).values(setRows);
}
