import { z } from 'zod';

import { gripSchema } from '../boards';
import {
  createDecimalSchema,
  dateTimeSchema,
  idSchema,
  localDateSchema,
  nameSchema,
  noteSchema,
  type RecordInput,
  syncedRecordSchema,
} from '../common';
import {
  addedKgSchema,
  EXERCISE_LIMITS,
  exerciseSchema,
  handSchema,
  MAX_EXERCISES_PER_SESSION,
} from '../plans';

export const BODY_WEIGHT_KG_RANGE = { min: 20, max: 250 };
export const bodyWeightKgSchema = createDecimalSchema(BODY_WEIGHT_KG_RANGE, 'kg');

/** A copy of a grip, so that editing or deleting its board never changes a workout. */
const gripSnapshotSchema = gripSchema.pick({
  number: true,
  type: true,
  depthMm: true,
  fingerCount: true,
});
export type GripSnapshot = z.infer<typeof gripSnapshotSchema>;

const repCountSchema = z.int().min(0).max(EXERCISE_LIMITS.reps.max);

/** The result of one set. A set with alternating hands has one entry for each hand. */
const workoutSetSchema = z.object({
  setIndex: z.int().min(0),
  hand: handSchema,
  repsPlanned: repCountSchema,
  repsDone: repCountSchema,
  /** The actual load; the planned one is the exercise's `addedKg`. */
  addedKg: addedKgSchema,
  /** The sum over the reps done. */
  hangTimeSec: z.number().min(0),
});
export type WorkoutSet = z.infer<typeof workoutSetSchema>;

export const workoutExerciseSchema = z.object({
  /** The exercise as it was planned when the workout started. */
  exercise: exerciseSchema,
  leftGrip: gripSnapshotSchema.nullable(),
  rightGrip: gripSnapshotSchema.nullable(),
  sets: z.array(workoutSetSchema).max(EXERCISE_LIMITS.sets.max * 2),
});
export type WorkoutExercise = z.infer<typeof workoutExerciseSchema>;

export const workoutSchema = syncedRecordSchema.extend({
  /** `planId` and `sessionId` are null for a workout without a plan. */
  planId: idSchema.nullable(),
  sessionId: idSchema.nullable(),
  title: nameSchema,
  boardId: idSchema.nullable(),
  boardName: z.string().max(200).nullable(),
  startedAt: dateTimeSchema,
  /** The local date at `startedAt`. */
  date: localDateSchema,
  durationSec: z.int().min(0),
  repsDone: z.int().min(0),
  repsPlanned: z.int().min(0),
  /** Null when the climber gave no rating. */
  effort: z.int().min(1).max(5).nullable(),
  note: noteSchema,
  bodyWeightKg: bodyWeightKgSchema.nullable(),
  isDeload: z.boolean(),
  /** The sets are the attempts of a max-hang test, which say nothing about training loads. */
  isMaxTest: z.boolean().optional(),
  exercises: z.array(workoutExerciseSchema).max(MAX_EXERCISES_PER_SESSION),
});
export type Workout = z.infer<typeof workoutSchema>;
export type WorkoutDraft = RecordInput<Workout>;
