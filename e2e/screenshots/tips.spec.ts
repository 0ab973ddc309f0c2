import { expect, test } from '@playwright/test';

import { TIPS } from '../../apps/mobile/src/features/tips/tip-catalog';
import { captureScreen } from '../support/capture-screen';
import { navigateTo, openApp } from '../support/open-app';

test('tip list', async ({ page }) => {
  await openApp(page, { path: '/tips' });
  await expect(page.getByText('Train well')).toBeVisible();
  await captureScreen(page, 'tips');
});

test('tip articles', async ({ page }) => {
  test.slow();
  await openApp(page, { path: '/tips' });
  await expect(page.getByText('Train well')).toBeVisible();
  for (const { id, title } of TIPS) {
    await navigateTo(page, `/tips/${id}`);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, `tip-${id}`);
  }
  await page.getByText('General guidance').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'tip-sources');
});
