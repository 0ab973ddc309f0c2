import { expect, type Page, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';

async function answer(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
}

test('generator questions', async ({ page }) => {
  await openApp(page, { path: '/generate' });
  await expect(page.getByText('How strong are your fingers?')).toBeVisible();
  await captureScreen(page, 'generator-level');
  await answer(page, 'Beginner');
  await captureScreen(page, 'generator-goal');
  await answer(page, 'Both');
  await captureScreen(page, 'generator-weeks');
  await answer(page, '6 weeks');
  await captureScreen(page, 'generator-days');
  await answer(page, '2 days');
  await captureScreen(page, 'generator-board');
});

test('generator on a board without known depths', async ({ page }) => {
  await openApp(page, { path: '/generate' });
  for (const label of ['Advanced', 'Both', '4 weeks', '2 days', 'Choose another board']) {
    await answer(page, label);
  }
  await page.getByLabel('Search boards').fill('Phat Boy');
  await page.getByText('Moon Phat Boy').click();
  await answer(page, 'Build my plan');
  await expect(page.getByText('Choose your grips')).toBeVisible();
  await captureScreen(page, 'generator-grips');

  await answer(page, 'Use these grips');
  await expect(page.getByText('Continue without every grip?')).toBeVisible();
  await captureScreen(page, 'generator-grips-missing');
});
