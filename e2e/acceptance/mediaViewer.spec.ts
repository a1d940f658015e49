import type { Page } from '@playwright/test';

import { uploadSampleMedia } from '../../dev/seed/sampleMedia';
import { getButton, getVisibleText, openConversation, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { disableAi } from '../support/messaging';
import { mockServer } from '../support/MockCustomer';
import type { MockCustomer } from '../support/MockCustomer';

const VIEWPORT_WIDTH = 390;
const CENTER = { x: VIEWPORT_WIDTH / 2, y: 420 };
/** Few enough for a pinch to be as short as a tap. */
const PINCH_STEP_COUNT = 8;

test.use({ hasTouch: true });

test.beforeEach(async ({ page, owner, customer }) => {
  await disableAi(owner);
  await customer.sendText('Hello there');
  await signIn(page, owner.email);
  await openConversation(page, customer.name);
});

async function measurePhotoScale(page: Page) {
  const bounds = await page.getByRole('img', { name: 'Photo' }).boundingBox();
  return (bounds?.width ?? 0) / VIEWPORT_WIDTH;
}

async function openPhoto(page: Page, customer: MockCustomer) {
  await customer.sendMedia('photo');
  await getButton(page, 'Photo').click();
  await expect.poll(() => measurePhotoScale(page)).toBe(1);
}

/** Moves two touch points from `startDistance` to `endDistance` apart. */
async function pinchScreen(page: Page, startDistance: number, endDistance: number) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= PINCH_STEP_COUNT; step += 1) {
    const distance = startDistance + ((endDistance - startDistance) * step) / PINCH_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-0.5, 0.5].map((side, id) => ({
        id,
        x: CENTER.x + side * distance,
        y: CENTER.y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a pinch enlarges a photo', async ({ page, customer }) => {
  await openPhoto(page, customer);

  await pinchScreen(page, 80, 320);

  await expect.poll(() => measurePhotoScale(page)).toBeGreaterThan(2);
});

test('a pinch reduces a photo no further than to the screen’s width', async ({
  page,
  customer,
}) => {
  await openPhoto(page, customer);
  await pinchScreen(page, 100, 240);
  await expect.poll(() => measurePhotoScale(page)).toBeGreaterThan(1);

  await pinchScreen(page, 340, 40);

  await expect.poll(() => measurePhotoScale(page)).toBe(1);
});

test('a double tap enlarges a photo', async ({ page, customer }) => {
  await openPhoto(page, customer);

  await page.mouse.dblclick(CENTER.x, CENTER.y);

  await expect.poll(() => measurePhotoScale(page)).toBe(2.5);
});

test('a video plays to its end', async ({ page, customer }) => {
  await customer.sendMedia('video');

  await getButton(page, /^Video/).click();

  await expect(page.locator('video')).toHaveJSProperty('ended', true);
});

test('a video that cannot be decoded shows a failure', async ({ page, customer }) => {
  const media = await uploadSampleMedia(mockServer.baseUrl, 'document');
  await customer.sendText('', { media: { ...media, type: 'video', fileName: undefined } });

  await getButton(page, /^Video/).click();

  await expect(getVisibleText(page, 'Couldn’t load this')).toBeVisible();
});
