import { expect, type Locator, test } from '@playwright/test';

import { openApp } from './support/open-app';

const MAX_TAP_COUNT = 15;

test('first launch reaches the first hang of a generated plan within 15 taps', async ({ page }) => {
  let tapCount = 0;

  async function tap(control: Locator): Promise<void> {
    await control.click();
    tapCount += 1;
  }

  function tapButton(name: string | RegExp): Promise<void> {
    return tap(page.getByRole('button', { name }).last());
  }

  // The purchase is not part of the count, so the phone already has one.
  await openApp(page, { tier: 'yearly', settings: { isOnboarded: false } });

  for (const name of ['Next', 'Next', 'Choose my board']) await tapButton(name);
  await tap(page.getByRole('radio', { name: /^Beastmaker 2000/ }));
  await tapButton('Continue');

  await tapButton('Generate');
  for (const name of [/^Beginner/, /^Max strength/, /^4 weeks/, /^2 days/]) await tapButton(name);
  await tapButton('Build my plan');

  await tapButton('Save plan');
  await tapButton('Use training days');
  await tapButton(/^Start/);

  await expect(page.getByText(/^hang$/i)).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
