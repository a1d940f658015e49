import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import type { Conversation } from '@core/api';
import { IconButton, Row } from '@shared/components';
import { MIN_TOUCH_TARGET, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { useSendMessage } from '../hooks/useSendMessage';

interface ComposerProps {
  conversation: Conversation;
}

const MAX_TEXT_LENGTH = 4096;

export const Composer: React.FC<ComposerProps> = ({ conversation }) => {
  const { t } = useTranslation('conversation');
  const colors = useColors();
  const { queueMessage } = useSendMessage(conversation.id);
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);

  const handleSend = () => {
    if (queueMessage(text.trim())) {
      setText('');
    }
  };

  return (
    <Row style={styles.composer}>
      <TextInput
        multiline
        aria-label={t('composer.label')}
        value={text}
        maxLength={MAX_TEXT_LENGTH}
        placeholder={
          conversation.aiState.status === 'on' ? t('composer.takeOver') : t('composer.label')
        }
        placeholderTextColor={colors.textTertiary}
        onChangeText={setText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          text === '' && styles.emptyInput,
          {
            color: colors.textPrimary,
            backgroundColor: isFocused ? colors.surface : colors.surfaceVariant,
            borderColor: isFocused ? colors.primary : colors.surfaceVariant,
          },
        ]}
      />
      <IconButton
        icon="arrow-up"
        variant="filled"
        label={t('composer.send')}
        isDisabled={text.trim() === ''}
        onPress={handleSend}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  composer: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    maxHeight: 130,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 9,
    borderRadius: MIN_TOUCH_TARGET / 2,
    borderWidth: 2,
    fontSize: 16,
    lineHeight: 21,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  emptyInput: { maxHeight: MIN_TOUCH_TARGET },
});
