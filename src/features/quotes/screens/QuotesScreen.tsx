import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuotePagesInfiniteQuery } from '@core/api/pagedEndpoints';
import {
  AppBar,
  ContentPlaceholder,
  FilterTabs,
  PagedList,
  ScreenContainer,
} from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { QuoteRow } from '../components/QuoteRow';

const FILTERS = ['all', 'draft', 'sent', 'accepted', 'rejected'] as const;

export const QuotesScreen: React.FC<ScreenProps<'Quotes'>> = ({ route }) => {
  const { t } = useTranslation('quotes');
  const { customerId, conversationId } = route.params;
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const quotesQuery = useQuotePagesInfiniteQuery({
    customerId,
    status: filter === 'all' ? undefined : filter,
  });
  return (
    <ScreenContainer
      header={
        <>
          <AppBar title={t('title')} />
          <FilterTabs
            tabs={FILTERS.map(value => ({ value, label: t(`statuses.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }>
      <PagedList
        query={quotesQuery}
        placeholder={
          <ContentPlaceholder
            illustration="file-document-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={
              filter === 'all'
                ? undefined
                : { label: t('empty.showAll'), onPress: () => setFilter('all') }
            }
          />
        }
        renderRow={quote => (
          <QuoteRow quote={quote} showsCustomer={!customerId} conversationId={conversationId} />
        )}
      />
    </ScreenContainer>
  );
};
