import type { BuiltInGrip } from './built-in-board';

/** Fractions are stored as whole numbers of this many parts. */
const FRACTION_SCALE = 10_000;

/** A grip without its key names, which would more than double the catalog's size in the bundle. */
export type PackedGrip = [
  id: string,
  number: number,
  side: BuiltInGrip['side'],
  type: BuiltInGrip['type'],
  depthMm: number | null,
  fingerCount: number | null,
  handCount: BuiltInGrip['handCount'],
  angleDeg: number | null,
  rotationDeg: number,
  x: number,
  y: number,
  width: number,
  height: number,
  leftRadius: number,
  rightRadius: number,
];

export function packGrip({ outline, ...grip }: BuiltInGrip): PackedGrip {
  const packFraction = (fraction: number): number => Math.round(fraction * FRACTION_SCALE);
  return [
    grip.id,
    grip.number,
    grip.side,
    grip.type,
    grip.depthMm,
    grip.fingerCount,
    grip.handCount,
    grip.angleDeg,
    outline.rotationDeg,
    packFraction(grip.x),
    packFraction(grip.y),
    packFraction(outline.width),
    packFraction(outline.height),
    packFraction(outline.leftRadius),
    packFraction(outline.rightRadius),
  ];
}

export function unpackGrip(packedGrip: PackedGrip): BuiltInGrip {
  const [id, number, side, type, depthMm, fingerCount, handCount, angleDeg, ...shape] = packedGrip;
  const [rotationDeg, x, y, width, height, leftRadius, rightRadius] = shape;
  return {
    id,
    number,
    side,
    type,
    depthMm,
    fingerCount,
    handCount,
    angleDeg,
    x: x / FRACTION_SCALE,
    y: y / FRACTION_SCALE,
    outline: {
      width: width / FRACTION_SCALE,
      height: height / FRACTION_SCALE,
      leftRadius: leftRadius / FRACTION_SCALE,
      rightRadius: rightRadius / FRACTION_SCALE,
      rotationDeg,
    },
  };
}
