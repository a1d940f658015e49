import { act, screen, waitFor } from '@testing-library/react-native';

import { buildConversation } from '../../../../dev/testing/builders';
import { startFakeBackend } from '../../../../dev/testing/fakeBackend';
import { renderApp } from '../../../../dev/testing/renderApp';

async function renderInbox() {
  const backend = await startFakeBackend({ conversations: [buildConversation()] });
  const { store } = await renderApp(backend);
  await waitFor(() => expect(store.getState().conversations.syncCursor).toBe('cursor'));
  await screen.findByText('Sofia Marin');
  return backend;
}

/** Jest's RefreshControl passes no handler to its host view, so `fireEvent` cannot reach it. */
async function pullToRefresh() {
  const [list] = screen.container.queryAll(({ props }) => Boolean(props.refreshControl));
  await act(() => list.props.refreshControl.props.onRefresh());
}

it('shows a change whose event was lost after a pull to refresh', async () => {
  const backend = await renderInbox();
  const items = [buildConversation({ lastMessageText: 'Are you open?', version: 2 })];
  backend.stubRoute('GET /conversations/sync', { items, removedIds: [], cursor: 'next' });

  await pullToRefresh();

  expect(await screen.findByText(/Are you open\?/)).toBeOnTheScreen();
});

it('keeps the list when a pull to refresh fails', async () => {
  const backend = await renderInbox();
  await act(() => backend.stop());

  await pullToRefresh();

  expect(await screen.findByText(/Try again when you’re connected/)).toBeOnTheScreen();
  expect(screen.getByText('Sofia Marin')).toBeOnTheScreen();
});
