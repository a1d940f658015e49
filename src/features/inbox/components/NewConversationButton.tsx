import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenConversationMutation } from '@core/api';
import type { Customer } from '@core/api';
import { CustomerPickerSheet } from '@features/customers';
import { IconButton } from '@shared/components';
import { useSheetState, useToast } from '@shared/hooks';

export const NewConversationButton: React.FC = () => {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { showApiError } = useToast();
  const { openSheet, sheetProps } = useSheetState();
  const [openConversation, { isLoading }] = useOpenConversationMutation();

  const handleSelect = (customer: Customer) =>
    openConversation({ openConversationRequest: { customerId: customer.id } })
      .unwrap()
      .then(({ id }) => navigation.navigate('Conversation', { conversationId: id }), showApiError);

  return (
    <>
      <IconButton
        icon="square-edit-outline"
        variant="tonal"
        label={t('newConversation')}
        isDisabled={isLoading}
        onPress={openSheet}
      />
      <CustomerPickerSheet {...sheetProps} title={t('newConversation')} onSelect={handleSelect} />
    </>
  );
};
