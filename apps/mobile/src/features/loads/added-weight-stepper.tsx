import { type Exercise, getAddedKgRange } from '@hangboard/core';
import type { ReactNode } from 'react';

import { WeightStepper } from '../../ui/weight-stepper';
import { useSmallestWeight } from './smallest-weight';

interface AddedWeightStepperProps {
  exercise: Pick<Exercise, 'movement'>;
  label?: string;
  hint?: string;
  valueKg: number;
  onChangeKg: (valueKg: number) => void;
  isInvalid: boolean;
}

/** Edits the load of `exercise` in steps of the user's smallest weight. */
export function AddedWeightStepper({
  exercise,
  label = exercise.movement === 'lift' ? 'Lifted weight' : 'Added weight',
  ...props
}: AddedWeightStepperProps): ReactNode {
  const step = useSmallestWeight();
  return <WeightStepper label={label} step={step} rangeKg={getAddedKgRange(exercise)} {...props} />;
}
