import type { BoardImages } from './images';

export const IMAGES_BY_SLUG: Record<string, BoardImages> = {};
