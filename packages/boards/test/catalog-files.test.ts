import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { findBuiltInBoard, INITIAL_BOARD_ID } from '../src';
import { assignMissingGripIds, readCatalog } from '../tools/catalog-files';
import { convertToGrips, convertToSummary } from '../tools/convert-board';
import { CATALOG_DIRECTORY } from '../tools/paths';

const FILE_NAME = 'beastmaker-1000.json';

/** Edits a copy of the Beastmaker 1000's file, and loads it as the render command does. */
function loadEditedBoard(editContent) {
  const directory = mkdtempSync(path.join(tmpdir(), 'catalog-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const content = JSON.parse(readFileSync(path.join(CATALOG_DIRECTORY, FILE_NAME), 'utf8'));
  editContent(content);
  writeFileSync(path.join(directory, FILE_NAME), JSON.stringify(content));
  assignMissingGripIds(directory);
  return readCatalog(directory)[0];
}

describe('a catalog edit', () => {
  it('keeps existing grip ids when grips are inserted, renumbered and remeasured', () => {
    const board = loadEditedBoard((content) => {
      for (const grip of content.grips)
        Object.assign(grip, { number: grip.number + 1, depthMm: 19 });
      content.grips.unshift({ ...content.grips[0], id: undefined, number: 1, side: 'center' });
    });

    const [, ...existingGrips] = convertToGrips(board);
    expect(existingGrips.map(({ id }) => id)).toEqual(
      findBuiltInBoard(INITIAL_BOARD_ID).grips.map(({ id }) => id),
    );
  });

  it('keeps the board id when the maker and name change', () => {
    const board = loadEditedBoard((content) => Object.assign(content, { maker: 'A', name: 'B' }));
    expect(convertToSummary(board).id).toBe(INITIAL_BOARD_ID);
  });

  it('assigns an id to a grip without one', () => {
    const board = loadEditedBoard((content) => delete content.grips[0].id);
    expect(board.grips[0].id).toMatch(/^[0-9a-f-]{36}$/);
  });

  it.each([
    ['a misspelt field', (grips) => (grips[0].depth = 20), 'Unrecognized key: "depth"'],
    ['a copied id', (grips) => (grips[1].id = grips[0].id), 'is already used'],
    ['half a pair', (grips) => grips.shift(), 'number 1 must have sides'],
    ['a grip off the board', (grips) => (grips[0].centerXMm = 600), 'within 580 x 150 mm'],
  ])('is rejected with the cause for %s', (_, editGrips, expectedMessage) => {
    expect(() => loadEditedBoard((content) => editGrips(content.grips))).toThrow(expectedMessage);
  });
});
