import { expect, test } from '@playwright/test';

import { PHONE_OPTIONS } from './support/browser-options';
import { openApp } from './support/open-app';
import {
  BUILT_IN_BOARD_PLAN,
  PHOTOGRAPHED_BOARD,
  PHOTOGRAPHED_BOARD_PLAN,
  sharePlan,
  storeBoardPhoto,
} from './support/shared-plans';
import { signIn } from './support/sign-in';

function readStoredRecords(page, collection) {
  return page.evaluate((name) => previewControls.listRecords(name), collection);
}

function removeIds({ name, boardId, weeks, sessions }) {
  const content = JSON.stringify({ name, boardId, weeks, sessions });
  return JSON.parse(content, (key, value) => (key === 'id' ? undefined : value));
}

test('acceptance 9: a second device imports an identical copy by its code', async ({
  page,
  browser,
}) => {
  await openApp(page, { records: { plans: [BUILT_IN_BOARD_PLAN] } });
  await signIn(page, 'built-in-sharer@example.com');
  const code = await sharePlan(page, BUILT_IN_BOARD_PLAN);

  const friendPage = await browser.newPage(PHONE_OPTIONS);
  await openApp(friendPage, { path: '/import' });
  await friendPage.getByLabel('Share code').fill(code);
  await friendPage.getByRole('button', { name: 'Find plan' }).click();
  await friendPage.getByRole('button', { name: 'Add to my plans' }).click();
  await expect(friendPage.getByText('Active plan')).toBeVisible();

  const copies = await readStoredRecords(friendPage, 'plans');
  expect(copies.map(removeIds)).toEqual([removeIds(BUILT_IN_BOARD_PLAN)]);
});

test('acceptance 9: a share link brings the photographed board along', async ({
  page,
  browser,
}) => {
  await openApp(page, {
    records: { plans: [PHOTOGRAPHED_BOARD_PLAN], boards: [PHOTOGRAPHED_BOARD] },
  });
  await signIn(page, 'photo-sharer@example.com');
  const photoBytes = await storeBoardPhoto(page);
  const code = await sharePlan(page, PHOTOGRAPHED_BOARD_PLAN);

  const friendPage = await browser.newPage(PHONE_OPTIONS);
  await openApp(friendPage, { path: `/s/${code}` });
  await friendPage.getByRole('button', { name: 'Add to my plans' }).click();
  await friendPage.getByRole('button', { name: 'Keep it as it is' }).click();

  const [board] = await readStoredRecords(friendPage, 'boards');
  const importedBytes = await friendPage.evaluate(async (fileName) => {
    const { photoStore } = await previewControls.loadServices();
    return [...(await photoStore.readPhoto(fileName))];
  }, board.photoFileName);
  expect(importedBytes).toEqual(photoBytes);
});
