import { fireEvent, screen } from '@testing-library/react-native';

import { buildConversation } from '../../../../dev/testing/builders';
import { startFakeBackend } from '../../../../dev/testing/fakeBackend';
import { renderApp } from '../../../../dev/testing/renderApp';

async function renderInbox() {
  const backend = await startFakeBackend({ conversations: [buildConversation()] });
  await renderApp(backend);
  return { backend, row: await screen.findByText('Sofia Marin') };
}

it('shows a change whose event was lost after a pull to refresh', async () => {
  const { backend, row } = await renderInbox();
  backend.tables.conversations[0] = buildConversation({
    lastMessageText: 'Are you open?',
    version: 2,
  });

  await fireEvent(row, 'refresh');

  expect(await screen.findByText(/Are you open\?/)).toBeOnTheScreen();
});

it('keeps the list when a pull to refresh fails', async () => {
  const { backend, row } = await renderInbox();
  backend.stop();

  await fireEvent(row, 'refresh');

  expect(await screen.findByText(/Try again when you’re connected/)).toBeOnTheScreen();
  expect(screen.getByText('Sofia Marin')).toBeOnTheScreen();
});
