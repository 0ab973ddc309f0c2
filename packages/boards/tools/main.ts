import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { assignMissingGripIds, readCatalog } from './catalog-files';
import { generateCatalogModule } from './generate-modules';
import { CATALOG_DIRECTORY, SOURCE_DIRECTORY } from './paths';

assignMissingGripIds(CATALOG_DIRECTORY);
const boards = readCatalog(CATALOG_DIRECTORY);
writeFileSync(path.join(SOURCE_DIRECTORY, 'catalog.generated.ts'), generateCatalogModule(boards));
