import { calculateInsideDistance, type GripGeometry } from '../grip-geometry';
import { calculateRoundoverDrop, clamp, type Point, smoothstep } from '../math';

/** Only the picture uses this value: the app shows no depth that a source does not state. */
const UNKNOWN_DEPTH_MM = 22;
const DEFAULT_SLOPER_ANGLE_DEG = 30;
const LIP_RADIUS_MM = 2.6;
const FLOOR_FILLET_MM = 2.2;

/**
 * Returns the depth in mm below the board's face at the grip-relative point (`u`, `v`), which lies
 * `bodyDistanceMm` inside the board's outline. A negative depth is raised above the face.
 */
export type GripProfile = (u: number, v: number, bodyDistanceMm: number) => number;

/**
 * A slot, round pocket or ledge. The camera is above the board's centre, so the floor appears
 * displaced by `parallax` for each mm of depth, which exposes the wall that the fingers hold.
 */
export function createCavityProfile(geometry: GripGeometry, parallax: Point): GripProfile {
  const { grip, halfWidthMm, halfHeightMm, sides } = geometry;
  const depthMm = grip.depthMm ?? UNKNOWN_DEPTH_MM;
  const maxShiftMm = 0.62 * Math.min(halfWidthMm, halfHeightMm);
  const shiftU = clamp(parallax[0] * depthMm, -maxShiftMm, maxShiftMm);
  const shiftV = clamp(parallax[1] * depthMm, -maxShiftMm, maxShiftMm);
  const lipMm = Math.min(LIP_RADIUS_MM, depthMm / 3, halfHeightMm / 3);
  const hasRamp = grip.shape === 'ledge' && sides.top === 'closed';

  return (u, v) => {
    // The lip straddles the measured edge, so that the opening keeps its measured size.
    const openingDistance = calculateInsideDistance(geometry, u, v) - lipMm * 0.45;
    const lipDepth = calculateRoundoverDrop(-openingDistance, lipMm);
    const rampFactor = hasRamp ? smoothstep(-1.15 * halfHeightMm, 0.9 * halfHeightMm, v) : 1;
    if (openingDistance <= 0) return lipDepth * rampFactor;

    const floorDistance = calculateInsideDistance(geometry, u - shiftU, v - shiftV) - lipMm * 0.45;
    const wallWidth = Math.max(0, openingDistance - floorDistance) + FLOOR_FILLET_MM;
    const wallFraction = Math.min(1, openingDistance / wallWidth);
    return (lipMm + (depthMm - lipMm) * Math.sin((wallFraction * Math.PI) / 2)) * rampFactor;
  };
}

/** A face that curves away toward the top. */
function createSloperProfile(geometry: GripGeometry): GripProfile {
  const { grip, halfHeightMm } = geometry;
  // The angle is measured from the horizontal, so a flatter sloper recedes faster.
  const gradient = clamp(1.35 - (grip.angleDeg ?? DEFAULT_SLOPER_ANGLE_DEG) / 55, 0.45, 1.2);
  const wallDistanceGeometry = {
    ...geometry,
    sides: { ...geometry.sides, bottom: 'open' as const },
  };
  return (u, v) => {
    const riseFraction = Math.max(0, (halfHeightMm - v) / grip.heightMm);
    const depthMm = gradient * Math.min(grip.heightMm, 45) * 0.8 * riseFraction ** 1.6;
    return depthMm * smoothstep(-3, 3, calculateInsideDistance(wallDistanceGeometry, u, v));
  };
}

/** A jug or pinch: a raised bar that rolls over at the board's outline. */
function createBarProfile(geometry: GripGeometry): GripProfile {
  const sizeMm = 2 * Math.min(geometry.halfWidthMm, geometry.halfHeightMm);
  const raisedMm = Math.min(sizeMm * (geometry.grip.type === 'pinch' ? 0.3 : 0.14), 11);
  const rolloverMm = Math.min(sizeMm * 0.85, 24);
  return (u, v, bodyDistanceMm) => {
    const distance = calculateInsideDistance(geometry, u, v);
    const weight = smoothstep(-3, Math.min(sizeMm * 0.45, 14), distance);
    return weight * (0.6 * calculateRoundoverDrop(bodyDistanceMm, rolloverMm) - raisedMm);
  };
}

export function createSurfaceProfile(geometry: GripGeometry): GripProfile {
  const isSloper = geometry.grip.type === 'sloper';
  return isSloper ? createSloperProfile(geometry) : createBarProfile(geometry);
}
