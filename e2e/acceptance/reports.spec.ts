import { readFile } from 'node:fs/promises';

import type { SeededMember } from '../../dev/seed/accounts';
import { SAMPLE_MEMBERS } from '../../dev/seed/team';
import { getButton, getVisibleText, openTab } from '../support/app';
import { expect, test } from '../support/fixtures';
import { chooseLastDay, clickFigureAfterScroll, openReports } from '../support/reports';
import { createDeal, openPipeline } from '../support/sales';

async function createWonDeal(owner: SeededMember) {
  const deal = await createDeal(owner);
  await owner.api.patch(`/deals/${deal.id}`, { status: 'won' });
}

test('check 11: a deal lost with a reason appears in the lost reasons', async ({ page, owner }) => {
  await createDeal(owner);
  await openReports(page, owner.email);
  await expect(getVisibleText(page, 'Nothing in these days')).toBeVisible();

  await openPipeline(page);
  await getButton(page, /^Balayage/).click();
  await page.getByRole('radio', { name: 'Lost' }).click();
  await getButton(page, 'Price too high').click();
  await getButton(page, 'Mark as lost').click();
  await openTab(page, 'Reports');

  await getButton(page, 'Price too high: 1, 100%').click();
  await expect(getButton(page, /Greta Lind/)).toContainText('Balayage · Lost');
});

test('a touched bar shows its revenue and opens its deals', async ({ page, owner }) => {
  await createWonDeal(owner);
  await openReports(page, owner.email);
  const chart = page.getByRole('slider', { name: 'Revenue over time' });

  await chart.click();
  await expect(getVisibleText(page, 'AI €0 · Team €0')).toBeVisible();
  await chart.click({
    position: { x: (await chart.evaluate(node => node.clientWidth)) - 3, y: 50 },
  });
  await getButton(page, /AI €0 · Team €140/).click();
  await getButton(page, /Greta Lind/).click();

  await expect(page.getByRole('radio', { name: 'Won' })).toBeChecked();
});

test('the report is exported as CSV', async ({ page, owner }) => {
  await createWonDeal(owner);
  await openReports(page, owner.email);
  const download = page.waitForEvent('download');

  await getButton(page, 'Export as CSV').click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '"This period","Revenue",140.00',
  );
});

for (const [lastDay, expectedMessage] of [
  ['2020-01-01', 'The last day can’t be before the first day.'],
  ['2099-01-01', 'Choose a range of 2 years or less.'],
] as const) {
  test(`a range that ends on ${lastDay} is refused with its cause`, async ({ page, owner }) => {
    await openReports(page, owner.email);

    await chooseLastDay(page, lastDay);

    await expect(getVisibleText(page, expectedMessage)).toBeVisible();
    await expect(getButton(page, 'Show report')).toBeDisabled();
  });
}

test('the department filter limits the team table', async ({ page }) => {
  await openReports(page, SAMPLE_MEMBERS[0].email);
  await expect(getButton(page, /^Aylin Demir, Chats/)).toBeVisible();

  await getButton(page, /^Department:/).click();
  await getButton(page, 'Hair').click();
  await expect(getButton(page, /^Aylin Demir, Chats/)).toBeHidden();
});

test('a member’s figures open their conversations', async ({ page }) => {
  await openReports(page, SAMPLE_MEMBERS[0].email);

  await clickFigureAfterScroll(page, /^Marco Ricci, Chats/);
  await getButton(page, /(Bauer|Fuchs|Gruber|Moser|Novak|Wagner)/)
    .first()
    .click();

  await expect(page.getByTestId('message-bubble').first()).toBeVisible();
});

test('an agent without the permission sees no figures', async ({ page }) => {
  await openReports(page, SAMPLE_MEMBERS[2].email);

  await expect(getVisibleText(page, 'No permission')).toBeVisible();
  await expect(getButton(page, 'Export as CSV')).toBeHidden();
});

test('the weighted value opens the open deals', async ({ page, owner }) => {
  await createDeal(owner);
  await createWonDeal(owner);
  await openReports(page, owner.email);

  await clickFigureAfterScroll(page, /^Weighted value/);

  await expect(getButton(page, /Greta Lind/)).toHaveCount(1);
});

test('the selected hour of the heat map opens its conversations', async ({
  page,
  owner,
  customer,
}) => {
  await customer.sendText('How much is a haircut?');
  await openReports(page, owner.email);

  await clickFigureAfterScroll(page, / · 1 message/);

  await expect(getButton(page, /Sofia Marin/)).toBeVisible();
});
