import type { GripSubstitution } from '@hangboard/core';

import { useDialogs } from '../../ui/dialogs';
import { formatGripSource } from './substitution-labels';

/** Returns a function that runs `action` at once, or after a warning if a grip is not chosen. */
export function useConfirmMissingGrips(
  substitutions: readonly GripSubstitution[],
  onDecline?: () => void,
): (action: () => void) => void {
  const { askChoice } = useDialogs();
  const missingLabels = substitutions
    .filter(({ option }) => !option)
    .map(({ source }) => formatGripSource(source).toLowerCase());

  return (action) => {
    if (missingLabels.length === 0) return action();
    void askChoice({
      title: 'Continue without every grip?',
      message: `Still to choose: ${missingLabels.join(', ')}. The timer won't show where to hang for those exercises.`,
      options: [{ value: true, label: 'Continue without' }],
      cancelLabel: 'Choose grips',
    }).then((isConfirmed) => {
      if (isConfirmed) action();
      else onDecline?.();
    });
  };
}
