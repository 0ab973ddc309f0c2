import { convertFromKg, convertRangeFromKg, convertToKg, type NumberRange } from '@hangboard/core';
import type { ReactNode } from 'react';

import { Stepper, type StepperProps } from './stepper';
import { useFormatters } from './use-formatters';

const DEFAULT_STEPS = { kg: 0.5, lb: 1 };

interface WeightStepperProps extends Pick<
  StepperProps,
  'label' | 'hint' | 'step' | 'onBlur' | 'ref'
> {
  valueKg: number;
  onChangeKg: (valueKg: number) => void;
  rangeKg: NumberRange;
  /** Shows the limits of `rangeKg` in the user's unit as the field's error. */
  isInvalid?: boolean;
}

/** Edits a weight in the user's unit, in which `step` is also given. */
export function WeightStepper({
  valueKg,
  onChangeKg,
  rangeKg,
  isInvalid = false,
  step,
  ...stepperProps
}: WeightStepperProps): ReactNode {
  const { weightUnit } = useFormatters();
  const range = convertRangeFromKg(rangeKg, weightUnit);
  return (
    <Stepper
      {...stepperProps}
      format="decimal"
      unit={weightUnit}
      value={convertFromKg(valueKg, weightUnit)}
      onChange={(weight) => onChangeKg(convertToKg(weight, weightUnit))}
      range={range}
      step={step ?? DEFAULT_STEPS[weightUnit]}
      error={isInvalid ? `Enter ${range.min} to ${range.max} ${weightUnit}` : undefined}
    />
  );
}
