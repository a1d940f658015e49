import type { Page } from '@playwright/test';

import { SAMPLE_MEMBERS } from '../../dev/seed/team';
import { getButton, getField, getVisibleText, openSetting, openTab, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { dragDeal, openCustomer, openImport, openPipeline } from '../support/sales';

/** Opens a screen or a sheet with a button, captures it and leaves it with `exitButtonName`. */
async function captureDestination(
  page: Page,
  buttonName: string | RegExp,
  screenName: string,
  exitButtonName = 'Back',
) {
  await getButton(page, buttonName).click();
  await captureScreen(page, screenName);
  await getButton(page, exitButtonName).click();
}

test('customers', async ({ page }) => {
  await signIn(page, SAMPLE_MEMBERS[0].email);
  await openTab(page, 'Customers');
  await captureScreen(page, 'customers');
  await openCustomer(page, 'Amira Haddad');
  for (const tab of ['Overview', 'History', 'Notes', 'Sales', 'Visits']) {
    await openTab(page, tab);
    await captureScreen(page, `customer-${tab.toLowerCase()}`);
  }
  await captureDestination(page, 'Edit tags', 'customer-tags', 'Close');
  await captureDestination(page, /set by AI/, 'customer-score', 'Close');
  await captureDestination(page, 'Edit customer', 'customer-editor');
});

test('quotes and payment links', async ({ page }) => {
  await signIn(page, SAMPLE_MEMBERS[0].email);
  await openCustomer(page, 'Amira Haddad');
  await captureDestination(page, /^Q-\d+/, 'quote');
  await captureDestination(page, /^€108.00 P-/, 'payment-link');
  await captureDestination(page, 'Pay link', 'payment-link-editor');
  await getButton(page, 'Quote').click();
  await getButton(page, 'Send quote').click();
  await captureScreen(page, 'quote-editor-empty');
  await getButton(page, 'From catalog').click();
  await getButton(page, /^Signature facial/).click();
  await getButton(page, 'One more').click();
  await getField(page, 'Discount').fill('10');
  await captureScreen(page, 'quote-editor');
});

test('pipeline', async ({ page }) => {
  await signIn(page, SAMPLE_MEMBERS[0].email);
  await openPipeline(page);
  await captureScreen(page, 'pipeline');
  await dragDeal(page, getButton(page, /^Gift voucher/), 240, 470);
  await page.screenshot({ path: 'build/screenshots/pipeline-drag.light.png' });
  await page.mouse.move(100, 100);
  await page.mouse.up();
  await captureDestination(page, 'New deal', 'customer-picker', 'Close');
  for (const [action, screenName] of [
    ['Quotes', 'quotes'],
    ['Payment links', 'payment-links'],
    ['Won and lost deals', 'deals'],
    ['Edit stages and lost reasons', 'pipeline-settings'],
  ] as const) {
    await getButton(page, 'More actions').click();
    await captureDestination(page, action, screenName);
  }
  await getButton(page, /^Gift voucher/).click();
  await page.getByRole('radio', { name: 'Lost' }).click();
  await getButton(page, 'No reply').click();
  await captureScreen(page, 'deal-sheet');
});

test('payment methods', async ({ page }) => {
  await signIn(page, SAMPLE_MEMBERS[0].email);
  await openSetting(page, 'Payment methods');
  await captureScreen(page, 'payment-methods');
});

test('empty states and import', async ({ page, owner }) => {
  await signIn(page, owner.email);
  await openTab(page, 'Customers');
  await captureScreen(page, 'customers-empty');
  await openPipeline(page);
  await captureScreen(page, 'pipeline-empty');
  await openImport(page, 'Import price list');
  await captureScreen(page, 'import');
  await getField(page, 'Rows').fill('Service\tPrice\nHaircut\t30\nColour\tfrom 80\nBridal\t1.250');
  await getButton(page, 'Preview').click();
  await captureScreen(page, 'import-review');
  await getButton(page, 'Import 2 rows').click();
  await getVisibleText(page, 'Import finished').waitFor();
  await captureScreen(page, 'import-finished');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'import-export');
});
