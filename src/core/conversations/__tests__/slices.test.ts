import { buildConversation, buildMessage } from '../../../../dev/testing/builders';
import { serverEventReceived, syncCompleted } from '../../realtime/realtimeActions';
import { conversationsSlice } from '../conversationsSlice';
import { messagesSlice } from '../messagesSlice';

function reduceEvents(slice, events) {
  return events.map(serverEventReceived).reduce(slice.reducer, undefined);
}

it('discards a conversation event older than the cached copy', () => {
  const state = reduceEvents(conversationsSlice, [
    {
      type: 'conversation:update',
      conversation: buildConversation({ id: 'a', version: 2, unreadCount: 0 }),
    },
    {
      type: 'conversation:update',
      conversation: buildConversation({ id: 'a', version: 1, unreadCount: 5 }),
    },
  ]);

  expect(state.entities.a.unreadCount).toBe(0);
});

it('sorts an urgent conversation before a newer one', () => {
  const state = reduceEvents(conversationsSlice, [
    {
      type: 'conversation:update',
      conversation: buildConversation({ id: 'newer', lastMessageAt: '2027-01-02T00:00:00Z' }),
    },
    {
      type: 'conversation:update',
      conversation: buildConversation({
        id: 'urgent',
        lastMessageAt: '2027-01-01T00:00:00Z',
        isUrgent: true,
      }),
    },
  ]);

  expect(state.ids).toEqual(['urgent', 'newer']);
});

it('keeps the newer status when the acknowledgement arrives after it', () => {
  const state = reduceEvents(messagesSlice, [
    {
      type: 'message:status',
      message: buildMessage({ conversationId: 'a', version: 3, status: 'delivered' }),
    },
    {
      type: 'message:ack',
      message: buildMessage({ conversationId: 'a', version: 1, status: 'queued' }),
    },
  ]);

  expect(state.a.map(message => message.status)).toEqual(['delivered']);
});

it('deletes the messages of a conversation that a sync removed', () => {
  const state = messagesSlice.reducer(
    { a: [buildMessage()] },
    syncCompleted({ items: [], removedIds: ['a'] }),
  );

  expect(state).toEqual({});
});
