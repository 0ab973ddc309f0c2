import { formatGrip, type Grip } from '@hangboard/core';

/** "Grip 10, left, 20 mm edge" */
export function formatGripLabel(grip: Grip): string {
  const side = grip.side === 'center' ? [] : [grip.side];
  return [`Grip ${grip.number}`, ...side, formatGrip(grip)].join(', ');
}

/** Returns one grip for each number, ascending: of a pair, the first in `grips`. */
export function listDistinctGrips<ListedGrip extends Grip>(
  grips: readonly ListedGrip[],
): ListedGrip[] {
  return grips
    .filter((grip, index) => grips.findIndex(({ number }) => number === grip.number) === index)
    .sort((a, b) => a.number - b.number);
}

/** Says which hands the grips that share the number of `grip` are for. */
export function formatGripHands(grip: Grip, grips: readonly Grip[]): string {
  if (grips.filter(({ number }) => number === grip.number).length > 1) return 'Left and right';
  if (grip.side === 'left') return 'Left hand';
  if (grip.side === 'right') return 'Right hand';
  return grip.handCount === 2 ? 'Both hands' : 'One hand';
}
