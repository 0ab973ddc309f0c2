import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import opentype from 'opentype.js';

import type { CatalogFile } from '../catalog-schema';
import type { ImageLayout } from '../image-layout';
import { clamp } from '../math';
import { convertToPx } from './field';
import { CHANNEL_COUNT } from './shading';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf',
);
const font = opentype.parse(new Uint8Array(readFileSync(FONT_PATH)).buffer);
const DIGIT_HEIGHT_PER_FONT_SIZE = 0.7;

/** The space in points that a phone gives the image, and the digit heights that it gets there. */
const VIEWPORT_PT = { width: 330, height: 170 };
const DIGIT_HEIGHT_PT = { min: 7.8, max: 11, maxWithFewGrips: 17 };
/** A block or rung with this many grips has room for larger numbers. */
const FEW_GRIPS_COUNT = 8;
const LIGHT_STYLE = { fill: '#fffaf0', halo: '#1c120a' };
const DARK_STYLE = { fill: '#2a1b0e', halo: '#fff6e6' };

interface NumberLabel {
  text: string;
  isInCavity: boolean;
  gripCenterX: number;
  gripWidth: number;
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

function calculateDigitHeightPx(board: CatalogFile, layout: ImageLayout): number {
  const pxPerPt = Math.max(
    layout.widthPx / VIEWPORT_PT.width,
    layout.heightPx / VIEWPORT_PT.height,
  );
  const sizesMm = board.grips
    .map((grip) => Math.min(grip.widthMm, grip.heightMm))
    .sort((a, b) => a - b);
  const medianSizeMm = sizesMm[Math.floor(sizesMm.length / 2)] ?? 0;
  const hasFewGrips = board.grips.length <= FEW_GRIPS_COUNT;
  const maxHeightPt = hasFewGrips ? DIGIT_HEIGHT_PT.maxWithFewGrips : DIGIT_HEIGHT_PT.max;
  const heightPx = (hasFewGrips ? 0.62 : 0.56) * medianSizeMm * layout.pxPerMm;
  return clamp(heightPx, DIGIT_HEIGHT_PT.min * pxPerPt, maxHeightPt * pxPerPt);
}

/** Moves two overlapping labels apart: sideways while both stay on their grips, else vertically. */
function separateLabels(first: NumberLabel, second: NumberLabel, imageWidthPx: number): void {
  const [deltaX, deltaY] = [second.centerX - first.centerX, second.centerY - first.centerY];
  const overlapX = (first.width + second.width) / 2 + 0.5 * first.height - Math.abs(deltaX);
  const overlapY = 1.25 * first.height - Math.abs(deltaY);
  if (overlapX <= 0 || overlapY <= 0) return;

  // Labels above each other move as mirror images on the two halves of the board.
  const outwardDirection = Math.sign(first.centerX - imageWidthPx / 2 - 1);
  const shiftX = ((Math.abs(deltaX) > 1 ? Math.sign(deltaX) : -outwardDirection) * overlapX) / 2;
  const canMove = (label: NumberLabel, shift: number): boolean =>
    Math.abs(label.centerX + shift - label.gripCenterX) + label.width / 2 <= 0.4 * label.gripWidth;
  if (overlapX < overlapY || (canMove(first, -shiftX) && canMove(second, shiftX))) {
    first.centerX -= shiftX;
    second.centerX += shiftX;
    return;
  }
  const shiftY = ((Math.sign(deltaY) || 1) * overlapY) / 2;
  first.centerY -= shiftY;
  second.centerY += shiftY;
}

/** Returns one label for each grip, in pixels, within the board's bounds and clear of the others. */
export function layOutNumbers(board: CatalogFile, layout: ImageLayout): NumberLabel[] {
  const height = calculateDigitHeightPx(board, layout);
  const labels = board.grips.map((grip) => {
    const text = String(grip.number);
    const isInCavity = grip.shape !== 'surface' && grip.shape !== 'dome';
    // The dark floor of a cavity appears above its centre.
    const offsetYMm = isInCavity ? -0.06 * grip.heightMm : 0;
    const { x1, x2 } = font
      .getPath(text, 0, 0, height / DIGIT_HEIGHT_PER_FONT_SIZE)
      .getBoundingBox();
    return {
      text,
      isInCavity,
      gripCenterX: convertToPx(layout, grip.centerXMm),
      gripWidth: grip.widthMm * layout.pxPerMm,
      centerX: convertToPx(layout, grip.centerXMm),
      centerY: convertToPx(layout, grip.centerYMm + offsetYMm),
      width: x2 - x1,
      height,
    };
  });
  const minCenterY = layout.marginPx + 0.66 * height;
  for (let iteration = 0; iteration < 20; iteration += 1) {
    labels.forEach((label, index) => {
      label.centerY = clamp(label.centerY, minCenterY, layout.heightPx - minCenterY);
      for (const other of labels.slice(index + 1)) separateLabels(label, other, layout.widthPx);
    });
  }
  return labels;
}

/** Returns the mean green value, 0-255, of a vertical line through `label`. */
function measureBrightness(
  label: NumberLabel,
  layout: ImageLayout,
  pixels: Uint8ClampedArray,
): number {
  const values = [-0.4, -0.2, 0, 0.2, 0.4].map((offset) => {
    const row = Math.round(label.centerY + offset * label.height);
    return pixels[(row * layout.widthPx + Math.round(label.centerX)) * CHANNEL_COUNT + 1] ?? 0;
  });
  return values.reduce((sum, value) => sum + value) / values.length;
}

/** Returns an SVG overlay with the grip numbers as glyph outlines, so no system font is involved. */
export function createNumbersSvg(
  board: CatalogFile,
  layout: ImageLayout,
  pixels: Uint8ClampedArray,
): string {
  const elements = layOutNumbers(board, layout).map((label) => {
    const isOnLightSurface =
      measureBrightness(label, layout, pixels) > (label.isInCavity ? 165 : 130);
    const { fill, halo } = isOnLightSurface ? DARK_STYLE : LIGHT_STYLE;
    const path = font.getPath(label.text, 0, 0, label.height / DIGIT_HEIGHT_PER_FONT_SIZE);
    const x = label.centerX - label.width / 2 - path.getBoundingBox().x1;
    const y = label.centerY + label.height / 2;
    const pathData = path.toPathData({ decimalPlaces: 2, flipY: false });
    return `<g transform="translate(${x} ${y})">
      <path d="${pathData}" stroke="${halo}" stroke-width="${0.2 * label.height}" stroke-linejoin="round" opacity="0.7" filter="url(#blur)"/>
      <path d="${pathData}" fill="${fill}"/>
    </g>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${layout.widthPx}" height="${layout.heightPx}">
    <filter id="blur" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="2.5"/></filter>
    ${elements.join('')}
  </svg>`;
}
