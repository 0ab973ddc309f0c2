import { createExercise, type Exercise, putExercise, removeExercise } from '@hangboard/core';
import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';

import { useServices } from '../../services/services-context';
import { QueryState } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useGoBack } from '../../ui/use-go-back';
import { useBoard } from '../boards/board-queries';
import { ExerciseForm } from '../exercises/exercise-form';
import { NotFoundScreen } from '../shell/not-found-screen';
import { usePlanEditor } from './editor-context';
import { MissingBoardBanner } from './missing-board-banner';

/** Edits the exercise `exerciseId` of the draft, or adds one when that parameter is absent. */
export function ExerciseScreen(): ReactNode {
  const { sessionId, exerciseId } = useLocalSearchParams<{
    sessionId: string;
    exerciseId?: string;
  }>();
  const goBack = useGoBack();
  const { createId } = useServices();
  const { plan, hasChanges, editPlan, draftWriter } = usePlanEditor();
  const boardQuery = useBoard(plan.boardId);
  // The screen keeps showing the session as it found it while it slides away after an edit.
  const [exercises] = useState(plan.sessions.find(({ id }) => id === sessionId)?.exercises);
  const [newExercise] = useState(() => createExercise(createId()));
  const isClosed = useRef(false);

  if (!exercises) return <NotFoundScreen />;
  if (!boardQuery.data) {
    return (
      <Screen header={<ScreenHeader leaveAction="close" />}>
        <QueryState query={boardQuery}>{() => <MissingBoardBanner />}</QueryState>
      </Screen>
    );
  }

  const storedExercise = exercises.find(({ id }) => id === exerciseId);
  const exercise = storedExercise ?? newExercise;
  const index = storedExercise ? exercises.indexOf(storedExercise) : exercises.length;

  const editAndClose: typeof editPlan = (edit) => {
    // A second tap would go back from the editor too.
    if (isClosed.current) return;
    isClosed.current = true;
    editPlan(edit);
    goBack();
  };

  /** The stored draft includes the open form, so that its values survive a termination. */
  function storeUnsavedExercise(edited: Exercise | null): void {
    if (isClosed.current) return;
    if (edited) draftWriter.scheduleWrite(putExercise(plan, sessionId, edited));
    else if (hasChanges) draftWriter.scheduleWrite(plan);
    else draftWriter.discardDraft();
  }

  return (
    <>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <ExerciseForm
        title={storedExercise ? 'Edit exercise' : 'New exercise'}
        exercise={exercise}
        board={boardQuery.data}
        precedingExercises={exercises.slice(0, index)}
        followingExercises={exercises.slice(index + 1)}
        hasDiscardPrompt
        onUnsavedChange={storeUnsavedExercise}
        submitLabel="Save exercise"
        onSubmit={(edited) => editAndClose((draft) => putExercise(draft, sessionId, edited))}
        onDelete={
          storedExercise &&
          (() =>
            editAndClose((draft) => removeExercise(draft, { sessionId, exerciseId: exercise.id })))
        }
      />
    </>
  );
}
