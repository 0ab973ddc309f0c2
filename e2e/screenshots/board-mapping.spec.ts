import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { BUILT_IN_BOARD_PLAN } from '../support/shared-plans';

test('grip review on a board with a smaller edge', async ({ page }) => {
  await openApp(page, {
    path: `/plans/${BUILT_IN_BOARD_PLAN.id}/board`,
    records: { plans: [BUILT_IN_BOARD_PLAN] },
  });
  await page.getByLabel('Search boards').fill('Simulator');
  await page.getByRole('radio', { name: /^Metolius Simulator/ }).click();
  await expect(page.getByText(/^Added weight is removed/)).toBeVisible();
  await captureScreen(page, 'grip-review-load-cleared');
});
