import { expect, type Page, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { navigateTo, openApp } from '../support/open-app';

async function scrollToTop(page: Page, text: string): Promise<void> {
  await page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

test('library', async ({ page }) => {
  await openApp(page, { path: '/library' });
  await expect(page.getByText('First steps')).toBeVisible();
  await captureScreen(page, 'library-plans');

  await page.getByRole('radio', { name: 'Workouts' }).click();
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await captureScreen(page, 'library-workouts');

  await page.getByRole('radio', { name: 'All-round' }).click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreen(page, 'library-no-match');
});

test('library plan', async ({ page }) => {
  await openApp(page, { path: '/library/max-hangs' });
  await expect(page.getByText('Who should not do it')).toBeVisible();
  await captureScreen(page, 'library-plan');
  await scrollToTop(page, 'Week 1 of 8');
  await captureScreen(page, 'library-plan-week');
  await scrollToTop(page, 'On your board');
  await captureScreen(page, 'library-plan-grips');
});

test('library plan with a rest week', async ({ page }) => {
  await openApp(page, { path: '/library/strength-foundation' });
  await page.getByRole('tab', { name: /^Week 5/ }).click();
  await scrollToTop(page, 'Time under tension');
  await captureScreen(page, 'library-plan-rest-week');
});

test('library workout', async ({ page }) => {
  await openApp(page, { path: '/library/ladders' });
  await expect(page.getByText('The workout')).toBeVisible();
  await captureScreen(page, 'library-workout');
});

test('library workout on a block for one hand', async ({ page }) => {
  await openApp(page, { path: '/boards' });
  await page.getByLabel('Search boards').fill('Tension Block');
  await page.getByRole('radio', { name: /^Tension The Block/ }).click();
  await navigateTo(page, '/library/weighted-max-hangs');
  await expect(page.getByText(/^No-hang lift/)).toBeVisible();
  await scrollToTop(page, 'On your board');
  await captureScreen(page, 'library-workout-no-hangs');
});

test('quick timer', async ({ page }) => {
  await openApp(page, { path: '/quick-timer' });
  await expect(page.getByText('Ready-made workouts')).toBeVisible();
  await captureScreen(page, 'quick-timer');
});
