import { describe, expect, it } from 'vitest';

import { readCatalog } from '../tools/catalog-files';
import { calculateImageLayout } from '../tools/image-layout';
import { CATALOG_DIRECTORY } from '../tools/paths';
import { convertToPx } from '../tools/renderer/field';
import { layOutNumbers } from '../tools/renderer/grip-numbers';
import { createHeightMap } from '../tools/renderer/height-map';
import { renderBoard } from '../tools/renderer/render-board';

const catalog = readCatalog(CATALOG_DIRECTORY);

function findBoard(slug) {
  return catalog.find((board) => board.slug === slug);
}

/** Returns the board's height in mm by position, from a height map of one pixel a millimetre. */
function createHeightReader(board) {
  const layout = {
    widthPx: board.widthMm + 20,
    heightPx: board.heightMm + 20,
    marginPx: 10,
    pxPerMm: 1,
  };
  const { heights } = createHeightMap(board, layout);
  return (xMm, yMm) =>
    heights[
      Math.round(convertToPx(layout, yMm)) * layout.widthPx + Math.round(convertToPx(layout, xMm))
    ];
}

describe('renderer', () => {
  it('returns the same bytes for the same board', async () => {
    const board = findBoard('yy-baguette');
    const [first, second] = [await renderBoard(board), await renderBoard(board)];
    expect(first.image.equals(second.image)).toBe(true);
  });

  it('cuts a slot to its stated depth', () => {
    expect(createHeightReader(findBoard('beastmaker-1000'))(290, 80)).toBeCloseTo(-53, 0);
  });

  it('leaves no wall between touching slots', () => {
    const board = findBoard('tension-grindstone');
    const grip = board.grips.find(({ number, side }) => number === 4 && side === 'left');
    const boundaryHeight = createHeightReader(board)(
      grip.centerXMm + grip.widthMm / 2,
      grip.centerYMm,
    );
    expect(boundaryHeight).toBeLessThan(-20);
  });

  it('raises a ball sloper above the face', () => {
    const board = findBoard('soill-iron-palm-2');
    const ball = board.grips.find(({ shape }) => shape === 'dome');
    expect(createHeightReader(board)(ball.centerXMm, ball.centerYMm)).toBeGreaterThan(30);
  });

  it('overlaps no two numbers on any board', () => {
    const hasOverlap = (labels) =>
      labels.some((a, index) =>
        labels
          .slice(index + 1)
          .some(
            (b) =>
              Math.abs(a.centerX - b.centerX) < (a.width + b.width) / 2 &&
              Math.abs(a.centerY - b.centerY) < a.height,
          ),
      );
    const boards = catalog.filter((board) =>
      hasOverlap(layOutNumbers(board, calculateImageLayout(board))),
    );
    expect(boards.map(({ slug }) => slug)).toEqual([]);
  });
});
