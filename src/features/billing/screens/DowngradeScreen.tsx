import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSubscriptionQuery } from '@core/api';
import { AppBar, ContentPlaceholder, QueryBoundary, ScreenContainer } from '@shared/components';

import { DowngradeForm } from '../components/DowngradeForm';

export const DowngradeScreen: React.FC = () => {
  const { t } = useTranslation('billing');
  const subscriptionQuery = useGetSubscriptionQuery();
  return (
    <ScreenContainer header={<AppBar title={t('downgrade.title')} />}>
      <QueryBoundary query={subscriptionQuery}>
        {subscription =>
          subscription.renewalSeats ? (
            <DowngradeForm seats={subscription.renewalSeats} selection={subscription} />
          ) : (
            <ContentPlaceholder
              illustration="check"
              tone="success"
              title={t('downgrade.noneTitle')}
              message={t('downgrade.noneMessage')}
            />
          )
        }
      </QueryBoundary>
    </ScreenContainer>
  );
};
