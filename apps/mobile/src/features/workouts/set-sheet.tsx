import {
  createSetCorrectionSchema,
  type Exercise,
  MAX_SET_HANG_TIME_SEC,
  type SetCorrection,
  type WorkoutSet,
} from '@hangboard/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/row-group';
import { Sheet } from '../../ui/sheet';
import { Stepper } from '../../ui/stepper';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { AddedWeightStepper } from '../loads/added-weight-stepper';

interface SetSheetProps {
  title: string;
  exerciseName: string;
  exercise: Exercise;
  set: WorkoutSet;
  onSubmit: (correction: SetCorrection, isLoadForAllSets: boolean) => void;
  onDismiss: () => void;
}

export function SetSheet({
  title,
  exerciseName,
  exercise,
  set,
  onSubmit,
  onDismiss,
}: SetSheetProps): ReactNode {
  const [isLoadForAllSets, setIsLoadForAllSets] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createSetCorrectionSchema(exercise, set)),
    defaultValues: { ...set, hangTimeSec: Math.round(set.hangTimeSec) },
  });
  const reps = useController({ control, name: 'repsDone' });
  const load = useController({ control, name: 'addedKg' });
  const hangTime = useController({ control, name: 'hangTimeSec' });
  const submitForm = handleSubmit(({ hangTimeSec, ...correction }) =>
    onSubmit(
      hangTime.fieldState.isDirty ? { ...correction, hangTimeSec } : correction,
      isLoadForAllSets,
    ),
  );

  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label="Done" onPress={() => void submitForm()} />}
    >
      <Text color="textMuted">{exerciseName}</Text>
      <RowGroup>
        <Stepper
          label="Reps held"
          hint={`of ${set.repsPlanned} planned`}
          range={{ min: 0, max: set.repsPlanned }}
          value={reps.field.value}
          onChange={reps.field.onChange}
          error={reps.fieldState.error?.message}
        />
        {exercise.isToFailure && (
          <Stepper
            label="Time held"
            format="duration"
            range={{ min: 0, max: MAX_SET_HANG_TIME_SEC }}
            value={hangTime.field.value}
            onChange={hangTime.field.onChange}
            error={hangTime.fieldState.error?.message}
          />
        )}
        <AddedWeightStepper
          exercise={exercise}
          valueKg={load.field.value}
          onChangeKg={load.field.onChange}
          isInvalid={load.fieldState.invalid}
        />
        {exercise.sets > 1 && (
          <SwitchRow
            title="Use this weight for every set"
            value={isLoadForAllSets}
            onChange={setIsLoadForAllSets}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
