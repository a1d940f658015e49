import { useMemo } from 'react';
import type { IMessage } from 'react-native-gifted-chat';

import { useLazyListMessagesQuery, useListMessagesQuery } from '@core/api';
import type { Message } from '@core/api';
import type { OutboxEntry } from '@core/outbox/outboxSlice';
import { useAppSelector } from '@core/storeHooks';
import { useToast } from '@shared/hooks';

import { useMessagesAround } from './useMessagesAround';

/** A row of the thread: a stored message, or one that is still in the outbox. */
export type ThreadItem = IMessage & ({ message: Message } | { outboxEntry: OutboxEntry });

function buildThreadItems(messages: Message[], outboxEntries: OutboxEntry[]): ThreadItem[] {
  const unstoredEntries = outboxEntries.filter(
    ({ command }) => !messages.some(message => message.clientId === command.clientId),
  );
  return [
    ...unstoredEntries.reverse().map(outboxEntry => ({
      _id: outboxEntry.command.clientId,
      text: outboxEntry.command.text ?? '',
      createdAt: Date.parse(outboxEntry.createdAt),
      user: { _id: 'out' },
      outboxEntry,
    })),
    ...messages.map(message => ({
      _id: message.clientId ?? message.id,
      text: message.text,
      createdAt: Date.parse(message.createdAt),
      user: { _id: message.direction },
      message,
    })),
  ];
}

/** Returns whether `older` reaches `newest`, so that no message lies between them. */
function areContiguous(newest: Message[], older: Message[]): boolean {
  return newest.some(({ id }) => id === older[0]?.id);
}

/** With `anchorId`, the thread shows the messages around it, and the newest ones if they adjoin. */
export function useThread(conversationId: string, anchorId: string | undefined) {
  const { showApiError } = useToast();
  const cachedMessages = useAppSelector(state => state.messages[conversationId]);
  const outbox = useAppSelector(state => state.outbox);
  const firstPageQuery = useListMessagesQuery(
    { id: conversationId },
    { refetchOnMountOrArgChange: true },
  );
  const [fetchPage, olderPageQuery] = useLazyListMessagesQuery();

  const anchorRange = useMessagesAround(conversationId, anchorId);
  const hasGap =
    anchorRange.messages !== undefined &&
    !areContiguous(cachedMessages ?? [], anchorRange.messages);

  const items = useMemo(() => {
    const newestMessages = hasGap ? [] : (cachedMessages ?? []);
    const olderMessages = (anchorRange.messages ?? []).filter(
      message => !newestMessages.some(({ id }) => id === message.id),
    );
    return buildThreadItems(
      [...newestMessages, ...olderMessages],
      outbox.filter(entry => !hasGap && entry.command.conversationId === conversationId),
    );
  }, [anchorRange.messages, cachedMessages, conversationId, hasGap, outbox]);

  // A refetched first page replaces the older pages, so paging continues from the latest response.
  const isOlderPageLatest =
    (olderPageQuery.fulfilledTimeStamp ?? 0) > (firstPageQuery.fulfilledTimeStamp ?? 0);
  const nextCursor = (isOlderPageLatest ? olderPageQuery : firstPageQuery).data?.nextCursor;

  const loadOlderMessages = () => {
    if (nextCursor && !olderPageQuery.isFetching) {
      fetchPage({ id: conversationId, cursor: nextCursor }).unwrap().catch(showApiError);
    }
  };

  const isLocatingAnchor =
    anchorId !== undefined && (anchorRange.isLoading || firstPageQuery.isLoading);
  const hasData = !isLocatingAnchor && (items.length > 0 || firstPageQuery.data !== undefined);
  return {
    threadQuery: { ...firstPageQuery, data: hasData ? items : undefined },
    /** Set while newer messages exist than those shown. */
    newestLoadedId: hasGap ? anchorRange.messages?.[0]?.id : undefined,
    loadOlderMessages: anchorRange.messages ? anchorRange.loadOlderMessages : loadOlderMessages,
    isLoadingOlder: anchorRange.isLoadingOlder || olderPageQuery.isFetching,
  };
}
