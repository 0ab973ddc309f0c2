import { getGripPair } from '@hangboard/boards/testing';
import type { Exercise } from '@hangboard/core';
import { buildExercise, buildWorkout, buildWorkoutExercise } from '@hangboard/core/testing';
import { expect, type Page, test } from '@playwright/test';

import type { FakeBackgroundAudioService } from '../../apps/mobile/dev/fakes/fake-background-audio-service';
import type { Seed } from '../../apps/mobile/dev/seed-app';
import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { buildWorkoutSeed } from '../support/workout-seed';

const MAX_HANGS = buildExercise({
  ...getGripPair(10),
  gripPosition: 'halfCrimp',
  hangSec: 10,
  restSec: 5,
  reps: 5,
  sets: 4,
  addedKg: 7.5,
  note: 'Shoulders engaged, elbows soft.',
});

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Holds the runner's clock, `durationSec` later than it was, while the page keeps rendering. */
async function stepRunnerClock(page: Page, durationSec: number) {
  await page.evaluate(async (stepCount) => {
    const { clock, backgroundAudio } = await previewControls.loadServices();
    let monotonicMs = Math.round(clock.getMonotonicMs());
    clock.getMonotonicMs = () => monotonicMs;
    for (let step = 0; step < stepCount; step++) {
      monotonicMs += 1000;
      (backgroundAudio as FakeBackgroundAudioService).emitPlayback(true);
    }
  }, durationSec);
}

async function startTimer(page: Page, buttonName: string) {
  await stepRunnerClock(page, 0);
  await pressButton(page, buttonName);
  await expect(page.getByRole('timer')).toBeVisible();
}

async function startSession(page: Page, exercises: Exercise[], seed: Seed = {}) {
  await openApp(page, buildWorkoutSeed(exercises, { settings: { leadInSec: 10 }, ...seed }));
  await startTimer(page, 'Start session');
}

test('runner phases', async ({ page }) => {
  const lastExercise = buildWorkoutExercise({ ...MAX_HANGS, addedKg: 5 });
  await startSession(page, [MAX_HANGS, buildExercise(getGripPair(6))], {
    records: { workouts: [buildWorkout({ exercises: [lastExercise] })] },
  });
  await stepRunnerClock(page, 2);
  await captureScreen(page, 'runner-prepare');

  await stepRunnerClock(page, 41);
  await captureScreen(page, 'runner-hang');
  await captureScreen(page, 'runner-hang-landscape', { isLandscape: true });

  await stepRunnerClock(page, 10);
  await captureScreen(page, 'runner-rest');

  await stepRunnerClock(page, 73);
  await page.getByRole('checkbox', { name: 'Rep 5' }).click();
  await expect(page.getByText(/^Last time:/)).toBeVisible();
  await captureScreen(page, 'runner-set-rest');
  await captureScreen(page, 'runner-set-rest-landscape', { isLandscape: true });
});

test('runner stopped', async ({ page }) => {
  await startSession(page, [MAX_HANGS]);
  await stepRunnerClock(page, 28);
  await pressButton(page, 'Pause');
  await captureScreen(page, 'runner-paused');

  await pressButton(page, 'End');
  await captureScreen(page, 'runner-end-prompt');

  await page.reload();
  await expect(page.getByText('Unfinished workout')).toBeVisible();
  await captureScreen(page, 'runner-recovery');

  await startTimer(page, 'Resume');
  await stepRunnerClock(page, 66);
  await page.evaluate(async () => {
    const { clock, backgroundAudio } = await previewControls.loadServices();
    const laterMs = clock.getMonotonicMs() + 600_000;
    clock.getMonotonicMs = () => laterMs;
    (backgroundAudio as FakeBackgroundAudioService).emitPlayback(false);
  });
  await captureScreen(page, 'runner-interrupted');
});

test('runner exercise forms', async ({ page }) => {
  const timing = { sets: 1, setRestSec: 30 };
  await startSession(page, [
    buildExercise({ ...timing, ...getGripPair(6), isToFailure: true, reps: 1 }),
    buildExercise({
      ...timing,
      ...getGripPair(10),
      movement: 'lift',
      handMode: 'alternating',
      gripPosition: 'threeFingerDrag',
      addedKg: 22.5,
      reps: 12,
    }),
    buildExercise({ ...timing, ...getGripPair(1), movement: 'pullUp', hangSec: 3, restSec: 0 }),
  ]);
  await stepRunnerClock(page, 34);
  await captureScreen(page, 'runner-to-failure');

  await page.getByRole('button', { name: /when you let go/ }).click();
  await stepRunnerClock(page, 42);
  await captureScreen(page, 'runner-alternating-lift');

  await stepRunnerClock(page, 110);
  await captureScreen(page, 'runner-alternating-set-rest');

  await stepRunnerClock(page, 32);
  await captureScreen(page, 'runner-pull-ups');
});

test('hard session note', async ({ page }) => {
  const lastWorkout = buildWorkout({ date: '2027-01-14', startedAt: '2027-01-14T19:30:00.000Z' });
  await openApp(page, buildWorkoutSeed([MAX_HANGS], { records: { workouts: [lastWorkout] } }));
  await pressButton(page, 'Start session');
  await expect(page.getByText('Are your fingers rested?')).toBeVisible();
  await captureScreen(page, 'runner-hard-session');
});

test('timer settings', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await expect(page.getByText('Beastmaker 1000')).toBeVisible();
  await page.getByText('End-of-rest alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'runner-settings');
});

test('max-hang test', async ({ page }) => {
  await openApp(page, { path: '/max-test', tier: 'yearly', settings: { weightUnit: 'kg' } });
  await expect(page.getByText('Find your maximum')).toBeVisible();
  await captureScreen(page, 'max-test');
  await pressButton(page, 'Enter your body weight');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByRole('button', { name: 'Start test' })).toBeVisible();
  await page.getByText(/^Start with a load/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'max-test-loads');

  await startTimer(page, 'Start test');
  await stepRunnerClock(page, 210);
  await captureScreen(page, 'max-test-question');

  await pressButton(page, 'Held it, with more to give');
  await captureScreen(page, 'max-test-next-attempt');

  await stepRunnerClock(page, 130);
  await pressButton(page, 'Only just held it');
  await stepRunnerClock(page, 130);
  await pressButton(page, 'Came off or lost form');
  await expect(page.getByText('Your maximum', { exact: true })).toBeVisible();
  await captureScreen(page, 'max-test-result');
});
