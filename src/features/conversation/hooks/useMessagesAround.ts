import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';

import { useLazyListMessagesQuery, useListMessagesQuery } from '@core/api';
import type { ListMessagesApiResponse } from '@core/api';
import { useToast } from '@shared/hooks';

/** Loads the part of a thread that surrounds `aroundId`, which can be far from the cached end. */
export function useMessagesAround(id: string, aroundId: string | undefined) {
  const { showApiError } = useToast();
  const query = useListMessagesQuery(aroundId ? { id, aroundId } : skipToken, {
    refetchOnMountOrArgChange: true,
  });
  const [fetchPage, { isFetching }] = useLazyListMessagesQuery();
  const [olderPages, setOlderPages] = useState<ListMessagesApiResponse[]>([]);
  const cursor = (olderPages.at(-1) ?? query.data)?.nextCursor;
  const messages = useMemo(
    () => query.data && [query.data, ...olderPages].flatMap(page => page.items),
    [olderPages, query.data],
  );

  const loadOlderMessages = () => {
    if (cursor && !isFetching) {
      fetchPage({ id, aroundId, cursor })
        .unwrap()
        .then(page => setOlderPages([...olderPages, page]), showApiError);
    }
  };

  return { messages, isLoading: query.isLoading, loadOlderMessages, isLoadingOlder: isFetching };
}
