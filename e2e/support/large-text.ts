import type { Page } from '@playwright/test';

const FONT_SCALE = 2;
const LAYOUT_DELAY_MS = 150;

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Returns a style sheet that enlarges each text as a phone would. */
function buildLargeTextCss(fontScale: number): string {
  // react-native-web drops the scaling props, so they are read from the React tree.
  function findScaleLimit(element: Element): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const textElements = document.querySelectorAll('[dir="auto"], [dir="auto"] span');
  const rules = [...textElements].map((element, index) => {
    const scale = Math.min(fontScale, findScaleLimit(element));
    const { fontSize, lineHeight, width } = getComputedStyle(element);
    const scaleLength = (length: string): string => `${parseFloat(length) * scale}px !important`;
    // A stepper sizes its input from the phone's font scale, which a browser does not report.
    const hasOwnWidth = element instanceof HTMLInputElement && element.style.width !== '';
    element.setAttribute('data-text-index', String(index));
    return `[data-text-index="${index}"] {
      font-size: ${scaleLength(fontSize)};
      ${lineHeight === 'normal' ? '' : `line-height: ${scaleLength(lineHeight)};`}
      ${hasOwnWidth ? `width: ${scaleLength(width)};` : ''}
    }`;
  });
  return rules.join('\n');
}

/** Runs `action` while the page imitates a system text size of 200 %. */
export async function withLargeText(page: Page, action: () => Promise<unknown>): Promise<void> {
  const content = await page.evaluate(buildLargeTextCss, FONT_SCALE);
  const styleTag = await page.addStyleTag({ content: content || '/* The page has no text. */' });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await action();
  await styleTag.evaluate((element: Element) => element.remove());
}
