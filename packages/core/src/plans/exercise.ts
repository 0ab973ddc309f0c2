import { z } from 'zod';

import { depthMmSchema, gripTypeSchema } from '../boards';
import {
  createDecimalSchema,
  createIntegerSchema,
  idSchema,
  nameSchema,
  noteSchema,
} from '../common';

export const EXERCISE_LIMITS = {
  hangSec: { min: 1, max: 120 },
  restSec: { min: 0, max: 600 },
  reps: { min: 1, max: 30 },
  sets: { min: 1, max: 20 },
  setRestSec: { min: 0, max: 900 },
  addedKg: { min: -50, max: 100 },
  loadPercent: { min: 10, max: 110 },
} as const;

export const exerciseKindSchema = z.enum(['strength', 'powerEndurance']);
export type ExerciseKind = z.infer<typeof exerciseKindSchema>;

export const gripPositionSchema = z.enum([
  'openHand',
  'halfCrimp',
  'fullCrimp',
  'threeFingerDrag',
  'frontTwo',
  'middleTwo',
  'backTwo',
  'pinch',
]);
export type GripPosition = z.infer<typeof gripPositionSchema>;

/** With `alternating`, each rep uses the other hand than the rep before it, starting on the left. */
const handModeSchema = z.enum(['both', 'left', 'right', 'alternating']);
export type HandMode = z.infer<typeof handModeSchema>;

/** The hands that carry one rep. */
export const handSchema = handModeSchema.exclude(['alternating']);
export type Hand = z.infer<typeof handSchema>;

/** `lift` is a no-hang: the climber stands and lifts `addedKg` by the grip. */
export const movementSchema = z.enum(['hang', 'lift', 'pullUp', 'lockOff', 'legRaise', 'other']);
export type Movement = z.infer<typeof movementSchema>;

export const addedKgSchema = createDecimalSchema(EXERCISE_LIMITS.addedKg, 'kg');

/** The grip that a generated or ready-made exercise is designed for, independent of any board. */
const targetGripSchema = z.object({
  type: gripTypeSchema,
  depthMm: depthMmSchema.nullable(),
});
export type TargetGrip = z.infer<typeof targetGripSchema>;

export const exerciseSchema = z.object({
  id: idSchema,
  kind: exerciseKindSchema,
  leftGripId: idSchema.nullable(),
  rightGripId: idSchema.nullable(),
  hangSec: createIntegerSchema(EXERCISE_LIMITS.hangSec, 'seconds'),
  restSec: createIntegerSchema(EXERCISE_LIMITS.restSec, 'seconds'),
  reps: createIntegerSchema(EXERCISE_LIMITS.reps, 'reps'),
  sets: createIntegerSchema(EXERCISE_LIMITS.sets, 'sets'),
  setRestSec: createIntegerSchema(EXERCISE_LIMITS.setRestSec, 'seconds'),
  /** Negative means assistance. */
  addedKg: addedKgSchema,
  note: noteSchema,
  gripPosition: gripPositionSchema.optional(),
  isWarmUp: z.boolean().optional(),
  /** Absent means `both`. */
  handMode: handModeSchema.optional(),
  /** Absent means `hang`. */
  movement: movementSchema.optional(),
  /** The name of the movement `other`. */
  movementName: nameSchema.optional(),
  /** The clock counts up until a tap; `hangSec` is then an estimate for durations. */
  isToFailure: z.boolean().optional(),
  /** The feet stay on the floor, so the exercise has no total load. */
  isFeetDown: z.boolean().optional(),
  /** The total load as a percentage of the tested maximum. It replaces `addedKg` at the start. */
  loadPercent: createDecimalSchema(EXERCISE_LIMITS.loadPercent, '%').optional(),
  targetGrip: targetGripSchema.optional(),
});
export type Exercise = z.infer<typeof exerciseSchema>;
