import type { ImageLayout } from '../image-layout';

export interface BoundsMm {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

type PixelVisitor = (index: number, xMm: number, yMm: number) => void;

const UNBOUNDED = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };

/** Creates one value for each pixel, in row-major order. */
export function createField(layout: ImageLayout, initialValue = 0): Float32Array {
  return new Float32Array(layout.widthPx * layout.heightPx).fill(initialValue);
}

/** Returns 0 for an `index` outside `field`. */
export function getValue(field: Float32Array, index: number): number {
  return field[index] ?? 0;
}

export function convertToPx(layout: ImageLayout, coordinateMm: number): number {
  return layout.marginPx + coordinateMm * layout.pxPerMm;
}

export function convertToMm(layout: ImageLayout, pixelIndex: number): number {
  return (pixelIndex + 0.5 - layout.marginPx) / layout.pxPerMm;
}

/** Calls `visit` with the board coordinates of each pixel centre within `bounds`. */
export function forEachPixel(
  layout: ImageLayout,
  visit: PixelVisitor,
  bounds: BoundsMm = UNBOUNDED,
): void {
  const startColumn = Math.max(0, Math.floor(convertToPx(layout, bounds.left)));
  const endColumn = Math.min(layout.widthPx, Math.ceil(convertToPx(layout, bounds.right)));
  const startRow = Math.max(0, Math.floor(convertToPx(layout, bounds.top)));
  const endRow = Math.min(layout.heightPx, Math.ceil(convertToPx(layout, bounds.bottom)));
  for (let row = startRow; row < endRow; row += 1) {
    const yMm = convertToMm(layout, row);
    for (let column = startColumn; column < endColumn; column += 1) {
      visit(row * layout.widthPx + column, convertToMm(layout, column), yMm);
    }
  }
}

function blurAlongAxis(field: Float32Array, stride: number, radiusPx: number): Float32Array {
  const blurred = new Float32Array(field.length);
  const windowSize = 2 * radiusPx + 1;
  // The image margin makes it harmless that the window wraps from one row into the next.
  for (let start = 0; start < stride; start += 1) {
    let sum = 0;
    for (let step = 0; step < radiusPx; step += 1) sum += getValue(field, start + step * stride);
    for (let index = start; index < field.length; index += stride) {
      const addedIndex = index + radiusPx * stride;
      const removedIndex = index - radiusPx * stride;
      if (addedIndex < field.length) sum += getValue(field, addedIndex);
      blurred[index] = sum / windowSize;
      if (removedIndex >= 0) sum -= getValue(field, removedIndex);
    }
  }
  return blurred;
}

/** Applies a box blur. sharp's blur would round the values to 8 bits. */
export function blurField(
  layout: ImageLayout,
  field: Float32Array,
  radiusPx: number,
): Float32Array {
  return blurAlongAxis(blurAlongAxis(field, 1, radiusPx), layout.widthPx, radiusPx);
}
