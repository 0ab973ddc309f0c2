import { calculateInsideDistance, type GripGeometry } from '../grip-geometry';
import { calculateRoundoverDrop, clamp, type Point, smoothstep } from '../math';

/** Only the picture uses this value: the app shows no depth that a source does not state. */
const UNKNOWN_DEPTH_MM = 22;
const DEFAULT_SLOPER_ANGLE_DEG = 30;
const LIP_RADIUS_MM = 2.6;
const FLOOR_FILLET_MM = 3;
const MAX_RAMP_EXTENSION_MM = 12;
const SEAM_DEPTH_MM = 1.8;

/** Returns a distance in mm from the board's face at the grip-relative point (`u`, `v`). */
export type GripProfile = (u: number, v: number) => number;

/** Returns the depth of a fine groove that separates touching grips of equal depth. */
function calculateSeamDepth({ grip, halfWidthMm, sides }: GripGeometry, u: number): number {
  // Of two touching grips, the one that is farther from the board's centre draws the groove.
  const innerSide = grip.side === 'left' ? 'right' : 'left';
  if (grip.side === 'center' || sides[innerSide] !== 'joined') return 0;
  // A surface overlaps its neighbour, and the groove follows the edge of that overlap.
  const seamU = halfWidthMm + (grip.shape === 'surface' ? 2.5 : 0);
  const distance = Math.abs(innerSide === 'right' ? u - seamU : u + seamU);
  return SEAM_DEPTH_MM * smoothstep(1.3, 0, distance);
}

/**
 * A slot, round pocket or ledge. The camera is above the board's centre, so the floor appears
 * displaced by `parallax` for each mm of depth, which exposes the wall that the fingers hold.
 */
export function createCavityProfile(geometry: GripGeometry, parallax: Point): GripProfile {
  const { grip, halfWidthMm, halfHeightMm, sides } = geometry;
  const depthMm = grip.depthMm ?? UNKNOWN_DEPTH_MM;
  const maxShiftMm = (grip.shape === 'ledge' ? 0.7 : 0.62) * Math.min(halfWidthMm, halfHeightMm);
  const shiftU = clamp(parallax[0] * depthMm, -maxShiftMm, maxShiftMm);
  const shiftV = clamp(parallax[1] * depthMm, -maxShiftMm, maxShiftMm);
  const lipMm = Math.min(LIP_RADIUS_MM, depthMm / 3, halfHeightMm / 3);
  // Above a ledge the face curves inward, instead of ending at a lip.
  const hasRamp = grip.shape === 'ledge' && sides.top === 'closed';
  const rampStartV = -halfHeightMm - Math.min(MAX_RAMP_EXTENSION_MM, halfHeightMm);
  const wallGeometry: GripGeometry = hasRamp
    ? { ...geometry, sides: { ...sides, top: 'open' } }
    : geometry;

  return (u, v) => {
    // The lip straddles the measured edge, so that the opening keeps its measured size.
    const openingDistance = calculateInsideDistance(wallGeometry, u, v) - lipMm * 0.45;
    const lipDepth = calculateRoundoverDrop(-openingDistance, lipMm);
    const rampFactor = hasRamp
      ? clamp((v - rampStartV) / (0.2 * halfHeightMm - rampStartV), 0, 1) ** 2
      : 1;
    if (openingDistance <= 0) return lipDepth * rampFactor;

    const floorDistance =
      calculateInsideDistance(wallGeometry, u - shiftU, v - shiftV) - lipMm * 0.45;
    const wallWidth = Math.max(0, openingDistance - floorDistance) + FLOOR_FILLET_MM;
    const wallFraction = Math.min(1, openingDistance / wallWidth);
    const wallDepth =
      (depthMm - lipMm + calculateSeamDepth(geometry, u)) * Math.sin((wallFraction * Math.PI) / 2);
    return (lipMm + wallDepth) * rampFactor;
  };
}

/** The depth of a face that is cut back toward the top, slightly convex. */
export function createSloperProfile(geometry: GripGeometry): GripProfile {
  const { grip, halfHeightMm, sides } = geometry;
  // The angle is measured from the horizontal, so a flatter sloper recedes faster.
  const gradient = clamp(1.35 - (grip.angleDeg ?? DEFAULT_SLOPER_ANGLE_DEG) / 55, 0.5, 1.1);
  const topDepthMm = gradient * Math.min(grip.heightMm, 50);
  const wallGeometry: GripGeometry = { ...geometry, sides: { ...sides, bottom: 'open' } };
  return (u, v) => {
    const rise = Math.max(0, (halfHeightMm - v) / grip.heightMm);
    const depthMm = topDepthMm * (0.7 * rise * smoothstep(0, 0.1, rise) + 0.3 * rise * rise);
    const seamDepthMm = calculateSeamDepth(geometry, u) * smoothstep(0, 0.5, rise);
    return (depthMm + seamDepthMm) * smoothstep(-3, 2, calculateInsideDistance(wallGeometry, u, v));
  };
}

/** The height of a jug or pinch: a rounded bar that stands on the face. */
export function createBarProfile(geometry: GripGeometry): GripProfile {
  const sizeMm = 2 * Math.min(geometry.halfWidthMm, geometry.halfHeightMm);
  const heightMm = clamp(sizeMm * (geometry.grip.type === 'pinch' ? 0.35 : 0.25), 3.5, 13);
  const flankMm = Math.min(sizeMm / 2, 26);
  const roundedGeometry = { ...geometry, cornerRadiusMm: flankMm };
  return (u, v) => {
    const fraction = clamp(calculateInsideDistance(roundedGeometry, u, v) / flankMm, 0, 1);
    return heightMm * fraction * (2 - fraction);
  };
}
