import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetQuoteQuery } from '@core/api';
import { AppBar, QueryBoundary, ScreenContainer } from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { QuoteDetails } from '../components/QuoteDetails';

export const QuoteScreen: React.FC<ScreenProps<'Quote'>> = ({ route }) => {
  const { t } = useTranslation('quotes');
  const quoteQuery = useGetQuoteQuery({ id: route.params.quoteId });
  const number = quoteQuery.data?.number;
  return (
    <ScreenContainer
      header={<AppBar title={number ? t('numberedQuote', { number }) : t('quote')} />}>
      <QueryBoundary query={quoteQuery}>
        {quote => <QuoteDetails quote={quote} conversationId={route.params.conversationId} />}
      </QueryBoundary>
    </ScreenContainer>
  );
};
