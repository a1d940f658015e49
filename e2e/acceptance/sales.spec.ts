import type { Deal } from '../../src/core/api/generated';
import {
  getBubble,
  getButton,
  getField,
  getVisibleText,
  openConversation,
  signIn,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import type { MockCustomer } from '../support/MockCustomer';
import { openCustomer } from '../support/sales';

async function waitForLink(customer: MockCustomer, pathSegment: string): Promise<string> {
  const findLink = async () =>
    (await customer.listReceivedTexts()).join('\n').match(`http\\S+/${pathSegment}/\\w+`)?.[0] ??
    '';
  await expect.poll(findLink).not.toBe('');
  return findLink();
}

test('check 10: 2 × 50 with 10% discount and 20% tax totals 108.00', async ({ page, owner }) => {
  await owner.api.post('/customers', { name: 'Amira Haddad' });
  await signIn(page, owner.email);
  await openCustomer(page, 'Amira Haddad');
  await getButton(page, 'Quote').click();

  await getButton(page, 'Custom line').click();
  await getField(page, 'Description').fill('Facial');
  await getField(page, 'Unit price').fill('50,00');
  await getButton(page, 'One more').click();
  await getField(page, 'Discount').fill('10');
  await getField(page, 'Tax').fill('20');

  await expect(getVisibleText(page, '€108.00')).toBeVisible();
  await getButton(page, 'Save draft').click();
  await expect(getButton(page, /^Quote · €108.00/)).toContainText('Draft');
});

test('a conversation becomes a won deal through a quote and a payment link', async ({
  page,
  context,
  owner,
  customer,
}) => {
  await owner.api.sendRequest('PUT', '/payment-methods', {
    accountHolder: 'Studio Lumen',
    iban: 'AT611904300234573201',
  });
  await customer.sendText('How much is a haircut?');
  await signIn(page, owner.email);
  await openConversation(page, customer.name);
  const customerPage = await context.newPage();

  await test.step('the owner sends a quote', async () => {
    await getButton(page, 'Add to conversation').click();
    await getButton(page, 'Quote').click();
    await getButton(page, 'From catalog').click();
    await getButton(page, /^Haircut/).click();
    await getButton(page, 'One more').click();
    await getButton(page, 'Send quote').click();
    await expect(getBubble(page, 'Quote Q-0001')).toContainText('€60.00');
  });

  await test.step('the customer accepts it', async () => {
    await customerPage.goto(await waitForLink(customer, 'quote'));
    await getButton(customerPage, 'Accept quote').click();
    await expect(customerPage.getByRole('status')).toContainText('accepted');
    await expect(getBubble(page, 'Quote Q-0001')).toContainText('Accepted');
  });

  await test.step('the owner sends a payment link', async () => {
    await getButton(page, /View quote$/).click();
    await getButton(page, 'Request payment').click();
    await getButton(page, 'Send link').click();
    await customerPage.goto(await waitForLink(customer, 'pay'));
    await expect(customerPage.getByText('AT61 1904 3002 3457 3201')).toBeVisible();
  });

  await test.step('the owner marks it as paid', async () => {
    await getButton(page, /View payment link$/).click();
    await getButton(page, 'Mark as paid').click();
    await getButton(page, 'Yes, it’s paid').click();
  });

  await expect
    .poll(() => owner.api.listItems<Deal>('/deals'))
    .toMatchObject([{ status: 'won', value: '60.00' }]);
});
