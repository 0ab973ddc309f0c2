import { createShareSnapshot } from '@hangboard/core';
import { buildPlan } from '@hangboard/core/testing';
import { expect, test } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { captureScreen } from '../support/capture-screen';
import { navigateTo, openApp } from '../support/open-app';
import { readSignInCode, signIn } from '../support/sign-in';

const clickButton = (page, name) => page.getByRole('button', { name }).last().click();

const readToken = (page) =>
  page.evaluate(async () => (await previewControls.loadServices()).tokenStore.readToken());

const setOnline = (page, isOnline) =>
  page.evaluate(
    async (value) => (await previewControls.loadServices()).network.setOnline(value),
    isOnline,
  );

/** The section keeps its place at the top in every viewport only if it is scrolled there. */
async function captureAccountSection(page, name) {
  const heading = page.getByRole('heading', { name: 'Account', exact: true });
  await heading.evaluate((element) => {
    const scrollToSection = () => setTimeout(() => element.scrollIntoView(), 50);
    addEventListener('resize', scrollToSection);
    scrollToSection();
  });
  await captureScreen(page, name);
}

test('sign-in', async ({ page }) => {
  const email = 'sign-in.screenshots@example.com';
  await openApp(page, { path: '/settings' });
  await captureAccountSection(page, 'account-signed-out');

  await clickButton(page, /^Sign in/);
  await captureScreen(page, 'sign-in-email');
  await clickButton(page, 'Email me a code');
  await captureScreen(page, 'sign-in-email-invalid');

  await page.getByLabel('Email address').fill(email);
  await setOnline(page, false);
  await clickButton(page, 'Email me a code');
  await captureScreen(page, 'sign-in-offline');

  await setOnline(page, true);
  await clickButton(page, 'Email me a code');
  await page.getByLabel('Sign-in code').fill('482');
  await captureScreen(page, 'sign-in-code');

  const isZero = (await readSignInCode(page, email)) === '000000';
  await page.getByLabel('Sign-in code').fill(isZero ? '111111' : '000000');
  await expect(page.getByText('Sign-in failed, try again.')).toBeVisible();
  await page.clock.fastForward(30_000);
  await captureScreen(page, 'sign-in-code-wrong');
});

test('account section', async ({ page }) => {
  await openApp(page, { path: '/settings', sampleData: 'month' });
  await signIn(page, 'a.very.long.address.for.screenshots@climbing-club.example.com');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureAccountSection(page, 'account-synced');

  await clickButton(page, 'Delete account');
  await captureScreen(page, 'account-delete');
  await clickButton(page, 'Cancel');

  await setOnline(page, false);
  const plans = [buildPlan(), buildPlan({ name: 'Pasted\u0000name' })];
  await page.evaluate((records) => previewControls.seedApp({ records }), { plans });
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureAccountSection(page, 'account-offline');
  await clickButton(page, 'Sign out');
  await captureScreen(page, 'account-sign-out');
  await clickButton(page, 'Cancel');

  await setOnline(page, true);
  await expect(page.getByText('Partly synced')).toBeVisible();
  await captureAccountSection(page, 'account-rejected');
});

test('conflict and expired session', async ({ page }) => {
  const plan = buildPlan();
  await openApp(page, { path: '/plans' });
  await signIn(page, 'conflict.screenshots@example.com');
  const headers = { authorization: `Bearer ${await readToken(page)}` };
  const data = { ...plan, name: 'Winter power', updatedAt: '2027-01-05T09:00:00.000Z' };
  await page.request.put(`${API_URL}/plans/${plan.id}`, { headers, data });
  await setOnline(page, false);
  await page.evaluate((records) => previewControls.seedApp({ records }), { plans: [plan] });
  await setOnline(page, true);
  await expect(page.getByRole('heading', { name: 'Changed on two phones' })).toBeVisible();
  await captureScreen(page, 'sync-conflict');

  await page.request.delete(`${API_URL}/sessions/current`, { headers });
  await page.reload();
  await expect(page.getByText('Sign in again')).toBeVisible();
  await captureScreen(page, 'account-expired-prompt');
  await clickButton(page, 'Later');
  await navigateTo(page, '/settings');
  await captureAccountSection(page, 'account-expired');

  await clickButton(page, /^Sign in again/);
  await page.getByLabel('Email address').fill('friend@example.com');
  await clickButton(page, 'Email me a code');
  await captureScreen(page, 'sign-in-switch-account');
});

test('web pages', async ({ page }) => {
  const email = 'pages.screenshots@example.com';
  await openApp(page, { sampleData: 'month' });
  await signIn(page, email);
  const headers = { authorization: `Bearer ${await readToken(page)}` };
  const listPlans = async () =>
    (await (await page.request.get(`${API_URL}/plans`, { headers })).json()).records;
  await expect.poll(listPlans).not.toEqual([]);
  const snapshot = createShareSnapshot((await listPlans()).at(-1).record, null);
  const response = await page.request.post(`${API_URL}/shares`, { headers, data: { snapshot } });

  await page.goto(`${API_URL}/s/${(await response.json()).code}`);
  await captureScreen(page, 'web-share');
  await page.getByText('Week by week').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'web-share-weeks');
  await page.goto(`${API_URL}/s/00000000`);
  await captureScreen(page, 'web-share-not-found');

  await page.goto(`${API_URL}/delete-account`);
  await captureScreen(page, 'web-delete-account');
  await page.getByLabel('Email address').fill(email);
  await clickButton(page, 'Email me a code');
  await page.getByLabel('Code').fill('12');
  await clickButton(page, 'Delete my account for good');
  await captureScreen(page, 'web-delete-account-code');
  await page.getByLabel('Code').fill(await readSignInCode(page, email));
  await clickButton(page, 'Delete my account for good');
  await captureScreen(page, 'web-delete-account-done');
});
