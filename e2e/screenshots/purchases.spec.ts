import { expect, type Page, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { navigateTo, openApp } from '../support/open-app';

const OUTCOMES = {
  pending: { outcome: { type: 'pending' }, title: 'Payment pending' },
  unconfirmed: { outcome: { type: 'unconfirmed' }, title: 'Payment received' },
  unavailable: { outcome: { type: 'unavailable' }, title: 'The store is unavailable' },
  refused: {
    outcome: { type: 'refused', message: 'Your card was declined.' },
    title: "Purchase didn't go through",
  },
  'already-owned': {
    outcome: {
      type: 'alreadyOwned',
      entitlement: { tier: 'none', active: false, expiresAt: null },
    },
    title: 'You already own this',
  },
} as const;

async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

async function captureSettings(page: Page, text: string, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await page
    .getByRole('heading', { name: 'Purchase', exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, name);
}

test('paywall outcomes', async ({ page }) => {
  await openApp(page, { path: '/paywall' });
  await expect(page.locator('img').last()).toHaveJSProperty('complete', true);
  await captureWithText(page, 'Subscribe for', 'paywall');

  for (const [name, { outcome, title }] of Object.entries(OUTCOMES)) {
    await page.evaluate(async (buyOutcome) => {
      (await previewControls.loadServices()).purchases.buyOutcome = buyOutcome;
    }, outcome);
    await page.getByRole('button', { name: /^Subscribe for/ }).click();
    await captureWithText(page, title, `paywall-${name}`);
  }

  await page.getByRole('button', { name: 'Restore' }).click();
  await captureWithText(page, 'No purchase found', 'paywall-nothing-to-restore');
});

test('paywall without prices', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await captureSettings(page, 'Unlock the timer', 'purchase-settings-free');
  await page.evaluate(async () => (await previewControls.loadServices()).network.setOnline(false));
  await navigateTo(page, '/paywall');
  await captureWithText(page, "Prices aren't available", 'paywall-no-prices');

  await page.evaluate(async () => {
    (await previewControls.loadServices()).purchases.getOffers = () => new Promise(() => undefined);
  });
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureWithText(page, 'Loading prices', 'paywall-loading');
});

test('purchase that needs confirming', async ({ page }) => {
  await openApp(page, { path: '/settings', tier: 'yearly' });
  await expect(page.getByText('Renews on')).toBeVisible();
  await page.evaluate(async () => (await previewControls.loadServices()).network.setOnline(false));
  await page.clock.fastForward(4 * 86_400_000);
  await navigateTo(page, '/paywall');
  await captureWithText(page, 'A moment online is enough', 'paywall-confirm-purchase');

  await page.evaluate(async () => {
    const { purchases } = await previewControls.loadServices();
    purchases.getPurchases = () => new Promise(() => undefined);
  });
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureWithText(page, 'Checking your purchase', 'paywall-checking');
});

test('plan change to lifetime', async ({ page }) => {
  await openApp(page, { path: '/settings', tier: 'yearly' });
  await captureSettings(page, 'Renews on', 'purchase-settings-yearly');

  await page.getByRole('button', { name: 'Change plan' }).click();
  await page.getByRole('radio', { name: 'Lifetime' }).click();
  await captureWithText(page, 'Buy for', 'paywall-change-plan');

  await page.getByRole('button', { name: /^Buy for/ }).click();
  await captureWithText(page, 'Now cancel your subscription', 'purchase-cancel-reminder');
  await page.getByRole('button', { name: 'Later' }).click();
  await captureSettings(page, 'Your subscription still renews', 'purchase-settings-lifetime');
});

test('restored purchase', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await page.evaluate(async () => {
    (await previewControls.loadServices()).purchases.restorableTier = 'lifetime';
  });
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await captureSettings(page, 'Purchase restored', 'purchase-restored');
});
