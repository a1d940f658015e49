import type { Page, Route } from '@playwright/test';

import { SCREENS, SECONDARY_SCENES } from '../scenes';
import { expect, test } from '../scenes/fixtures';
import { launchApp, openScene, runStep } from '../scenes/openScene';
import { captureScreen } from '../support/captureScreen';
import { config } from '../support/fixtures';
import { waitForRendering } from '../support/waitForRendering';

function interceptApi(page: Page, handleRoute: (route: Route) => unknown) {
  return page.context().route(url => Number(url.port) === config.ports.previewProxy, handleRoute);
}

const NETWORK_STATES: Record<string, (page: Page) => Promise<unknown>> = {
  loading: page => interceptApi(page, () => undefined),
  // A failed sync would put the app into its offline state, so that request stays pending.
  error: page =>
    interceptApi(page, route =>
      route.request().url().includes('/conversations/sync')
        ? undefined
        : route.fulfill({ status: 500, json: { code: 'internal' } }),
    ),
  offline: page => page.context().setOffline(true),
};

for (const screen of SCREENS) {
  test(screen.name, async ({ page }) => {
    await openScene(page, screen);
    await captureScreen(page, screen.name);
    if (!screen.isStatic) {
      await page.context().setOffline(true);
      await captureScreen(page, `${screen.routeName}.offlineWithCache`, { hasLargeText: false });
    }
  });
}

for (const scene of SECONDARY_SCENES) {
  test(scene.name, async ({ page }) => {
    await openScene(page, scene);
    if (/(Sheet|Dialog)$/.test(scene.name)) {
      await expect(page.locator('[role$=dialog]').last()).toBeVisible();
    }
    await captureScreen(page, scene.name);
  });
}

for (const [state, setUpNetwork] of Object.entries(NETWORK_STATES)) {
  const captureState = async (page: Page, name: string) => {
    await waitForRendering(page);
    if (state !== 'loading') {
      await expect(page.getByRole('progressbar')).toHaveCount(0);
    }
    await captureScreen(page, name, { hasLargeText: false });
  };

  for (const screen of SCREENS.filter(({ isStatic }) => !isStatic)) {
    test(`${screen.routeName}.${state}`, async ({ page }, { title }) => {
      await setUpNetwork(page);
      await launchApp(page, screen);
      await captureState(page, title);
    });
  }

  for (const { steps = [], ...scene } of SECONDARY_SCENES.filter(
    ({ hasOwnQuery }) => hasOwnQuery,
  )) {
    test(`${scene.name}-${state}`, async ({ page }, { title }) => {
      await openScene(page, { ...scene, steps: steps.slice(0, -1) });
      await setUpNetwork(page);
      await runStep(page, steps.at(-1)!);
      await captureState(page, title);
    });
  }
}
