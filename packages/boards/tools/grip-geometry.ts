import type { CatalogFile, CatalogGrip } from './catalog-schema';
import { calculateLength, type Point, rotatePoint } from './math';

const JOIN_TOLERANCE_MM = { slot: 1.5, ledge: 1.5, surface: 7 };
const OPEN_TOLERANCE_MM = { ledge: 9, surface: 20 };
const MAX_SLOT_RADIUS_MM = 14;
const STEP_RADIUS_MM = 6;

/** `joined`: continues into a touching grip. `open`: runs out at the board's outline. */
export type SideKind = 'closed' | 'joined' | 'open';

export interface GripGeometry {
  grip: CatalogGrip;
  halfWidthMm: number;
  halfHeightMm: number;
  cornerRadiusMm: number;
  sides: Record<'left' | 'right' | 'top' | 'bottom', SideKind>;
}

function isInsideOutlines(outlines: Point[][], [x, y]: Point): boolean {
  return outlines.some(
    (outline) => listRowCrossings(outline, y).filter((crossingX) => crossingX < x).length % 2 === 1,
  );
}

export function listSegments(outline: Point[]): [Point, Point][] {
  return outline.map((start, index) => [start, outline[(index + 1) % outline.length] ?? start]);
}

/** Returns the x coordinates, ascending, at which `outline` crosses the row `y`. */
export function listRowCrossings(outline: Point[], y: number): number[] {
  return listSegments(outline)
    .filter(([[, startY], [, endY]]) => startY <= y !== endY <= y)
    .map(([[x1, y1], [x2, y2]]) => x1 + ((y - y1) / (y2 - y1)) * (x2 - x1))
    .sort((a, b) => a - b);
}

/** Converts a point relative to the centre and rotation of `grip` to board coordinates. */
function convertToBoardPoint(grip: CatalogGrip, gripPoint: Point): Point {
  const [x, y] = rotatePoint(gripPoint, grip.rotationDeg ?? 0);
  return [grip.centerXMm + x, grip.centerYMm + y];
}

function containsPoint(grip: CatalogGrip, [x, y]: Point): boolean {
  const [u, v] = rotatePoint([x - grip.centerXMm, y - grip.centerYMm], -(grip.rotationDeg ?? 0));
  return Math.abs(u) <= grip.widthMm / 2 && Math.abs(v) <= grip.heightMm / 2;
}

function classifySide(board: CatalogFile, grip: CatalogGrip, [dirX, dirY]: Point): SideKind {
  if (grip.shape === 'round' || grip.shape === 'dome') return 'closed';
  const getProbePoint = (gapMm: number): Point =>
    convertToBoardPoint(grip, [
      dirX * (grip.widthMm / 2 + gapMm),
      dirY * (grip.heightMm / 2 + gapMm),
    ]);

  const canJoin = grip.shape === 'slot' || dirY === 0;
  const joinProbePoint = getProbePoint(JOIN_TOLERANCE_MM[grip.shape]);
  const isTouching = board.grips.some(
    (other) =>
      other !== grip &&
      other.shape === grip.shape &&
      Math.abs((other.rotationDeg ?? 0) - (grip.rotationDeg ?? 0)) <= 15 &&
      containsPoint(other, joinProbePoint),
  );
  if (canJoin && isTouching) return 'joined';
  // The bottom side is the one that the fingers hold.
  if (grip.shape === 'slot' || dirY === 1) return 'closed';
  const probePoint = getProbePoint(OPEN_TOLERANCE_MM[grip.shape]);
  return isInsideOutlines(board.outlinesMm, probePoint) ? 'closed' : 'open';
}

export function createGripGeometry(board: CatalogFile, grip: CatalogGrip): GripGeometry {
  const maxRadiusMm = {
    round: Infinity,
    dome: Infinity,
    slot: MAX_SLOT_RADIUS_MM,
    ledge: STEP_RADIUS_MM,
    surface: STEP_RADIUS_MM,
  }[grip.shape];
  return {
    grip,
    halfWidthMm: grip.widthMm / 2,
    halfHeightMm: grip.heightMm / 2,
    cornerRadiusMm: Math.min(grip.widthMm / 2, grip.heightMm / 2, maxRadiusMm),
    sides: {
      left: classifySide(board, grip, [-1, 0]),
      right: classifySide(board, grip, [1, 0]),
      top: classifySide(board, grip, [0, -1]),
      bottom: classifySide(board, grip, [0, 1]),
    },
  };
}

/**
 * Returns the signed distance in mm from the grip-relative point (`u`, `v`) to the closed sides
 * of the grip. Positive inside.
 */
export function calculateInsideDistance(geometry: GripGeometry, u: number, v: number): number {
  const { halfWidthMm, halfHeightMm, cornerRadiusMm, sides } = geometry;
  const farMm = 1_000;
  const left = sides.left === 'closed' ? halfWidthMm + u : farMm;
  const right = sides.right === 'closed' ? halfWidthMm - u : farMm;
  const top = sides.top === 'closed' ? halfHeightMm + v : farMm;
  const bottom = sides.bottom === 'closed' ? halfHeightMm - v : farMm;
  const x = cornerRadiusMm - Math.min(left, right);
  const y = cornerRadiusMm - Math.min(top, bottom);
  return (
    cornerRadiusMm - calculateLength(Math.max(x, 0), Math.max(y, 0)) - Math.min(Math.max(x, y), 0)
  );
}
