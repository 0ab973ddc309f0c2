import { addDays, createEarnedMedal, MEDAL_DEFINITIONS } from '@hangboard/core';
import { buildCheckIns, buildHabit } from '@hangboard/core/testing';
import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';

test('achievements', async ({ page }) => {
  await openApp(page, { path: '/progress', tier: 'yearly', sampleData: 'month' });
  const shelf = page.getByRole('button', { name: /^Medals · [1-9]\d* of/i });
  await shelf.scrollIntoViewIfNeeded();
  await captureScreen(page, 'medal-shelf');

  await shelf.click();
  await expect(page.getByRole('heading', { name: 'Earned' })).toBeVisible();
  await captureScreen(page, 'achievements');
});

test('every medal earned', async ({ page }) => {
  const medals = MEDAL_DEFINITIONS.map(({ code, threshold }) =>
    createEarnedMedal(code, Date.parse(addDays('2024-01-01', threshold))),
  );
  await openApp(page, { path: '/achievements', tier: 'yearly', records: { medals } });
  await expect(page.getByText('Ten hours up')).toBeVisible();
  await captureScreen(page, 'achievements-complete');
});

test('no medals yet', async ({ page }) => {
  await openApp(page, { path: '/achievements', tier: 'yearly' });
  await expect(page.getByText('Still to earn')).toBeVisible();
  await captureScreen(page, 'achievements-first-use');
});

test('achievements for a free user', async ({ page }) => {
  await openApp(page, { path: '/achievements' });
  await expect(page.getByRole('button', { name: 'Unlock achievements' })).toBeVisible();
  await captureScreen(page, 'achievements-locked');
});

test('medal reveal', async ({ page }) => {
  const habit = buildHabit({ sortIndex: -1 });
  const dates = Array.from({ length: 6 }, (_, dayIndex) => addDays('2027-01-09', dayIndex));
  const records = { habits: [habit], checkIns: buildCheckIns(dates, habit.id) };
  await openApp(page, { path: '/habits', tier: 'yearly', records });
  await page.getByRole('checkbox', { name: 'Check in: Stretch' }).click();
  await expect(page.getByText('New medal')).toBeVisible();
  await captureScreen(page, 'medal-reveal');
});
