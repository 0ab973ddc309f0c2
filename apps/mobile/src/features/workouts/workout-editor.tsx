import {
  calculateManualStartedAt,
  editedWorkoutSchema,
  MAX_EXERCISES_PER_SESSION,
  MAX_WORKOUT_DURATION_MIN,
  replanWorkout,
  type WorkoutDraft,
  type WorkoutExercise,
} from '@hangboard/core';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useCalendar } from '../../services/calendar-context';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { RowGroup } from '../../ui/row-group';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Stepper } from '../../ui/stepper';
import { TextField } from '../../ui/text-field';
import { useShowToast } from '../../ui/toasts';
import { useDiscardPrompt } from '../../ui/use-discard-prompt';
import { useGoBack } from '../../ui/use-go-back';
import { BodyWeightStepper } from '../loads/body-weight-stepper';
import { usePaidAccess } from '../purchases/use-paid-access';
import { AddExerciseStep } from './add-exercise-step';
import { DateField } from './date-field';
import { EffortFields } from './effort-fields';
import { SetEditor } from './set-editor';
import { saveEditedWorkout } from './workout-repository';

interface WorkoutEditorProps {
  title: string;
  initialWorkout: WorkoutDraft;
}

/** A whole screen that corrects a logged workout, or fills in a past one. */
export function WorkoutEditor({ title, initialWorkout }: WorkoutEditorProps): ReactNode {
  const goBack = useGoBack();
  const showToast = useShowToast();
  const { clock } = useServices();
  const { timeZone } = useCalendar();
  const { hasAccess } = usePaidAccess();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [editedWorkout, setEditedWorkout] = useState<WorkoutDraft | null>(null);
  const [isAddingExercise, setIsAddingExercise] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { allowLeaving } = useDiscardPrompt(editedWorkout !== null && !isAddingExercise);
  const saveMutation = useDatabaseMutation(saveEditedWorkout);

  const workout = editedWorkout ?? initialWorkout;
  const { error } = editedWorkoutSchema.safeParse(workout);
  const errors = isSubmitted && error ? z.flattenError(error).fieldErrors : {};
  const changeWorkout = (changes: Partial<WorkoutDraft>): void =>
    setEditedWorkout({ ...workout, ...changes });

  function changeDate(date: string): void {
    const startedAt =
      date === initialWorkout.date
        ? initialWorkout.startedAt
        : calculateManualStartedAt(date, clock.getNowMs(), timeZone);
    changeWorkout({ date, startedAt });
  }

  function changeExercises(exercises: WorkoutExercise[]): void {
    setEditedWorkout(replanWorkout(workout, exercises));
  }

  function submitWorkout(): void {
    setIsSubmitted(true);
    if (error) return scrollRef.current?.scrollTo({ y: 0 });
    const draft = { ...workout, title: workout.title.trim() };
    saveMutation.mutate(
      { draft, canCheckIn: hasAccess },
      {
        onSuccess() {
          allowLeaving();
          goBack();
          showToast({ message: 'Workout saved' });
        },
      },
    );
  }

  if (isAddingExercise) {
    return (
      <AddExerciseStep
        workout={workout}
        onAdd={(result) => changeExercises([...workout.exercises, result])}
        onClose={() => setIsAddingExercise(false)}
      />
    );
  }
  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={title} leaveAction="close" />}
      footer={
        <>
          <FieldError message={errors.exercises?.[0]} />
          <Button label="Save workout" isLoading={saveMutation.isPending} onPress={submitWorkout} />
        </>
      }
    >
      <TextField
        label="Name"
        value={workout.title}
        onChangeText={(text) => changeWorkout({ title: text })}
        error={errors.title?.[0]}
      />
      <RowGroup>
        <DateField date={workout.date} onChange={changeDate} />
        <Stepper
          label="Time"
          unit="min"
          range={{ min: 0, max: MAX_WORKOUT_DURATION_MIN }}
          value={Math.round(workout.durationSec / 60)}
          onChange={(minutes) => changeWorkout({ durationSec: Math.round(minutes * 60) })}
          error={errors.durationSec?.[0]}
        />
        {workout.bodyWeightKg !== null && (
          <BodyWeightStepper
            valueKg={workout.bodyWeightKg}
            onChangeKg={(bodyWeightKg) => changeWorkout({ bodyWeightKg })}
            isInvalid={errors.bodyWeightKg !== undefined}
          />
        )}
      </RowGroup>
      <SetEditor
        workout={workout}
        onChange={setEditedWorkout}
        onRemoveExercise={(removedIndex) =>
          changeExercises(workout.exercises.filter((_, index) => index !== removedIndex))
        }
      />
      {workout.exercises.length < MAX_EXERCISES_PER_SESSION && (
        <Button
          variant="surface"
          icon={Plus}
          label="Add exercise"
          onPress={() => setIsAddingExercise(true)}
        />
      )}
      <EffortFields effort={workout.effort} note={workout.note} onChange={changeWorkout} />
    </Screen>
  );
}
