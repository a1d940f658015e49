import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { Banner } from '@shared/components';
import { getFirstName } from '@shared/utils';

interface WindowClosedBannerProps {
  conversation: Conversation;
}

function selectReason({ isOptedOut, lastInboundAt, platform }: Conversation) {
  if (isOptedOut) {
    return 'optedOut';
  }
  if (!lastInboundAt) {
    return platform === 'instagram' ? 'unopenedWithoutTemplates' : 'unopened';
  }
  return platform;
}

/** Says why the conversation takes no free text. */
export const WindowClosedBanner: React.FC<WindowClosedBannerProps> = ({ conversation }) => {
  const { t } = useTranslation('channels');
  const { formatDate } = useFormatters();
  const reason = selectReason(conversation);
  const values = {
    name: getFirstName(conversation.customer.name),
    date: formatDate(conversation.lastInboundAt, 'D MMMM'),
  };
  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title={t(`window.${reason}.title`, values)}
      message={t(`window.${reason}.message`, values)}
    />
  );
};
