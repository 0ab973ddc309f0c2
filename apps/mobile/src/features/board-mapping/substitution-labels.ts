import {
  type ExerciseAdjustment,
  formatGrip,
  type GripSource,
  type GripSubstitution,
} from '@hangboard/core';

const ADJUSTMENT_MESSAGES: Record<ExerciseAdjustment, string> = {
  loadCleared: 'Added weight is removed. Build it up again on this grip.',
  feetDown: 'Your feet stay on the floor, because this grip may be too small for your weight.',
  noHang: 'Hangs become no-hangs, one hand at a time.',
  offBoard: 'Pulling exercises move to a pull-up bar.',
};

function isOpenTarget(source: GripSource): boolean {
  return source.origin === 'target' && source.depthMm === null;
}

export function formatGripSource(source: GripSource): string {
  if (isOpenTarget(source) && source.type === 'edge') return 'Deepest edge';
  if (isOpenTarget(source) && source.type === 'jug') return 'Easiest grip';
  return formatGrip(source);
}

export function formatChosenGrip({ option }: GripSubstitution): string {
  return option ? `${option.number} · ${formatGrip(option)}` : 'Choose a grip';
}

export function formatChoicePrompt({ source, option }: GripSubstitution): string {
  if (option) return 'Tap another grip to use it instead.';
  if (source.depthMm !== null) {
    return `Tap the grip nearest to ${source.depthMm} mm. If in doubt, go deeper.`;
  }
  if (!isOpenTarget(source)) return 'Tap the grip that is most like it. If in doubt, go easier.';
  return `Tap your ${formatGripSource(source).toLowerCase()}.`;
}

/** Lists what changes in the exercises, and what the climber should be careful about. */
export function listSubstitutionWarnings(substitution: GripSubstitution): string[] {
  const { source, option, isHarder, adjustments } = substitution;
  if (!option) return [];
  const warnings = adjustments.map((adjustment) => ADJUSTMENT_MESSAGES[adjustment]);
  if (option.fingerCount !== null && option.fingerCount < (source.fingerCount ?? 4)) {
    return ['It takes fewer fingers, so each one carries more. Start much lighter.', ...warnings];
  }
  const needsCaution = isHarder && source.type !== 'jug' && warnings.length === 0;
  return needsCaution ? ['This grip may be harder. Start lighter than usual.'] : warnings;
}
