import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { expect, type Page } from '@playwright/test';
import type axeCore from 'axe-core';

import { withLargeText } from './large-text';

declare const axe: typeof axeCore;

const AXE_SOURCE = readFileSync(createRequire(import.meta.url).resolve('axe-core'), 'utf8');
const RENDER_DELAY_MS = 250;

interface Variant {
  colorScheme: 'dark' | 'light';
  width: number;
  height: number;
  insets: { top: number; bottom: number };
}

const MODERN_INSETS = { top: 47, bottom: 34 };
const VARIANTS: Record<string, Variant> = {
  light: { colorScheme: 'light', width: 430, height: 932, insets: MODERN_INSETS },
  small: { colorScheme: 'light', width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  dark: { colorScheme: 'dark', width: 390, height: 844, insets: MODERN_INSETS },
};

async function applyVariant(page: Page, variant: Variant, isLandscape: boolean): Promise<void> {
  const { colorScheme, width, height, insets } = variant;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isLandscape ? { left: insets.top, right: insets.top, top: 0, bottom: 20 } : insets,
  });
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(isLandscape ? { width: height, height: width } : { width, height });
  await page.waitForTimeout(RENDER_DELAY_MS);
}

async function expectNoSeriousViolations(page: Page, name: string): Promise<void> {
  await page.evaluate(AXE_SOURCE);
  const violations = await page.evaluate(async () => {
    // react-native-web leaves `aria-modal` on a covered, inactive modal after removing its role.
    const context = { exclude: ['[aria-modal]:not([role])'] };
    const results = await axe.run(context, {
      resultTypes: ['violations'],
      // This rule is about scrolling with a browser's keyboard, which a phone does not have.
      rules: { 'scrollable-region-focusable': { enabled: false } },
    });
    return results.violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  });
  expect.soft(violations, `accessibility of ${name}`).toEqual([]);
}

/** Writes the current state to `screenshots/NAME.VARIANT.png` in both themes, three sizes and large text. */
export async function captureScreen(
  page: Page,
  name: string,
  { isLandscape = false } = {},
): Promise<void> {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await applyVariant(page, variant, isLandscape);
    await page.screenshot({ path: `screenshots/${name}.${variantName}.png` });
    if (process.env.SCAN_ACCESSIBILITY) await expectNoSeriousViolations(page, name);
  }
  await withLargeText(page, () => page.screenshot({ path: `screenshots/${name}.large-text.png` }));
}
