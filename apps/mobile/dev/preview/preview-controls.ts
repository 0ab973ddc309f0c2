import type { CollectionName } from '@hangboard/core';
import { router } from 'expo-router';

import { listRecords } from '../../src/database/record-store';
import type { DevServices } from '../dev-services';
import { type Seed, seedApp } from '../seed-app';
import { importDatabase } from './import-database';

/** What end-to-end tests, screenshots and benchmarks call in the page. */
interface PreviewControls {
  loadServices: () => Promise<DevServices>;
  seedApp: (seed: Seed) => Promise<void>;
  importDatabase: (url: string) => Promise<void>;
  listRecords: (collection: CollectionName) => Promise<unknown[]>;
  navigate: (path: string) => void;
}

declare global {
  var previewControls: PreviewControls;
}

export function exposePreviewControls(loadServices: () => Promise<DevServices>): void {
  globalThis.previewControls = {
    loadServices,
    seedApp: async (seed) => seedApp(await loadServices(), seed),
    importDatabase,
    listRecords: async (collection) => listRecords((await loadServices()).database, collection),
    navigate: (path) => router.navigate(path),
  };
}
