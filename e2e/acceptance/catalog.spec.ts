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
