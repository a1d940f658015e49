import { screen } from '@testing-library/react-native';

import { buildAccount } from '../../../../dev/testing/builders';
import { startFakeBackend } from '../../../../dev/testing/fakeBackend';
import { renderApp } from '../../../../dev/testing/renderApp';

it('explains an empty inbox to a member who sees only some departments', async () => {
  const account = buildAccount();
  account.user.role = 'agent';
  account.permissions.viewAllConversations = false;
  const channels = [{ id: 'channel-1', platform: 'whatsapp', status: 'connected' }];

  await renderApp(await startFakeBackend({ account, channels, conversations: [] }));

  expect(await screen.findByText('No conversations for you yet')).toBeOnTheScreen();
});
