import type { Page } from '@playwright/test';

import { setDisplay } from './displays';
import { waitForRendering } from './waitForRendering';

/** Ordered so that each entry changes one setting, and the last restores the defaults. */
const CAPTURES = [
  ['largeText', 'light'],
  ['small', 'light'],
  ['small', 'dark'],
  ['regular', 'dark'],
  ['regular', 'light'],
] as const;

/** Saves the current screen to `build/screenshots/<name>.<display>-<color scheme>.png`. */
export async function captureScreen(page: Page, name: string, { hasLargeText = true } = {}) {
  await page.mouse.move(0, 0);
  for (const [display, colorScheme] of hasLargeText ? CAPTURES : CAPTURES.slice(1)) {
    await page.emulateMedia({ colorScheme });
    await waitForRendering(page);
    await setDisplay(page, display);
    await page.screenshot({ path: `build/screenshots/${name}.${display}-${colorScheme}.png` });
  }
}
