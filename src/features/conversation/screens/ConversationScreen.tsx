import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetConversationQuery } from '@core/api';
import { selectConversation } from '@core/conversations/conversationsSlice';
import { useAppSelector } from '@core/storeHooks';
import { AppBar, QueryBoundary, ScreenContainer } from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { Thread } from '../components/Thread';
import { ThreadHeader } from '../components/ThreadHeader';
import { ThreadSkeleton } from '../components/ThreadSkeleton';

export const ConversationScreen: React.FC<ScreenProps<'Conversation'>> = ({ route }) => {
  const { t } = useTranslation('conversation');
  const { conversationId, messageId } = route.params;
  const conversationQuery = useGetConversationQuery(
    { id: conversationId },
    { refetchOnMountOrArgChange: true },
  );
  const conversation = useAppSelector(state => selectConversation(state, conversationId));

  if (!conversation) {
    return (
      <ScreenContainer header={<AppBar title={t('title')} />}>
        <QueryBoundary
          query={{ ...conversationQuery, data: undefined }}
          skeleton={<ThreadSkeleton />}>
          {() => null}
        </QueryBoundary>
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer header={<ThreadHeader conversation={conversation} />}>
      <Thread key={conversationId} conversation={conversation} initialMessageId={messageId} />
    </ScreenContainer>
  );
};
