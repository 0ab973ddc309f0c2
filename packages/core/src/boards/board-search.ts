import type { NamedBoard } from './board-name';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\s.,'‘’"()/#!_–-]+/;

function splitIntoWords(text: string): string[] {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase().split(SEPARATORS);
}

/**
 * Returns the `boards` whose maker and name contain every word of `query`, in their given order.
 * Ignores case, accents, punctuation, spaces and word order.
 */
export function searchBoards<Board extends NamedBoard>(
  boards: readonly Board[],
  query: string,
): Board[] {
  const queryWords = splitIntoWords(query);
  return boards.filter(({ maker, name }) => {
    const searchText = splitIntoWords(`${maker ?? ''} ${name}`).join('');
    return queryWords.every((word) => searchText.includes(word));
  });
}
