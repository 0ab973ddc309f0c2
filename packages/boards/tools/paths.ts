import path from 'node:path';

const PACKAGE_DIRECTORY = path.join(import.meta.dirname, '..');

export const CATALOG_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'catalog');
export const IMAGE_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'images');
export const SOURCE_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'src');
