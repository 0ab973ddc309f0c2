import type { CatalogBoard } from '../catalog-schema';
import type { ImageLayout } from '../image-layout';
import { clamp } from '../math';
import { blurField, forEachPixel, getValue } from './field';
import { createHeightMap } from './height-map';
import { calculateLighting } from './lighting';
import { createMaterial, GAMMA } from './materials';

export const CHANNEL_COUNT = 4;

const SHADOW_OPACITY = 0.3;
const SHADOW_BLUR_PX = 7;
const SHADOW_OFFSET_PX = 8;
const OCCLUSION_RADII_MM = { narrow: 1.6, wide: 9 };
/** Values above this are compressed, so that a lit shelf keeps its grain. */
const HIGHLIGHT_KNEE = 0.72;

/** Returns the factor that keeps `peakValue` below 1. One factor for all channels keeps the hue. */
function calculateHighlightCompression(peakValue: number): number {
  const headroom = 1 - HIGHLIGHT_KNEE;
  const excess = peakValue - HIGHLIGHT_KNEE;
  if (excess <= 0) return 1;
  return (HIGHLIGHT_KNEE + (headroom * excess) / (headroom + excess)) / peakValue;
}

/** Returns a factor for each pixel: below 1 in hollows, above 1 on convex edges. */
function calculateOcclusion(layout: ImageLayout, heights: Float32Array): Float32Array {
  const narrow = blurField(layout, heights, Math.round(OCCLUSION_RADII_MM.narrow * layout.pxPerMm));
  const wideRadiusPx = Math.round((OCCLUSION_RADII_MM.wide * layout.pxPerMm) / 2);
  const wide = blurField(layout, blurField(layout, narrow, wideRadiusPx), wideRadiusPx);
  return heights.map((height, index) => {
    const narrowHollowMm = clamp(getValue(narrow, index) - height, -1, 3);
    const wideHollowMm = clamp(getValue(wide, index) - height, 0, 9);
    return (1 - 0.11 * narrowHollowMm) * (1 - 0.035 * wideHollowMm);
  });
}

/** Returns the RGBA pixels of `board` and its drop shadow, without numbers. */
export function shadeBoard(board: CatalogBoard, layout: ImageLayout): Uint8ClampedArray {
  const { heights, enclosedDepths, bodyDistances } = createHeightMap(board, layout);
  const { diffuse, specular, normalsZ } = calculateLighting(layout, heights);
  const occlusions = calculateOcclusion(layout, heights);
  const { baseColor, patternTint, gloss, calculatePattern } = createMaterial(board);
  const coverages = bodyDistances.map((distance) => clamp(distance * layout.pxPerMm + 0.5, 0, 1));
  const shadows = blurField(layout, blurField(layout, coverages, SHADOW_BLUR_PX), SHADOW_BLUR_PX);
  const maxBaseValue = Math.max(...baseColor);
  // Light that bounces off the board takes its colour again, which makes shadows in wood warm.
  const bounceColor = baseColor.map((value) => (value / maxBaseValue) ** 2.4 * maxBaseValue);
  const pixels = new Uint8ClampedArray(heights.length * CHANNEL_COUNT);

  forEachPixel(layout, (index, x, y) => {
    const coverage = getValue(coverages, index);
    const shadow = SHADOW_OPACITY * getValue(shadows, index - SHADOW_OFFSET_PX * layout.widthPx);
    const alpha = coverage + shadow * (1 - coverage);
    pixels[index * CHANNEL_COUNT + 3] = 255 * alpha;
    if (coverage === 0) return;

    const pattern = calculatePattern(x, y, getValue(heights, index));
    const depthMm = getValue(enclosedDepths, index);
    const attenuation = 0.34 + 0.66 * Math.exp(-depthMm / 13);
    // The softbox is nearer to the top left of the board.
    const falloff = 1.1 - (0.07 * x) / board.widthMm - (0.17 * y) / board.heightMm;
    const direct = getValue(diffuse, index) * attenuation * falloff;
    const bounce = 0.27 * Math.max(0, 1 - direct) * Math.exp(-depthMm / 32);
    const rimLight = 0.06 * (1 - getValue(normalsZ, index)) ** 2 * Math.exp(-depthMm);
    const sheen = gloss * getValue(specular, index) * (1 - pattern) * attenuation ** 3 + rimLight;
    const occlusion = getValue(occlusions, index);
    const exposure =
      occlusion *
      calculateHighlightCompression(occlusion * (maxBaseValue * (direct + bounce) + sheen));

    for (let channel = 0; channel < 3; channel += 1) {
      const albedo = (baseColor[channel] ?? 0) * (1 + pattern * ((patternTint[channel] ?? 1) - 1));
      const value = exposure * (albedo * (direct + bounce * (bounceColor[channel] ?? 0)) + sheen);
      pixels[index * CHANNEL_COUNT + channel] = (255 * value ** (1 / GAMMA) * coverage) / alpha;
    }
  });
  return pixels;
}
