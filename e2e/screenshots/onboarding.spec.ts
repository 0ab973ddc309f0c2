import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';

test('onboarding', async ({ page }) => {
  await openApp(page, { settings: { isOnboarded: false } });
  await expect(page.getByText('Train on your own board')).toBeVisible();
  await captureScreen(page, 'onboarding-1-board');

  await page.getByRole('button', { name: 'Sign in or restore' }).click();
  await expect(page.getByText('Welcome back')).toBeVisible();
  await captureScreen(page, 'onboarding-returning');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Next' }).click();
  await captureScreen(page, 'onboarding-2-plan');

  await page.getByRole('button', { name: 'Next' }).click();
  await captureScreen(page, 'onboarding-3-timer');

  await page.getByRole('button', { name: 'Choose my board' }).click();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await captureScreen(page, 'onboarding-4-picker');
});
