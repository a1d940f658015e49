import React from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, ListGroup, ListSkeleton, Text } from '@shared/components';
import type { PagedQueryState } from '@shared/components';
import { useErrorMessages } from '@shared/hooks';

interface PagedSectionProps<Item> {
  query: PagedQueryState<Item>;
  emptyMessage: string;
  maxItemCount?: number;
  dividerInset?: number;
  renderRow(item: Item): React.ReactElement;
}

/** One list on the customer's card, with its own loading, error and empty states. */
export function PagedSection<Item>({
  query,
  emptyMessage,
  maxItemCount,
  dividerInset,
  renderRow,
}: PagedSectionProps<Item>) {
  const { t } = useTranslation(['customers', 'common']);
  const { describeError } = useErrorMessages();
  const items = query.data?.pages.flatMap(page => page.items).slice(0, maxItemCount);

  if (!items) {
    return query.error ? (
      <Banner
        tone="error"
        icon="alert-circle"
        title={t('common:loadFailed')}
        message={describeError(query.error)}
        action={{ label: t('common:tryAgain'), onPress: query.refetch }}
      />
    ) : (
      <ListSkeleton />
    );
  }
  if (items.length === 0) {
    return (
      <Card isPadded>
        <Text variant="bodySmall" color="textTertiary">
          {emptyMessage}
        </Text>
      </Card>
    );
  }
  return (
    <>
      <ListGroup dividerInset={dividerInset}>{items.map(renderRow)}</ListGroup>
      {query.hasNextPage && !maxItemCount && (
        <Button
          variant="text"
          label={t('showMore')}
          isLoading={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
