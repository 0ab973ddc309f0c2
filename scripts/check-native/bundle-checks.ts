import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const DEV_MODULE_PATTERN = /(^|\/)(dev|test)\/|\.test\./;

function findFile(directory: string, extension: string): string {
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  assert(fileName, `${directory} must contain a ${extension} file`);
  return path.join(directory, fileName);
}

/** Asserts that the bundle exported for `platform` is the production app, and prints its size. */
export function checkBundle(exportDirectory: string, platform: string): void {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const sourceMap = readFileSync(findFile(bundleDirectory, '.map'), 'utf8');
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };
  const projectSources = sources.filter((source) => !source.includes('node_modules'));

  assert(
    projectSources.some((source) => source.endsWith('production-services.ts')),
    `The ${platform} bundle must contain production-services.ts`,
  );
  assert.deepEqual(
    projectSources.filter((source) => DEV_MODULE_PATTERN.test(source)),
    [],
    `The ${platform} bundle must contain no dev or test module`,
  );

  const sizeMb = statSync(findFile(bundleDirectory, '.hbc')).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
}
