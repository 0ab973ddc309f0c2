import { addDays } from '@hangboard/core';
import {
  buildActivePlanRecords,
  buildBodyWeight,
  buildEdgeWorkout,
  buildExercise,
  buildMaxTest,
  buildWorkout,
  buildWorkoutExercise,
} from '@hangboard/core/testing';
import { expect, type Page, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { navigateTo, openApp } from '../support/open-app';

async function scrollToText(page: Page, text: string): Promise<void> {
  const element = page.getByText(text, { exact: true }).filter({ visible: true }).first();
  await element.evaluate((node) => node.scrollIntoView());
}

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

test('progress', async ({ page }) => {
  await openApp(page, { path: '/progress', sampleData: 'month' });
  await expect(page.getByRole('img', { name: /^Strength/ })).toBeVisible();
  await captureScreen(page, 'progress');
  await page.getByRole('radio', { name: 'Total kg' }).click();
  await page.getByRole('img', { name: /^Strength/ }).click();
  await captureScreen(page, 'progress-read-out');
  await pressButton(page, /^Grip:/);
  await captureScreen(page, 'progress-grips');
  await pressButton(page, 'Close');
  await scrollToText(page, 'History');
  await captureScreen(page, 'progress-records');
  await scrollToText(page, 'Hang time per week');
  await captureScreen(page, 'progress-hang-time');
});

test('progress over ten years', async ({ page }) => {
  const workouts = Array.from({ length: 240 }, (_, index) =>
    buildEdgeWorkout(addDays('2027-01-13', -15 * index), {
      reps: 12,
      sets: 10 + (index % 7),
      addedKg: Math.round(30 - index / 8 + 2 * Math.sin(index / 6)),
    }),
  );
  await openApp(page, {
    path: '/progress',
    records: { workouts, bodyWeights: [buildBodyWeight('2027-01-04', 70)] },
  });
  await pressButton(page, /^Period:/);
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(page.getByRole('img', { name: /^Strength.*2017/ })).toBeVisible();
  await captureScreen(page, 'progress-ten-years');
  await scrollToText(page, 'Hang time per week');
  await captureScreen(page, 'progress-ten-years-hang-time');
});

test('progress on first use', async ({ page }) => {
  await openApp(page, { path: '/progress' });
  await expect(page.getByText('Watch yourself get stronger')).toBeVisible();
  await captureScreen(page, 'progress-empty');
  await navigateTo(page, '/history');
  await captureScreen(page, 'history-empty-calendar');
  await page.getByRole('radio', { name: 'List' }).click();
  await captureScreen(page, 'history-empty-list');
  await navigateTo(page, '/body-weight');
  await captureScreen(page, 'body-weight-empty');
  await navigateTo(page, '/tests');
  await captureScreen(page, 'max-tests-empty');
  await navigateTo(page, '/workouts/unknown');
  await captureScreen(page, 'workout-not-found');
});

test('progress after one workout without a body weight', async ({ page }) => {
  const exercise = buildExercise({ gripPosition: 'halfCrimp', addedKg: 5 });
  const workout = buildWorkout({
    title: 'Long repeaters on the twenty millimetre edge after the gym',
    date: '2027-01-13',
    bodyWeightKg: null,
    exercises: [buildWorkoutExercise(exercise)],
  });
  await openApp(page, { path: '/progress', records: { workouts: [workout] } });
  await expect(page.getByText('What do you weigh?')).toBeVisible();
  await captureScreen(page, 'progress-no-body-weight');
  await pressButton(page, 'Add body weight');
  await captureScreen(page, 'body-weight-sheet');
  await pressButton(page, 'Save body weight');
  await expect(page.getByText(/^Your starting point/)).toBeVisible();
  await captureScreen(page, 'progress-one-point');
  await scrollToText(page, 'Hang time per week');
  await captureScreen(page, 'progress-one-point-hang-time');
});

test('history and workout details', async ({ page }) => {
  await openApp(page, { path: '/history', sampleData: 'month' });
  await expect(page.getByText('January 2027')).toBeVisible();
  await captureScreen(page, 'history-calendar');
  await page.getByRole('radio', { name: 'List' }).click();
  await captureScreen(page, 'history-list');
  await page
    .getByRole('button', { name: /^Repeaters/ })
    .first()
    .click();
  await expect(page.getByText('Repeat workout')).toBeVisible();
  await captureScreen(page, 'workout-details');
  await scrollToText(page, 'Next time');
  await captureScreen(page, 'workout-details-suggestions');
  await pressButton(page, 'Edit workout');
  await captureScreen(page, 'workout-edit');
  await pressButton(page, /^Set 2:/);
  await page.getByLabel('Added weight', { exact: true }).fill('150');
  await pressButton(page, 'Done');
  await captureScreen(page, 'workout-edit-set-error');
});

test('adding a past workout', async ({ page }) => {
  await openApp(page, { path: '/workouts/new', sampleData: 'month' });
  await expect(page.getByText('The same as before')).toBeVisible();
  await captureScreen(page, 'workout-add');
  await pressButton(page, /^Start from scratch/);
  await pressButton(page, 'Save workout');
  await captureScreen(page, 'workout-add-empty');
  await pressButton(page, /^Date/);
  await captureScreen(page, 'workout-add-date');
});

test('body weight and tests', async ({ page }) => {
  await openApp(page, { path: '/body-weight', sampleData: 'month' });
  await expect(page.getByRole('img', { name: /^Body weight/ })).toBeVisible();
  await captureScreen(page, 'body-weight');
  await navigateTo(page, '/tests');
  await captureScreen(page, 'max-tests');
  await navigateTo(page, '/settings');
  await scrollToText(page, 'Loads');
  await captureScreen(page, 'settings-loads');
});

test('summary', async ({ page }) => {
  await openApp(page, {
    tier: 'yearly',
    settings: { leadInSec: 0 },
    records: {
      ...buildActivePlanRecords({ addedKg: 7.5 }),
      bodyWeights: [buildBodyWeight('2027-01-04', 70)],
      workouts: [buildEdgeWorkout('2027-01-11', { addedKg: 5 })],
    },
  });
  await pressButton(page, 'Start session');
  await expect(page.getByRole('timer')).toBeVisible();
  await page.clock.runFor(25_000);
  await page.getByRole('radio', { name: '3, Solid' }).click();
  await expect(page.getByText(/^New best/)).toBeVisible();
  await captureScreen(page, 'summary');
  await pressButton(page, /^Apply/);
  await scrollToText(page, 'Next time');
  await captureScreen(page, 'summary-sets');
  await pressButton(page, /^Set 2:/);
  await captureScreen(page, 'summary-set-correction');
});

test('missing loads', async ({ page }) => {
  const records = buildActivePlanRecords({ loadPercent: 10, isWarmUp: true }, { loadPercent: 80 });
  await openApp(page, { tier: 'yearly', records });
  await pressButton(page, 'Start session');
  await expect(page.getByText('Set your loads')).toBeVisible();
  await captureScreen(page, 'loads-no-test');
  await pressButton(page, 'Enter my maximum');
  await page.getByLabel('Added weight', { exact: true }).fill('30');
  await captureScreen(page, 'loads-enter-maximum');
  await pressButton(page, 'Save maximum');
  await expect(page.getByText(/^That works out at/)).toBeVisible();
  await captureScreen(page, 'loads-out-of-range');
});

test('advice after a break', async ({ page }) => {
  const workouts = [buildEdgeWorkout('2026-12-14', { addedKg: 15 })];
  const bodyWeights = [buildBodyWeight('2026-12-14', 70)];
  await openApp(page, {
    records: { ...buildActivePlanRecords({ addedKg: 15 }), workouts, bodyWeights },
  });
  await scrollToText(page, 'Ease back in');
  await captureScreen(page, 'loads-after-break');
});

test('advice to retest', async ({ page }) => {
  const maxTests = [buildMaxTest('2026-11-30')];
  await openApp(page, { records: { ...buildActivePlanRecords({ loadPercent: 80 }), maxTests } });
  await scrollToText(page, 'Time to retest');
  await captureScreen(page, 'loads-retest');
  await navigateTo(page, '/tests');
  await captureScreen(page, 'max-tests-retest');
});
