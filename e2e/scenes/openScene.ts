import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { PreviewControls } from '../../dev/preview/previewControls';
import { getButton } from '../support/app';
import type { NamedScene } from '.';
import { resetRequestTracking, waitUntilIdle } from './requestTracking';
import type { SceneData } from './seed/seedScenes';
import type { Step } from './types';

declare const preview: PreviewControls;

export const SCENE_DATA_PATH = 'build/scene-data.json';

const TAB_NAMES = ['Inbox', 'Customers', 'Agenda', 'Reports', 'Settings'];

function buildStoredSession({ token, account }: SceneData['sessions']['owner']) {
  const userId = account.user.id;
  return {
    'deskbell.v1.credentials': JSON.stringify({ token, userId }),
    [`deskbell.${userId}.account.v1`]: JSON.stringify(account),
  };
}

/** Starts the app at the scene's screen, as the scene's user, with an empty cache. */
export async function launchApp(page: Page, { routeName, user = 'owner', getParams }: NamedScene) {
  const { sessions, records }: SceneData = JSON.parse(readFileSync(SCENE_DATA_PATH, 'utf8'));
  const launch = {
    route: TAB_NAMES.includes(routeName)
      ? { name: 'Tabs', params: { screen: routeName } }
      : { name: routeName, params: getParams?.(records) },
    storedValues: user === 'signedOut' ? {} : buildStoredSession(sessions[user]),
  };
  await resetRequestTracking(page);
  await page.evaluate(async ({ route, storedValues }) => {
    const findControl = () => document.querySelector('[role=button], [role=tab]');
    const previousControl = findControl();
    preview.restartApp({ routes: [route] }, storedValues);
    while (previousControl?.isConnected || !findControl()) {
      await new Promise(requestAnimationFrame);
    }
  }, launch);
}

export function runStep(page: Page, step: Step) {
  // A sheet's buttons follow its screen's.
  return typeof step === 'function' ? step(page) : getButton(page, step).last().click();
}

/** Launches the app, runs the scene's steps and waits until the result is rendered. */
export async function openScene(page: Page, scene: NamedScene) {
  await launchApp(page, scene);
  await waitUntilIdle(page);
  for (const step of scene.steps ?? []) {
    await runStep(page, step);
    await waitUntilIdle(page);
  }
}
