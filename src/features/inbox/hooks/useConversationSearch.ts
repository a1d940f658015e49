import { useConversationPagesInfiniteQuery } from '@core/api/pagedEndpoints';
import { selectAllConversations } from '@core/conversations/conversationsSlice';
import { useAccount } from '@core/session/sessionHooks';
import { useAppSelector } from '@core/storeHooks';
import { useConnection } from '@shared/hooks';
import { matchesSearch } from '@shared/utils';

import { matchesView } from './useInbox';
import type { InboxView } from './useInbox';

/** Searches all history on the server or, offline, the cached names, numbers and previews. */
export function useConversationSearch(view: InboxView, search: string) {
  const { user } = useAccount();
  const { isOffline } = useConnection();
  const cachedConversations = useAppSelector(selectAllConversations);
  const query = useConversationPagesInfiniteQuery(
    { ...view, search, limit: 30 },
    { skip: search === '', refetchOnMountOrArgChange: true },
  );

  const results =
    isOffline && !query.currentData
      ? cachedConversations.filter(conversation => {
          const { customer, lastMessageText } = conversation;
          return (
            matchesView(conversation, view, user) &&
            matchesSearch([customer.name, customer.phone, lastMessageText].join(' '), search)
          );
        })
      : (query.isError ? query.currentData : query.data)?.pages.flatMap(page => page.items);

  return {
    searchQuery: { ...query, data: results },
    loadNextPage: () => query.hasNextPage && query.fetchNextPage(),
  };
}
