import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentLink } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { IconTile, ListItem } from '@shared/components';

import { PaymentStatusTag } from './PaymentStatusTag';

interface PaymentLinkRowProps {
  link: PaymentLink;
  showsCustomer?: boolean;
}

export const PaymentLinkRow: React.FC<PaymentLinkRowProps> = ({ link, showsCustomer }) => {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const details = [
    link.reference,
    showsCustomer && link.customerName,
    link.isDeposit && t('deposit'),
    formatDate(link.paidAt ?? link.createdAt),
  ];
  return (
    <ListItem
      title={formatMoney(link.amount)}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IconTile icon="credit-card-outline" tone="success" />}
      trailing={<PaymentStatusTag status={link.status} />}
      onPress={() => navigation.navigate('PaymentLink', { paymentLinkId: link.id })}
    />
  );
};
