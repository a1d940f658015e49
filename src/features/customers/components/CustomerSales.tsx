import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer, Deal } from '@core/api';
import {
  useDealPagesInfiniteQuery,
  usePaymentLinkPagesInfiniteQuery,
  useQuotePagesInfiniteQuery,
} from '@core/api/pagedEndpoints';
import { PaymentLinkRow } from '@features/payments';
import { DealRow, DealSheet } from '@features/pipeline';
import { QuoteRow } from '@features/quotes';
import { Button, SectionHeader } from '@shared/components';
import { useSheetState } from '@shared/hooks';

import { PagedSection } from './PagedSection';

interface CustomerSalesProps {
  customer: Customer;
}

export const CustomerSales: React.FC<CustomerSalesProps> = ({
  customer: { id: customerId, name: customerName },
}) => {
  const { t } = useTranslation(['customers', 'pipeline', 'quotes', 'payments']);
  const dealSheet = useSheetState<Deal>();
  const quotesQuery = useQuotePagesInfiniteQuery({ customerId });
  const linksQuery = usePaymentLinkPagesInfiniteQuery({ customerId });
  const dealsQuery = useDealPagesInfiniteQuery({ customerId });
  return (
    <>
      <SectionHeader title={t('quotes:title')} />
      <PagedSection
        query={quotesQuery}
        emptyMessage={t('sales.noQuotes')}
        renderRow={quote => <QuoteRow key={quote.id} quote={quote} />}
      />
      <SectionHeader title={t('payments:title')} />
      <PagedSection
        query={linksQuery}
        emptyMessage={t('sales.noPaymentLinks')}
        renderRow={link => <PaymentLinkRow key={link.id} link={link} />}
      />
      <SectionHeader title={t('pipeline:deals')} />
      <PagedSection
        query={dealsQuery}
        emptyMessage={t('sales.noDeals')}
        renderRow={deal => <DealRow key={deal.id} deal={deal} onPress={dealSheet.openSheet} />}
      />
      <Button
        variant="tonal"
        icon="plus"
        label={t('pipeline:newDeal')}
        onPress={dealSheet.openSheet}
      />
      <DealSheet
        key={dealSheet.key}
        {...dealSheet.sheetProps}
        deal={dealSheet.subject ?? { customerId, customerName }}
      />
    </>
  );
};
