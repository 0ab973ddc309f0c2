import type { IdGenerator } from '../common';
import { type Grip, MAX_GRIPS_PER_BOARD } from './board';

/** Fractions of the image's width and height. */
export type GripPoint = Pick<Grip, 'x' | 'y'>;
type GripDetails = Pick<Grip, 'type' | 'depthMm' | 'fingerCount' | 'handCount'>;

/** A point this near to the centre line has no mirror image. */
const CENTER_TOLERANCE = 0.04;
/** Two grips this near to each other's mirror image can form a pair. */
const PAIR_TOLERANCE = 0.1;

function clampPoint({ x, y }: GripPoint): GripPoint {
  return { x: Math.min(1, Math.max(0, x)), y: Math.min(1, Math.max(0, y)) };
}

function findUnusedNumber(grips: Grip[]): number {
  const usedNumbers = new Set(grips.map((grip) => grip.number));
  let number = 1;
  while (usedNumbers.has(number)) number += 1;
  return number;
}

function findCounterpart(grips: Grip[], grip: Grip): Grip | undefined {
  return grips.find((other) => other.id !== grip.id && other.number === grip.number);
}

/** Returns the grip of `candidates` nearest to the mirror image of `grip`, within the tolerance. */
function findMirrorGrip(candidates: Grip[], grip: Grip): Grip | undefined {
  const getMirrorDistance = ({ x, y }: Grip): number => Math.hypot(1 - x - grip.x, y - grip.y);
  return candidates
    .filter((other) => other.id !== grip.id && getMirrorDistance(other) <= PAIR_TOLERANCE)
    .sort((a, b) => getMirrorDistance(a) - getMirrorDistance(b))[0];
}

function mergeGrip(grips: Grip[], gripId: string, changes: Partial<Grip>): Grip[] {
  return grips.map((grip) => (grip.id === gripId ? { ...grip, ...changes } : grip));
}

/**
 * Appends an edge at `point` with the lowest unused number, and with `isMirrored` also the other
 * hand's grip. Returns `undefined` when the board would exceed `MAX_GRIPS_PER_BOARD`.
 */
export function addGrip(
  grips: Grip[],
  point: GripPoint,
  options: { isMirrored: boolean; createId: IdGenerator },
): Grip[] | undefined {
  const { x, y } = clampPoint(point);
  const isCentered = Math.abs(x - 0.5) <= CENTER_TOLERANCE;
  const createGrip = (gripX: number, side: Grip['side']): Grip => ({
    id: options.createId(),
    number: findUnusedNumber(grips),
    side,
    type: 'edge',
    depthMm: null,
    fingerCount: null,
    handCount: 1,
    x: gripX,
    y,
  });
  const newGrips =
    options.isMirrored && !isCentered
      ? [x, 1 - x].map((gripX) => createGrip(gripX, gripX < 0.5 ? 'left' : 'right'))
      : [createGrip(x, 'center')];
  return grips.length + newGrips.length > MAX_GRIPS_PER_BOARD ? undefined : [...grips, ...newGrips];
}

/** Moves only `gripId`, because a photo is seldom exactly symmetric. */
export function moveGrip(grips: Grip[], gripId: string, point: GripPoint): Grip[] {
  return mergeGrip(grips, gripId, clampPoint(point));
}

/** Keeps the other numbers, which the user may know by heart. */
export function removeGrip(grips: Grip[], gripId: string): Grip[] {
  return grips.filter((grip) => grip.id !== gripId);
}

/** Applies `details` to `gripId` and to the other grip of its pair. */
export function updateGripDetails(
  grips: Grip[],
  gripId: string,
  details: Partial<GripDetails>,
): Grip[] {
  const number = grips.find((grip) => grip.id === gripId)?.number;
  return grips.map((grip) => (grip.number === number ? { ...grip, ...details } : grip));
}

/**
 * Sets the side of `gripId`. `center` dissolves its pair. `left` or `right` pairs it with an
 * unpaired grip of the opposite side at its mirror image, whose number it takes.
 */
export function setGripSide(grips: Grip[], gripId: string, side: Grip['side']): Grip[] {
  const grip = grips.find(({ id }) => id === gripId);
  if (!grip) return grips;
  const counterpart = findCounterpart(grips, grip);
  if (side === 'center') {
    return mergeGrip(grips, gripId, {
      side,
      number: counterpart ? findUnusedNumber(grips) : grip.number,
    });
  }

  const oppositeSide = side === 'left' ? 'right' : 'left';
  if (counterpart) {
    return mergeGrip(mergeGrip(grips, gripId, { side }), counterpart.id, { side: oppositeSide });
  }

  const mirrorGrip = findMirrorGrip(
    grips.filter((other) => other.side === oppositeSide && !findCounterpart(grips, other)),
    grip,
  );
  return mergeGrip(grips, gripId, { side, handCount: 1, number: (mirrorGrip ?? grip).number });
}

function hasCompatibleDetails(first: Grip, second: Grip): boolean {
  const isCompatible = (field: 'depthMm' | 'fingerCount'): boolean =>
    first[field] === null || second[field] === null || first[field] === second[field];
  return first.type === second.type && isCompatible('depthMm') && isCompatible('fingerCount');
}

/** Lists the unpaired one-hand grips that are each other's mirror image, as left and right. */
export function listMirroredGrips(grips: Grip[]): [Grip, Grip][] {
  const singleGrips = grips.filter((grip) => grip.handCount === 1 && !findCounterpart(grips, grip));
  const leftGrips = singleGrips.filter(({ x }) => x < 0.5 - CENTER_TOLERANCE);
  const rightGrips = singleGrips.filter(({ x }) => x > 0.5 + CENTER_TOLERANCE);
  return leftGrips.flatMap((left): [Grip, Grip][] => {
    const right = findMirrorGrip(rightGrips, left);
    const isMutual = right !== undefined && findMirrorGrip(leftGrips, right) === left;
    return isMutual && hasCompatibleDetails(left, right) ? [[left, right]] : [];
  });
}

/** Pairs the grips of `listMirroredGrips`. A pair gets the lower number and the known details. */
export function pairMirroredGrips(grips: Grip[]): Grip[] {
  return listMirroredGrips(grips).reduce((currentGrips, [left, right]) => {
    const sharedFields = {
      number: Math.min(left.number, right.number),
      depthMm: left.depthMm ?? right.depthMm,
      fingerCount: left.fingerCount ?? right.fingerCount,
    };
    const gripsWithLeft = mergeGrip(currentGrips, left.id, { ...sharedFields, side: 'left' });
    return mergeGrip(gripsWithLeft, right.id, { ...sharedFields, side: 'right' });
  }, grips);
}
