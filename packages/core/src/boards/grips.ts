import type { Grip } from './board';

export interface GripPair {
  leftGripId: string;
  rightGripId: string;
}

/**
 * Names a grip as climbers do: "20 mm edge", "25 mm 2-finger pocket", "Jug".
 * The finger count appears only where it excludes a finger. An unknown depth is omitted.
 */
export function formatGrip(grip: Pick<Grip, 'type' | 'depthMm' | 'fingerCount'>): string {
  const words = [
    grip.depthMm !== null && `${grip.depthMm} mm`,
    grip.fingerCount !== null && grip.fingerCount < 4 && `${grip.fingerCount}-finger`,
    grip.type,
  ];
  const label = words.filter(Boolean).join(' ');
  return label.charAt(0).toUpperCase() + label.slice(1);
}

/**
 * Returns the grips for both hands after a tap on `gripId`: its left and right pair, or `gripId`
 * for both hands when it has no counterpart. `handCount` tells whether both hands fit on it.
 */
export function findGripPair(
  grips: readonly Pick<Grip, 'id' | 'number' | 'side'>[],
  gripId: string,
): GripPair {
  const grip = grips.find(({ id }) => id === gripId);
  const findIdOnSide = (side: Grip['side']): string => {
    if (!grip || grip.side === 'center' || grip.side === side) return gripId;
    return grips.find((other) => other.number === grip.number && other.side === side)?.id ?? gripId;
  };
  return { leftGripId: findIdOnSide('left'), rightGripId: findIdOnSide('right') };
}
