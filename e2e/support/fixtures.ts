import { randomInt, randomUUID } from 'node:crypto';
import path from 'node:path';

import { expect, test as baseTest } from '@playwright/test';
import type { Page } from '@playwright/test';

import { createOwner } from '../../dev/seed/accounts';
import type { SeededMember } from '../../dev/seed/accounts';
import { connectChannel } from '../../dev/seed/conversations';
import { buildE2eConfig, REPOSITORY_ROOT } from '../../dev/stack/config';
import { grantPlan } from '../../dev/stack/server';
import { MockCustomer } from './MockCustomer';

export const config = buildE2eConfig();

export const createEmail = () => `${randomUUID()}@example.com`;

/** Like an installed app, the bundle loads from disk, so the app can restart while offline. */
export async function servePreviewBundle(page: Page) {
  await page.route(`${config.previewUrl}/**`, route => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({
      path: path.join(
        REPOSITORY_ROOT,
        'build/preview',
        path.extname(pathname) ? decodeURIComponent(pathname) : 'index.html',
      ),
    });
  });
  await page.context().grantPermissions(['local-network-access']);
}

interface Fixtures {
  /** The owner of a new, empty workspace with 3 seats. */
  owner: SeededMember;
  /** Sofia Marin, on WhatsApp. Using it gives the workspace a channel and a "Haircut" for €30. */
  customer: MockCustomer;
}

export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, provide) => {
    await servePreviewBundle(page);
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
  owner: async ({}, provide) => {
    const owner = await createOwner(config, createEmail());
    grantPlan(config, owner.email, 3);
    await provide(owner);
  },
  customer: async ({ owner }, provide) => {
    const accountId = String(randomInt(10 ** 12, 10 ** 13));
    await connectChannel(owner, accountId);
    await owner.api.post('/catalog-items', {
      name: { en: 'Haircut' },
      price: '30',
      durationMin: 30,
    });
    await provide(new MockCustomer(accountId, 'Sofia Marin'));
  },
});

export { expect };
