// Usage: npm run render -w packages/boards [-- SLUG...]. Without a slug, it renders every board.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { assignMissingGripIds, readCatalog } from './catalog-files';
import { generateCatalogModule, generateImagesModule } from './generate-modules';
import { CATALOG_DIRECTORY, IMAGE_DIRECTORY, SOURCE_DIRECTORY } from './paths';
import { renderBoard } from './renderer/render-board';

assignMissingGripIds(CATALOG_DIRECTORY);
const boards = readCatalog(CATALOG_DIRECTORY);
const requestedSlugs = process.argv.slice(2);

for (const slug of requestedSlugs.length > 0 ? requestedSlugs : boards.map((board) => board.slug)) {
  const board = boards.find((candidate) => candidate.slug === slug);
  if (!board) throw new RangeError(`slug must name a file in catalog/, received "${slug}"`);
  const { image, thumbnail } = await renderBoard(board);
  writeFileSync(path.join(IMAGE_DIRECTORY, `${slug}.webp`), image);
  writeFileSync(path.join(IMAGE_DIRECTORY, `${slug}-thumbnail.webp`), thumbnail);
  console.log(`${slug}: ${Math.round((image.length + thumbnail.length) / 1_000)} kB`);
}

writeFileSync(path.join(SOURCE_DIRECTORY, 'catalog.generated.ts'), generateCatalogModule(boards));
writeFileSync(path.join(SOURCE_DIRECTORY, 'images.generated.ts'), generateImagesModule(boards));
