import { FlashList } from '@shopify/flash-list';
import React, { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants';
import { ListGroupCell } from './ListGroupCell';
import { QueryBoundary } from './QueryBoundary';
import type { QueryState } from './QueryBoundary';
import { ScreenScrollView } from './ScreenScrollView';

export interface PagedQueryState<Item> extends QueryState<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  placeholder: React.ReactElement;
  dividerInset?: number;
  renderRow(item: Item): React.ReactElement;
}

/** A grouped list that loads its next page near the end, and refreshes when pulled. */
export function PagedList<Item extends { id: string }>({
  query,
  placeholder,
  dividerInset,
  renderRow,
}: PagedListProps<Item>) {
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = query.data?.pages.flatMap(page => page.items) ?? [];
  const handleRefresh = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };
  return (
    <QueryBoundary query={query}>
      {() =>
        items.length === 0 ? (
          <ScreenScrollView>{placeholder}</ScreenScrollView>
        ) : (
          <FlashList
            data={items}
            keyExtractor={item => item.id}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + SPACING.lg }]}
            renderItem={({ item, index }) => (
              <ListGroupCell
                isFirst={index === 0}
                isLast={index === items.length - 1}
                dividerInset={dividerInset}>
                {renderRow(item)}
              </ListGroupCell>
            )}
          />
        )
      }
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
