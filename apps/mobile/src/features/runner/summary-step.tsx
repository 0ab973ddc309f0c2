import { createWorkoutDraft, type WorkoutDraft } from '@hangboard/core';
import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef, useState } from 'react';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useServices } from '../../services/services-context';
import { useDialogs } from '../../ui/dialogs';
import { useShowToast } from '../../ui/toasts';
import { MaxTestResults } from '../max-test/max-test-results';
import { WorkoutSummary } from '../workouts/workout-summary';
import { ignoreFailure } from './controller/ignore-failure';
import { useRunnerController } from './runner-context';
import { clearCheckpoint, saveEditsToCheckpoint, saveFinishedWorkout } from './runner-repository';

/** Shows Summary for the finished runner. The checkpoint holds the log until Save or Discard. */
export function SummaryStep({ editedWorkout }: { editedWorkout: WorkoutDraft | null }): ReactNode {
  const router = useRouter();
  const navigation = useNavigation();
  const { database, haptics } = useServices();
  const { askChoice } = useDialogs();
  const showToast = useShowToast();
  const { program, getState } = useRunnerController();
  const { session } = program;
  const [workout, setWorkout] = useState(
    () => editedWorkout ?? createWorkoutDraft(session, getState()),
  );
  const saveMutation = useDatabaseMutation(saveFinishedWorkout);
  const discardMutation = useDatabaseMutation(clearCheckpoint);
  const isClosed = useRef(false);

  function closeWorkout(): void {
    isClosed.current = true;
    router.dismissTo('/');
  }

  function changeWorkout(changedWorkout: WorkoutDraft): void {
    setWorkout(changedWorkout);
    // If this write fails, Save still has the edit in memory and reports its own failure.
    ignoreFailure(
      database.write((transaction) => saveEditsToCheckpoint(transaction, changedWorkout)),
    );
  }

  function saveWorkout(): void {
    saveMutation.mutate(workout, {
      onSuccess() {
        haptics.trigger('success');
        showToast({ message: 'Workout saved' });
        closeWorkout();
      },
    });
  }

  function discardWorkout(): void {
    discardMutation.mutate(undefined, { onSuccess: closeWorkout });
  }

  async function askBeforeLeaving(): Promise<void> {
    const choice = await askChoice({
      title: 'Save this workout?',
      message: "It isn't in your history yet.",
      options: [
        { value: 'save', label: 'Save', variant: 'primary' },
        { value: 'discard', label: 'Discard', variant: 'destructive' },
      ],
    });
    if (choice === 'save') saveWorkout();
    if (choice === 'discard') discardWorkout();
  }

  usePreventRemove(true, ({ data }) => {
    if (isClosed.current) navigation.dispatch(data.action);
    else void askBeforeLeaving();
  });

  return (
    <WorkoutSummary
      workout={workout}
      onChange={changeWorkout}
      onSave={saveWorkout}
      onDiscard={discardWorkout}
      isSaving={saveMutation.isPending}
    >
      {workout.isMaxTest && <MaxTestResults workout={workout} />}
    </WorkoutSummary>
  );
}
