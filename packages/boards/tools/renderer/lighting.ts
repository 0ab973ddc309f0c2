import type { ImageLayout } from '../image-layout';
import { calculateLength } from '../math';
import { createField, getValue } from './field';

/** x points right, y down and z toward the camera. */
type Vector = [x: number, y: number, z: number];

interface AreaLight {
  direction: Vector;
  /** The radius of the light's disc at distance 1. */
  radius: number;
  intensity: number;
  sampleCount: number;
  hasHighlight: boolean;
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const PENUMBRA_MM = 4;
const WALL_NORMAL_TILT = 0.3;
/** A shadow moves at most this many columns for each row, so that it skips no narrow wall. */
const MAX_SHADOW_SLANT = 2.5;

/** A studio: a softbox above the camera, a wide fill, and a weak reflector below. */
const LIGHTS: AreaLight[] = [
  {
    direction: [-0.22, -0.78, 0.6],
    radius: 0.26,
    intensity: 1.06,
    sampleCount: 10,
    hasHighlight: true,
  },
  {
    direction: [0.05, -0.1, 1],
    radius: 0.8,
    intensity: 0.33,
    sampleCount: 10,
    hasHighlight: false,
  },
  {
    direction: [0.35, 0.75, 0.55],
    radius: 0,
    intensity: 0.08,
    sampleCount: 1,
    hasHighlight: false,
  },
];

interface Lighting {
  /** About 1 on the board's unshadowed face. */
  diffuse: Float32Array;
  specular: Float32Array;
  /** The z component of the surface normal. */
  normalsZ: Float32Array;
}

interface Surface {
  heights: Float32Array;
  normalsX: Float32Array;
  normalsY: Float32Array;
  normalsZ: Float32Array;
}

function normalizeVector([x, y, z]: Vector): Vector {
  const length = Math.hypot(x, y, z);
  return [x / length, y / length, z / length];
}

function listSampleDirections({ direction: [x, y, z], radius, sampleCount }: AreaLight): Vector[] {
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const distance = radius * Math.sqrt((sampleIndex + 0.5) / sampleCount);
    const sampleX = x + distance * Math.cos(sampleIndex * GOLDEN_ANGLE);
    const sampleY = y + distance * Math.sin(sampleIndex * GOLDEN_ANGLE);
    const minMagnitudeY = Math.abs(sampleX) / MAX_SHADOW_SLANT;
    return normalizeVector([
      sampleX,
      Math.sign(sampleY) * Math.max(Math.abs(sampleY), minMagnitudeY),
      z,
    ]);
  });
}

function createSurface(layout: ImageLayout, heights: Float32Array): Surface {
  const [normalsX, normalsY, normalsZ] = [
    createField(layout),
    createField(layout),
    createField(layout),
  ];
  const { widthPx, pxPerMm } = layout;
  for (let index = widthPx; index < heights.length - widthPx; index += 1) {
    const x = ((getValue(heights, index - 1) - getValue(heights, index + 1)) * pxPerMm) / 2;
    const y =
      ((getValue(heights, index - widthPx) - getValue(heights, index + widthPx)) * pxPerMm) / 2;
    // A steep wall is drawn wider than it is, so its normal is tilted toward the camera to match.
    const z = 1 + WALL_NORMAL_TILT * calculateLength(x, y) * (y < 0 ? 1 : 0.3);
    const length = Math.sqrt(x * x + y * y + z * z);
    normalsX[index] = x / length;
    normalsY[index] = y / length;
    normalsZ[index] = z / length;
  }
  return { heights, normalsX, normalsY, normalsZ };
}

/**
 * Adds one directional light to `lighting`. It sweeps the rows away from the light and carries
 * the height of the shadow from each row to the next, so a shadow costs one step for each pixel.
 */
function addLightSample(
  { widthPx, heightPx, pxPerMm }: ImageLayout,
  { heights, normalsX, normalsY, normalsZ }: Surface,
  light: AreaLight,
  [x, y, z]: Vector,
  { diffuse, specular }: Lighting,
): void {
  const intensity = light.intensity / light.sampleCount;
  const [halfX, halfY, halfZ] = normalizeVector([x, y, z + 1]);
  const columnOffset = Math.floor(x / Math.abs(y));
  const columnFraction = x / Math.abs(y) - columnOffset;
  const dropPerRowMm = z / Math.abs(y) / pxPerMm;
  const paddingPx = Math.ceil(MAX_SHADOW_SLANT) + 1;
  let previousShadow = new Float32Array(widthPx).fill(-1_000);
  let shadow = previousShadow.slice();

  for (let step = 0; step < heightPx; step += 1) {
    const rowStart = (y < 0 ? step : heightPx - 1 - step) * widthPx;
    for (let column = paddingPx; column < widthPx - paddingPx; column += 1) {
      const index = rowStart + column;
      const height = getValue(heights, index);
      const shadowHeight =
        getValue(previousShadow, column + columnOffset) * (1 - columnFraction) +
        getValue(previousShadow, column + columnOffset + 1) * columnFraction -
        dropPerRowMm;
      shadow[column] = Math.max(height, shadowHeight);

      const visibility = Math.min(1, 1 - (shadowHeight - height) / PENUMBRA_MM);
      if (visibility <= 0) continue;
      const normalX = getValue(normalsX, index);
      const normalY = getValue(normalsY, index);
      const normalZ = getValue(normalsZ, index);
      const cosine = Math.max(0, normalX * x + normalY * y + normalZ * z);
      diffuse[index] = getValue(diffuse, index) + intensity * visibility * cosine;
      if (!light.hasHighlight) continue;
      // Schlick's approximation of a Blinn-Phong exponent of 40.
      const alignment = Math.max(0, normalX * halfX + normalY * halfY + normalZ * halfZ);
      const highlight = (alignment / (12 - 11 * alignment)) ** 2;
      specular[index] = getValue(specular, index) + intensity * visibility * highlight;
    }
    [previousShadow, shadow] = [shadow, previousShadow];
  }
}

export function calculateLighting(layout: ImageLayout, heights: Float32Array): Lighting {
  const surface = createSurface(layout, heights);
  const lighting = {
    diffuse: createField(layout),
    specular: createField(layout),
    normalsZ: surface.normalsZ,
  };
  for (const light of LIGHTS) {
    for (const direction of listSampleDirections(light)) {
      addLightSample(layout, surface, light, direction, lighting);
    }
  }
  return lighting;
}
