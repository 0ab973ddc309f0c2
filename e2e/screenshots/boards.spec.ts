import { buildCustomBoard, buildPlanOnBoard } from '@hangboard/boards/testing';
import { createTestId } from '@hangboard/core/testing';
import { expect, test } from '@playwright/test';

import {
  chooseFromGallery,
  createBoardPhoto,
  cropToBoard,
  findPhotoPoint,
} from '../support/board-photo';
import { captureScreen } from '../support/capture-screen';
import { navigateTo, openApp } from '../support/open-app';

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

test('picker', async ({ page }) => {
  await openApp(page, { path: '/boards' });
  await expect(page.getByText('Beastmaker 2000')).toBeVisible();
  await captureScreen(page, 'boards-picker');

  await page.getByRole('radio', { name: 'Portable' }).click();
  await captureScreen(page, 'boards-picker-portable');

  await page.getByLabel('Search boards').fill('my own design');
  await captureScreen(page, 'boards-picker-no-match');

  await pressButton(page, 'Clear search');
  await page.getByRole('radio', { name: 'Mine' }).click();
  await captureScreen(page, 'boards-picker-mine-empty');
});

test('details', async ({ page }) => {
  await openApp(page, { path: '/boards' });
  await pressButton(page, 'Details of Metolius Simulator 3D');
  await pressButton(page, /^Grip 9, left/);
  await captureScreen(page, 'boards-details');

  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'boards-details-zoomed');

  await pressButton(page, 'Edit');
  await page.getByLabel('Depth', { exact: true }).fill('200');
  await pressButton(page, 'Save measurement');
  await captureScreen(page, 'boards-measurement-error');
});

test('grip list', async ({ page }) => {
  await openApp(page, { path: '/plans' });
  await pressButton(page, 'Create');
  await page.getByRole('button', { name: 'Add exercise' }).first().click();
  await pressButton(page, /^Grip 2, left/);
  await captureScreen(page, 'boards-grip-picker');

  await pressButton(page, 'Choose from a list');
  await captureScreen(page, 'boards-grip-list');
});

test('missing board', async ({ page }) => {
  await openApp(page, { path: `/boards/${createTestId()}` });
  await expect(page.getByText('Board not found')).toBeVisible();
  await captureScreen(page, 'boards-not-found');
});

test('photo failures', async ({ page }) => {
  await openApp(page, { path: '/boards/new' });
  await expect(page.getByText('Photograph your board')).toBeVisible();
  await captureScreen(page, 'boards-editor-source');

  await chooseFromGallery(page, Buffer.from('not an image'));
  await expect(page.getByText("Couldn't read that image")).toBeVisible();
  await captureScreen(page, 'boards-editor-unreadable');

  await page.evaluate(async () => {
    const { photoPicker } = await previewControls.loadServices();
    photoPicker.takePhoto = async () => ({ status: 'failed', failure: 'cameraDenied' });
  });
  await pressButton(page, 'Take a photo');
  await captureScreen(page, 'boards-editor-camera-denied');
});

test('editor', async ({ page }) => {
  await openApp(page, { path: '/boards' });
  await pressButton(page, 'Add my board');
  await chooseFromGallery(page, await createBoardPhoto(1_600));
  await expect(page.getByText('Crop photo')).toBeVisible();
  await cropToBoard(page);
  await captureScreen(page, 'boards-editor-crop');

  await pressButton(page, 'Use photo');
  await pressButton(page, 'Save board');
  await captureScreen(page, 'boards-editor-errors');

  await page.getByRole('switch', { name: 'Mirror' }).click();
  for (const [x, y] of [
    [0.16, 0.18],
    [0.5, 0.36],
    [0.35, 0.56],
    [0.15, 0.75],
    [0.38, 0.77],
  ]) {
    await page.mouse.click(...(await findPhotoPoint(page, x, y)));
  }
  await page.getByLabel('Board name').fill('Garage board');
  await page.getByLabel('Board name').blur();
  await captureScreen(page, 'boards-editor-marked');

  await pressButton(page, /^Grip 2,/);
  await page.getByLabel('Depth', { exact: true }).fill('22');
  await captureScreen(page, 'boards-editor-grip');

  await pressButton(page, 'Done');
  await page.reload();
  await expect(page.getByText('Your unsaved changes are back.')).toBeVisible();
  await captureScreen(page, 'boards-editor-restored');

  await pressButton(page, 'Save board');
  await expect(page.getByText('Board saved')).toBeVisible();
  await navigateTo(page, '/boards');
  await expect(page.getByText('Board saved')).toBeHidden();
  await captureScreen(page, 'boards-picker-custom');

  await pressButton(page, 'Details of Garage board');
  await pressButton(page, /^Grip 4, left/);
  await captureScreen(page, 'boards-details-custom');
});

test('board in use, before its photo has synced', async ({ page }) => {
  const board = buildCustomBoard({
    name: 'The long ash board above the kitchen door at my parents’ inn',
  });
  const plans = [buildPlanOnBoard(board), { ...buildPlanOnBoard(board), name: 'Spring endurance' }];
  await openApp(page, { path: `/boards/${board.id}`, records: { boards: [board], plans } });
  await expect(page.getByText(board.name)).toBeVisible();
  await captureScreen(page, 'boards-details-no-photo');

  await pressButton(page, 'Delete board');
  await captureScreen(page, 'boards-in-use');
});
