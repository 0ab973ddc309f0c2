import { formatGrip, type Grip, type GripType } from '@hangboard/core';

import type { Board } from './board-queries';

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
  if (listPairGripIds(grip, grips).length > 1) return 'Left and right';
  if (grip.side === 'left') return 'Left hand';
  if (grip.side === 'right') return 'Right hand';
  return grip.handCount === 2 ? 'Both hands' : 'One hand';
}

export const GRIP_TYPE_LABELS: Record<GripType, string> = {
  edge: 'Edge',
  pocket: 'Pocket',
  sloper: 'Sloper',
  jug: 'Jug',
  pinch: 'Pinch',
};

/** Returns the ids of `grip` and of its counterpart. */
export function listPairGripIds(grip: Grip, grips: readonly Grip[]): string[] {
  return grips.filter(({ number }) => number === grip.number).map(({ id }) => id);
}

/** "Left and right · 4 fingers": what `formatGrip` leaves out. */
export function formatGripFacts(grip: Board['grips'][number], grips: readonly Grip[]): string {
  const hasDepth = grip.type === 'edge' || grip.type === 'pocket';
  return [
    formatGripHands(grip, grips),
    grip.fingerCount === 4 && '4 fingers',
    'angleDeg' in grip && grip.angleDeg !== null && `${grip.angleDeg}°`,
    hasDepth && grip.depthMm === null && 'Depth not set',
  ]
    .filter(Boolean)
    .join(' · ');
}
