import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';

test('settings', async ({ page }) => {
  await openApp(page, { path: '/settings', tier: 'yearly', sampleData: 'month' });
  await expect(page.getByText('Beastmaker 1000')).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByRole('radio', { name: 'Dark' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-display');
});

test('unknown link', async ({ page }) => {
  await openApp(page, { path: '/no-such-screen' });
  await expect(page.getByText('Off route')).toBeVisible();
  await captureScreen(page, 'not-found');
});
