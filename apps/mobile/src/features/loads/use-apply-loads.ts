import type { LoadSuggestion, SuggestionTarget } from '@hangboard/core';

import { useDatabaseMutation } from '../../database/database-hooks';
import { useShowToast } from '../../ui/toasts';
import { savePlannedLoads } from './planned-load-repository';

export interface TargetedSuggestion {
  suggestion: LoadSuggestion;
  target: SuggestionTarget;
}

/** Returns a function that writes suggestions into a plan, and offers to undo that. */
export function useApplyLoads(): (planId: string, items: readonly TargetedSuggestion[]) => void {
  const showToast = useShowToast();
  const { mutate, mutateAsync } = useDatabaseMutation(savePlannedLoads);

  return (planId, items) => {
    const changes = items.map(({ suggestion, target }) => ({
      exerciseIds: target.exerciseIds,
      load: { addedKg: suggestion.addedKg },
    }));
    const undoChanges = items.map(({ target }) => ({
      exerciseIds: target.exerciseIds,
      load: target.nextExercise,
    }));
    const undo = { label: 'Undo', onPress: () => mutate({ planId, changes: undoChanges }) };
    // The promise also settles after the write has unmounted the caller; `onSuccess` would not run.
    mutateAsync({ planId, changes }).then(
      () => showToast({ message: 'Plan updated', action: undo }),
      // The app reports a failed write by itself.
      () => undefined,
    );
  };
}
