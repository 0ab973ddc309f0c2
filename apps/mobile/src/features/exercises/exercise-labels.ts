import {
  type Exercise,
  type ExerciseGrips,
  type ExerciseKind,
  formatGrip,
  type GripPosition,
  type HandMode,
  isCountedMovement,
  type Movement,
} from '@hangboard/core';

import { formatCount, type Formatters } from '../../ui/formatters';

export const EXERCISE_KIND_LABELS: Record<ExerciseKind, string> = {
  strength: 'Strength',
  powerEndurance: 'Power endurance',
};

export const GRIP_POSITION_LABELS: Record<GripPosition, string> = {
  openHand: 'Open hand',
  halfCrimp: 'Half crimp',
  fullCrimp: 'Full crimp',
  threeFingerDrag: 'Three-finger drag',
  frontTwo: 'Front two',
  middleTwo: 'Middle two',
  backTwo: 'Back two',
  pinch: 'Pinch',
};

export const HAND_MODE_LABELS: Record<HandMode, string> = {
  both: 'Both hands',
  left: 'Left hand',
  right: 'Right hand',
  alternating: 'Alternating hands',
};

export const MOVEMENT_LABELS: Record<Movement, string> = {
  hang: 'Hang',
  lift: 'No-hang lift',
  pullUp: 'Pull-ups',
  lockOff: 'Lock-off',
  legRaise: 'Leg raises',
  other: 'Other',
};

export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatMovement({
  movement = 'hang',
  movementName,
}: Pick<Exercise, 'movement' | 'movementName'>): string {
  return (movement === 'other' && movementName) || MOVEMENT_LABELS[movement];
}

/** "20 mm edge", or "Jug / 20 mm edge" when the hands differ. Null without grips. */
export function formatExerciseGrips({ leftGrip, rightGrip }: ExerciseGrips): string | null {
  const labels = [leftGrip, rightGrip].flatMap((grip) => (grip ? [formatGrip(grip)] : []));
  return labels.length === 0 ? null : [...new Set(labels)].join(' / ');
}

/** "20 mm edge · half crimp" or "Pull-ups · Jug". A hang is named only when it has no grip. */
export function formatExerciseTitle(exercise: Exercise, grips: ExerciseGrips): string {
  const { movement = 'hang', handMode = 'both', gripPosition } = exercise;
  const gripLabel = formatExerciseGrips(grips);
  return joinDetails([
    (movement !== 'hang' || gripLabel === null) && formatMovement(exercise),
    gripLabel,
    gripPosition && GRIP_POSITION_LABELS[gripPosition].toLowerCase(),
    handMode !== 'both' && HAND_MODE_LABELS[handMode].toLowerCase(),
  ]);
}

/** "4 sets of 5 × 10 s", "3 sets of 8 reps" or "2 × to failure". */
export function formatExerciseVolume(exercise: Exercise): string {
  const { sets, reps, hangSec, isToFailure } = exercise;
  const setPrefix = sets > 1 ? `${sets} sets of ` : '';
  if (isCountedMovement(exercise) && !isToFailure) return setPrefix + formatCount(reps, 'rep');
  const repLabel = isToFailure ? 'to failure' : `${hangSec} s`;
  if (sets === 1 && reps === 1) return repLabel;
  return reps === 1 ? `${sets} × ${repLabel}` : `${setPrefix}${reps} × ${repLabel}`;
}

/** "+7.5 kg", "80 % of max" or "feet down". Null for a hang at body weight. */
export function formatExerciseLoad(exercise: Exercise, formatters: Formatters): string | null {
  const { addedKg, loadPercent, movement, isFeetDown } = exercise;
  if (isFeetDown && movement !== 'lift') return 'feet down';
  if (loadPercent !== undefined) return `${formatters.formatNumber(loadPercent)} % of max`;
  if (addedKg === 0) return null;
  return movement === 'lift'
    ? formatters.formatWeight(addedKg)
    : formatters.formatAddedWeight(addedKg);
}

/** "Warm-up · 2 sets of 3 × 10 s · −10 kg" */
export function formatExerciseDetails(exercise: Exercise, formatters: Formatters): string {
  return joinDetails([
    exercise.isWarmUp && 'Warm-up',
    formatExerciseVolume(exercise),
    formatExerciseLoad(exercise, formatters),
  ]);
}
