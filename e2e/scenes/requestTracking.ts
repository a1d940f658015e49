import type { Page } from '@playwright/test';

import { waitForRendering } from '../support/waitForRendering';

/** One promise per request since the last reset; each settles with the end of the response. */
declare const trackedRequests: Promise<unknown>[];

export function installRequestTracking(page: Page) {
  return page.addInitScript(() => {
    const sendRequest = fetch;
    const sendTrackedRequest = (...parameters: Parameters<typeof fetch>) => {
      const result = sendRequest(...parameters);
      trackedRequests.push(Promise.allSettled([result.then(response => response.clone().blob())]));
      return result;
    };
    Object.assign(globalThis, { trackedRequests: [], fetch: sendTrackedRequest });
  });
}

export function resetRequestTracking(page: Page) {
  return page.evaluate(() => {
    trackedRequests.length = 0;
  });
}

/** Resolves once every response has been rendered, and rendering has started no further request. */
export async function waitUntilIdle(page: Page) {
  let requestCount;
  do {
    await waitForRendering(page);
    requestCount = await page.evaluate(
      async () => (await Promise.all(trackedRequests.splice(0))).length,
    );
  } while (requestCount > 0);
}
