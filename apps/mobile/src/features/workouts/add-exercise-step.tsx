import {
  createExercise,
  type Exercise,
  type WorkoutDraft,
  type WorkoutExercise,
} from '@hangboard/core';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useServices } from '../../services/services-context';
import { Screen } from '../../ui/screen';
import { useBoard, useDefaultBoard } from '../boards/board-queries';
import { ExerciseForm } from '../exercises/exercise-form';
import { useSettings } from '../settings/settings';
import { createLoggedExercises } from './past-workouts';

interface AddExerciseStepProps {
  workout: WorkoutDraft;
  onAdd: (result: WorkoutExercise) => void;
  onClose: () => void;
}

/** Shows the exercise form in place of the workout editor. Going back returns to the editor. */
export function AddExerciseStep({ workout, onAdd, onClose }: AddExerciseStepProps): ReactNode {
  const { createId } = useServices();
  const { weightUnit } = useSettings();
  const [initialExercise] = useState(() => createExercise(createId()));
  const { data: workoutBoard } = useBoard(workout.boardId);
  const { data: defaultBoard } = useDefaultBoard();
  const board = workoutBoard === null ? defaultBoard : workoutBoard;
  const { mutate } = useDatabaseMutation(createLoggedExercises);
  usePreventRemove(true, onClose);

  function addExercise(exercise: Exercise): void {
    mutate(
      { exercises: [exercise], boardId: board?.id ?? null, date: workout.date, weightUnit },
      {
        onSuccess(results) {
          results.forEach(onAdd);
          onClose();
        },
      },
    );
  }

  if (!board) return <Screen />;
  return (
    <ExerciseForm
      title="Add exercise"
      exercise={initialExercise}
      board={board}
      submitLabel="Add to workout"
      onSubmit={addExercise}
    />
  );
}
