export type Point = [x: number, y: number];

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns 0 at `start` and 1 at `end`, with zero slope at both. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** The same result as `Math.hypot`, which is several times slower in per-pixel loops. */
export function calculateLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

/** Returns how far a quarter-round edge of `radius` lies below the face, `distance` from the edge. */
export function calculateRoundoverDrop(distance: number, radius: number): number {
  const offset = clamp(radius - distance, 0, radius);
  return radius - Math.sqrt(radius * radius - offset * offset);
}

export function rotatePoint([x, y]: Point, angleDeg: number): Point {
  const angle = (angleDeg * Math.PI) / 180;
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}
