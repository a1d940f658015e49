import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPaymentLinkQuery } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { IconTile, RecordCard } from '@shared/components';

import { PaymentStatusTag } from './PaymentStatusTag';

interface PaymentLinkCardProps {
  paymentLinkId: string;
}

export const PaymentLinkCard: React.FC<PaymentLinkCardProps> = ({ paymentLinkId }) => {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { currentData: link } = useGetPaymentLinkQuery({ id: paymentLinkId });
  return (
    <RecordCard
      leading={<IconTile icon="credit-card-outline" tone="success" size={40} />}
      title={link ? formatMoney(link.amount) : t('paymentLink')}
      subtitle={
        link &&
        [link.isDeposit ? t('deposit') : t('paymentLink'), link.description]
          .filter(Boolean)
          .join(' · ')
      }
      tag={link && <PaymentStatusTag status={link.status} />}
      actionLabel={t('view')}
      onPress={() => navigation.navigate('PaymentLink', { paymentLinkId })}
    />
  );
};
