import type { Route } from '@playwright/test';

import { SAMPLE_MEMBERS } from '../../dev/seed/team';
import { getVisibleText, openConversation, openSetting, openTab, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const TAB_DATA_URL = /\/(conversations|customers|agenda|reports)(\?|$)/;
const DATA_TABS = ['Inbox', 'Customers', 'Agenda', 'Reports'];

const ROUTE_HANDLERS: Record<string, (route: Route) => unknown> = {
  loading: () => undefined,
  error: route => route.fulfill({ status: 500, json: { code: 'internal', message: '' } }),
  offline: route => route.abort(),
};

for (const [state, handleRoute] of Object.entries(ROUTE_HANDLERS)) {
  test(`tabs in the ${state} state`, async ({ page, context, owner }) => {
    await page.route(TAB_DATA_URL, handleRoute);
    await signIn(page, owner.email);
    await context.setOffline(state === 'offline');
    for (const tab of DATA_TABS) {
      await openTab(page, tab);
      await captureScreen(page, `${state}-${tab.toLowerCase()}`);
    }
  });
}

for (const [language, name] of Object.entries({ es: 'Español', pt: 'Português', tr: 'Türkçe' })) {
  test(`tabs in ${name}`, async ({ page }) => {
    await signIn(page, SAMPLE_MEMBERS[0].email);
    await openSetting(page, 'Language');
    await getVisibleText(page, name).click();
    const tabs = await page.getByRole('tablist').last().getByRole('tab').all();
    for (const [index, tab] of [...tabs.entries()].reverse()) {
      await tab.click();
      await captureScreen(page, `language-${language}-${index}`);
    }
    await openConversation(page, 'Nora Weiss');
    await captureScreen(page, `language-${language}-conversation`);
  });
}
