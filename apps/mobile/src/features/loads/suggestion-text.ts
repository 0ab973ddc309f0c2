import type { Exercise, LoadSuggestion, SetTotals } from '@hangboard/core';

import { formatCount, type Formatters } from '../../ui/formatters';
import { formatLoad } from '../progress/series-labels';

const ACTION_PHRASES = { raise: 'Go up to', hold: 'Stay at', lower: 'Drop to' };

export function formatSuggestionTitle(
  { action, addedKg }: LoadSuggestion,
  exercise: Exercise,
  formatters: Formatters,
): string {
  return `${ACTION_PHRASES[action]} ${formatLoad(exercise, addedKg, formatters)}`;
}

export function formatSuggestionReason(
  { reason }: LoadSuggestion,
  { repsDone, repsPlanned }: SetTotals,
): string {
  const missedReps = formatCount(repsPlanned - repsDone, 'rep');
  const sentences: Record<LoadSuggestion['reason'], string> = {
    feltEasy: 'You held every rep with plenty in reserve.',
    feltSolid: 'You held every rep and it felt solid.',
    feltHard: 'You held every rep, but it felt hard.',
    missedReps: `You missed ${missedReps}, so hold them all before adding weight.`,
    missedManyReps: `You held ${repsDone} of ${repsPlanned} reps.`,
    missedRepsAtLimit: `You missed ${missedReps} at your limit.`,
    deload: 'This is a deload week, so let your fingers recover.',
    effortMissing: 'Rate how hard it was to see whether you can go up.',
    loadVaried: 'Hold this load for every set before adding more.',
    heldToFailure: 'Progress here comes from hanging longer.',
    feetDown: 'With your feet down, go by feel.',
    bodyWeightMissing: 'Add your body weight to see whether you can go up.',
    incrementTooLarge:
      'Your smallest weight would add over 2.5 %, so set a smaller one in Settings if you have it.',
    loadAtLimit: 'This is the most the app can log, so try a smaller edge.',
    longBreak: 'Tendons lose their tolerance during a break.',
  };
  return sentences[reason];
}
