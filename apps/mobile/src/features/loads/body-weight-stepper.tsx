import { BODY_WEIGHT_KG_RANGE, convertToKg, type WeightUnit } from '@hangboard/core';
import type { ReactNode } from 'react';

import { useFormatters } from '../../ui/use-formatters';
import { WeightStepper } from '../../ui/weight-stepper';

const STEPS = { kg: 0.1, lb: 0.5 };
const INITIAL_WEIGHTS = { kg: 70, lb: 155 };

/** Returns the value at which the stepper starts before the user has entered any. */
export function getInitialBodyWeightKg(unit: WeightUnit): number {
  return convertToKg(INITIAL_WEIGHTS[unit], unit);
}

interface BodyWeightStepperProps {
  valueKg: number;
  onChangeKg: (valueKg: number) => void;
  isInvalid: boolean;
}

export function BodyWeightStepper(props: BodyWeightStepperProps): ReactNode {
  const { weightUnit } = useFormatters();
  return (
    <WeightStepper
      label="Body weight"
      step={STEPS[weightUnit]}
      rangeKg={BODY_WEIGHT_KG_RANGE}
      {...props}
    />
  );
}
