import type { Page } from '@playwright/test';

import { getButton, openTab, signIn } from './app';

export async function openReports(page: Page, email: string) {
  await signIn(page, email);
  await openTab(page, 'Reports');
}

export async function chooseLastDay(page: Page, date: string) {
  await getButton(page, /^Date range:/).click();
  await getButton(page, /^Choose dates/).click();
  await getButton(page, /^Last day:/).click();
  await page.locator('input[type=date]').fill(date);
  await getButton(page, 'Done').click();
}
