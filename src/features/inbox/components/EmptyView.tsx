import React from 'react';
import { useTranslation } from 'react-i18next';

import { ContentPlaceholder } from '@shared/components';
import { PLATFORMS } from '@shared/constants';

import { DEFAULT_VIEW, isDefaultView } from '../hooks/useInbox';
import type { InboxView } from '../hooks/useInbox';

interface EmptyViewProps {
  view: InboxView;
  onChange(view: InboxView): void;
}

/** Names the filter that no conversation matches. */
export const EmptyView: React.FC<EmptyViewProps> = ({ view, onChange }) => {
  const { t } = useTranslation('inbox');
  return (
    <ContentPlaceholder
      illustration="check-all"
      tone="success"
      title={t(`emptyFilter.${view.status === 'closed' ? 'closed' : view.filter}`)}
      message={
        view.platform
          ? t('emptyFilter.platformMessage', { platform: PLATFORMS[view.platform].name })
          : t('emptyFilter.message')
      }
      action={
        isDefaultView(view)
          ? {
              label: t('emptyFilter.showClosed'),
              onPress: () => onChange({ ...view, status: 'closed' }),
            }
          : { label: t('emptyFilter.clear'), onPress: () => onChange(DEFAULT_VIEW) }
      }
    />
  );
};
