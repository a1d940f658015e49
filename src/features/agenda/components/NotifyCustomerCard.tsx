import React from 'react';
import { useTranslation } from 'react-i18next';

import { useSendDestination } from '@core/conversations/useSendDestination';
import { Card, IconTile, ListItem, Switch } from '@shared/components';

interface NotifyCustomerCardProps {
  customerId: string;
  title: string;
  hint: string;
  value: boolean;
  onChange(value: boolean): void;
}

export const NotifyCustomerCard: React.FC<NotifyCustomerCardProps> = ({
  customerId,
  title,
  hint,
  value,
  onChange,
}) => {
  const { t } = useTranslation('agenda');
  const { canSend } = useSendDestination(customerId);
  return (
    <Card>
      <ListItem
        title={title}
        subtitle={canSend ? hint : t('noConversation')}
        leading={<IconTile icon="message-text-outline" tone={canSend ? 'success' : 'warning'} />}
        trailing={<Switch label={title} value={value} onValueChange={onChange} />}
      />
    </Card>
  );
};
