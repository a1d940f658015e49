import { getBubble, getButton, openSetting, signIn } from '../support/app';
import { expect, test } from '../support/fixtures';
import { mockServer } from '../support/MockCustomer';

test('tapping the notification of a new message opens its conversation', async ({
  page,
  owner,
  customer,
}) => {
  const registration = page.waitForResponse('**/me/device');
  await signIn(page, owner.email);
  await registration;
  await customer.sendText('How much is a haircut?');
  await page.waitForFunction('deskbell.notifications.displayed.size === 1');

  await page.evaluate(
    'deskbell.notifications.displayed.forEach(deskbell.notifications.pressNotification)',
  );

  await expect(getBubble(page, 'How much is a haircut?')).toBeVisible();
});

test('the test notification passes through APNs', async ({ page, owner }) => {
  await signIn(page, owner.email);
  await openSetting(page, 'Notifications');

  await getButton(page, 'Send a test notification').click();

  const deviceToken = await page.evaluate('deskbell.push.deviceToken');
  await expect
    .poll(() => mockServer.get(`/apns/3/device/${deviceToken}`))
    .toMatchObject([{ aps: { alert: { title: 'Deskbell' } } }]);
});
