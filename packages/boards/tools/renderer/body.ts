import type { CatalogFile } from '../catalog-schema';
import { listRowCrossings, listSegments } from '../grip-geometry';
import type { ImageLayout } from '../image-layout';
import { calculateLength, clamp, interpolate, type Point } from '../math';
import { convertToMm, convertToPx, createField, forEachPixel, getValue } from './field';

/** How far a rounded corner may recede from its vertex. */
const CORNER_TOLERANCE_MM = 3.6;
const CORNER_POINT_COUNT = 12;
/** Distances are exact up to this value, and clamped to it. */
const MAX_DISTANCE_PX = 150;

function interpolatePoint([x1, y1]: Point, [x2, y2]: Point, fraction: number): Point {
  return [interpolate(x1, x2, fraction), interpolate(y1, y2, fraction)];
}

/** Returns a quadratic curve around `vertex`. A slight bend gives a long curve. */
function roundCorner(previous: Point, vertex: Point, next: Point): Point[] {
  const [inX, inY] = [vertex[0] - previous[0], vertex[1] - previous[1]];
  const [outX, outY] = [next[0] - vertex[0], next[1] - vertex[1]];
  const turnAngle = Math.abs(Math.atan2(inX * outY - inY * outX, inX * outX + inY * outY));
  const [inLength, outLength] = [calculateLength(inX, inY), calculateLength(outX, outY)];
  const cutLength = Math.min(
    (2 * CORNER_TOLERANCE_MM) / Math.sin(turnAngle / 2),
    1.5 * Math.min(inLength, outLength),
  );
  const start = interpolatePoint(vertex, previous, Math.min(0.49, cutLength / inLength));
  const end = interpolatePoint(vertex, next, Math.min(0.49, cutLength / outLength));
  return Array.from({ length: CORNER_POINT_COUNT }, (_, pointIndex) => {
    const fraction = pointIndex / (CORNER_POINT_COUNT - 1);
    return interpolatePoint(
      interpolatePoint(start, vertex, fraction),
      interpolatePoint(vertex, end, fraction),
      fraction,
    );
  });
}

function roundOutline(outline: Point[]): Point[] {
  return listSegments(outline).flatMap(([vertex, next], index) =>
    roundCorner(outline.at(index - 1) ?? vertex, vertex, next),
  );
}

function calculateOutlineDistances(outlines: Point[][], layout: ImageLayout): Float32Array {
  const maxDistanceMm = MAX_DISTANCE_PX / layout.pxPerMm;
  const distances = createField(layout, maxDistanceMm);
  for (const [[x1, y1], [x2, y2]] of outlines.flatMap(listSegments)) {
    const [deltaX, deltaY] = [x2 - x1, y2 - y1];
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const bounds = {
      left: Math.min(x1, x2) - maxDistanceMm,
      right: Math.max(x1, x2) + maxDistanceMm,
      top: Math.min(y1, y2) - maxDistanceMm,
      bottom: Math.max(y1, y2) + maxDistanceMm,
    };
    const updateDistance = (index: number, x: number, y: number): void => {
      const fraction = clamp(((x - x1) * deltaX + (y - y1) * deltaY) / squaredLength, 0, 1);
      const distance = calculateLength(x - x1 - fraction * deltaX, y - y1 - fraction * deltaY);
      if (distance < getValue(distances, index)) distances[index] = distance;
    };
    forEachPixel(layout, updateDistance, bounds);
  }
  return distances;
}

/** Returns each pixel's signed distance in mm to the board's rounded outline. Positive inside. */
export function calculateBodyDistances(board: CatalogFile, layout: ImageLayout): Float32Array {
  const outlines = board.outlinesMm.map(roundOutline);
  const distances = calculateOutlineDistances(outlines, layout);
  for (let row = 0; row < layout.heightPx; row += 1) {
    const crossingsPx = outlines
      .flatMap((outline) => listRowCrossings(outline, convertToMm(layout, row)))
      .map((crossingMm) => convertToPx(layout, crossingMm))
      .sort((a, b) => a - b);
    let crossingCount = 0;
    for (let column = 0; column < layout.widthPx; column += 1) {
      while ((crossingsPx[crossingCount] ?? Infinity) < column + 0.5) crossingCount += 1;
      const index = row * layout.widthPx + column;
      if (crossingCount % 2 === 0) distances[index] = -getValue(distances, index);
    }
  }
  return distances;
}
