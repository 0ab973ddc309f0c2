import type { CatalogFile } from '../catalog-schema';
import { createGripGeometry, type GripGeometry, type SideKind } from '../grip-geometry';
import type { ImageLayout } from '../image-layout';
import { calculateLength, calculateRoundoverDrop, rotatePoint, smoothstep } from '../math';
import { calculateBodyDistances } from './body';
import { blurField, createField, forEachPixel, getValue } from './field';
import { createCavityProfile, createSurfaceProfile } from './grip-profiles';

/** How far a grip's profile continues past a side before it fades out, and over what length. */
const SIDE_FADES_MM: Record<SideKind, { start: number; end: number }> = {
  joined: { start: 0.6, end: 2.6 },
  closed: { start: 4, end: 6 },
  open: { start: 24, end: 44 },
};
const CAMERA_ELEVATION = 0.24;
const CAMERA_DISTANCE_IN_BOARD_WIDTHS = 3.2;

export interface HeightMap {
  /** In mm. The board's face is at 0, and the camera looks from positive heights. */
  heights: Float32Array;
  /** The depth of slots, pockets and ledges below the surrounding surface, in mm. */
  cavityDepths: Float32Array;
  /** Signed distance to the silhouette in mm. Positive inside. */
  bodyDistances: Float32Array;
}

type GripPixelVisitor = (index: number, u: number, v: number, weight: number) => void;

/** Visits the pixels near a grip, with grip-relative coordinates and a weight that fades outside it. */
function forEachGripPixel(
  layout: ImageLayout,
  geometry: GripGeometry,
  visit: GripPixelVisitor,
): void {
  const { grip, halfWidthMm, halfHeightMm, sides } = geometry;
  const [cos, sin] = rotatePoint([1, 0], grip.rotationDeg ?? 0);
  const marginMm = Math.max(...Object.values(sides).map((side) => SIDE_FADES_MM[side].end));
  const extentX =
    Math.abs(cos) * (halfWidthMm + marginMm) + Math.abs(sin) * (halfHeightMm + marginMm);
  const extentY =
    Math.abs(sin) * (halfWidthMm + marginMm) + Math.abs(cos) * (halfHeightMm + marginMm);
  const bounds = {
    left: grip.centerXMm - extentX,
    right: grip.centerXMm + extentX,
    top: grip.centerYMm - extentY,
    bottom: grip.centerYMm + extentY,
  };
  const visitPixel = (index: number, x: number, y: number): void => {
    const u = (x - grip.centerXMm) * cos + (y - grip.centerYMm) * sin;
    const v = (y - grip.centerYMm) * cos - (x - grip.centerXMm) * sin;
    const fadeU = SIDE_FADES_MM[u < 0 ? sides.left : sides.right];
    const fadeV = SIDE_FADES_MM[v < 0 ? sides.top : sides.bottom];
    const weight =
      smoothstep(fadeU.end, fadeU.start, Math.abs(u) - halfWidthMm) *
      smoothstep(fadeV.end, fadeV.start, Math.abs(v) - halfHeightMm);
    if (weight > 0) visit(index, u, v, weight);
  };
  forEachPixel(layout, visitPixel, bounds);
}

/** Overlapping grips are averaged, so that touching slots form one cavity with a step. */
function blendGripDepths(
  layout: ImageLayout,
  geometries: GripGeometry[],
  bodyDistances: Float32Array,
): Float32Array {
  const depthSums = createField(layout);
  const weightSums = createField(layout);
  for (const geometry of geometries) {
    const calculateDepth = createSurfaceProfile(geometry);
    forEachGripPixel(layout, geometry, (index, u, v, weight) => {
      const depthMm = calculateDepth(u, v, getValue(bodyDistances, index));
      depthSums[index] = getValue(depthSums, index) + weight * depthMm;
      weightSums[index] = getValue(weightSums, index) + weight * Math.min(1, Math.abs(depthMm));
    });
  }
  return depthSums.map((depthSum, index) => depthSum / Math.max(1, getValue(weightSums, index)));
}

/** The deepest cavity wins, so that touching slots form one cavity with a step. */
function calculateCavityDepths(
  board: CatalogFile,
  layout: ImageLayout,
  geometries: GripGeometry[],
): Float32Array {
  const depths = createField(layout);
  for (const geometry of geometries) {
    const { centerXMm, rotationDeg = 0 } = geometry.grip;
    const sidewaysParallax = (0.5 - centerXMm / board.widthMm) / CAMERA_DISTANCE_IN_BOARD_WIDTHS;
    const parallax = rotatePoint([sidewaysParallax, -CAMERA_ELEVATION], -rotationDeg);
    const calculateDepth = createCavityProfile(geometry, parallax);
    forEachGripPixel(layout, geometry, (index, u, v, weight) => {
      depths[index] = Math.max(getValue(depths, index), weight * calculateDepth(u, v, Infinity));
    });
  }
  return depths;
}

/** Adds a ball to the heights and to the silhouette. */
function addDome(layout: ImageLayout, geometry: GripGeometry, heightMap: HeightMap): void {
  const { heights, bodyDistances } = heightMap;
  const { halfWidthMm, halfHeightMm } = geometry;
  const radiusMm = Math.min(halfWidthMm, halfHeightMm);
  forEachGripPixel(layout, geometry, (index, u, v) => {
    const distance = radiusMm * (1 - calculateLength(u / halfWidthMm, v / halfHeightMm));
    const isOverBody = getValue(bodyDistances, index) > 0;
    bodyDistances[index] = Math.max(getValue(bodyDistances, index), distance);
    if (distance <= 0) return;
    const heightMm = 0.8 * (radiusMm - calculateRoundoverDrop(distance, radiusMm)) - 0.2 * radiusMm;
    heights[index] = isOverBody ? Math.max(getValue(heights, index), heightMm) : heightMm;
  });
}

export function createHeightMap(board: CatalogFile, layout: ImageLayout): HeightMap {
  const geometries = board.grips.map((grip) => createGripGeometry(board, grip));
  const filterByShape = (...shapes: string[]): GripGeometry[] =>
    geometries.filter(({ grip }) => shapes.includes(grip.shape));

  const bodyDistances = calculateBodyDistances(board, layout);
  const surfaceDepths = blendGripDepths(layout, filterByShape('surface'), bodyDistances);
  const cavityDepths = calculateCavityDepths(
    board,
    layout,
    filterByShape('slot', 'round', 'ledge'),
  );
  const edgeRadiusMm = Math.min(board.material === 'resin' ? 13 : 8, board.widthMm / 22);
  const heights = bodyDistances.map(
    (distance, index) =>
      -calculateRoundoverDrop(distance, edgeRadiusMm) - getValue(surfaceDepths, index),
  );

  const heightMap = { heights, cavityDepths, bodyDistances };
  for (const geometry of filterByShape('dome')) addDome(layout, geometry, heightMap);
  const carvedHeights = heights.map((height, index) => height - getValue(cavityDepths, index));
  return { ...heightMap, heights: blurField(layout, carvedHeights, 1) };
}
