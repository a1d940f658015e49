import { skipToken } from '@reduxjs/toolkit/query';
import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetCustomerQuery,
  useGetQuoteQuery,
  useListDealsQuery,
  useListQuotesQuery,
} from '@core/api';
import { AppBar, FormSkeleton, QueryBoundary, ScreenContainer } from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { QuoteForm } from '../components/QuoteForm';

const DEFAULT_VALIDITY_DAYS = 14;

export const QuoteEditorScreen: React.FC<ScreenProps<'QuoteEditor'>> = ({ route }) => {
  const { t } = useTranslation('quotes');
  const { customerId, conversationId, quoteId } = route.params;
  const customerQuery = useGetCustomerQuery({ id: customerId });
  const dealsQuery = useListDealsQuery({ customerId });
  const quoteQuery = useGetQuoteQuery(quoteId ? { id: quoteId } : skipToken);
  const latestQuoteQuery = useListQuotesQuery({ limit: 1 });
  const { data: customerQuotes } = useListQuotesQuery({ customerId, limit: 1 });
  const pendingQuery = [dealsQuery, quoteId ? quoteQuery : latestQuoteQuery].find(
    query => !query.data,
  );
  const customer = customerQuery.data;

  if (pendingQuery || !customer) {
    return (
      <ScreenContainer header={<AppBar title={t('quote')} />}>
        <QueryBoundary<unknown> query={pendingQuery ?? customerQuery} skeleton={<FormSkeleton />}>
          {() => null}
        </QueryBoundary>
      </ScreenContainer>
    );
  }
  const quote = quoteQuery.data;
  const draft = quote?.status === 'draft' ? quote : undefined;
  const deals = dealsQuery.data?.items ?? [];
  return (
    <QuoteForm
      customer={customer}
      customerId={customerId}
      conversationId={conversationId}
      draftId={draft?.id}
      deals={deals}
      offersEarlierQuotes={Boolean(conversationId && !quoteId && customerQuotes?.items.length)}
      defaultValues={{
        language: quote?.language ?? customer.language,
        lines: quote?.lines ?? [],
        discountPct: quote?.discountPct ?? '0',
        // A business mostly charges one tax rate.
        taxPct: (quote ?? latestQuoteQuery.data?.items[0])?.taxPct ?? '0',
        note: quote?.note ?? '',
        validityDays: quote?.validityDays ?? DEFAULT_VALIDITY_DAYS,
        dealId: (draft ? draft.dealId : deals.find(deal => deal.status === 'open')?.id) ?? null,
        includePaymentLink: false,
      }}
    />
  );
};
