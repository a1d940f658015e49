import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Quote } from '@core/api';
import { Tag } from '@shared/components';

interface QuoteStatusTagProps {
  quote: Quote;
}

const STATUS_TONES = {
  draft: 'neutral',
  sent: 'primary',
  accepted: 'success',
  rejected: 'error',
  expired: 'warning',
} as const;

export const QuoteStatusTag: React.FC<QuoteStatusTagProps> = ({ quote }) => {
  const { t } = useTranslation('quotes');
  const status = quote.isExpired ? 'expired' : quote.status;
  return (
    <Tag
      label={t(`statuses.${status}`)}
      tone={STATUS_TONES[status]}
      icon={status === 'accepted' ? 'check' : undefined}
    />
  );
};
