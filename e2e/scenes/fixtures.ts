import { expect, test as baseTest } from '@playwright/test';
import type { Page } from '@playwright/test';

import { setDisplay } from '../support/displays';
import { config, servePreviewBundle } from '../support/fixtures';
import { FAKE_MICROPHONE_OPTIONS } from '../support/messaging';
import { installRequestTracking } from './requestTracking';

const { launchOptions, permissions } = FAKE_MICROPHONE_OPTIONS;

/** Loading the bundle takes longer than a scene, so a worker's tests share one page. */
export const test = baseTest.extend<object, { workerPage: Page }>({
  workerPage: [
    async ({ playwright }, provide) => {
      const browser = await playwright.chromium.launch({
        ...launchOptions,
        args: [...launchOptions.args, '--disable-gpu'],
      });
      // With reduced motion, a scene is complete as soon as it has rendered.
      const context = await browser.newContext({
        locale: 'en-GB',
        reducedMotion: 'reduce',
        permissions,
      });
      const page = await context.newPage();
      await servePreviewBundle(page);
      await installRequestTracking(page);
      await page.goto(config.previewUrl);
      await page.getByRole('button').first().waitFor();
      await provide(page);
      await browser.close();
    },
    { scope: 'worker' },
  ],
  page: async ({ workerPage: page }, provide) => {
    await setDisplay(page, 'regular');
    await provide(page);
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
    await page.context().setOffline(false);
    expect(await page.pageErrors()).toEqual([]);
  },
});

export { expect };
