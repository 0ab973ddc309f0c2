// Generated from catalog/*.json by `npm run render -w packages/boards`. Do not edit.
import type { BoardImages } from './images';

declare function require(path: string): number;

export const IMAGES_BY_SLUG: Record<string, BoardImages> = {
  'beastmaker-1000': { image: require('../images/beastmaker-1000.webp'), thumbnail: require('../images/beastmaker-1000-thumbnail.webp') },
  'beastmaker-2000': { image: require('../images/beastmaker-2000.webp'), thumbnail: require('../images/beastmaker-2000-thumbnail.webp') },
  'metolius-simulator-3d': { image: require('../images/metolius-simulator-3d.webp'), thumbnail: require('../images/metolius-simulator-3d-thumbnail.webp') },
  'tension-grindstone': { image: require('../images/tension-grindstone.webp'), thumbnail: require('../images/tension-grindstone-thumbnail.webp') },
  'lattice-triple-rung': { image: require('../images/lattice-triple-rung.webp'), thumbnail: require('../images/lattice-triple-rung-thumbnail.webp') },
};
