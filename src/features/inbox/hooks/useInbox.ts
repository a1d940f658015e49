import { useMemo, useState } from 'react';

import { useCountConversationsQuery, useListConversationsQuery } from '@core/api';
import type { Conversation, ConversationStatus, InboxCounts, Platform, User } from '@core/api';
import {
  compareConversations,
  selectAllConversations,
} from '@core/conversations/conversationsSlice';
import { useAccount } from '@core/session/sessionHooks';
import { useAppSelector } from '@core/storeHooks';
import type { QueryState } from '@shared/components';
import { useConnection } from '@shared/hooks';

type InboxFilter = keyof InboxCounts;

export interface InboxView {
  filter: InboxFilter;
  platform?: Platform;
  status?: ConversationStatus;
}

export const DEFAULT_VIEW: InboxView = { filter: 'all', status: 'open' };

export function isDefaultView({ filter, platform, status }: InboxView): boolean {
  return filter === DEFAULT_VIEW.filter && status === DEFAULT_VIEW.status && !platform;
}

function matchesFilter(conversation: Conversation, filter: InboxFilter, userId: string): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'unread':
      return conversation.unreadCount > 0;
    case 'unassigned':
      return !conversation.assigneeId;
    case 'mine':
      return conversation.assigneeId === userId;
  }
}

/** A conversation without a message is not listed. */
export function matchesView(
  conversation: Conversation,
  { filter, platform, status }: InboxView,
  user: User,
): boolean {
  return (
    Boolean(conversation.lastMessageAuthor) &&
    user.visibleDepartmentIds.includes(conversation.departmentId) &&
    (!platform || conversation.platform === platform) &&
    (!status || conversation.status === status) &&
    matchesFilter(conversation, filter, user.id)
  );
}

/** Pages fill the conversations slice; the list reads the slice, so events update it at once. */
export function useInbox(view: InboxView) {
  const { user } = useAccount();
  const { data: totals } = useCountConversationsQuery({});
  const { isOffline } = useConnection();
  const cachedConversations = useAppSelector(selectAllConversations);
  const hasSynced = useAppSelector(state => state.conversations.syncCursor !== null);
  const listKey = `${JSON.stringify(view)}:${useAppSelector(state => state.conversations.resetCount)}`;
  const [lastPage, setLastPage] = useState<{ listKey: string; cursor?: string }>({ listKey });
  if (lastPage.listKey !== listKey) {
    setLastPage({ listKey });
  }

  const pageQuery = useListConversationsQuery(
    { ...view, cursor: lastPage.cursor },
    { refetchOnMountOrArgChange: true },
  );
  const nextCursor = pageQuery.currentData?.nextCursor;
  // Cached rows beyond the loaded pages can have gaps between them, so they show only offline.
  const loadedPage = lastPage.cursor ? pageQuery.data : pageQuery.currentData;
  const lastLoadedConversation =
    loadedPage?.nextCursor && !isOffline ? loadedPage.items.at(-1) : undefined;

  const conversations = useMemo(
    () =>
      cachedConversations.filter(
        conversation =>
          matchesView(conversation, view, user) &&
          (!lastLoadedConversation ||
            compareConversations(conversation, lastLoadedConversation) <= 0),
      ),
    [cachedConversations, lastLoadedConversation, user, view],
  );
  const hasData =
    conversations.length > 0 || pageQuery.currentData !== undefined || (hasSynced && isOffline);
  const inboxQuery: QueryState<Conversation[]> = {
    ...pageQuery,
    data: hasData ? conversations : undefined,
  };

  const loadNextPage = () => {
    if (nextCursor) {
      setLastPage({ listKey, cursor: nextCursor });
    }
  };

  const isFirstRun =
    isDefaultView(view) &&
    inboxQuery.data?.length === 0 &&
    !totals?.all &&
    cachedConversations.length === 0;

  return { inboxQuery, isFirstRun, loadNextPage };
}
