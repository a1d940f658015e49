import { buildAccessToken } from '../../dev/mock-server/meta/credentials';
import { purchasePlan, submitRegistrationForm } from '../support/accounts';
import { getButton, getField, getVisibleText, openSetting, signIn } from '../support/app';
import { createEmail, expect, test } from '../support/fixtures';
import { createCustomerOn } from '../support/messaging';
import { MockCustomer } from '../support/MockCustomer';

test('a new owner registers, subscribes, connects WhatsApp and gets a first AI reply', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Create workspace').click();
  await submitRegistrationForm(page, 'Lena Hofer', createEmail());
  await getField(page, 'Business name').fill('Salon Nord');
  await getButton(page, 'Create workspace').click();
  await purchasePlan(page, 1);
  await openSetting(page, 'Channels');
  await getButton(page, 'Connect a number').click();
  await getButton(page, 'Use an access token').click();
  await getField(page, 'Phone number ID').fill('7001234');
  await getField(page, 'WhatsApp Business account ID').fill('8001234');
  await getField(page, 'Access token').fill(buildAccessToken('7001234'));
  await getButton(page, 'Connect').click();
  await getButton(page, '+43 1 555 1234 Connected').waitFor();

  const customer = new MockCustomer('7001234', 'Sofia Marin');
  await customer.sendText('Hello');

  await expect
    .poll(() => customer.listReceivedTexts())
    .toEqual([expect.stringContaining('Salon Nord')]);
});

test('check 1: the inbox of a workspace without channels links to Channels', async ({
  page,
  owner,
}) => {
  await signIn(page, owner.email);
  await expect(getVisibleText(page, 'No conversations yet — connect a channel')).toBeVisible();

  await getButton(page, 'Connect a channel').first().click();

  await expect(page.getByRole('heading', { name: 'Channels' })).toBeVisible();
});

test('Settings keeps the checklist while the catalog is empty', async ({ page, owner }) => {
  await (await createCustomerOn(owner, 'whatsapp')).sendText('Hello');
  await signIn(page, owner.email);

  await openSetting(page, 'Add your services and prices');

  await expect(getVisibleText(page, 'No services yet')).toBeVisible();
});
