import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { type CatalogBoard, type CatalogFile, catalogFileSchema } from './catalog-schema';

const gripListSchema = z.looseObject({ grips: z.array(z.looseObject({})) });

function listSlugs(catalogDirectory: string): string[] {
  return readdirSync(catalogDirectory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.basename(fileName, '.json'))
    .sort();
}

function parseFile<Content>(filePath: string, schema: z.ZodType<Content>): Content {
  try {
    return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${filePath} is not a valid catalog file:\n${reason}`, { cause: error });
  }
}

/** Formats `content` with one grip, outline or source on each line. */
function formatCatalogFile(content: CatalogFile): string {
  const fields = Object.entries(content).map(([key, value]) => {
    const formattedValue = Array.isArray(value)
      ? `[\n${value.map((item) => `    ${JSON.stringify(item)}`).join(',\n')}\n  ]`
      : JSON.stringify(value);
    return `  "${key}": ${formattedValue}`;
  });
  return `{\n${fields.join(',\n')}\n}\n`;
}

/** Writes a random id into each grip that has none. Existing ids never change. */
export function assignMissingGripIds(catalogDirectory: string): void {
  const schema = gripListSchema
    .transform((content): unknown => ({
      ...content,
      grips: content.grips.map((grip) => ({ id: randomUUID(), ...grip })),
    }))
    .pipe(catalogFileSchema);
  for (const slug of listSlugs(catalogDirectory)) {
    const filePath = path.join(catalogDirectory, `${slug}.json`);
    writeFileSync(filePath, formatCatalogFile(parseFile(filePath, schema)));
  }
}

/** Reads and validates every file. Returns featured boards first, then by maker and name. */
export function readCatalog(catalogDirectory: string): CatalogBoard[] {
  const { compare } = new Intl.Collator('en', { numeric: true });
  const getRank = (board: CatalogBoard): number => board.featuredRank ?? Number.MAX_SAFE_INTEGER;
  return listSlugs(catalogDirectory)
    .map((slug) => ({
      slug,
      ...parseFile(path.join(catalogDirectory, `${slug}.json`), catalogFileSchema),
    }))
    .sort(
      (a, b) => getRank(a) - getRank(b) || compare(a.maker, b.maker) || compare(a.name, b.name),
    );
}
