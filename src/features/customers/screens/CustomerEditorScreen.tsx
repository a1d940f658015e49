import { skipToken } from '@reduxjs/toolkit/query';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCustomerQuery } from '@core/api';
import { AppBar, FormSkeleton, QueryBoundary, ScreenContainer } from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { CustomerForm } from '../components/CustomerForm';

export const CustomerEditorScreen: React.FC<ScreenProps<'CustomerEditor'>> = ({ route }) => {
  const { t } = useTranslation('customers');
  const { customerId } = route.params;
  const customerQuery = useGetCustomerQuery(customerId ? { id: customerId } : skipToken);
  return (
    <ScreenContainer header={<AppBar title={customerId ? t('editCustomer') : t('newCustomer')} />}>
      {customerId ? (
        <QueryBoundary query={customerQuery} skeleton={<FormSkeleton />}>
          {customer => <CustomerForm customer={customer} />}
        </QueryBoundary>
      ) : (
        <CustomerForm />
      )}
    </ScreenContainer>
  );
};
