import { defineConfig } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './e2e/support/addresses';
import { LAUNCH_OPTIONS, PHONE_OPTIONS } from './e2e/support/browser-options';

export default defineConfig({
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  // Each worker runs a browser beside the API and the preview server.
  workers: Number(process.env.E2E_WORKERS ?? 1),
  use: { ...PHONE_OPTIONS, launchOptions: LAUNCH_OPTIONS, actionTimeout: 20_000 },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: [
    { command: 'tsx e2e/support/serve-preview.ts', url: PREVIEW_URL, timeout: 900_000 },
    {
      command: 'tsx e2e/support/serve-api.ts',
      url: `${API_URL}/health`,
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
  ],
});
