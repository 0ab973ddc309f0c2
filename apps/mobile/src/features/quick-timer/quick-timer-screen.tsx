import { createExercise, type Exercise, exerciseSchema } from '@hangboard/core';
import { type ReactNode, useState } from 'react';

import { useDatabaseMutation, useLocalValue } from '../../database/database-hooks';
import { type LocalValue, writeLocalValue } from '../../database/local-values';
import { useServices } from '../../services/services-context';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { type Board, useDefaultBoard } from '../boards/board-queries';
import { ExerciseForm } from '../exercises/exercise-form';
import { useStartWorkout } from '../runner/use-start-workout';
import { WorkoutShortcuts } from './workout-shortcuts';

const TITLE = 'Quick timer';

const LAST_EXERCISE: LocalValue<Exercise> = { key: 'quickTimerExercise', schema: exerciseSchema };

/** Clears grips that are not on `board`, with the added weight that was chosen for them. */
function restrictToBoard(exercise: Exercise, board: Board): Exercise {
  const gripIds = [exercise.leftGripId, exercise.rightGripId].filter((gripId) => gripId !== null);
  if (gripIds.every((gripId) => board.grips.some(({ id }) => id === gripId))) return exercise;
  return {
    ...exercise,
    leftGripId: null,
    rightGripId: null,
    addedKg: Math.min(exercise.addedKg, 0),
  };
}

export function QuickTimerScreen(): ReactNode {
  const { createId } = useServices();
  const startWorkout = useStartWorkout();
  const boardQuery = useDefaultBoard();
  const lastExerciseQuery = useLocalValue(LAST_EXERCISE);
  const [defaultExercise] = useState(() => createExercise(createId()));
  const { mutate: rememberExercise } = useDatabaseMutation((transaction, exercise: Exercise) =>
    writeLocalValue(transaction, LAST_EXERCISE, exercise),
  );
  const board = boardQuery.data;

  if (!board || lastExerciseQuery.isPending) {
    return (
      <Screen header={<ScreenHeader title={TITLE} leaveAction="close" />}>
        <QueryState query={boardQuery}>{() => null}</QueryState>
      </Screen>
    );
  }

  return (
    <ExerciseForm
      isTimingFirst
      key={board.id}
      title={TITLE}
      exercise={restrictToBoard(lastExerciseQuery.data ?? defaultExercise, board)}
      board={board}
      submitLabel="Start timer"
      onSubmit={(exercise) => {
        rememberExercise(exercise);
        startWorkout({ title: TITLE, boardId: board.id, exercises: [exercise] });
      }}
    >
      <WorkoutShortcuts />
    </ExerciseForm>
  );
}
