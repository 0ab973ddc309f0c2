import { router } from 'expo-router';

import type { DevServices } from '../dev-services';
import { type Seed, seedApp } from '../seed-app';

/** What end-to-end tests, screenshots and benchmarks call in the page. */
export interface PreviewControls {
  loadServices: () => Promise<DevServices>;
  seedApp: (seed: Seed) => Promise<void>;
  navigate: (path: string) => void;
}

declare global {
  var previewControls: PreviewControls;
}

export function exposePreviewControls(loadServices: () => Promise<DevServices>): void {
  globalThis.previewControls = {
    loadServices,
    seedApp: async (seed) => seedApp(await loadServices(), seed),
    navigate: (path) => router.navigate(path),
  };
}
