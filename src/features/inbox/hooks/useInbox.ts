import { useMemo, useState } from 'react';

import { useListConversationsQuery } from '@core/api';
import type { Conversation, InboxCounts } from '@core/api';
import {
  compareConversations,
  selectAllConversations,
} from '@core/conversations/conversationsSlice';
import { useAccount } from '@core/session/sessionHooks';
import { useAppSelector } from '@core/storeHooks';
import type { QueryState } from '@shared/components';
import { useConnection } from '@shared/hooks';

export type InboxFilter = keyof InboxCounts;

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

/** Pages fill the conversations slice; the list reads the slice, so events update it at once. */
export function useInbox(filter: InboxFilter) {
  const userId = useAccount().user.id;
  const { isOffline } = useConnection();
  const cachedConversations = useAppSelector(selectAllConversations);
  const hasSynced = useAppSelector(state => state.conversations.syncCursor !== null);
  const listKey = `${filter}:${useAppSelector(state => state.conversations.resetCount)}`;
  const [lastPage, setLastPage] = useState<{ listKey: string; cursor?: string }>({ listKey });
  if (lastPage.listKey !== listKey) {
    setLastPage({ listKey });
  }

  const pageQuery = useListConversationsQuery(
    { filter, cursor: lastPage.cursor },
    { refetchOnMountOrArgChange: true },
  );
  const nextCursor = pageQuery.currentData?.nextCursor;
  // Cached rows beyond the loaded pages can have gaps between them, so they show only offline.
  const loadedPage = lastPage.cursor ? pageQuery.data : pageQuery.currentData;
  const lastLoaded = loadedPage?.nextCursor && !isOffline ? loadedPage.items.at(-1) : undefined;

  const conversations = useMemo(
    () =>
      cachedConversations.filter(
        conversation =>
          matchesFilter(conversation, filter, userId) &&
          (!lastLoaded || compareConversations(conversation, lastLoaded) <= 0),
      ),
    [cachedConversations, filter, lastLoaded, userId],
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

  return { inboxQuery, loadNextPage };
}
