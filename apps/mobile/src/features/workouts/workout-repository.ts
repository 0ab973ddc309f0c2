import {
  createStrengthSeries,
  type Exercise,
  type ExerciseGrips,
  formatSeriesKey,
  listExerciseHands,
  TRAIN_HABIT_ID,
  type Workout,
  type WorkoutDraft,
  type WorkoutExercise,
} from '@hangboard/core';
import { and, between, desc, eq, isNotNull } from 'drizzle-orm';

import type { DatabaseReader, Transaction } from '../../database/database';
import { findRecord, saveRecord } from '../../database/record-store';
import { workouts, workoutSets } from '../../database/workout-tables';
import { checkInTrainHabit, removeCheckIn } from '../habits/habit-repository';
import { findBodyWeightKg } from '../loads/body-weight-repository';
import { correctLoggedMaxTests } from '../loads/max-test-repository';

interface LoggedWorkoutSession {
  workoutId: string;
  sessionId: string;
  date: string;
}

export interface LastResult extends WorkoutExercise {
  date: string;
}

async function storeWorkout(transaction: Transaction, draft: WorkoutDraft): Promise<Workout> {
  const bodyWeightKg = draft.bodyWeightKg ?? (await findBodyWeightKg(transaction, draft.date));
  return saveRecord(transaction, 'workouts', { ...draft, bodyWeightKg });
}

/** Logs a workout that the timer ran, and checks in its date. Saving it again keeps one log. */
export async function saveWorkout(transaction: Transaction, draft: WorkoutDraft): Promise<Workout> {
  const workout = await storeWorkout(transaction, draft);
  await checkInTrainHabit(transaction, workout.date);
  return workout;
}

/**
 * Stores a workout that was added or corrected by hand. With `canCheckIn`, a new date is checked
 * in, and the previous date loses its check-in unless another workout remains on it.
 */
export async function saveEditedWorkout(
  transaction: Transaction,
  { draft, canCheckIn }: { draft: WorkoutDraft; canCheckIn: boolean },
): Promise<void> {
  const previousDate = (await findRecord(transaction, 'workouts', draft.id))?.date;
  const workout = await storeWorkout(transaction, draft);
  if (workout.isMaxTest) await correctLoggedMaxTests(transaction, workout);
  if (!canCheckIn || previousDate === draft.date) return;

  await checkInTrainHabit(transaction, draft.date);
  if (previousDate === undefined) return;
  const remainingDates = await listWorkoutDates(transaction, previousDate, previousDate);
  if (remainingDates.length === 0) {
    await removeCheckIn(transaction, { habitId: TRAIN_HABIT_ID, date: previousDate });
  }
}

/** Returns the dates that have a workout, ascending. Both ends are inclusive. */
export async function listWorkoutDates(
  { orm }: DatabaseReader,
  startDate: string,
  endDate: string,
): Promise<string[]> {
  const rows = await orm
    .selectDistinct({ date: workouts.date })
    .from(workouts)
    .where(between(workouts.date, startDate, endDate))
    .orderBy(workouts.date);
  return rows.map((row) => row.date);
}

/** Returns whole records, the oldest first. Keep the range short: each record is parsed. */
export async function listWorkouts(
  reader: DatabaseReader,
  startDate: string,
  endDate: string,
): Promise<Workout[]> {
  const rows = await reader.orm
    .select({ id: workouts.id })
    .from(workouts)
    .where(between(workouts.date, startDate, endDate))
    .orderBy(workouts.date, workouts.startedAt);
  const records = await Promise.all(rows.map(({ id }) => findRecord(reader, 'workouts', id)));
  return records.filter((record) => record !== null);
}

/** Returns the workouts that logged a session of the plan, the oldest first. */
export async function listLoggedSessions(
  { orm }: DatabaseReader,
  planId: string,
): Promise<LoggedWorkoutSession[]> {
  const rows = await orm
    .select({ workoutId: workouts.id, sessionId: workouts.sessionId, date: workouts.date })
    .from(workouts)
    .where(and(eq(workouts.planId, planId), isNotNull(workouts.sessionId)))
    .orderBy(workouts.date, workouts.startedAt);
  return rows as LoggedWorkoutSession[];
}

async function findLastTrainingWorkout(
  reader: DatabaseReader,
  seriesKey: string,
): Promise<Workout | null> {
  for (let offset = 0; ; offset++) {
    const [row] = await reader.orm
      .select({ workoutId: workoutSets.workoutId })
      .from(workoutSets)
      .where(eq(workoutSets.seriesKey, seriesKey))
      .orderBy(desc(workoutSets.date), desc(workoutSets.startedAt))
      .limit(1)
      .offset(offset);
    if (!row) return null;
    const workout = await findRecord(reader, 'workouts', row.workoutId);
    if (workout && !workout.isMaxTest) return workout;
  }
}

/**
 * Returns the latest log of an exercise with the same grip, position, movement and hang time.
 * Max-hang tests do not count.
 */
export async function findLastResult(
  reader: DatabaseReader,
  exercise: Exercise,
  grips: ExerciseGrips,
): Promise<LastResult | null> {
  if (exercise.isWarmUp) return null;
  const [hand = 'both'] = listExerciseHands(exercise);
  const seriesKey = formatSeriesKey(createStrengthSeries(exercise, grips, hand));
  const workout = await findLastTrainingWorkout(reader, seriesKey);
  if (!workout) return null;

  const matches = workout.exercises.filter(
    (logged) =>
      !logged.exercise.isWarmUp &&
      listExerciseHands(logged.exercise).includes(hand) &&
      formatSeriesKey(createStrengthSeries(logged.exercise, logged, hand)) === seriesKey,
  );
  // A session can repeat a grip with fewer reps at a higher load.
  const match = matches.find((logged) => logged.exercise.reps === exercise.reps) ?? matches[0];
  return match ? { ...match, date: workout.date } : null;
}
