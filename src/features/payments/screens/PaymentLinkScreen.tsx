import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPaymentLinkQuery } from '@core/api';
import { AppBar, QueryBoundary, ScreenContainer } from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { PaymentLinkDetails } from '../components/PaymentLinkDetails';

export const PaymentLinkScreen: React.FC<ScreenProps<'PaymentLink'>> = ({ route }) => {
  const { t } = useTranslation('payments');
  const linkQuery = useGetPaymentLinkQuery({ id: route.params.paymentLinkId });
  return (
    <ScreenContainer header={<AppBar title={t('paymentLink')} />}>
      <QueryBoundary query={linkQuery}>{link => <PaymentLinkDetails link={link} />}</QueryBoundary>
    </ScreenContainer>
  );
};
