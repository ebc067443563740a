import type { Page } from 'playwright-core';
import type { Variant } from './variants';

export type Screenshot = { title: string; variant: Variant; filePath: string; height: number };

const MAXIMUM_SCREEN_COUNT = 4;
const MINIMUM_OVERFLOW_PIXELS = 4;

/** `onLayout` results reach the DOM a frame or two after a resize. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) await new Promise(requestAnimationFrame);
  });
}

/** Returns the hidden height of the scroll view that is on screen. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflows = Array.from(document.querySelectorAll('div'))
      .filter((element) => element.scrollHeight > element.clientHeight && !element.closest('[aria-hidden="true"]'))
      .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

export async function applyVariant(page: Page, { width, height, colorScheme, fontScale }: Variant): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.evaluate((values) => window.phone.display.setValues(values), { colorScheme, fontScale });
  await waitForLayout(page);
}

/** Writes one PNG and returns its height in points, or null if `variant` does not apply to the screen. */
export async function captureVariant(page: Page, variant: Variant, filePath: string): Promise<number | null> {
  await applyVariant(page, variant);
  let { height } = variant;
  if (variant.isFullLength) {
    const overflow = await measureOverflow(page);
    if (overflow < MINIMUM_OVERFLOW_PIXELS) return null;
    height = Math.min(height + overflow, height * MAXIMUM_SCREEN_COUNT);
    await applyVariant(page, { ...variant, height });
  }
  await page.screenshot({ path: filePath, animations: 'disabled' });
  return height;
}
