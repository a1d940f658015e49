import React from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentLinkStatus } from '@core/api';
import { Tag } from '@shared/components';

interface PaymentStatusTagProps {
  status: PaymentLinkStatus;
}

const STATUS_STYLES = {
  created: { tone: 'warning' },
  paid: { tone: 'success', icon: 'check' },
  expired: { tone: 'neutral' },
} as const;

export const PaymentStatusTag: React.FC<PaymentStatusTagProps> = ({ status }) => {
  const { t } = useTranslation('payments');
  return <Tag label={t(`statuses.${status}`)} {...STATUS_STYLES[status]} />;
};
