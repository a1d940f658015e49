import type { Conversation, Department } from '../../src/core/api/generated';
import { addAgent } from '../support/accounts';
import { getButton, getVisibleText, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { openCustomer, openPipeline } from '../support/sales';

// The agent is in General, and the customer's conversation in Billing.
test.beforeEach(async ({ page, owner, customer }) => {
  await customer.sendText('How much is a haircut?');
  await expect.poll(() => customer.listReceivedTexts()).toHaveLength(1);
  const department = await owner.api.post<Department>('/departments', { name: 'Billing' });
  const [conversation] = await owner.api.listItems<Conversation>('/conversations');
  await owner.api.patch(`/conversations/${conversation?.id}`, { departmentId: department.id });
  await signIn(page, (await addAgent(owner)).email);
});

test('Message says that another department has the conversation', async ({ page, customer }) => {
  await openCustomer(page, customer.name);

  await getButton(page, 'Message').click();

  await expect(getVisibleText(page, 'another department handles')).toBeVisible();
});

test('a colleague’s deal links to the customer card', async ({ page }) => {
  await openPipeline(page);
  await getButton(page, /^Haircut/).click();

  await getButton(page, 'Customer card').click();

  await expect(getButton(page, 'Edit customer')).toBeVisible();
});

test('a deal has no link to a conversation that the agent cannot see', async ({ page }) => {
  await openPipeline(page);
  const conversationsResponse = page.waitForResponse('**/customers/*/conversations');

  await getButton(page, /^Haircut/).click();

  await (await conversationsResponse).finished();
  await getButton(page, 'Customer card').click({ trial: true });
  await expect(getButton(page, 'Open conversation')).toBeHidden();
});
