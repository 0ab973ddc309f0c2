import { expect, test } from '@playwright/test';

import { PHONE_OPTIONS } from '../support/browser-options';
import { captureScreen } from '../support/capture-screen';
import { navigateTo, openApp } from '../support/open-app';
import {
  BUILT_IN_BOARD_PLAN,
  PHOTOGRAPHED_BOARD,
  PHOTOGRAPHED_BOARD_PLAN,
  sharePlan,
  storeBoardPhoto,
} from '../support/shared-plans';
import { signIn } from '../support/sign-in';

function setOnline(page, isOnline) {
  return page.evaluate(
    async (value) => (await previewControls.loadServices()).network.setOnline(value),
    isOnline,
  );
}

test('sharing a plan', async ({ page }) => {
  const path = `/plans/${BUILT_IN_BOARD_PLAN.id}/share`;
  await openApp(page, { path, records: { plans: [BUILT_IN_BOARD_PLAN] } });
  await expect(page.getByText('Sign in to share')).toBeVisible();
  await captureScreen(page, 'share-signed-out');

  await signIn(page, 'share-screens@example.com');
  await page.getByRole('button', { name: 'Your shared plans' }).click();
  await expect(page.getByText('Nothing shared yet')).toBeVisible();
  await captureScreen(page, 'share-list-empty');

  await page.getByRole('button', { name: 'Back' }).click();
  await setOnline(page, false);
  await page.getByRole('button', { name: 'Create share code' }).click();
  await captureScreen(page, 'share-offline');

  await setOnline(page, true);
  await page.getByRole('button', { name: 'Try again' }).click();
  const code = await page.getByTestId('share-code').innerText();
  await captureScreen(page, 'share-code');

  await page.getByRole('button', { name: 'Your shared plans' }).click();
  await captureScreen(page, 'share-list');

  await page.getByRole('button', { name: new RegExp(code) }).click();
  await page.getByRole('button', { name: 'Stop sharing' }).click();
  await captureScreen(page, 'share-revoke');

  await page.goto(`/s/${code}`);
  await expect(page.getByText('Add to my plans')).toBeVisible();
  await captureScreen(page, 'import-preview');
});

test('importing a plan on a photographed board', async ({ page, browser }) => {
  await openApp(page, {
    records: { plans: [PHOTOGRAPHED_BOARD_PLAN], boards: [PHOTOGRAPHED_BOARD] },
  });
  await signIn(page, 'import-screens@example.com');
  await storeBoardPhoto(page);
  const code = await sharePlan(page, PHOTOGRAPHED_BOARD_PLAN);

  const friendPage = await browser.newPage(PHONE_OPTIONS);
  await openApp(friendPage, { path: `/s/${code}` });
  await expect(friendPage.getByText('Add to my plans')).toBeVisible();
  await captureScreen(friendPage, 'import-preview-photo');

  await friendPage.getByRole('button', { name: 'Add to my plans' }).click();
  await expect(friendPage.getByText('Match my grips')).toBeVisible();
  await captureScreen(friendPage, 'import-offer-mapping');
});

test('entering a code', async ({ page }) => {
  await openApp(page, { path: '/import' });
  await page.getByLabel('Share code').fill('7K3M');
  await page.getByRole('button', { name: 'Find plan' }).click();
  await captureScreen(page, 'import-invalid-code');

  await navigateTo(page, '/s/AAAAAAAA');
  await expect(page.getByText('Code not found.')).toBeVisible();
  await captureScreen(page, 'import-not-found');

  await setOnline(page, false);
  await navigateTo(page, '/s/BBBBBBBB');
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'import-offline');
});
