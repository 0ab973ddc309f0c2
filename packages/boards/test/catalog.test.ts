import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createDeterministicId, gripSchema } from '@hangboard/core';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { BUILT_IN_BOARD_SUMMARIES, findBuiltInBoard, INITIAL_BOARD_ID } from '../src';
import { readCatalog } from '../tools/catalog-files';
import { convertToGrips } from '../tools/convert-board';
import { generateCatalogModule, generateImagesModule } from '../tools/generate-modules';
import { CATALOG_DIRECTORY, IMAGE_DIRECTORY, SOURCE_DIRECTORY } from '../tools/paths';
import releasedGripIds from './fixtures/released-grip-ids.json';

const catalog = readCatalog(CATALOG_DIRECTORY);
const allGrips = BUILT_IN_BOARD_SUMMARIES.flatMap(({ id }) => findBuiltInBoard(id).grips);

function findBoardBySlug(slug) {
  return findBuiltInBoard(createDeterministicId('board', slug));
}

describe('built-in boards', () => {
  it('has at least 136 boards', () => {
    expect(BUILT_IN_BOARD_SUMMARIES.length).toBeGreaterThanOrEqual(136);
  });

  it('lists the initial board first', () => {
    expect(BUILT_IN_BOARD_SUMMARIES[0]).toMatchObject({ id: INITIAL_BOARD_ID, name: '1000' });
  });

  it('returns undefined for an unknown id', () => {
    expect(findBoardBySlug('unknown')).toBeUndefined();
  });

  it('unpacks every grip to the values of its catalog file', () => {
    expect(allGrips).toEqual(catalog.flatMap(convertToGrips));
  });

  it('has only valid grips', () => {
    expect(allGrips.filter((grip) => !gripSchema.safeParse(grip).success)).toEqual([]);
  });

  it('uses each grip id once', () => {
    expect(new Set(allGrips.map((grip) => grip.id)).size).toBe(allGrips.length);
  });

  it('keeps every released board and grip id, because saved plans refer to them', () => {
    const missingIds = Object.entries(releasedGripIds).flatMap(([slug, gripIds]) =>
      gripIds.filter((gripId) => !findBoardBySlug(slug)?.grips.some(({ id }) => id === gripId)),
    );
    expect(missingIds).toEqual([]);
  });

  it.each([
    ['a wide rung', 'lattice-triple-rung', 2, 2],
    ['a narrow centre edge', 'beastmaker-1000', 9, 1],
  ])('derives the hand count of %s from its width', (_, slug, number, expectedHandCount) => {
    const grip = findBoardBySlug(slug).grips.find((candidate) => candidate.number === number);
    expect(grip.handCount).toBe(expectedHandCount);
  });

  it('omits a size that the maker does not publish', () => {
    const { slug } = catalog.find((board) => !board.isSizePublished);
    expect(findBoardBySlug(slug).sizeMm).toBeNull();
  });
});

describe('generated files', () => {
  it.each([
    ['catalog.generated.ts', generateCatalogModule],
    ['images.generated.ts', generateImagesModule],
  ])('%s matches the catalog', (fileName, generateModule) => {
    const source = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
    expect(source === generateModule(catalog), 'Run `npm run render -w packages/boards`').toBe(
      true,
    );
  });

  it('has an image and a thumbnail for each board, and no other file', () => {
    const expectedNames = catalog.flatMap(({ slug }) => [`${slug}.webp`, `${slug}-thumbnail.webp`]);
    expect(readdirSync(IMAGE_DIRECTORY).sort()).toEqual(expectedNames.sort());
  });

  it('has transparent images of 2,048 px in the aspect ratio that positions the grips', async () => {
    for (const { slug, aspectRatio } of BUILT_IN_BOARD_SUMMARIES) {
      const { width, height, hasAlpha } = await sharp(
        path.join(IMAGE_DIRECTORY, `${slug}.webp`),
      ).metadata();
      expect({
        slug,
        longSide: Math.max(width, height),
        hasAlpha,
        aspectRatio: width / height,
      }).toEqual({
        slug,
        longSide: 2_048,
        hasAlpha: true,
        aspectRatio: expect.closeTo(aspectRatio, 3),
      });
    }
  });

  it('keeps all images under 12 MB', () => {
    const sizes = readdirSync(IMAGE_DIRECTORY).map(
      (name) => statSync(path.join(IMAGE_DIRECTORY, name)).size,
    );
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(12_000_000);
  });
});
