import { skipToken } from '@reduxjs/toolkit/query';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetQuoteQuery, useListDealsQuery } from '@core/api';
import { AppBar, FormSkeleton, QueryBoundary, ScreenContainer } from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { PaymentLinkForm } from '../components/PaymentLinkForm';

export const PaymentLinkEditorScreen: React.FC<ScreenProps<'PaymentLinkEditor'>> = ({ route }) => {
  const { t } = useTranslation('payments');
  const { customerId, conversationId, quoteId } = route.params;
  const dealsQuery = useListDealsQuery({ customerId });
  const quoteQuery = useGetQuoteQuery(quoteId ? { id: quoteId } : skipToken);
  return (
    <ScreenContainer header={<AppBar title={t('editor.title')} />}>
      <QueryBoundary<unknown>
        query={quoteId && !quoteQuery.data ? quoteQuery : dealsQuery}
        skeleton={<FormSkeleton />}>
        {() => (
          <PaymentLinkForm
            customerId={customerId}
            conversationId={conversationId}
            deals={dealsQuery.data?.items ?? []}
            quote={quoteQuery.data}
          />
        )}
      </QueryBoundary>
    </ScreenContainer>
  );
};
