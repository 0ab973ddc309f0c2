import { IMAGES_BY_SLUG } from './images.generated';

/** Metro asset references, for the `source` prop of an image component. */
export interface BoardImages {
  /** 2,048 px on the long side, with the grip numbers printed. */
  image: number;
  /** Without numbers. */
  thumbnail: number;
}

export function getBoardImages(slug: string): BoardImages {
  const images = IMAGES_BY_SLUG[slug];
  if (!images) throw new RangeError(`slug must name a catalog file, received "${slug}"`);
  return images;
}
