import type { Locator, Page } from '@playwright/test';

import type { SeededMember } from '../../dev/seed/accounts';
import type { Customer, Deal } from '../../src/core/api/generated';
import { getButton, getVisibleText, openSetting, openTab } from './app';

export function getColumn(page: Page, stageName: string) {
  return page.getByRole('group', { name: stageName, exact: true });
}

/** Adds Greta Lind with a "Balayage" deal for €140 in the first stage. */
export async function createDeal({ api }: SeededMember) {
  const customer = await api.post<Customer>('/customers', { name: 'Greta Lind' });
  return api.post<Deal>('/deals', { customerId: customer.id, title: 'Balayage', value: '140' });
}

export async function openPipeline(page: Page) {
  await openTab(page, 'Customers');
  await page.getByRole('radio', { name: 'Pipeline' }).click();
}

export async function openCustomer(page: Page, name: string) {
  await openTab(page, 'Customers');
  await getButton(page, new RegExp(name)).click();
}

/** Holds `card` until it lifts, and moves it to a point of the window without releasing it. */
export async function dragDeal(page: Page, card: Locator, x: number, y: number) {
  await card.hover();
  await page.mouse.down();
  await getVisibleText(page, /^Won$/).waitFor();
  await page.mouse.move(x, y, { steps: 8 });
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

export async function openImport(page: Page, name: 'Import customers' | 'Import price list') {
  await openSetting(page, 'Import and export');
  await getButton(page, new RegExp(`^${name}`)).click();
}
