import React from 'react';
import { useTranslation } from 'react-i18next';

import { useSuggestReplyMutation } from '@core/api';
import { Chip, Icon, Row } from '@shared/components';
import { useToast } from '@shared/hooks';

interface SuggestReplyProps {
  conversationId: string;
  onSuggest(text: string): void;
}

export const SuggestReply: React.FC<SuggestReplyProps> = ({ conversationId, onSuggest }) => {
  const { t } = useTranslation('assistant');
  const { showApiError } = useToast();
  const [suggestReply, { isLoading }] = useSuggestReplyMutation();
  const handlePress = () =>
    suggestReply({ id: conversationId })
      .unwrap()
      .then(({ text }) => onSuggest(text), showApiError);
  return (
    <Row>
      <Chip
        label={isLoading ? t('suggesting') : t('suggestReply')}
        leading={<Icon name="creation" size={16} color="ai" />}
        isDisabled={isLoading}
        onPress={handlePress}
      />
    </Row>
  );
};
