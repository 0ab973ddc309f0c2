import type { Grip } from '@hangboard/core';

/** What a list of boards shows. Reading it parses no grips. */
export interface BuiltInBoardSummary {
  id: string;
  /** The name of the catalog file and of the image files, without extension. */
  slug: string;
  maker: string;
  name: string;
  material: 'wood' | 'resin' | 'metal';
  mount: 'wall' | 'portable';
  /** Null where the maker publishes no size. */
  sizeMm: { width: number; height: number } | null;
  /** The image's width divided by its height. */
  aspectRatio: number;
  gripCount: number;
}

/** A rounded rectangle around a grip's centre. Lengths are fractions of the image's width. */
export interface GripOutline {
  width: number;
  height: number;
  leftRadius: number;
  rightRadius: number;
  /** Clockwise. */
  rotationDeg: number;
}

export interface BuiltInGrip extends Grip {
  outline: GripOutline;
  /** The published angle of a sloper. */
  angleDeg: number | null;
}

export interface BuiltInBoard extends BuiltInBoardSummary {
  grips: BuiltInGrip[];
}
