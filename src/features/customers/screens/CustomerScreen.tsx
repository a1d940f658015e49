import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCustomerQuery } from '@core/api';
import { useAccount } from '@core/session/sessionHooks';
import { AppBar, IconButton, QueryBoundary, ScreenContainer } from '@shared/components';
import { useCollapsingHeader } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

import { CustomerDetails } from '../components/CustomerDetails';
import { CustomerMenu } from '../components/CustomerMenu';

export const CustomerScreen: React.FC<ScreenProps<'Customer'>> = ({ navigation, route }) => {
  const { t } = useTranslation('customers');
  const { customerId } = route.params;
  const { role } = useAccount().user;
  const { isCollapsed, handleScroll } = useCollapsingHeader();
  const customerQuery = useGetCustomerQuery(
    { id: customerId },
    { refetchOnMountOrArgChange: true },
  );
  const customer = customerQuery.data;
  const actions = customer && (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('editCustomer')}
        onPress={() => navigation.navigate('CustomerEditor', { customerId })}
      />
      {role !== 'agent' && <CustomerMenu customer={customer} />}
    </>
  );
  return (
    <ScreenContainer
      header={
        <AppBar
          title={isCollapsed && customer ? customer.name : t('customer')}
          trailing={actions}
        />
      }>
      <QueryBoundary query={customerQuery}>
        {data => <CustomerDetails customer={data} onScroll={handleScroll} />}
      </QueryBoundary>
    </ScreenContainer>
  );
};
