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
/** Values above this are compressed, so that a lit shelf keeps its grain. */
const HIGHLIGHT_KNEE = 0.68;

function encodeChannel(linearValue: number): number {
  const headroom = 1 - HIGHLIGHT_KNEE;
  const excess = Math.max(0, linearValue - HIGHLIGHT_KNEE);
  const compressedValue = linearValue - excess + (headroom * excess) / (headroom + excess);
  return 255 * compressedValue ** (1 / GAMMA);
}

/** Returns the RGBA pixels of `board` and its drop shadow, without numbers. */
export function shadeBoard(board: CatalogBoard, layout: ImageLayout): Uint8ClampedArray {
  const { heights, cavityDepths, bodyDistances } = createHeightMap(board, layout);
  const { diffuse, specular, normalsZ } = calculateLighting(layout, heights);
  const { baseColor, patternTint, gloss, calculatePattern } = createMaterial(board);
  const coverages = bodyDistances.map((distance) => clamp(distance * layout.pxPerMm + 0.5, 0, 1));
  const shadows = blurField(layout, blurField(layout, coverages, SHADOW_BLUR_PX), SHADOW_BLUR_PX);
  const pixels = new Uint8ClampedArray(heights.length * CHANNEL_COUNT);

  forEachPixel(layout, (index, x, y) => {
    const coverage = getValue(coverages, index);
    const shadow = SHADOW_OPACITY * getValue(shadows, index - SHADOW_OFFSET_PX * layout.widthPx);
    const alpha = coverage + shadow * (1 - coverage);
    pixels[index * CHANNEL_COUNT + 3] = 255 * alpha;
    if (coverage === 0) return;

    const pattern = calculatePattern(x, y, getValue(heights, index));
    const cavityDepthMm = getValue(cavityDepths, index);
    const direct = getValue(diffuse, index) * (0.42 + 0.58 * Math.exp(-cavityDepthMm / 22));
    // Light that bounces off the board takes its colour again, which makes shadows in wood warm.
    const bounce = 0.27 * Math.max(0, 1 - direct) * Math.exp(-cavityDepthMm / 30);
    const rimLight = 0.1 * (1 - getValue(normalsZ, index)) ** 2 * Math.exp(-cavityDepthMm);
    const sheen = gloss * getValue(specular, index) * (1 - pattern) + rimLight;
    // The softbox is nearer to the top left of the board.
    const falloff = 1.07 - (0.06 * x) / board.widthMm - (0.13 * y) / board.heightMm;

    baseColor.forEach((baseValue, channel) => {
      const albedo = baseValue * (1 + pattern * ((patternTint[channel] ?? 1) - 1));
      const value = albedo * (direct + bounce * albedo) * falloff + sheen;
      pixels[index * CHANNEL_COUNT + channel] = (encodeChannel(value) * coverage) / alpha;
    });
  });
  return pixels;
}
