import { useMemo } from 'react';
import type { IMessage } from 'react-native-gifted-chat';

import { useLazyListMessagesQuery, useListMessagesQuery } from '@core/api';
import type { Message } from '@core/api';
import type { OutboxEntry } from '@core/outbox/outboxSlice';
import { useAppSelector } from '@core/storeHooks';
import { useToast } from '@shared/hooks';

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

export function useThread(conversationId: string) {
  const { showApiError } = useToast();
  const messages = useAppSelector(state => state.messages[conversationId]);
  const outbox = useAppSelector(state => state.outbox);
  const firstPageQuery = useListMessagesQuery(
    { id: conversationId },
    { refetchOnMountOrArgChange: true },
  );
  const [fetchPage, olderPageQuery] = useLazyListMessagesQuery();

  const items = useMemo(
    () =>
      buildThreadItems(
        messages ?? [],
        outbox.filter(entry => entry.command.conversationId === conversationId),
      ),
    [conversationId, messages, outbox],
  );

  // A refetched first page replaces the older pages, so paging continues from the latest response.
  const isOlderPageLatest =
    (olderPageQuery.fulfilledTimeStamp ?? 0) > (firstPageQuery.fulfilledTimeStamp ?? 0);
  const nextCursor = (isOlderPageLatest ? olderPageQuery : firstPageQuery).data?.nextCursor;

  const loadOlderMessages = () => {
    if (nextCursor && !olderPageQuery.isFetching) {
      fetchPage({ id: conversationId, cursor: nextCursor }).unwrap().catch(showApiError);
    }
  };

  return { items, firstPageQuery, loadOlderMessages, isLoadingOlder: olderPageQuery.isFetching };
}
