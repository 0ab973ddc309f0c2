import sharp from 'sharp';

import type { CatalogBoard } from '../catalog-schema';
import { calculateImageLayout } from '../image-layout';
import { createNumbersSvg } from './grip-numbers';
import { CHANNEL_COUNT, shadeBoard } from './shading';

/** Fills a picker card at about 2.7 pixels a point. */
const THUMBNAIL_SIZE_PX = { width: 864, height: 400 };
const WEBP_OPTIONS = { quality: 80, alphaQuality: 85, effort: 4 };

export interface RenderedBoard {
  image: Buffer;
  thumbnail: Buffer;
}

/** Renders the WebP files of `board`. The result depends on nothing but `board`. */
export async function renderBoard(board: CatalogBoard): Promise<RenderedBoard> {
  const layout = calculateImageLayout(board);
  const pixels = shadeBoard(board, layout);
  const source = sharp(pixels, {
    raw: { width: layout.widthPx, height: layout.heightPx, channels: CHANNEL_COUNT },
  });
  const numbers = Buffer.from(createNumbersSvg(board, layout, pixels));
  return {
    image: await source
      .clone()
      .composite([{ input: numbers }])
      .webp(WEBP_OPTIONS)
      .toBuffer(),
    thumbnail: await source
      .clone()
      .resize({ ...THUMBNAIL_SIZE_PX, fit: 'inside' })
      .webp(WEBP_OPTIONS)
      .toBuffer(),
  };
}
