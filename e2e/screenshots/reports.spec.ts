import type { Page } from '@playwright/test';

import { SAMPLE_MEMBERS } from '../../dev/seed/team';
import { getButton } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseLastDay, openReports } from '../support/reports';

async function captureSection(page: Page, heading: string, name: string) {
  await page.getByRole('heading', { name: heading, exact: true }).evaluate(node => {
    node.style.scrollMarginTop = '36px';
    node.scrollIntoView();
  });
  await captureScreen(page, name);
}

test('sample report', async ({ page }) => {
  await openReports(page, SAMPLE_MEMBERS[0].email);
  await captureSection(page, 'Revenue', 'reports');
  await captureSection(page, 'Team', 'reports-team');
  await captureSection(page, 'Pipeline by stage', 'reports-pipeline');
  await captureSection(page, 'Busiest hours', 'reports-hours');
});

test('report ranges and records', async ({ page }) => {
  await openReports(page, SAMPLE_MEMBERS[0].email);
  await getButton(page, /^Date range:/).click();
  await captureScreen(page, 'reports-ranges');
  await getButton(page, /^Last 90 days/).click();
  await page.getByRole('slider', { name: 'Revenue over time' }).click();
  await captureScreen(page, 'reports-selected-bar');
  await getButton(page, /· Team/).click();
  await captureScreen(page, 'reports-records');
});

test('empty report', async ({ page, owner }) => {
  await openReports(page, owner.email);
  await captureScreen(page, 'reports-empty');
  await chooseLastDay(page, '2020-01-01');
  await captureScreen(page, 'reports-reversed-range');
});

test('report without permission', async ({ page }) => {
  await openReports(page, SAMPLE_MEMBERS[2].email);
  await captureScreen(page, 'reports-no-permission');
});
