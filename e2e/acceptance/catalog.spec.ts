import { getButton, getField, openSetting, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

test('the assistant quotes a service added in the app', async ({ page, owner, customer }) => {
  await signIn(page, owner.email);
  await openSetting(page, 'Catalog');
  await getButton(page, 'Add').click();
  await getField(page, 'Name').fill('Massage');
  await getField(page, 'Price').fill('64,50');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /Massage/)).toBeVisible();

  await customer.sendText('How much is a massage?');

  await expect
    .poll(() => customer.listReceivedTexts())
    .toEqual([expect.stringContaining('€64.50')]);
});

test('a package keeps its contents, deposit and translation', async ({ page, owner }) => {
  await owner.api.post('/catalog-items', { name: { en: 'Haircut' }, price: '30' });
  await signIn(page, owner.email);
  await openSetting(page, 'Catalog');
  await getButton(page, 'Add').click();

  await page.getByRole('radio', { name: 'Package' }).click();
  await getField(page, 'Name').fill('Two cuts');
  await getField(page, 'Price').fill('55');
  await getField(page, 'Deposit').fill('10');
  await getButton(page, 'Add a service').click();
  await getButton(page, /^Haircut/).click();
  await getButton(page, 'One more').click();
  await getButton(page, 'Add a language').click();
  await getButton(page, 'Español').click();
  await getField(page, 'Name in Español').fill('Dos cortes');
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await owner.api.listItems('/catalog-items'))[1])
    .toMatchObject({
      name: { en: 'Two cuts', es: 'Dos cortes' },
      deposit: '10.00',
      contents: [{ qty: 2 }],
    });
});
