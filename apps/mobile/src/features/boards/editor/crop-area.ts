import type { CropArea } from '../../../services/photo-picker/photo-picker-service';
import type { Corner } from './corner-bracket';

export const WHOLE_PHOTO: CropArea = { left: 0, top: 0, right: 1, bottom: 1 };
const MIN_CROP_FRACTION = 0.1;

/** A drag of one corner, or of the whole area when `corner` is null, in fractions of the photo. */
export interface CropDrag {
  corner: Corner | null;
  x: number;
  y: number;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns `area` after `drag`, within the photo and at least `MIN_CROP_FRACTION` in size. */
export function applyCropDrag(area: CropArea, { corner, x, y }: CropDrag): CropArea {
  const { left, top, right, bottom } = area;
  if (!corner) {
    const shiftX = clamp(x, -left, 1 - right);
    const shiftY = clamp(y, -top, 1 - bottom);
    return {
      left: left + shiftX,
      top: top + shiftY,
      right: right + shiftX,
      bottom: bottom + shiftY,
    };
  }
  const draggedSides = {
    left: clamp(left + x, 0, right - MIN_CROP_FRACTION),
    right: clamp(right + x, left + MIN_CROP_FRACTION, 1),
    top: clamp(top + y, 0, bottom - MIN_CROP_FRACTION),
    bottom: clamp(bottom + y, top + MIN_CROP_FRACTION, 1),
  };
  return {
    ...area,
    [corner.horizontal]: draggedSides[corner.horizontal],
    [corner.vertical]: draggedSides[corner.vertical],
  };
}
