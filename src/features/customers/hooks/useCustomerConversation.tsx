import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenConversationMutation } from '@core/api';
import { useSendDestination } from '@core/conversations/useSendDestination';
import { OptionSheet } from '@shared/components';
import { useSheetState, useToast } from '@shared/hooks';
import { parseApiError } from '@shared/utils';

/** Opens or starts a conversation. The caller renders `conversationSheet`, the channel picker. */
export function useCustomerConversation(customerId: string) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const { conversation, options } = useSendDestination(customerId);
  const { showApiError, showFailure } = useToast();
  const [startConversation] = useOpenConversationMutation();
  const { openSheet, sheetProps } = useSheetState();

  const showConversation = (conversationId: string) =>
    navigation.navigate('Conversation', { conversationId });
  const handleError = (error: unknown) =>
    parseApiError(error).code === 'forbidden'
      ? showFailure(t('actions.otherDepartment'))
      : showApiError(error);

  const openConversation = () => {
    if (options.length > 1) {
      openSheet();
    } else if (conversation) {
      showConversation(conversation.id);
    } else {
      startConversation({ openConversationRequest: { customerId } })
        .unwrap()
        .then(({ id }) => showConversation(id), handleError);
    }
  };
  const conversationSheet = (
    <OptionSheet
      {...sheetProps}
      title={t('actions.chooseConversation')}
      options={options}
      onSelect={showConversation}
    />
  );

  return { openConversation, conversationSheet };
}
