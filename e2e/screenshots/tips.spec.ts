import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { navigateTo, openApp } from '../support/open-app';

const TIP_IDS = [
  'warm-up',
  'shoulder-form',
  'grip-positions',
  'taking-weight-off',
  'progression',
  'when-to-start',
  'rest-days',
  'injury-signs',
  'skin-care',
  'under-18s',
];

test('tip list', async ({ page }) => {
  await openApp(page, { path: '/tips' });
  await expect(page.getByText('Train well')).toBeVisible();
  await captureScreen(page, 'tips');
});

test('tip articles', async ({ page }) => {
  test.slow();
  await openApp(page, { path: '/tips' });
  await expect(page.getByText('Train well')).toBeVisible();
  for (const id of TIP_IDS) {
    await navigateTo(page, `/tips/${id}`);
    await expect(page.getByText('When to stop and get help').last()).toBeVisible();
    await captureScreen(page, `tip-${id}`);
  }
  await page.getByText('General guidance').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'tip-sources');
});
