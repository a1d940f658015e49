import { buildConversation, buildMessage } from './builders';
import { startFakeBackend } from './fakeBackend';
import { renderApp, waitUntilSynced } from './renderApp';

const CONVERSATION_COUNT = 5000;
const LATEST_MESSAGE_TIME_MS = Date.parse('2027-01-05T10:00:00Z');

/** Renders the app with "Customer 0" to "Customer 4999" in its store, newest first. */
export async function renderLargeInbox(lastMessageText = 'Hello') {
  const conversations = Array.from({ length: CONVERSATION_COUNT }, (_, index) =>
    buildConversation({
      id: `conversation-${index}`,
      customer: { name: `Customer ${index}`, language: 'en', leadScore: 'warm' },
      lastMessageAt: new Date(LATEST_MESSAGE_TIME_MS - index * 1000).toISOString(),
      lastMessageText,
    }),
  );
  const messages = Array.from({ length: 10 }, (_, index) =>
    buildMessage({ id: `message-${index}`, conversationId: 'conversation-0', sequence: index }),
  );
  const backend = await startFakeBackend({ conversations, messages });
  const { store, services } = await renderApp(backend);
  const waitForRequests = () => waitUntilSynced(store);
  await waitForRequests();
  expect(store.getState().conversations.ids).toHaveLength(CONVERSATION_COUNT);
  return { backend, store, services, waitForRequests };
}
