import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

import { PREVIEW_URL } from './addresses';

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
};

export const PHONE_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  colorScheme: 'dark',
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;
