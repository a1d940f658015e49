import { addMember } from '../../dev/seed/team';
import { getButton, getField, getVisibleText, signIn } from '../support/app';
import { config, createEmail, expect, test } from '../support/fixtures';
import { createDeal, dragDeal, getColumn, openPipeline } from '../support/sales';

test('check 11: a deal is lost only with a reason', async ({ page, owner }) => {
  const deal = await createDeal(owner);
  await signIn(page, owner.email);
  await openPipeline(page);
  await getButton(page, /^Balayage/).click();
  await page.getByRole('radio', { name: 'Lost' }).click();

  await getButton(page, 'Mark as lost').click();
  await expect(getVisibleText(page, 'Choose why this deal was lost.')).toBeVisible();
  await getButton(page, 'No reply').click();
  await getButton(page, 'Mark as lost').click();

  await expect
    .poll(() => owner.api.get(`/deals/${deal.id}`))
    .toMatchObject({ status: 'lost', lostReason: 'No reply' });
});

test('a deal held at the edge scrolls the board to the last stage', async ({ page, owner }) => {
  await createDeal(owner);
  await signIn(page, owner.email);
  await openPipeline(page);

  await dragDeal(page, getButton(page, /^Balayage/), 380, 420);
  await expect(getColumn(page, 'Booked')).toBeInViewport({ ratio: 0.9 });
  await page.mouse.up();

  await expect(getColumn(page, 'Booked')).toContainText('Balayage');
});

test('a deal dropped on Won is won', async ({ page, owner }) => {
  const deal = await createDeal(owner);
  await signIn(page, owner.email);
  await openPipeline(page);

  await dragDeal(page, getButton(page, /^Balayage/), 100, 700);
  await page.mouse.up();

  await expect.poll(() => owner.api.get(`/deals/${deal.id}`)).toMatchObject({ status: 'won' });
});

test('a refused move returns the card and says why', async ({ page, owner }) => {
  await createDeal(owner);
  const agent = await addMember(config, owner, {
    name: 'Aylin Demir',
    email: createEmail(),
    role: 'agent',
  });
  await signIn(page, agent.email);
  await openPipeline(page);

  await dragDeal(page, getButton(page, /^Balayage/), 280, 420);
  await page.mouse.up();

  await expect(getVisibleText(page, /Only this deal’s owner/)).toBeVisible();
  await expect(getColumn(page, 'New')).toContainText('Balayage');
});

test('a deal can be added for a new customer', async ({ page, owner }) => {
  await signIn(page, owner.email);
  await openPipeline(page);

  await getButton(page, 'New deal').click();
  await getField(page, 'Search by name or number').fill('Mia Falk');
  await getButton(page, 'Add “Mia Falk”').click();
  await getButton(page, 'Add customer').click();
  await getField(page, 'Title').fill('Colour');
  await getField(page, 'Value').fill('80,50');
  await getButton(page, 'Save').click();

  await expect(getColumn(page, 'New')).toContainText(/Colour.*Mia Falk.*€80.50/);
});

test('a deal dropped on Lost asks for the reason', async ({ page, owner }) => {
  await createDeal(owner);
  await signIn(page, owner.email);
  await openPipeline(page);

  await dragDeal(page, getButton(page, /^Balayage/), 290, 700);
  await page.mouse.up();

  await expect(getVisibleText(page, 'Why was it lost?')).toBeVisible();
});
