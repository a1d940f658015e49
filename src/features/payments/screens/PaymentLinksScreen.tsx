import React from 'react';
import { useTranslation } from 'react-i18next';

import { usePaymentLinkPagesInfiniteQuery } from '@core/api/pagedEndpoints';
import { AppBar, ContentPlaceholder, PagedList, ScreenContainer } from '@shared/components';

import { PaymentLinkRow } from '../components/PaymentLinkRow';

export const PaymentLinksScreen: React.FC = () => {
  const { t } = useTranslation('payments');
  const linksQuery = usePaymentLinkPagesInfiniteQuery({});
  return (
    <ScreenContainer header={<AppBar title={t('title')} />}>
      <PagedList
        query={linksQuery}
        placeholder={
          <ContentPlaceholder
            illustration="credit-card-outline"
            tone="success"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        renderRow={link => <PaymentLinkRow showsCustomer link={link} />}
      />
    </ScreenContainer>
  );
};
