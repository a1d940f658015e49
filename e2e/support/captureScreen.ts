import type { Page } from '@playwright/test';

const ANIMATION_DURATION_MS = 450;
const VARIANTS = [
  { suffix: 'small', colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { suffix: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { suffix: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 } },
] as const;

/** Saves the current screen to `build/screenshots/<name>.<variant>.png`. */
export async function captureScreen(page: Page, name: string) {
  await page.mouse.move(0, 0);
  for (const { suffix, colorScheme, viewport } of VARIANTS) {
    await page.setViewportSize(viewport);
    // In the preview, a component that is rendering for the new size misses a color scheme change.
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `build/screenshots/${name}.${suffix}.png` });
  }
}
