import { createEntityAdapter, createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { api } from '../api';
import type { Conversation } from '../api';
import { serverEventReceived, syncCompleted } from '../realtime/realtimeActions';
import { sessionStarted } from '../session/sessionActions';

/** The server's inbox order: urgent first, then newest first. */
export function compareConversations(left: Conversation, right: Conversation): number {
  return (
    Number(right.isUrgent) - Number(left.isUrgent) ||
    Date.parse(right.lastMessageAt) - Date.parse(left.lastMessageAt) ||
    right.id.localeCompare(left.id)
  );
}

/** Text that was typed in a conversation and not sent. */
export interface Draft {
  text: string;
  isNote: boolean;
}

const adapter = createEntityAdapter<Conversation>({ sortComparer: compareConversations });

const initialState = adapter.getInitialState({
  syncCursor: null as string | null,
  /** The last time at which the cache was known to be current. */
  syncedAt: null as string | null,
  /** Increases when a sync discards the cache, so that lists return to their first page. */
  resetCount: 0,
  drafts: {} as Record<string, Draft>,
});

type ConversationsState = typeof initialState;

function mergeConversations(state: ConversationsState, conversations: Conversation[]) {
  // An equal version can still differ in the fields that depend on time or workspace settings.
  const changedConversations = conversations.filter(conversation => {
    const cachedConversation = state.entities[conversation.id];
    return (
      !cachedConversation ||
      (conversation.version >= cachedConversation.version &&
        JSON.stringify(conversation) !== JSON.stringify(cachedConversation))
    );
  });
  adapter.setMany(state, changedConversations);
}

export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState,
  reducers: {
    draftSaved(
      state,
      {
        payload: { conversationId, draft },
      }: PayloadAction<{ conversationId: string; draft: Draft }>,
    ) {
      if (draft.text.trim() && state.entities[conversationId]) {
        state.drafts[conversationId] = draft;
      } else {
        delete state.drafts[conversationId];
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => {
        const { conversations = [], ...syncState } = payload.storedData.inbox ?? {};
        return adapter.setAll(
          {
            ...initialState,
            ...syncState,
            drafts: Object.fromEntries(payload.storedData.drafts ?? []),
          },
          conversations,
        );
      })
      .addCase(serverEventReceived, (state, { payload: event, meta }) => {
        state.syncedAt = meta.receivedAt;
        if (event.type === 'conversation:update') {
          mergeConversations(state, [event.conversation]);
        }
      })
      .addCase(syncCompleted, (state, { payload }) => {
        adapter.removeMany(state, payload.removedIds);
        mergeConversations(state, payload.items);
        state.syncCursor = payload.cursor;
        state.syncedAt = payload.syncedAt;
        state.resetCount += Number(payload.isReset);
      })
      .addMatcher(api.endpoints.listConversations.matchFulfilled, (state, { payload }) =>
        mergeConversations(state, payload.items),
      )
      .addMatcher(
        isAnyOf(
          api.endpoints.getConversation.matchFulfilled,
          api.endpoints.updateConversation.matchFulfilled,
          api.endpoints.openConversation.matchFulfilled,
          api.endpoints.markConversationUnread.matchFulfilled,
          api.endpoints.markConversationRead.matchFulfilled,
        ),
        (state, { payload }) => mergeConversations(state, [payload]),
      ),
});

export const { draftSaved } = conversationsSlice.actions;

export const { selectAll: selectAllConversations, selectById: selectConversation } =
  adapter.getSelectors((state: { conversations: ConversationsState }) => state.conversations);
