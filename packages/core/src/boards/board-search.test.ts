import { describe, expect, it } from 'vitest';

import { formatBoardName } from './board-name';
import { searchBoards } from './board-search';

const BOARDS = [
  { maker: 'Beastmaker', name: '1000' },
  { maker: 'Beastmaker', name: '2000' },
  { maker: 'Ocún', name: 'Finger Board' },
  { maker: 'So iLL', name: 'Iron Palm 2.0' },
  { maker: 'Metolius', name: "Climber's Edge" },
  { maker: null, name: 'Доска' },
];

describe('searchBoards', () => {
  it.each([
    ['case', 'METOLIUS', "Climber's Edge"],
    ['an accent in the name', 'ocun', 'Finger Board'],
    ['an accent in the query', 'métolius', "Climber's Edge"],
    ['the end of a word', 'beast 2000', '2000'],
    ['word order', '2000 beast', '2000'],
    ['a missing space', 'soill', 'Iron Palm 2.0'],
    ['extra spaces', '  beast maker  1000 ', '1000'],
    ['a typographic apostrophe', 'climber’s', "Climber's Edge"],
    ['case outside the Latin alphabet', 'доска', 'Доска'],
  ])('ignores %s', (_, query, expectedName) => {
    expect(searchBoards(BOARDS, query).map(({ name }) => name)).toEqual([expectedName]);
  });

  it('returns every board for a blank query', () => {
    expect(searchBoards(BOARDS, ' ')).toEqual(BOARDS);
  });

  it('requires every word to match', () => {
    expect(searchBoards(BOARDS, 'beastmaker 3000')).toEqual([]);
  });
});

describe('formatBoardName', () => {
  it.each([
    ['Beastmaker', '1000', 'Beastmaker 1000'],
    ['Crusher Holds', 'Crusher 3', 'Crusher 3'],
    [null, 'Garage board', 'Garage board'],
  ])('joins %s and %s as %s', (maker, name, expectedName) => {
    expect(formatBoardName({ maker, name })).toBe(expectedName);
  });
});
