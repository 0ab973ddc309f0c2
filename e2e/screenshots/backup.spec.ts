import { readFileSync } from 'node:fs';

import { decodeBackup } from '@hangboard/core';
import { expect, type Page, test } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';

const ARCHIVE = readFileSync('apps/mobile/test/fixtures/backup-v1.zip');

async function pickFile(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose/ }).click();
  await (await fileChooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}

async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, name);
}

test('files that cannot be restored', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await page.getByText('Your data').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'backup-settings');

  await page.getByRole('button', { name: 'Restore a backup' }).click();
  await captureWithText(page, 'Bring your training back', 'restore-start');
  await pickFile(page, Buffer.from('Date,Workout'));
  await captureWithText(page, "That isn't a Hangboard backup", 'restore-wrong-file');
  await pickFile(page, ARCHIVE.subarray(0, 500));
  await captureWithText(page, 'This backup is damaged', 'restore-damaged');
});

test('merge into a phone with data', async ({ page }) => {
  const [older, deleted, ...unchanged] = decodeBackup(ARCHIVE).records.workouts.slice(0, 5);
  const workouts = [
    { ...older, updatedAt: '2026-01-01T00:00:00.000Z' },
    { ...deleted, updatedAt: '2027-01-14T00:00:00.000Z', deleted: true },
    ...unchanged,
  ];
  await openApp(page, { path: '/restore', records: { workouts } });
  await pickFile(page, ARCHIVE);
  await captureWithText(page, 'Backup from', 'restore-preview');

  // The photo write waits for the test, which then fails it.
  const photoWrite = await page.evaluateHandle(async () => {
    const { photoStore } = await previewControls.loadServices();
    const { promise, reject } = Promise.withResolvers<undefined>();
    const { writePhoto } = photoStore;
    photoStore.writePhoto = () => {
      photoStore.writePhoto = writePhoto;
      return promise;
    };
    return { fail: () => reject(new Error('disk full')) };
  });
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await captureScreen(page, 'restore-progress');
  await photoWrite.evaluate(({ fail }) => fail());
  await captureWithText(page, "Couldn't restore", 'restore-failed');
  await page.getByRole('button', { name: 'OK' }).click();

  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await captureWithText(page, 'Backup restored', 'restore-done');
});

test('backup with nothing to add', async ({ page }) => {
  await openApp(page, { path: '/restore', records: decodeBackup(ARCHIVE).records });
  await pickFile(page, ARCHIVE);
  await captureWithText(page, 'There is no training to add', 'restore-up-to-date');
});
