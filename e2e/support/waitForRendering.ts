import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 4;

/** Resolves once fonts and images have loaded and the page's content has stopped changing. */
export function waitForRendering(page: Page) {
  return page.evaluate(async frameCount => {
    let remainingFrameCount = frameCount;
    const observer = new MutationObserver(() => {
      remainingFrameCount = frameCount;
    });
    observer.observe(document.body, { childList: true, characterData: true, subtree: true });
    while (remainingFrameCount > 0) {
      await new Promise(requestAnimationFrame);
      remainingFrameCount -= 1;
    }
    observer.disconnect();
    await document.fonts.ready;
    const visibleImages = Array.from(document.images).filter(image => image.currentSrc);
    await Promise.allSettled(visibleImages.map(image => image.decode()));
  }, STABLE_FRAME_COUNT);
}
