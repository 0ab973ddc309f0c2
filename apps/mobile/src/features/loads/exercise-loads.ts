import {
  clampAddedKg,
  type Exercise,
  type ExerciseGrips,
  findExerciseGrips,
  type LoadContext,
  type LoadResolution,
  resolveLoad,
  suggestUntestedLoadKg,
  type WeightUnit,
} from '@hangboard/core';

import type { DatabaseReader } from '../../database/database';
import { listRecords } from '../../database/record-store';
import { findBoard } from '../boards/board-queries';
import { findLastResult, type LastResult } from '../workouts/workout-repository';
import { findBodyWeightKg } from './body-weight-repository';
import { readSmallestWeightKg, SMALLEST_WEIGHTS } from './smallest-weight';

export const EXERCISE_LOAD_TOPICS = [
  'boards',
  'boardMeasurements',
  'bodyWeights',
  'maxTests',
  'workouts',
  SMALLEST_WEIGHTS.key,
];

export interface ExerciseLoad {
  exercise: Exercise;
  grips: ExerciseGrips;
  resolution: LoadResolution;
  lastResult: LastResult | null;
  /** The load to offer when neither a test nor an earlier workout gives one. */
  untestedKg: number;
}

export interface ExerciseLoads {
  context: LoadContext;
  loads: ExerciseLoad[];
}

export interface ExerciseLoadsInput {
  exercises: readonly Exercise[];
  boardId: string | null;
  date: string;
  weightUnit: WeightUnit;
}

/** Resolves the load of each exercise on `date`, and finds how it went the last time. */
export async function readExerciseLoads(
  reader: DatabaseReader,
  { exercises, boardId, date, weightUnit }: ExerciseLoadsInput,
): Promise<ExerciseLoads> {
  const board = boardId === null ? null : await findBoard(reader, boardId);
  const hasPercentages = exercises.some((exercise) => exercise.loadPercent !== undefined);
  const context = {
    tests: hasPercentages ? await listRecords(reader, 'maxTests') : [],
    bodyWeightKg: await findBodyWeightKg(reader, date),
    smallestWeightKg: await readSmallestWeightKg(reader, weightUnit),
  };
  const loads = await Promise.all(
    exercises.map(async (exercise) => {
      const grips = findExerciseGrips(exercise, board?.grips ?? []);
      const resolution = resolveLoad(exercise, grips, context);
      const lastResult = await findLastResult(reader, exercise, grips);
      const untestedKg = suggestUntestedLoadKg(exercise, context);
      return { exercise, grips, resolution, lastResult, untestedKg };
    }),
  );
  return { context, loads };
}

/** Returns the resolved load, or else the last load at the same percentage, or else a safe one. */
export function getInitialAddedKg({
  exercise,
  resolution,
  lastResult,
  untestedKg,
}: ExerciseLoad): number {
  if (resolution.status === 'resolved') return resolution.addedKg;
  if (resolution.status === 'outOfRange') return clampAddedKg(exercise, resolution.addedKg);
  const isSamePercent = lastResult?.exercise.loadPercent === exercise.loadPercent;
  return (isSamePercent ? lastResult?.sets.at(-1)?.addedKg : undefined) ?? untestedKg;
}
