import { EXERCISE_LIMITS, type ExerciseTiming, isCountedMovement } from '@hangboard/core';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { RowGroup } from '../../ui/row-group';
import { Stepper, type StepperProps } from '../../ui/stepper';
import type { ExerciseFieldsProps } from './exercise-form-values';

const LONG_REST_SEC = 30;

interface TimingStepperProps
  extends ExerciseFieldsProps, Pick<StepperProps, 'label' | 'hint' | 'format' | 'step' | 'unit'> {
  name: keyof ExerciseTiming;
}

function TimingStepper({ form, name, ...stepperProps }: TimingStepperProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Stepper
      {...stepperProps}
      ref={ref}
      value={value}
      onChange={onChange}
      range={EXERCISE_LIMITS[name]}
      error={fieldState.error?.message}
    />
  );
}

export function TimingFields({ form }: ExerciseFieldsProps): ReactNode {
  const [movement, handMode, isToFailure, restSec] = useWatch({
    control: form.control,
    name: ['movement', 'handMode', 'isToFailure', 'restSec'],
  });
  const holdLabel = movement === 'hang' ? 'Hang' : 'Hold';

  return (
    <RowGroup>
      <TimingStepper
        form={form}
        name="hangSec"
        label={isCountedMovement({ movement }) ? 'Pace per rep' : holdLabel}
        hint={isToFailure ? 'Your estimate' : undefined}
        unit="s"
      />
      <TimingStepper
        form={form}
        name="restSec"
        label="Rest"
        format="duration"
        step={restSec >= LONG_REST_SEC ? 5 : 1}
      />
      <TimingStepper
        form={form}
        name="reps"
        label="Reps"
        hint={handMode === 'alternating' ? 'Left plus right' : undefined}
      />
      <TimingStepper form={form} name="sets" label="Sets" />
      <TimingStepper form={form} name="setRestSec" label="Set rest" format="duration" step={15} />
    </RowGroup>
  );
}
