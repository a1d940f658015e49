import type { Page } from '@playwright/test';

import { waitForRendering } from './waitForRendering';

export const DISPLAYS = {
  regular: { width: 390, height: 844, fontScale: 1 },
  small: { width: 320, height: 568, fontScale: 1 },
  largeText: { width: 390, height: 844, fontScale: 2 },
};

export type DisplayName = keyof typeof DISPLAYS;

export async function setDisplay(page: Page, name: DisplayName) {
  const { fontScale, ...viewport } = DISPLAYS[name];
  await page.setViewportSize(viewport);
  // `preview` comes from `dev/preview/previewControls.ts`; the server's own pages lack it.
  await page.evaluate(`globalThis.preview?.setFontScale(${fontScale})`);
  await waitForRendering(page);
}
