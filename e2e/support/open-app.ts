import type { Page } from '@playwright/test';

import type {} from '../../apps/mobile/dev/preview/preview-controls';
import type { Seed } from '../../apps/mobile/dev/seed-app';

/** A Friday. */
const DEFAULT_NOW = '2027-01-15T17:00:00Z';

interface OpenAppOptions extends Seed {
  path?: string;
  /** The start of the page's clock, which then runs. Null leaves the real clock in place. */
  now?: string | null;
}

/** Seeds a new preview, then loads it at `path`. Each browser context is one device. */
export async function openApp(
  page: Page,
  { path = '/', now = DEFAULT_NOW, ...seed }: OpenAppOptions = {},
): Promise<void> {
  if (now !== null) await page.clock.install({ time: now });
  await page.goto('/?seed');
  await page.evaluate((pageSeed) => previewControls.seedApp(pageSeed), seed);
  await page.goto(path);
}

/** Navigates inside the running app, without a reload. */
export async function navigateTo(page: Page, path: string): Promise<void> {
  await page.evaluate((pagePath) => previewControls.navigate(pagePath), path);
}
