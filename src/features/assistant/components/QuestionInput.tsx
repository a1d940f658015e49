import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { IconButton, Row } from '@shared/components';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@shared/constants';
import type { ColorToken } from '@shared/constants';
import { useColors } from '@shared/hooks';

interface QuestionInputProps {
  fill: ColorToken;
  /** Shown as the placeholder, and sent when the field is empty. */
  exampleQuestion?: string;
  onSend(text: string): void;
}

export const QuestionInput: React.FC<QuestionInputProps> = ({
  fill,
  exampleQuestion = '',
  onSend,
}) => {
  const { t } = useTranslation('assistant', { keyPrefix: 'preview' });
  const colors = useColors();
  const [text, setText] = useState('');
  const question = text.trim() || exampleQuestion;
  const handleSend = () => {
    if (question) {
      setText('');
      onSend(question);
    }
  };
  return (
    <Row style={[styles.frame, { backgroundColor: colors[fill] }]}>
      <TextInput
        aria-label={t('inputLabel')}
        value={text}
        maxLength={1000}
        placeholder={exampleQuestion || t('inputLabel')}
        placeholderTextColor={colors.textSecondary}
        returnKeyType="send"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={handleSend}
        style={[styles.input, { color: colors.textPrimary }]}
      />
      <IconButton
        variant="ai"
        icon="arrow-up"
        label={t('send')}
        isDisabled={!question}
        onPress={handleSend}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  frame: { padding: 2, paddingLeft: SPACING.lg, borderRadius: RADII.full },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
