import type { CatalogFile } from './catalog-schema';

const LONG_SIDE_PX = 2_048;
/** Transparent space on each side, for the board's shadow and the outline of a selected grip. */
const MARGIN_PX = 24;

/** Maps board coordinates to pixels: `px = marginPx + mm * pxPerMm`. */
export interface ImageLayout {
  widthPx: number;
  heightPx: number;
  marginPx: number;
  pxPerMm: number;
}

export function calculateImageLayout({ widthMm, heightMm }: CatalogFile): ImageLayout {
  const pxPerMm = (LONG_SIDE_PX - 2 * MARGIN_PX) / Math.max(widthMm, heightMm);
  return {
    widthPx: Math.round(widthMm * pxPerMm) + 2 * MARGIN_PX,
    heightPx: Math.round(heightMm * pxPerMm) + 2 * MARGIN_PX,
    marginPx: MARGIN_PX,
    pxPerMm,
  };
}
