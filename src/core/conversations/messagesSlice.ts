import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { api } from '../api';
import type { Message } from '../api';
import { serverEventReceived, syncCompleted } from '../realtime/realtimeActions';
import { sessionStarted } from '../session/sessionActions';

/** Each conversation's loaded messages, newest first. */
export type MessagesState = Record<string, Message[]>;

const initialState: MessagesState = {};

function compareMessages(left: Message, right: Message): number {
  return Date.parse(right.createdAt) - Date.parse(left.createdAt) || right.sequence - left.sequence;
}

function mergeMessage(state: MessagesState, message: Message) {
  const thread = state[message.conversationId] ?? [];
  const cachedMessage = thread.find(({ id }) => id === message.id);
  if (!cachedMessage || cachedMessage.version < message.version) {
    state[message.conversationId] = [message, ...thread.filter(({ id }) => id !== message.id)].sort(
      compareMessages,
    );
  }
}

export const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_state, { payload }) =>
        Object.fromEntries(
          (payload.storedData.threads ?? []).map(thread => [thread[0]?.conversationId, thread]),
        ),
      )
      .addCase(serverEventReceived, (state, { payload: event }) => {
        if (
          event.type === 'message:new' ||
          event.type === 'message:status' ||
          event.type === 'message:ack'
        ) {
          mergeMessage(state, event.message);
        }
      })
      .addCase(syncCompleted, (state, { payload }) => {
        payload.removedIds.forEach(conversationId => delete state[conversationId]);
      })
      .addMatcher(api.endpoints.listMessages.matchFulfilled, (state, { payload, meta }) => {
        const { id: conversationId, cursor, aroundId } = meta.arg.originalArgs;
        // A thread holds only consecutive messages, starting with the newest.
        if (aroundId) {
          return;
        }
        const oldestMessage = payload.items.at(-1);
        // Messages cached before the first page may be separated from it by a gap.
        if (!cursor && oldestMessage) {
          state[conversationId] = (state[conversationId] ?? []).filter(
            message => compareMessages(message, oldestMessage) <= 0,
          );
        }
        payload.items.forEach(message => mergeMessage(state, message));
      })
      .addMatcher(
        isAnyOf(
          api.endpoints.retryMessage.matchFulfilled,
          api.endpoints.reactToMessage.matchFulfilled,
        ),
        (state, { payload }) => mergeMessage(state, payload),
      ),
});
