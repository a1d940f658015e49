import { readFileSync } from 'node:fs';

import { getSampleMediaPath } from '../../dev/seed/sampleMedia';
import { getButton, getField, getVisibleText, openSetting, openTab, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ page, owner }) => signIn(page, owner.email));

test('an IBAN typed with spaces is saved', async ({ page, owner }) => {
  await openSetting(page, 'Payment methods');
  await getField(page, 'Account holder').fill('Studio Lumen');
  await getField(page, 'IBAN').fill('at61 1904 3002 3457 3201');

  await getButton(page, 'Save').click();

  await expect
    .poll(() => owner.api.get('/payment-methods'))
    .toMatchObject({ iban: expect.stringMatching(/^AT61/) });
});

test('a new stage joins the pipeline', async ({ page }) => {
  await openSetting(page, 'Pipeline');
  await getButton(page, 'Add a stage').click();
  await getField(page, 'Name').fill('Trial');
  await getField(page, 'Chance of winning').fill('90');

  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Move Trial up')).toBeVisible();
});

test('the customer export is a CSV file with each customer', async ({ page, owner }) => {
  await owner.api.post('/customers', { name: 'Greta Lind' });
  await openSetting(page, 'Import and export');
  const download = page.waitForEvent('download');

  await getButton(page, /^Export customers/).click();

  expect(readFileSync(await (await download).path(), 'utf8')).toContain('Greta Lind');
});

test('a catalog item keeps its other names and "from" price', async ({ page, owner }) => {
  await owner.api.post('/catalog-items', { name: { en: 'Haircut' }, price: '30' });
  await openSetting(page, 'Catalog');
  await getButton(page, /^Haircut/).click();
  await getField(page, 'Other names (optional)').fill('mullet, bob');
  await page.getByRole('switch', { name: /From/ }).click();

  await getButton(page, 'Save').click();

  await expect
    .poll(() => owner.api.listItems('/catalog-items'))
    .toMatchObject([{ otherNames: ['mullet', 'bob'], isFromPrice: true }]);
});

test('the owner uploads a logo', async ({ page }) => {
  await openTab(page, 'Settings');
  await getVisibleText(page, /· Owner/).click();
  const fileChooser = page.waitForEvent('filechooser');

  await getButton(page, 'Upload logo').click();
  await (await fileChooser).setFiles(getSampleMediaPath('photo'));

  await expect(getButton(page, 'Change logo')).toBeVisible();
});
