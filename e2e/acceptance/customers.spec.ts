import { readFile } from 'node:fs/promises';

import { getButton, getField, getVisibleText, openTab, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { chooseFile, createDeal, openCustomer, openImport } from '../support/sales';

test('a new customer can be found by a tag added on their card', async ({ page, owner }) => {
  await owner.api.post('/customers', { name: 'Ben Adler' });
  await signIn(page, owner.email);
  await openTab(page, 'Customers');
  await getButton(page, 'New customer').click();
  await getField(page, 'Name').fill('Ana Petrov');
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit tags').click();
  await getField(page, 'New tag').fill('Regular');
  await getButton(page, 'Add').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Tag').click();
  await getButton(page, /^Regular/).click();

  await expect(getButton(page, /^Ben Adler/)).toBeHidden();
  await expect(getButton(page, /^Ana Petrov/)).toBeVisible();
});

test('a merged card shows the duplicate’s deal', async ({ page, owner }) => {
  await createDeal(owner);
  await owner.api.post('/customers', { name: 'Margarete Lind' });
  await signIn(page, owner.email);
  await openCustomer(page, 'Margarete Lind');

  await getButton(page, 'More actions').click();
  await getButton(page, 'Merge with a duplicate').click();
  await getButton(page, /^Greta Lind/).click();
  await getButton(page, 'Merge').click();

  await expect(getButton(page, /^Balayage · €140/)).toBeVisible();
});

test('an erased customer’s conversation leaves the inbox', async ({ page, owner, customer }) => {
  await customer.sendText('How much is a haircut?');
  await signIn(page, owner.email);
  await expect(getButton(page, new RegExp(customer.name))).toBeVisible();
  await openCustomer(page, customer.name);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Erase customer').click();
  await getButton(page, 'Erase').click();

  await expect(getVisibleText(page, 'No customers yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await expect(getButton(page, new RegExp(customer.name))).toBeHidden();
});

test('the customer list stays readable after an offline restart', async ({
  page,
  context,
  owner,
}) => {
  await owner.api.post('/customers', { name: 'Ben Adler' });
  await signIn(page, owner.email);
  await openTab(page, 'Customers');
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('Ben Adler');

  await context.setOffline(true);
  await page.reload();
  await openTab(page, 'Customers');

  await expect(getButton(page, /^Ben Adler/)).toBeVisible();
});

test('an import names the invalid row and stores the valid one', async ({ page, owner }) => {
  const csv =
    '\uFEFFKundenliste\r\nVorname;Nachname;Handy\r\nAna;Petrov;0664 1234567\r\nBen;Adler;12\r\n';
  await signIn(page, owner.email);
  await openImport(page, 'Import customers');

  await chooseFile(page, 'Choose a file', {
    name: 'kunden.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
  await expect(getVisibleText(page, 'Line 4 · Phone')).toBeVisible();
  await getButton(page, 'Import 1 row').click();

  await expect(getVisibleText(page, 'Import finished')).toBeVisible();
  expect(await owner.api.listItems('/customers')).toMatchObject([
    { name: 'Ana Petrov', phone: '+436641234567' },
  ]);
});

test('an uploaded photo is part of the customer’s export', async ({ page, owner }) => {
  await owner.api.post('/customers', { name: 'Ben Adler' });
  await signIn(page, owner.email);
  await openCustomer(page, 'Ben Adler');
  await getButton(page, 'Edit customer').click();
  await chooseFile(page, 'Add photo', {
    name: 'ben.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  });
  await getButton(page, 'Change photo').waitFor();
  await getButton(page, 'Back').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Export their data').click();

  expect(await readFile(await (await download).path(), 'latin1')).toContain('files/avatar.png');
});
