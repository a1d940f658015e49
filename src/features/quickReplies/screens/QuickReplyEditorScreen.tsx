import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListQuickRepliesQuery } from '@core/api';
import { AppBar, FormSkeleton, QueryBoundary, ScreenContainer } from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { QuickReplyForm } from '../components/QuickReplyForm';

export const QuickReplyEditorScreen: React.FC<ScreenProps<'QuickReplyEditor'>> = ({ route }) => {
  const { t } = useTranslation('conversation', { keyPrefix: 'quickReplies' });
  const { quickReplyId } = route.params;
  const repliesQuery = useListQuickRepliesQuery();
  return (
    <ScreenContainer header={<AppBar title={quickReplyId ? t('editTitle') : t('newTitle')} />}>
      <QueryBoundary query={repliesQuery} skeleton={<FormSkeleton />}>
        {({ items }) => <QuickReplyForm reply={items.find(({ id }) => id === quickReplyId)} />}
      </QueryBoundary>
    </ScreenContainer>
  );
};
