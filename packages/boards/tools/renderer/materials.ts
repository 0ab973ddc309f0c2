import { createHash } from 'node:crypto';

import { createNoise2D } from 'simplex-noise';

import type { CatalogBoard } from '../catalog-schema';
import { calculateLength, interpolate, smoothstep } from '../math';

/** Linear light, 0-1. */
type Color = [red: number, green: number, blue: number];

interface Material {
  baseColor: Color;
  /** The factor by which a pattern value of 1 multiplies `baseColor`. */
  patternTint: Color;
  gloss: number;
  /** Returns about 0 for the base colour, more where it is darker and less where it is lighter. */
  calculatePattern: (xMm: number, yMm: number, heightMm: number) => number;
}

// Where the catalog states no colour: beech, steamed beech, birch, poplar, ash, maple and oak.
const WOOD_COLORS = ['#e2bd8f', '#dcb283', '#e8cca0', '#dcc296', '#e4c08e', '#ebcfa9', '#d2a772'];
const RESIN_COLORS = ['#b9bcbd', '#9aa1a6', '#c4bfb4', '#848b90'];
/** Keeps a black board distinct from the dark theme's surfaces. */
const MIN_REFLECTANCE = 0.065;

export const GAMMA = 2.2;

/** Returns a generator of values in [0, 1) that depends only on `seed`. */
function createSeededRandom(seed: string): () => number {
  let callCount = 0;
  return () => {
    callCount += 1;
    return createHash('sha256').update(`${seed}/${callCount}`).digest().readUInt32BE() / 2 ** 32;
  };
}

function selectBaseColor(board: CatalogBoard): Color {
  const palette = board.material === 'wood' ? WOOD_COLORS : RESIN_COLORS;
  // One maker's boards share a tone.
  const hexColor =
    board.color ?? palette[Math.floor(createSeededRandom(board.maker)() * palette.length)];
  const readChannel = (start: number): number =>
    (parseInt(hexColor?.slice(start, start + 2) ?? '', 16) / 255) ** GAMMA;
  const [red, green, blue] = [readChannel(1), readChannel(3), readChannel(5)];
  const lift = Math.max(0, MIN_REFLECTANCE - Math.max(red, green, blue));
  return [red + lift, green + lift, blue + lift];
}

/** A flat-sawn plank: growth rings around an axis that runs behind the face, slightly tilted. */
function createWoodPattern(board: CatalogBoard): Material['calculatePattern'] {
  const random = createSeededRandom(board.slug);
  const noise = createNoise2D(random);
  const axisYMm = board.heightMm * interpolate(0.1, 0.9, random());
  const axisDepthMm = interpolate(95, 150, random());
  const axisTilt = interpolate(0.025, 0.055, random()) * Math.sign(random() - 0.5);
  const ringSpacingMm = interpolate(2.4, 3.6, random());
  const ringContrast = interpolate(0.42, 0.62, random());

  return (x, y, height) => {
    const fiberY = y + 0.35 * height + 3 * noise(x / 210, y / 70);
    const fiber = noise(x / 16 + 40, fiberY * 1.5);
    const radiusMm =
      calculateLength(
        1.25 * (fiberY - axisYMm),
        axisDepthMm + 0.55 * height + axisTilt * (x - board.widthMm / 2),
      ) +
      0.5 * noise(x / 55, fiberY / 9 + 20) +
      0.13 * fiber;
    const ringPosition = radiusMm / ringSpacingMm + 0.9 * noise(radiusMm / 13, 60);
    const ringPhase = ringPosition - Math.floor(ringPosition);
    const latewood = ringPhase ** 2.5 * smoothstep(1, 0.86, ringPhase);
    const ringStrength = 1 + 0.55 * noise(Math.floor(ringPosition) * 3.1, x / 260);
    const rayFleck = smoothstep(0.62, 0.92, noise(x / 3.6, fiberY * 1.9 + 90));
    const broadStreak = noise(x / 420 + 7, radiusMm / 11);
    return (
      ringContrast * (latewood * ringStrength - 0.2) +
      0.085 * fiber +
      0.26 * rayFleck +
      0.13 * broadStreak
    );
  };
}

function createResinPattern(board: CatalogBoard): Material['calculatePattern'] {
  const noise = createNoise2D(createSeededRandom(board.slug));
  return (x, y) => {
    const swirl = noise(x / 110 + 0.7 * noise(x / 70, y / 70), y / 60);
    return 0.09 * noise(x * 0.9, y * 0.9) + 0.08 * swirl;
  };
}

function createBrushedMetalPattern(board: CatalogBoard): Material['calculatePattern'] {
  const noise = createNoise2D(createSeededRandom(board.slug));
  return (x, y) => 0.08 * noise(x / 9, y * 7);
}

export function createMaterial(board: CatalogBoard): Material {
  const baseColor = selectBaseColor(board);
  switch (board.material) {
    case 'wood':
      return {
        baseColor,
        patternTint: [0.56, 0.42, 0.3],
        gloss: 0.14,
        calculatePattern: createWoodPattern(board),
      };
    case 'resin':
      return {
        baseColor,
        patternTint: [0.4, 0.4, 0.4],
        gloss: 0.2,
        calculatePattern: createResinPattern(board),
      };
    case 'metal':
      return {
        baseColor,
        patternTint: [0.4, 0.4, 0.4],
        gloss: 0.35,
        calculatePattern: createBrushedMetalPattern(board),
      };
  }
}
