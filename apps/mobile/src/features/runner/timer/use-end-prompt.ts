import { endRunner, pauseRunner, unpauseRunner } from '@hangboard/core';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useDialogs } from '../../../ui/dialogs';
import { useRunnerController } from '../runner-context';

/** Returns a function that asks whether to end the workout. Going back asks the same. */
export function useEndPrompt(): () => void {
  const { dispatch, getState } = useRunnerController();
  const { askConfirmation } = useDialogs();

  async function askToEnd(): Promise<void> {
    const wasRunning = getState().status === 'running';
    dispatch(pauseRunner);
    const isConfirmed = await askConfirmation({
      title: 'End this workout?',
      message: "You can still save what you've done.",
      confirmLabel: 'End workout',
      colorScheme: 'dark',
    });
    if (isConfirmed) dispatch(endRunner);
    else if (wasRunning) dispatch(unpauseRunner);
  }

  usePreventRemove(true, () => void askToEnd());
  return () => void askToEnd();
}
