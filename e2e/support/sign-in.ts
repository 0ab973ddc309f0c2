import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { navigateTo } from './open-app';

/** Returns the latest code that the dev server's fake mailer sent to `email`. */
export async function readSignInCode(page: Page, email: string): Promise<string> {
  const response = await page.request.get(`${API_URL}/dev/codes/${encodeURIComponent(email)}`);
  return ((await response.json()) as { code: string }).code;
}

/** Signs in through the screens, which then return to the current one. */
export async function signIn(page: Page, email: string): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await navigateTo(page, '/sign-in');
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const codeField = page.getByLabel('Sign-in code');
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(page, email));
  await expect(codeField).toBeHidden();
}
