import type { Page } from '@playwright/test';

import { getButton, getField, getVisibleText, openSetting, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { createDeal, openCustomer, openPipeline } from '../support/sales';

async function openDealSheet(page: Page) {
  await openPipeline(page);
  await getButton(page, /^Balayage/).click();
}

test.beforeEach(async ({ page, owner }) => {
  await createDeal(owner);
  await signIn(page, owner.email);
});

test('the return key follows the order on screen, also through fields added later', async ({
  page,
}) => {
  await openCustomer(page, 'Greta Lind');
  await getButton(page, 'Quote').click();
  await getButton(page, 'Custom line').click();
  await getField(page, 'Description').focus();

  for (const label of ['Unit price', 'Discount', 'Tax']) {
    await page.keyboard.press('Enter');
    await expect(getField(page, label)).toBeFocused();
  }
});

test('only the last field of a sheet has the "done" return key', async ({ page }) => {
  await openDealSheet(page);

  await expect(getField(page, 'Title')).toHaveAttribute('enterkeyhint', 'next');
  await expect(getField(page, 'Value')).toHaveAttribute('enterkeyhint', 'done');
});

test('a sheet keeps the focused field visible when a keyboard shortens it', async ({ page }) => {
  await openDealSheet(page);
  await page.getByRole('radio', { name: 'Lost' }).click();
  await getButton(page, 'Other…').click();

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(getField(page, 'Reason')).toBeInViewport({ ratio: 1 });
});

test('a dragged sheet returns when the user keeps editing', async ({ page }) => {
  await openDealSheet(page);
  await getField(page, 'Title').fill('Balayage and gloss');
  await page.getByRole('heading', { name: 'Edit deal' }).hover();
  await page.mouse.down();
  await page.mouse.move(100, 800, { steps: 10 });
  await page.mouse.up();

  await getButton(page, 'Keep editing').click();

  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('closing a changed booking rule asks first', async ({ page, owner }) => {
  await owner.api.post('/catalog-items', { name: { en: 'Haircut' }, price: '30', durationMin: 30 });
  await openSetting(page, 'Who does what');
  await getButton(page, /^Haircut/).click();
  await getButton(page, '15 min').click();

  await getButton(page, 'Close').click();

  await expect(getVisibleText(page, 'Discard your changes?')).toBeVisible();
});
