import type { Locator, Page } from '@playwright/test';

import { createAccountId } from '../../dev/mock-server/meta/credentials';
import type { SeededMember } from '../../dev/seed/accounts';
import { connectChannel } from '../../dev/seed/conversations';
import type { Platform } from '../../src/core/api/generated';
import { getButton } from './app';
import { findChromium } from './findChromium';
import { MockCustomer } from './MockCustomer';

/** Gives Chromium a microphone that plays a tone. */
export const FAKE_MICROPHONE_OPTIONS = {
  launchOptions: {
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
  },
  permissions: ['microphone'],
};

/** Connects a new channel and returns a customer of it. */
export async function createCustomerOn(
  owner: SeededMember,
  platform: Platform,
  name = 'Nora Weiss',
) {
  const accountId = createAccountId(platform);
  await connectChannel(owner, accountId);
  return new MockCustomer(accountId, name);
}

export async function disableAi(owner: SeededMember) {
  await owner.api.patch('/ai-settings', { enabled: false });
}

export async function addToConversation(page: Page, label: string) {
  await getButton(page, 'Add to conversation').click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

export async function chooseFile(page: Page, file: Parameters<Locator['setInputFiles']>[0]) {
  await addToConversation(page, 'Photo or file');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(file);
}

/** Adds a sticker in the open sticker sheet. */
export async function addSticker(page: Page, picturePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a sticker').click();
  await (await fileChooser).setFiles(picturePath);
  await getButton(page, 'Send sticker 1').waitFor();
}

export async function swipeRow(page: Page, customerName: string, distance: number) {
  const bounds = await page.getByRole('button', { name: customerName }).boundingBox();
  const y = (bounds?.y ?? 0) + 30;
  await page.mouse.move(195, y);
  await page.mouse.down();
  await page.mouse.move(195 + distance, y, { steps: 12 });
  await page.mouse.up();
}

/** Presses the app's sign-in button and returns the server's page. */
export async function openSignInPage(page: Page) {
  const popup = page.waitForEvent('popup');
  await getButton(page, /^Continue with/).click();
  return popup;
}
