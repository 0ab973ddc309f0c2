import { createDeterministicId } from '@hangboard/core';

import type { BuiltInBoardSummary, BuiltInGrip } from '../src/built-in-board';
import type { CatalogBoard } from './catalog-schema';
import { createGripGeometry, type SideKind } from './grip-geometry';
import { calculateImageLayout } from './image-layout';

const TWO_HAND_MIN_WIDTH_MM = 160;
const JOINED_RADIUS_MM = 4;

function roundFraction(value: number): number {
  return Number(value.toFixed(4));
}

export function convertToSummary(board: CatalogBoard): BuiltInBoardSummary {
  const { widthPx, heightPx } = calculateImageLayout(board);
  return {
    id: createDeterministicId('board', board.slug),
    slug: board.slug,
    maker: board.maker,
    name: board.name,
    material: board.material,
    mount: board.mount,
    sizeMm: board.isSizePublished ? { width: board.widthMm, height: board.heightMm } : null,
    aspectRatio: roundFraction(widthPx / heightPx),
    gripCount: board.grips.length,
  };
}

/** Converts the grips of `board` from millimetres to fractions of its image. */
export function convertToGrips(board: CatalogBoard): BuiltInGrip[] {
  const { widthPx, heightPx, marginPx, pxPerMm } = calculateImageLayout(board);
  const convertLength = (lengthMm: number): number => roundFraction((lengthMm * pxPerMm) / widthPx);

  return board.grips.map((grip) => {
    const { cornerRadiusMm, sides } = createGripGeometry(board, grip);
    const isStacked = sides.top === 'joined' || sides.bottom === 'joined';
    const convertRadius = (side: SideKind): number =>
      convertLength(
        isStacked || side === 'joined'
          ? Math.min(JOINED_RADIUS_MM, cornerRadiusMm)
          : cornerRadiusMm,
      );
    return {
      id: grip.id,
      number: grip.number,
      side: grip.side,
      type: grip.type,
      depthMm: grip.depthMm,
      fingerCount: grip.fingerCount,
      handCount: grip.side === 'center' && grip.widthMm >= TWO_HAND_MIN_WIDTH_MM ? 2 : 1,
      angleDeg: grip.angleDeg,
      x: roundFraction((marginPx + grip.centerXMm * pxPerMm) / widthPx),
      y: roundFraction((marginPx + grip.centerYMm * pxPerMm) / heightPx),
      outline: {
        width: convertLength(grip.widthMm),
        height: convertLength(grip.heightMm),
        leftRadius: convertRadius(sides.left),
        rightRadius: convertRadius(sides.right),
        rotationDeg: grip.rotationDeg ?? 0,
      },
    };
  });
}
