import { calculateTotalLoadKg, type Workout } from '@hangboard/core';
import { eq } from 'drizzle-orm';

import type { Transaction } from './database';
import { workouts, workoutSets } from './workout-tables';

function buildSetRows(workout: Workout): (typeof workoutSets.$inferInsert)[] {
  return workout.exercises
    .flatMap(({ exercise, leftGrip, rightGrip, sets }) =>
      sets.map((set) => ({
        ...set,
        workoutId: workout.id,
        date: workout.date,
        isWarmUp: exercise.isWarmUp ?? false,
        movement: exercise.movement ?? 'hang',
        gripPosition: exercise.gripPosition,
        depthMm: (set.hand === 'right' ? rightGrip : leftGrip)?.depthMm,
        hangSec: exercise.hangSec,
        totalLoadKg: calculateTotalLoadKg({ ...set, exercise, bodyWeightKg: workout.bodyWeightKg }),
      })),
    )
    .map((row, rowIndex) => ({ ...row, rowIndex }));
}

export async function replaceWorkoutRows({ orm }: Transaction, workout: Workout): Promise<void> {
  await orm.delete(workouts).where(eq(workouts.id, workout.id));
  await orm.delete(workoutSets).where(eq(workoutSets.workoutId, workout.id));
  if (workout.deleted) return;

  await orm.insert(workouts).values({
    ...workout,
    hangTimeSec: workout.exercises
      .flatMap(({ sets }) => sets)
      .reduce((sum, set) => sum + set.hangTimeSec, 0),
    hasWarmUp: workout.exercises.some(({ exercise }) => exercise.isWarmUp),
  });
  const setRows = buildSetRows(workout);
  if (setRows.length > 0) await orm.insert(workoutSets).values(setRows);
}
