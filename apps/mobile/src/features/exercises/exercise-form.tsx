import {
  calculateDurationSec,
  type Exercise,
  exerciseKindSchema,
  exerciseSchema,
  type ExerciseTiming,
} from '@hangboard/core';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { Button } from '../../ui/button';
import { formatClockTime } from '../../ui/formatters';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { useDiscardPrompt } from '../../ui/use-discard-prompt';
import type { Board } from '../boards/board-queries';
import { useSettings } from '../settings/settings';
import {
  changeExerciseType,
  createFormValues,
  type ExerciseFieldsProps,
  formValuesSchema,
} from './exercise-form-values';
import { EXERCISE_KIND_LABELS } from './exercise-labels';
import { GripFields } from './grip-fields';
import { GripPositionField } from './grip-position-field';
import { LoadFields } from './load-fields';
import { OptionFields } from './option-fields';
import { TimingFields } from './timing-fields';

const KIND_OPTIONS = exerciseKindSchema.options.map((value) => ({
  value,
  label: EXERCISE_KIND_LABELS[value],
}));

const timingSchema = exerciseSchema.pick({
  hangSec: true,
  restSec: true,
  reps: true,
  sets: true,
  setRestSec: true,
});

interface SessionProps {
  /** The exercises before and after this one, for the duration of their session. */
  precedingExercises?: readonly ExerciseTiming[];
  followingExercises?: readonly ExerciseTiming[];
}

function LiveDuration({
  form,
  precedingExercises = [],
  followingExercises = [],
}: ExerciseFieldsProps & SessionProps): ReactNode {
  const { leadInSec } = useSettings();
  const timing = timingSchema.safeParse(useWatch({ control: form.control })).data;
  const exercises = timing && [...precedingExercises, timing, ...followingExercises];
  const duration = exercises ? formatClockTime(calculateDurationSec(exercises, leadInSec)) : '–';
  return (
    <Text variant="captionStrong" color="textMuted" align="center">
      Session time {duration}
    </Text>
  );
}

function KindField({ form }: ExerciseFieldsProps): ReactNode {
  return (
    <SegmentedControl
      label="Type"
      options={KIND_OPTIONS}
      value={useWatch({ control: form.control, name: 'kind' })}
      onChange={(kind) => changeExerciseType(form, { kind })}
    />
  );
}

interface ExerciseFormProps extends SessionProps {
  title: string;
  /** The initial values. */
  exercise: Exercise;
  board: Board;
  submitLabel: string;
  onSubmit: (exercise: Exercise) => void;
  onDelete?: () => void;
  /** Receives each valid edit, and null when the edits are reverted or discarded. */
  onUnsavedChange?: (exercise: Exercise | null) => void;
  /** Asks before unsaved changes are left behind. */
  hasDiscardPrompt?: boolean;
  /** Puts the intervals above the board. */
  isTimingFirst?: boolean;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** A whole screen that edits one exercise. */
export function ExerciseForm({
  title,
  exercise,
  board,
  submitLabel,
  onSubmit,
  onDelete,
  onUnsavedChange,
  hasDiscardPrompt = false,
  isTimingFirst = false,
  children,
  ...sessionProps
}: ExerciseFormProps): ReactNode {
  const form = useForm({
    defaultValues: createFormValues(exercise),
    resolver: zodResolver(formValuesSchema),
    mode: 'onChange',
  });
  const { isDirty } = useFormState({ control: form.control });
  const { allowLeaving } = useDiscardPrompt(hasDiscardPrompt && isDirty, () =>
    onUnsavedChange?.(null),
  );

  function applyEdits(edited: Exercise): Exercise {
    const isSameGrip =
      edited.leftGripId === exercise.leftGripId && edited.rightGripId === exercise.rightGripId;
    // A grip that the user chose replaces the one that the exercise was designed for.
    return { ...exercise, ...edited, targetGrip: isSameGrip ? exercise.targetGrip : undefined };
  }

  function submitExercise(edited: Exercise): void {
    allowLeaving();
    onSubmit(applyEdits(edited));
  }

  const reportUnsavedChange = useEffectEvent((hasEdits: boolean) => {
    if (!onUnsavedChange) return;
    if (!hasEdits) return onUnsavedChange(null);
    const edited = formValuesSchema.safeParse(form.getValues()).data;
    if (edited) onUnsavedChange(applyEdits(edited));
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true, isDirty: true },
        callback: (state) => reportUnsavedChange(state.isDirty === true),
      }),
    [form],
  );

  const deleteButton = onDelete && (
    <IconButton
      icon={Trash}
      label="Delete exercise"
      onPress={() => {
        allowLeaving();
        onDelete();
      }}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} leaveAction="close" actions={deleteButton} />}
      footer={
        <>
          <LiveDuration form={form} {...sessionProps} />
          <Button label={submitLabel} onPress={() => void form.handleSubmit(submitExercise)()} />
        </>
      }
    >
      {children}
      <KindField form={form} />
      {isTimingFirst && <TimingFields form={form} />}
      <GripFields form={form} board={board} />
      {!isTimingFirst && <TimingFields form={form} />}
      <LoadFields form={form} />
      <GripPositionField form={form} />
      <OptionFields form={form} />
    </Screen>
  );
}
