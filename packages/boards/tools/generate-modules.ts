import { packGrip } from '../src/packed-grip';
import type { CatalogBoard } from './catalog-schema';
import { convertToGrips, convertToSummary } from './convert-board';

const HEADER =
  '// Generated from catalog/*.json by `npm run render -w packages/boards`. Do not edit.';

/** Returns the source of `src/catalog.generated.ts`. */
export function generateCatalogModule(boards: CatalogBoard[]): string {
  return `${HEADER}
import type { BuiltInBoardSummary } from './built-in-board';

export const BUILT_IN_BOARD_SUMMARIES: readonly BuiltInBoardSummary[] = [
${boards.map((board) => `  ${JSON.stringify(convertToSummary(board))},`).join('\n')}
];

// Strings, so that loading this module creates no grip objects.
export const GRIPS_JSON_BY_SLUG: Record<string, string> = {
${boards.map((board) => `  '${board.slug}': '${JSON.stringify(convertToGrips(board).map(packGrip))}',`).join('\n')}
};
`;
}

/** Returns the source of `src/images.generated.ts`. Metro bundles only literal `require` paths. */
export function generateImagesModule(boards: CatalogBoard[]): string {
  const entries = boards.map(
    ({ slug }) =>
      `  '${slug}': { image: require('../images/${slug}.webp'), thumbnail: require('../images/${slug}-thumbnail.webp') },`,
  );
  return `${HEADER}
import type { BoardImages } from './images';

declare function require(path: string): number;

export const IMAGES_BY_SLUG: Record<string, BoardImages> = {
${entries.join('\n')}
};
`;
}
