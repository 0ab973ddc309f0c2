import { type RunnerCheckpoint, runnerCheckpointSchema, type WorkoutDraft } from '@hangboard/core';

import type { DatabaseReader, Transaction } from '../../database/database';
import {
  clearLocalValue,
  type LocalValue,
  readLocalValue,
  writeLocalValue,
} from '../../database/local-values';
import { saveLoggedMaxTests } from '../loads/max-test-repository';
import { saveWorkout } from '../workouts/workout-repository';

const CHECKPOINT: LocalValue<RunnerCheckpoint> = {
  key: 'runnerCheckpoint',
  schema: runnerCheckpointSchema,
};

export function readCheckpoint(reader: DatabaseReader): Promise<RunnerCheckpoint | null> {
  return readLocalValue(reader, CHECKPOINT);
}

export function writeCheckpoint(
  transaction: Transaction,
  checkpoint: Omit<RunnerCheckpoint, 'savedAtMs'>,
): Promise<void> {
  return writeLocalValue(transaction, CHECKPOINT, { ...checkpoint, savedAtMs: transaction.nowMs });
}

export function clearCheckpoint(transaction: Transaction): Promise<void> {
  return clearLocalValue(transaction, CHECKPOINT);
}

/** Keeps the edits of Summary, unless the workout is already saved or discarded. */
export async function saveEditsToCheckpoint(
  transaction: Transaction,
  editedWorkout: WorkoutDraft,
): Promise<void> {
  const checkpoint = await readCheckpoint(transaction);
  if (checkpoint?.session.id !== editedWorkout.id) return;
  // A half-typed value would make the whole checkpoint unreadable.
  if (!runnerCheckpointSchema.shape.editedWorkout.safeParse(editedWorkout).success) return;
  await writeCheckpoint(transaction, { ...checkpoint, editedWorkout });
}

/** Replaces the checkpoint with the log and any test results. Repeating it changes nothing. */
export async function saveFinishedWorkout(
  transaction: Transaction,
  workout: WorkoutDraft,
): Promise<void> {
  const savedWorkout = await saveWorkout(transaction, workout);
  if (savedWorkout.isMaxTest) await saveLoggedMaxTests(transaction, savedWorkout);
  await clearCheckpoint(transaction);
}
