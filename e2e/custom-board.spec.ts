import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import {
  chooseFromGallery,
  createBoardPhoto,
  cropToBoard,
  dragMouse,
  findPhotoPoint,
} from './support/board-photo';
import { navigateTo, openApp } from './support/open-app';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function importPhoto(page, widthPx) {
  await openApp(page, { path: '/boards', tier: 'yearly' });
  await pressButton(page, 'Add my board');
  await chooseFromGallery(page, await createBoardPhoto(widthPx));
  await expect(page.getByText('Crop photo')).toBeVisible({ timeout: 90_000 });
  await cropToBoard(page);
  await pressButton(page, 'Use photo');
  await expect(page.getByTestId('board-photo')).toBeVisible({ timeout: 90_000 });
}

async function tapPhoto(page, x, y) {
  await page.mouse.click(...(await findPhotoPoint(page, x, y)));
}

/** Spreads two fingers around the fractions `x` and `y` of the photo. */
async function pinchPhoto(page, x, y) {
  const [centerX, centerY] = await findPhotoPoint(page, x, y);
  const devTools = await page.context().newCDPSession(page);
  for (const [stepIndex, offsetPx] of [12, 18, 24, 30, 36, 42, 48].entries()) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((direction, id) => ({
        id,
        x: centerX + direction * offsetPx,
        y: centerY,
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeVisible();
}

/** Expects the centre of `marker` within 2 px of the fractions `x` and `y` of the photo. */
async function expectMarkerAt(page, marker, x, y) {
  async function measureDistancePx() {
    const [expectedX, expectedY] = await findPhotoPoint(page, x, y);
    const box = await marker.boundingBox();
    return Math.hypot(box.x + box.width / 2 - expectedX, box.y + box.height / 2 - expectedY);
  }
  await expect.poll(measureDistancePx).toBeLessThan(2);
}

async function buildPlan(page) {
  await navigateTo(page, '/plans');
  await pressButton(page, 'Create');
  await page.getByLabel('Plan name').fill('Garage hangs');
  await page.getByRole('button', { name: 'Add exercise' }).first().click();
  await pressButton(page, 'Grip 1, left, 18 mm edge');
  for (const [label, value] of Object.entries({ Hang: '5', Reps: '1', Sets: '1' })) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(value);
  }
  await pressButton(page, 'Save exercise');
  await pressButton(page, 'Save plan');
  await pressButton(page, 'Use training days');
}

test('a climber builds a board from a JPEG file and runs a session on it', async ({ page }) => {
  await importPhoto(page, 1_600);
  await page.getByRole('switch', { name: 'Mirror' }).click();
  await tapPhoto(page, 0.25, 0.5);
  await pressButton(page, 'Grip 1, left, Edge');
  await page.getByLabel('Depth', { exact: true }).fill('18');
  await pressButton(page, 'Done');
  await page.getByLabel('Board name').fill('Garage board');
  await pressButton(page, 'Save board');
  await pressButton(page, 'Nice');

  await buildPlan(page);

  await page.goto('/');
  await page
    .getByRole('button', { name: /^Start/ })
    .first()
    .click();
  await expect(page.getByRole('timer')).toBeVisible();
  await expectMarkerAt(page, page.getByTestId('grip-marker').last(), 0.75, 0.5);

  await page.clock.runFor(16_000);
  await expect(page.getByRole('button', { name: 'Save workout' })).toBeVisible();
});

test('a marker lands and moves under the finger while the photo is zoomed', async ({ page }) => {
  await importPhoto(page, 1_600);
  await pinchPhoto(page, 0.15, 0.5);
  const marker = page.getByRole('button', { name: 'Grip 1, Edge' });

  await tapPhoto(page, 0.1, 0.5);
  await expectMarkerAt(page, marker, 0.1, 0.5);
  await dragMouse(page, await findPhotoPoint(page, 0.1, 0.5), await findPhotoPoint(page, 0.3, 0.6));
  await pressButton(page, 'Zoom out');

  await expectMarkerAt(page, marker, 0.3, 0.6);
});

test('a rotated 48-megapixel photo is stored upright, at 2,048 px and without its location', async ({
  page,
}) => {
  await importPhoto(page, 8_000);

  const bytes = await page.evaluate(async () => {
    const { photoStore } = await previewControls.loadServices();
    const [fileName] = await photoStore.listPhotoFileNames();
    return [...(await photoStore.readPhoto(fileName))];
  });

  const { format, width, height, exif } = await sharp(Buffer.from(bytes)).metadata();
  // The crop keeps 40 % of the height of a 4:3 photo.
  expect({ format, width, heightPerWidth: height / width, exif }).toEqual({
    format: 'jpeg',
    width: 2_048,
    heightPerWidth: expect.closeTo(0.3, 1),
    exif: undefined,
  });
});
