import {
  createManualWorkout,
  createPlannedSets,
  formatBoardName,
  type Plan,
  type Session,
  type WeightUnit,
  type WorkoutDraft,
  type WorkoutExercise,
} from '@hangboard/core';

import type { DatabaseReader } from '../../database/database';
import { findRecord } from '../../database/record-store';
import { findBoard } from '../boards/board-queries';
import {
  type ExerciseLoadsInput,
  getInitialAddedKg,
  readExerciseLoads,
} from '../loads/exercise-loads';

/** What a past workout is filled in from. */
export type WorkoutSource =
  | { type: 'session'; plan: Plan; session: Session }
  | { type: 'workout'; workoutId: string }
  | { type: 'empty'; boardId: string };

interface PastWorkoutInput extends Pick<WorkoutDraft, 'id' | 'date' | 'startedAt'> {
  source: WorkoutSource;
  weightUnit: WeightUnit;
}

/** Logs `input.exercises` as done as planned, with percentages turned into loads. */
export async function createLoggedExercises(
  reader: DatabaseReader,
  input: ExerciseLoadsInput,
): Promise<WorkoutExercise[]> {
  const { loads } = await readExerciseLoads(reader, input);
  return loads.map((load) => {
    const exercise = { ...load.exercise, addedKg: getInitialAddedKg(load) };
    return { exercise, ...load.grips, sets: createPlannedSets(exercise) };
  });
}

async function readBoardFields(
  reader: DatabaseReader,
  boardId: string,
): Promise<Pick<WorkoutDraft, 'boardId' | 'boardName'>> {
  const board = await findBoard(reader, boardId);
  return { boardId, boardName: board && formatBoardName(board) };
}

/** Returns the unsaved draft of a workout that the timer did not run. */
export async function createPastWorkout(
  reader: DatabaseReader,
  { source, weightUnit, ...fields }: PastWorkoutInput,
): Promise<WorkoutDraft> {
  if (source.type === 'empty') {
    const boardFields = await readBoardFields(reader, source.boardId);
    return createManualWorkout({ ...fields, ...boardFields, title: 'Workout', exercises: [] });
  }
  if (source.type === 'workout') {
    const workout = await findRecord(reader, 'workouts', source.workoutId);
    if (!workout) throw new Error(`No workout has the id ${source.workoutId}`);
    const { title, boardId, boardName } = workout;
    const exercises = workout.exercises.map((result) => ({
      ...result,
      sets: createPlannedSets(result.exercise),
    }));
    return createManualWorkout({ ...fields, title, boardId, boardName, exercises });
  }
  const { plan, session } = source;
  return createManualWorkout({
    ...fields,
    ...(await readBoardFields(reader, plan.boardId)),
    title: session.title,
    planId: plan.id,
    sessionId: session.id,
    isDeload: session.isDeload ?? false,
    exercises: await createLoggedExercises(reader, {
      exercises: session.exercises,
      boardId: plan.boardId,
      date: fields.date,
      weightUnit,
    }),
  });
}
