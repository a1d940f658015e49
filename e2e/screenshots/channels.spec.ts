import { buildAccessToken } from '../../dev/mock-server/meta/credentials';
import { getButton, openSetting, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createCustomerOn, openSignInPage } from '../support/messaging';
import { mockServer } from '../support/MockCustomer';

test('channels', async ({ page, owner }) => {
  for (const platform of ['whatsapp', 'instagram', 'instagram'] as const) {
    await createCustomerOn(owner, platform);
  }
  await (await createCustomerOn(owner, 'instagram')).sendText('', { story: 'mention' });
  const customer = await createCustomerOn(owner, 'messenger');
  await signIn(page, owner.email);
  await mockServer.post('/customer/expired-tokens', {
    token: buildAccessToken(customer.accountId),
  });
  await customer.sendText('How much is a haircut?');
  await getButton(page, 'Reconnect').waitFor();
  await captureScreen(page, 'inbox-channel-expired');
  await openSetting(page, 'Channels');
  await captureScreen(page, 'channels');
  await getButton(page, /^\+43/).click();
  await getButton(page, 'Message templates').click();
  await captureScreen(page, 'channels-templates');
  await getButton(page, 'Back').click();
  await getButton(page, 'Connect another number').click();
  await captureScreen(page, 'channels-connect');
  const signInPage = await openSignInPage(page);
  await captureScreen(signInPage, 'channels-sign-in-page');
  await signInPage.getByText('Continue with').click();
  await signInPage.getByRole('link', { name: 'Return to Deskbell' }).dispatchEvent('click');
  await captureScreen(page, 'channels-choose-account');
  await getButton(page, 'Back').click();
  await getButton(page, 'Use an access token').click();
  await captureScreen(page, 'channels-token');
});
