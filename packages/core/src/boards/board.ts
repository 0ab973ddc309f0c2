import { z } from 'zod';

import {
  createDecimalSchema,
  createIntegerSchema,
  dateTimeSchema,
  idSchema,
  nameSchema,
  syncedRecordSchema,
} from '../common';

export const MAX_GRIPS_PER_BOARD = 100;
const DEPTH_MM_RANGE = { min: 1, max: 150 };
const FINGER_COUNT_RANGE = { min: 1, max: 4 };

export const gripTypeSchema = z.enum(['edge', 'pocket', 'sloper', 'jug', 'pinch']);
export type GripType = z.infer<typeof gripTypeSchema>;

export const depthMmSchema = createDecimalSchema(DEPTH_MM_RANGE, 'mm');
const fractionSchema = z.number().min(0).max(1);

export const gripSchema = z.object({
  id: idSchema,
  /** A left and a right grip that form a pair share one number. */
  number: z.int().min(1).max(999),
  /** `center` is any unpaired grip. */
  side: z.enum(['left', 'right', 'center']),
  type: gripTypeSchema,
  /** Null when unknown; never estimated. */
  depthMm: depthMmSchema.nullable(),
  fingerCount: createIntegerSchema(FINGER_COUNT_RANGE, 'fingers').nullable(),
  /** 2 when both hands fit on this one grip. */
  handCount: z.literal([1, 2]),
  /** The centre, as fractions of the image's width and height. */
  x: fractionSchema,
  y: fractionSchema,
});
export type Grip = z.infer<typeof gripSchema>;

/** A board that the user photographed. */
export const customBoardSchema = syncedRecordSchema.extend({
  name: nameSchema,
  maker: nameSchema.nullable(),
  /** `<uuid>.jpg`. The content of a photo file never changes; a new photo gets a new name. */
  photoFileName: z.string().regex(/^[0-9a-f-]{36}\.jpg$/),
  /** The photo's width divided by its height. */
  aspectRatio: z.number().positive(),
  grips: z
    .array(gripSchema)
    .min(1, 'Mark at least one grip')
    .max(MAX_GRIPS_PER_BOARD, `A board can have at most ${MAX_GRIPS_PER_BOARD} grips`),
  createdAt: dateTimeSchema,
});
export type CustomBoard = z.infer<typeof customBoardSchema>;

/** The user's corrections to the grips of the built-in board whose id this record shares. */
export const boardMeasurementsSchema = syncedRecordSchema.extend({
  grips: z
    .array(gripSchema.pick({ id: true, depthMm: true, fingerCount: true }))
    .max(MAX_GRIPS_PER_BOARD),
});
