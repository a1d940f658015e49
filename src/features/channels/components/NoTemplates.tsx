import React from 'react';
import { useTranslation } from 'react-i18next';

import { ContentPlaceholder } from '@shared/components';

import { useTemplateSync } from '../hooks/useTemplateSync';

interface NoTemplatesProps {
  channelId: string;
}

export const NoTemplates: React.FC<NoTemplatesProps> = ({ channelId }) => {
  const { t } = useTranslation('channels');
  const { syncTemplates } = useTemplateSync(channelId);
  return (
    <ContentPlaceholder
      illustration="text-box-check-outline"
      title={t('templates.emptyTitle')}
      message={t('templates.emptyMessage')}
      action={{ label: t('templates.sync'), onPress: syncTemplates }}
    />
  );
};
