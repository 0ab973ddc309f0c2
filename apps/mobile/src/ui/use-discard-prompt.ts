import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useDialogs } from './dialogs';

interface DiscardPrompt {
  /** Call it before navigating away after a save: the screen then leaves without a prompt. */
  allowLeaving: () => void;
}

/** Asks before a back button, a swipe or Android's back leaves a screen that `hasChanges`. */
export function useDiscardPrompt(hasChanges: boolean, onDiscard?: () => void): DiscardPrompt {
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(data.action);
    void askConfirmation({
      title: 'Discard your changes?',
      message: "They haven't been saved yet.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (!isConfirmed) return;
      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
