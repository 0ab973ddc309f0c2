import type { CatalogFile, CatalogGrip } from '../catalog-schema';
import { createGripGeometry, type GripGeometry, type SideKind } from '../grip-geometry';
import type { ImageLayout } from '../image-layout';
import {
  calculateLength,
  calculateRoundoverDrop,
  type Point,
  rotatePoint,
  smoothstep,
} from '../math';
import { calculateBodyDistances } from './body';
import { blurField, createField, forEachPixel, getValue } from './field';
import {
  createBarProfile,
  createCavityProfile,
  createSloperProfile,
  type GripProfile,
} from './grip-profiles';

/** The distances past a side between which a grip's profile fades out. */
type SideFadesMm = Record<SideKind, { start: number; end: number }>;

const CAVITY_FADES_MM: SideFadesMm = {
  joined: { start: 0.6, end: 2.6 },
  closed: { start: 12, end: 13 },
  open: { start: 14, end: 24 },
};
const SURFACE_FADES_MM: SideFadesMm = {
  joined: { start: 2.5, end: 6 },
  closed: { start: 4, end: 6 },
  open: { start: 26, end: 46 },
};
/** A ledge is open above, so it receives more light than a slot of the same depth. */
const LEDGE_ENCLOSURE = 0.55;
const CAMERA_ELEVATION = 0.24;
const CAMERA_DISTANCE_IN_BOARD_WIDTHS = 3.2;

interface HeightMap {
  /** In mm. The board's face is at 0, and the camera looks from positive heights. */
  heights: Float32Array;
  /** The depth in mm within a cavity, which attenuates the light. */
  enclosedDepths: Float32Array;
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
  const fades = grip.shape === 'surface' ? SURFACE_FADES_MM : CAVITY_FADES_MM;
  const marginMm = Math.max(...Object.values(sides).map((side) => fades[side].end));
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
    const fadeU = fades[u < 0 ? sides.left : sides.right];
    const fadeV = fades[v < 0 ? sides.top : sides.bottom];
    const weight =
      smoothstep(fadeU.end, fadeU.start, Math.abs(u) - halfWidthMm) *
      smoothstep(fadeV.end, fadeV.start, Math.abs(v) - halfHeightMm);
    if (weight > 0) visit(index, u, v, weight);
  };
  forEachPixel(layout, visitPixel, bounds);
}

/** Where profiles overlap the deepest wins, so touching slots form one cavity with a step. */
function combineProfiles(
  layout: ImageLayout,
  geometries: GripGeometry[],
  createProfile: (geometry: GripGeometry) => GripProfile,
): Float32Array {
  const field = createField(layout);
  for (const geometry of geometries) {
    const profile = createProfile(geometry);
    forEachGripPixel(layout, geometry, (index, u, v, weight) => {
      field[index] = Math.max(getValue(field, index), weight * profile(u, v));
    });
  }
  return field;
}

/** Returns the apparent displacement of a cavity's floor for each mm of depth, in grip coordinates. */
function calculateParallax(board: CatalogFile, { grip }: GripGeometry): Point {
  const sidewaysParallax = (0.5 - grip.centerXMm / board.widthMm) / CAMERA_DISTANCE_IN_BOARD_WIDTHS;
  const elevation = grip.shape === 'ledge' ? 2 * CAMERA_ELEVATION : CAMERA_ELEVATION;
  return rotatePoint([sidewaysParallax, -elevation], -(grip.rotationDeg ?? 0));
}

/** Adds a ball to the heights and to the silhouette. */
function addDome(
  layout: ImageLayout,
  geometry: GripGeometry,
  heights: Float32Array,
  bodyDistances: Float32Array,
): void {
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
  const selectGeometries = (predicate: (grip: CatalogGrip) => boolean): GripGeometry[] =>
    board.grips.filter(predicate).map((grip) => createGripGeometry(board, grip));
  const createProfile = (geometry: GripGeometry): GripProfile =>
    createCavityProfile(geometry, calculateParallax(board, geometry));

  const slopers = selectGeometries(({ shape, type }) => shape === 'surface' && type === 'sloper');
  const bars = selectGeometries(({ shape, type }) => shape === 'surface' && type !== 'sloper');
  const cavities = selectGeometries(({ shape }) => shape === 'slot' || shape === 'round');
  const ledges = selectGeometries(({ shape }) => shape === 'ledge');
  const domes = selectGeometries(({ shape }) => shape === 'dome');

  const bodyDistances = calculateBodyDistances(board, layout);
  const sloperDepths = combineProfiles(layout, slopers, createSloperProfile);
  const barHeights = blurField(
    layout,
    combineProfiles(layout, bars, createBarProfile),
    Math.round(1.6 * layout.pxPerMm),
  );
  const cavityDepths = combineProfiles(layout, cavities, createProfile);
  const ledgeDepths = combineProfiles(layout, ledges, createProfile);

  const edgeRadiusMm = Math.min(board.material === 'resin' ? 12 : 7, board.widthMm / 22);
  const heights = bodyDistances.map((distance, index) => {
    // A raised bar rolls over at the outline with a wider radius than the body's edge.
    const barHeight = getValue(barHeights, index);
    const radiusMm = edgeRadiusMm + 1.3 * barHeight;
    return barHeight - calculateRoundoverDrop(distance, radiusMm) - getValue(sloperDepths, index);
  });

  for (const dome of domes) addDome(layout, dome, heights, bodyDistances);

  const carvedHeights = heights.map(
    (height, index) =>
      height - Math.max(getValue(cavityDepths, index), getValue(ledgeDepths, index)),
  );
  return {
    heights: blurField(layout, carvedHeights, 1),
    enclosedDepths: cavityDepths.map((depth, index) =>
      Math.max(depth, LEDGE_ENCLOSURE * getValue(ledgeDepths, index)),
    ),
    bodyDistances,
  };
}
