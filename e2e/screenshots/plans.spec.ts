import { resizePlan } from '@hangboard/core';
import { createTestId } from '@hangboard/core/testing';
import { expect, type Page, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { buildActivePlanRecords, buildGeneratedPlan } from '../support/plan-records';

const WORKOUT_DATES = ['2027-01-04', '2027-01-06', '2027-01-08', '2027-01-11', '2027-01-13'];

const plan = buildGeneratedPlan();
const longPlan = buildGeneratedPlan({
  ...resizePlan(buildGeneratedPlan(), { weeks: 16, sessionsPerWeek: 3 }, createTestId),
  name: 'Sixteen weeks of preparation for the autumn trip to the Peak',
});
const records = {
  ...buildActivePlanRecords(plan, '2027-01-04', WORKOUT_DATES),
  plans: [plan, longPlan],
};

async function press(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

test('plans: list', async ({ page }) => {
  await openApp(page, { path: '/plans', records });
  await expect(page.getByText('5 of 18 done')).toBeVisible();
  await captureScreen(page, 'plans-list');

  await press(page, `Options for ${longPlan.name}`);
  await captureScreen(page, 'plans-menu');

  await press(page, 'Delete');
  await captureScreen(page, 'plans-delete');
});

test('plans: details', async ({ page }) => {
  await openApp(page, { path: `/plans/${plan.id}`, records });
  await expect(page.getByText('Beastmaker 1000')).toBeVisible();
  await captureScreen(page, 'plan-details');

  await press(page, /Training days/);
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await captureScreen(page, 'plan-schedule');

  await press(page, 'Close');
  await press(page, /Today/);
  await captureScreen(page, 'plan-session');

  await page.goto(`/plans/${longPlan.id}`);
  await expect(page.getByText('Set as active plan')).toBeVisible();
  await captureScreen(page, 'plan-details-inactive');

  await page.goto(`/plans/${createTestId()}`);
  await expect(page.getByText('This plan is gone')).toBeVisible();
  await captureScreen(page, 'plan-deleted');
});

test('plans: a new plan', async ({ page }) => {
  await openApp(page, { path: '/plans' });
  await expect(page.getByText('Create or generate your first plan')).toBeVisible();
  await captureScreen(page, 'plans-empty');

  await press(page, 'Create');
  await expect(page.getByText('Session 1')).toBeVisible();
  await captureScreen(page, 'editor-new');

  await press(page, 'Add exercise');
  await press(page, /^Grip 10, left/);
  await page.getByRole('textbox', { name: 'Hang' }).fill('0');
  await press(page, 'Save exercise');
  await captureScreen(page, 'exercise-form-error');

  await page.getByRole('textbox', { name: 'Hang' }).fill('10');
  await page.getByRole('radio', { name: 'Half crimp' }).click();
  await page.getByRole('radio', { name: '% of max' }).click();
  await page.getByRole('radio', { name: 'Pull-ups' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'exercise-form-load');

  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('textbox', { name: 'Note' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'exercise-form-options');

  await page.getByRole('radio', { name: 'Hang', exact: true }).click();
  await press(page, 'Save exercise');
  await press(page, 'Add workout');
  await captureScreen(page, 'editor-add-workout');

  await press(page, 'Close');
  await page.getByText('Repeat week 1 there').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-unfilled-weeks');

  await page.goto('/plans');
  await expect(page.getByText('Unsaved draft')).toBeVisible();
  await captureScreen(page, 'plans-draft');

  await press(page, 'Continue editing');
  await press(page, 'Save plan');
  await press(page, 'Not now');
  await expect(page.getByRole('button', { name: 'Start session' })).toBeVisible();
  await captureScreen(page, 'plan-details-new');
});

test('plans: editing', async ({ page }) => {
  await openApp(page, { path: `/plan-editor/${plan.id}?week=2`, records });
  await expect(page.getByText('Add exercise')).toBeVisible();
  await captureScreen(page, 'editor');

  await page.getByText('Add session').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-sessions');

  await press(page, /^Options for (?!exercise)/);
  await captureScreen(page, 'editor-session-menu');

  await press(page, 'Rename');
  await captureScreen(page, 'editor-rename-session');

  await press(page, 'Close');
  await press(page, 'Copy week');
  await press(page, 'Select all later weeks');
  await page.getByRole('textbox', { name: 'Weight step' }).fill('2.5');
  await captureScreen(page, 'editor-copy-week');

  await press(page, 'Close');
  await press(page, /^Length/);
  await press(page, 'Decrease Weeks');
  await captureScreen(page, 'editor-length');

  await press(page, 'Apply');
  await captureScreen(page, 'editor-remove-sessions');

  await press(page, 'Remove');
  await press(page, /half crimp|open hand/);
  await expect(page.getByText('Edit exercise')).toBeVisible();
  await captureScreen(page, 'exercise-form');

  await page.getByRole('radio', { name: 'Alternate' }).click();
  await page.getByText(/^One arm takes/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'exercise-form-one-arm');

  await press(page, 'Close');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await captureScreen(page, 'editor-discard');
});

test('plans: a plan that changed under its draft', async ({ page }) => {
  const sessionId = plan.sessions[2]?.id;
  await openApp(page, { path: `/plan-editor/${plan.id}?sessionId=${sessionId}`, records });
  await expect(page.getByText('Add exercise')).toBeInViewport();
  await captureScreen(page, 'editor-linked-session');

  await page.getByRole('textbox', { name: 'Plan name' }).fill('Spring finger strength');
  await page.evaluate((newerPlan) => previewControls.seedApp({ records: { plans: [newerPlan] } }), {
    ...plan,
    updatedAt: '2027-01-15T16:00:00.000Z',
  });
  await press(page, 'Save plan');
  await expect(page.getByText('Keep both versions')).toBeVisible();
  await captureScreen(page, 'editor-conflict');
});

test('plans: changing the board', async ({ page }) => {
  await openApp(page, { path: `/plan-editor/${plan.id}`, records });
  await press(page, /^Board/);
  await page.getByRole('textbox', { name: 'Search boards' }).fill('Beastmaker');
  await captureScreen(page, 'editor-board-list');

  await page.getByRole('radio', { name: /^Beastmaker 2000/ }).click();
  await expect(page.getByText('Use this board')).toBeVisible();
  await captureScreen(page, 'editor-board-review');

  await press(page, 'Use this board');
  await expect(page.getByRole('button', { name: /^Board\s*Beastmaker 2000/ })).toBeVisible();
});

test('plans: a plan whose board is missing', async ({ page }) => {
  const plans = [{ ...plan, boardId: createTestId() }];
  await openApp(page, { path: `/plan-editor/${plan.id}`, records: { plans } });
  await expect(page.getByText('Choose a board')).toBeVisible();
  await captureScreen(page, 'editor-missing-board');
});
