import {
  type Exercise,
  exerciseFormSchema,
  type GripPosition,
  normalizeExercise,
  selectTiming,
  TIMING_FIELDS,
} from '@hangboard/core';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** Uses null for a cleared field, because react-hook-form reads undefined as the initial value. */
interface ExerciseFormValues extends Omit<Exercise, 'gripPosition' | 'loadPercent'> {
  gripPosition: GripPosition | null;
  loadPercent: number | null;
}

type ExerciseFormApi = UseFormReturn<ExerciseFormValues, unknown, Exercise>;

export interface ExerciseFieldsProps {
  form: ExerciseFormApi;
}

export function createFormValues(exercise: Exercise): ExerciseFormValues {
  return {
    ...exercise,
    gripPosition: exercise.gripPosition ?? null,
    loadPercent: exercise.loadPercent ?? null,
    handMode: exercise.handMode ?? 'both',
    movement: exercise.movement ?? 'hang',
    movementName: exercise.movementName ?? '',
    isWarmUp: exercise.isWarmUp ?? false,
    isToFailure: exercise.isToFailure ?? false,
    isFeetDown: exercise.isFeetDown ?? false,
  };
}

export const formValuesSchema = z
  .transform((values: ExerciseFormValues) =>
    normalizeExercise({
      ...values,
      gripPosition: values.gripPosition ?? undefined,
      loadPercent: values.loadPercent ?? undefined,
    }),
  )
  .pipe(exerciseFormSchema);

/** Changes the kind or the movement, and with it a timing that is still the default. */
export function changeExerciseType(
  form: ExerciseFormApi,
  changes: Partial<Pick<Exercise, 'kind' | 'movement'>>,
): void {
  const values = form.getValues();
  const { kind, movement } = { ...values, ...changes };
  const timing = selectTiming(values, { kind, movement });
  const options = { shouldDirty: true };
  form.setValue('kind', kind, options);
  form.setValue('movement', movement, options);
  for (const field of TIMING_FIELDS) form.setValue(field, timing[field], options);
  // The limits of the weight depend on the movement.
  void form.trigger('addedKg');
}
