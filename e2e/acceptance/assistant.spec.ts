import { getBubble, getVisibleText, openConversation, sendReply, signIn } from '../support/app';
import { config, expect, test } from '../support/fixtures';
import { MockCustomer } from '../support/MockCustomer';

test('check 3: a price question is answered with the price within 10 s', async ({
  page: customerPage,
}) => {
  await customerPage.goto(config.mockServerUrl);
  await expect(customerPage.getByRole('combobox').first()).toContainText('Studio Lumen');

  await customerPage.getByLabel('Message', { exact: true }).fill('How much is a haircut?');
  await customerPage.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(customerPage.getByText('€30')).toBeVisible({ timeout: 10_000 });
});

test('a reply of the assistant appears live, marked "AI"', async ({ page, owner, customer }) => {
  await signIn(page, owner.email);

  await customer.sendText('How much is a haircut?');

  await openConversation(page, customer.name);
  await expect(getBubble(page, '€30')).toContainText('AI');
});

test('check 4: a Spanish question gets a Spanish answer in an English workspace', async ({
  page,
  owner,
  customer,
}) => {
  await signIn(page, owner.email);

  await customer.sendText('Hola, ¿cuánto cuesta un corte de pelo?');

  await openConversation(page, customer.name);
  await expect(getBubble(page, 'cuesta 30 €')).toBeVisible();
});

test('check 5: a manual reply switches the AI off for the next message', async ({
  page,
  owner,
  customer,
}) => {
  await customer.sendText('How much is a haircut?');
  await signIn(page, owner.email);
  await openConversation(page, customer.name);

  await sendReply(page, 'Lena here, happy to help');
  await expect(page.getByRole('switch', { name: 'AI replies' })).not.toBeChecked();
  await customer.sendText('What is the price of a haircut?');

  // The answer to a later customer shows that the assistant has had its turn.
  const laterCustomer = new MockCustomer(customer.accountId, 'Jonas Berger');
  await laterCustomer.sendText('How much is a haircut?');
  await expect.poll(() => laterCustomer.listReceivedTexts()).toHaveLength(1);
  expect((await customer.listReceivedTexts()).at(-1)).toBe('Lena here, happy to help');
});

test('a question about an unknown item marks the conversation urgent', async ({
  page,
  owner,
  customer,
}) => {
  await signIn(page, owner.email);

  await customer.sendText('How much is a tattoo?');

  await expect(getVisibleText(page, /Needs a person · waiting/)).toBeVisible();
});
