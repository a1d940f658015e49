import React from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageStatus } from '@core/api';
import { Icon } from '@shared/components';
import type { IconName } from '@shared/components';
import type { ColorToken } from '@shared/constants';

interface MessageStatusIconProps {
  status: MessageStatus;
  color?: ColorToken;
}

const STATUS_ICONS: Record<MessageStatus, { name: IconName; color: ColorToken }> = {
  queued: { name: 'clock-outline', color: 'textTertiary' },
  sent: { name: 'check', color: 'textTertiary' },
  delivered: { name: 'check-all', color: 'textTertiary' },
  read: { name: 'check-all', color: 'primaryText' },
  failed: { name: 'alert-circle', color: 'error' },
};

export const MessageStatusIcon: React.FC<MessageStatusIconProps> = ({
  status,
  color = STATUS_ICONS[status].color,
}) => {
  const { t } = useTranslation('conversation');
  return (
    <Icon name={STATUS_ICONS[status].name} size={15} color={color} label={t(`status.${status}`)} />
  );
};
