import { addDays } from '@hangboard/core';
import { buildCheckIns, buildHabit, buildTrainHabit } from '@hangboard/core/testing';
import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';

const LONG_NAME = 'Reverse wrist curls and finger extensions with the blue band';

test('habits with history', async ({ page }) => {
  await openApp(page, { path: '/habits', tier: 'yearly', sampleData: 'month' });
  await expect(page.getByText(/done today/)).toBeVisible();
  await captureScreen(page, 'habits');

  await page.getByRole('button', { name: 'Reorder habits' }).click();
  await expect(page.getByText('Shown on the widget')).toBeVisible();
  await captureScreen(page, 'habits-reorder');
});

test('first habits', async ({ page }) => {
  await openApp(page, { path: '/habits' });
  await expect(page.getByText('0 of 1 done today')).toBeVisible();
  await captureScreen(page, 'habits-first-use');

  await page.getByRole('button', { name: 'Add habit' }).click();
  await page.getByRole('radio', { name: 'Antagonists' }).click();
  await captureScreen(page, 'habit-new');

  await page.getByLabel('Name').fill('');
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('button', { name: 'Save habit' }).click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await captureScreen(page, 'habit-new-errors');
});

test('no habits', async ({ page }) => {
  await openApp(page, {
    path: '/habits',
    records: { habits: [buildTrainHabit({ deleted: true })] },
  });
  await expect(page.getByText('No habits yet')).toBeVisible();
  await captureScreen(page, 'habits-empty');
});

test('a paused habit with a long name', async ({ page }) => {
  const habit = buildHabit({
    name: LONG_NAME,
    sortIndex: -1,
    schedules: [
      { startDate: '2026-11-23', targetDays: [1, 2, 4, 6] },
      { startDate: '2027-01-10', targetDays: [] },
    ],
  });
  const dates = [
    0, 1, 3, 5, 7, 10, 12, 13, 14, 15, 17, 21, 22, 24, 26, 28, 29, 31, 35, 36, 38, 41, 43, 45, 47,
  ].map((dayCount) => addDays('2026-11-23', dayCount));
  const records = { habits: [habit], checkIns: buildCheckIns(dates, habit.id) };
  await openApp(page, { path: '/habits', tier: 'yearly', records });
  await expect(page.getByText(/^Paused/)).toBeVisible();
  await captureScreen(page, 'habits-paused');

  await page.getByText(LONG_NAME).click();
  await expect(page.getByRole('button', { name: 'Resume habit' })).toBeVisible();
  await captureScreen(page, 'habit-paused');
});

test('one habit', async ({ page }) => {
  const dates = [
    '2027-01-01',
    '2027-01-04',
    '2027-01-07',
    '2027-01-08',
    '2027-01-11',
    '2027-01-13',
  ];
  await openApp(page, {
    path: '/habits',
    tier: 'yearly',
    records: { checkIns: buildCheckIns(dates) },
  });
  await page.getByRole('button', { name: /^Train Mon/ }).click();
  await expect(page.getByText('January 2027')).toBeVisible();
  await captureScreen(page, 'habit');

  await page.getByRole('button', { name: 'Delete habit' }).click();
  await captureScreen(page, 'habit-delete');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Edit habit' }).click();
  await expect(page.getByLabel('Name')).toHaveValue('Train');
  await captureScreen(page, 'habit-edit');
});

test('a deleted habit', async ({ page }) => {
  await openApp(page, { path: '/habits/deleted' });
  await expect(page.getByText('Habit not found')).toBeVisible();
  await captureScreen(page, 'habit-missing');
});
