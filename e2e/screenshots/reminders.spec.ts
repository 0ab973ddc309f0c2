import { expect, type Page, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';

async function turnOnReminder(page: Page, promptResult: string) {
  await openApp(page, { path: '/settings', sampleData: 'month' });
  await page.evaluate(async (result) => {
    const { notifications } = await previewControls.loadServices();
    // The exact-alarm row makes this the fuller, Android form of the section.
    Object.assign(notifications, { promptResult: result, openExactAlarmSettings: async () => {} });
  }, promptResult);
  await page.getByRole('switch', { name: 'Session reminder' }).click();
  await expect(page.getByText('18:00')).toBeAttached();
  await page.getByText('Reminders', { exact: true }).evaluate((title) => title.scrollIntoView());
}

test('reminder on', async ({ page }) => {
  await turnOnReminder(page, 'granted');
  await captureScreen(page, 'reminder');

  await page.getByText('18:00').click();
  await expect(page.getByText('Reminder time')).toBeVisible();
  await captureScreen(page, 'reminder-time');
});

test('notifications denied', async ({ page }) => {
  await turnOnReminder(page, 'denied');
  await captureScreen(page, 'reminder-denied');
});

test('permission prompt dismissed', async ({ page }) => {
  await turnOnReminder(page, 'undetermined');
  await captureScreen(page, 'reminder-permission');
});
