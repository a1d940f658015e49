import { useFocusEffect } from '@react-navigation/native';
import React, { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useCustomerHistoryPagesInfiniteQuery } from '@core/api/pagedEndpoints';

import { HistoryRow } from './HistoryRow';
import { PagedSection } from './PagedSection';

interface CustomerHistoryProps {
  customerId: string;
  maxEventCount?: number;
}

export const CustomerHistory: React.FC<CustomerHistoryProps> = ({ customerId, maxEventCount }) => {
  const { t } = useTranslation('customers');
  const historyQuery = useCustomerHistoryPagesInfiniteQuery(customerId);
  const { refetch } = historyQuery;
  // A new message does not invalidate the `customers` tag.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
  return (
    <PagedSection
      query={historyQuery}
      emptyMessage={t('history.empty')}
      maxItemCount={maxEventCount}
      renderRow={event => <HistoryRow key={event.key} event={event} />}
    />
  );
};
