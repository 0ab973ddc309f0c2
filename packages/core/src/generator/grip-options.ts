import { findGripPair, type Grip, type GripPair } from '../boards';

/** A grip without its position in the image. */
export type GripProfile = Omit<Grip, 'x' | 'y'>;

/** The properties that decide how hard a grip is. */
export type GripShape = Pick<Grip, 'type' | 'depthMm' | 'fingerCount'>;

/** One way to hold a board: a left and right pair, or an unpaired grip. */
export interface GripOption extends GripShape, GripPair {
  number: number;
  isOneHanded: boolean;
}

/** Beginners hang with their feet off the floor only from edges of this depth or deeper. */
export const LARGE_EDGE_DEPTH_MM = 30;

/** Published depths of one edge differ by this much, so it does not count as a smaller edge. */
export const DEPTH_TOLERANCE_MM = 2;

export function createGripOption(grips: readonly GripProfile[], grip: GripProfile): GripOption {
  const pair = findGripPair(grips, grip.id);
  return {
    ...pair,
    number: grip.number,
    type: grip.type,
    depthMm: grip.depthMm,
    fingerCount: grip.fingerCount,
    isOneHanded: pair.leftGripId === pair.rightGripId && grip.handCount === 1,
  };
}

/** Lists each pair once, described by its left grip, in the order of the grip numbers. */
export function listGripOptions(grips: readonly GripProfile[]): GripOption[] {
  return grips
    .flatMap((grip) => {
      const option = createGripOption(grips, grip);
      return option.leftGripId === grip.id ? [option] : [];
    })
    .sort((first, second) => first.number - second.number);
}

/** Returns false for a board on which every generated hang becomes a no-hang. */
export function hasTwoHandedGrip(grips: readonly GripProfile[]): boolean {
  return listGripOptions(grips).some((option) => !option.isOneHanded);
}

/** Returns how many fingers are certain to fit: a pocket of unknown width may take only one. */
export function countAvailableFingers(shape: GripShape): number {
  return shape.fingerCount ?? (shape.type === 'pocket' ? 1 : 4);
}

/** Returns how many fingers a replacement for `shape` must take. */
export function countRequiredFingers(shape: GripShape): number {
  return shape.fingerCount ?? (shape.type === 'pocket' ? 3 : 4);
}

/** Edges and pockets replace each other, and depth is the measure of their difficulty. */
export function isEdgeOrPocket(shape: GripShape): boolean {
  return shape.type === 'edge' || shape.type === 'pocket';
}
