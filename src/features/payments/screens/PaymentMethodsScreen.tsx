import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPaymentMethodsQuery } from '@core/api';
import { useIsOwner } from '@core/session/sessionHooks';
import {
  AppBar,
  FormSkeleton,
  NoPermission,
  QueryBoundary,
  ScreenContainer,
} from '@shared/components';

import { PaymentMethodsForm } from '../components/PaymentMethodsForm';

export const PaymentMethodsScreen: React.FC = () => {
  const { t } = useTranslation('payments');
  const isOwner = useIsOwner();
  const methodsQuery = useGetPaymentMethodsQuery();
  return (
    <ScreenContainer header={<AppBar title={t('methods.title')} />}>
      {isOwner ? (
        <QueryBoundary query={methodsQuery} skeleton={<FormSkeleton />}>
          {methods => <PaymentMethodsForm methods={methods} />}
        </QueryBoundary>
      ) : (
        <NoPermission />
      )}
    </ScreenContainer>
  );
};
