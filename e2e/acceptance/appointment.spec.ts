import { bookHaircut, openBookingDate } from '../support/agenda';
import { getBubble, getButton, getVisibleText, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ page, owner, customer }) => {
  await bookHaircut(owner, customer);
  await signIn(page, owner.email);
  await openBookingDate(page);
  await getButton(page, /^Sofia Marin, Haircut, 10:00/).click();
});

test('"Done and paid" wins the deal after a confirmation', async ({ page, owner }) => {
  await getButton(page, 'Done and paid').click();
  await getButton(page, 'Yes, it’s paid').click();

  await expect.poll(() => owner.api.listItems('/deals')).toMatchObject([{ status: 'won' }]);
});

test('a finished appointment no longer awaits the customer’s confirmation', async ({ page }) => {
  await getVisibleText(page, 'Not confirmed yet').waitFor();

  await getButton(page, 'Done').click();

  await expect(getVisibleText(page, 'Not confirmed yet')).toBeHidden();
});

test('"Book again" keeps the service', async ({ page }) => {
  await getButton(page, 'Done').click();

  await getButton(page, 'Book again').click();

  await expect(getButton(page, 'Service: Haircut')).toBeVisible();
});

test('"Send a message" opens the customer’s conversation', async ({ page }) => {
  await getButton(page, 'Send a message').click();

  await expect(getBubble(page, 'How much is a haircut?')).toBeVisible();
});
