import type { Page } from '@playwright/test';

import { getButton, openTab, signIn } from './app';

export async function openReports(page: Page, email: string) {
  await signIn(page, email);
  await openTab(page, 'Reports');
}

/** Scrolling collapses the header, which would move the figure in the middle of the click. */
export async function clickFigureAfterScroll(page: Page, name: string | RegExp) {
  await getButton(page, name).scrollIntoViewIfNeeded();
  await getButton(page, 'Export as CSV').waitFor({ state: 'hidden' });
  await getButton(page, name).click();
}

export async function chooseLastDay(page: Page, date: string) {
  await getButton(page, /^Date range:/).click();
  await getButton(page, /^Choose dates/).click();
  await getButton(page, /^Last day:/).click();
  await page.locator('input[type=date]').fill(date);
  await getButton(page, 'Done').click();
}
