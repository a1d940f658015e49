import { waitFor } from '@testing-library/react-native';

import { buildConversation, buildMessage } from '../../../../dev/testing/builders';
import { startFakeBackend } from '../../../../dev/testing/fakeBackend';
import { createTestStore } from '../../../../dev/testing/renderApp';
import { entryQueued } from '../../outbox/outboxSlice';
import { serverEventReceived } from '../../realtime/realtimeActions';
import { beginSession, endSession, restoreSession } from '../../session/sessionThunks';

const QUEUED_ENTRY = {
  command: { clientId: 'c1', conversationId: 'a', text: 'Hi' },
  createdAt: '2027-01-05T10:00:00Z',
};

async function startOfflineWithQueuedMessage() {
  const backend = await startFakeBackend();
  await backend.stop();
  const { store, services } = createTestStore(backend);
  await store.dispatch(beginSession({ token: 'token', ...backend.tables.account }));
  store.dispatch(entryQueued(QUEUED_ENTRY));
  return { backend, store, services };
}

it('keeps the session and the queue with 3 MB of cached messages', async () => {
  const { backend, store, services } = await startOfflineWithQueuedMessage();
  for (let index = 0; index < 100; index += 1) {
    const conversation = buildConversation({ id: `conversation-${index}` });
    store.dispatch(serverEventReceived({ type: 'conversation:update', conversation }));
    store.dispatch(
      serverEventReceived({
        type: 'message:new',
        message: buildMessage({ conversationId: conversation.id, text: 'x'.repeat(30_000) }),
      }),
    );
  }
  await waitFor(async () =>
    expect((await services.storage.getItem('deskbell.user-1.threads.v1'))?.length).toBeLessThan(
      1_000_000,
    ),
  );

  const restartedStore = createTestStore(backend, services).store;
  await restartedStore.dispatch(restoreSession());

  expect(restartedStore.getState().session.status).toBe('signedIn');
  expect(restartedStore.getState().outbox).toEqual([QUEUED_ENTRY]);
});

it('does not give an expired session’s outbox to another user', async () => {
  const { backend, store } = await startOfflineWithQueuedMessage();
  const { account } = backend.tables;
  await store.dispatch(endSession({ isExpired: true }));

  await store.dispatch(
    beginSession({ ...account, token: 'other', user: { ...account.user, id: 'user-2' } }),
  );

  expect(store.getState().outbox).toEqual([]);
});

it('deletes the outbox when the user signs out', async () => {
  const { backend, store } = await startOfflineWithQueuedMessage();
  await store.dispatch(endSession({ isExpired: false }));

  await store.dispatch(beginSession({ token: 'token', ...backend.tables.account }));

  expect(store.getState().outbox).toEqual([]);
});
