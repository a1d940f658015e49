import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { MAX_MESSAGE_LENGTH } from '@core/outbox/outboxSlice';
import { Icon, PressableSurface } from '@shared/components';
import { MIN_TOUCH_TARGET, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

interface ComposerInputProps {
  text: string;
  isNote: boolean;
  isAiOn: boolean;
  onChangeText(text: string): void;
  onQuickRepliesPress(): void;
}

const BORDER_WIDTH = 2;
const LINE_HEIGHT = 21;
const INNER_HEIGHT = MIN_TOUCH_TARGET - 2 * BORDER_WIDTH;

export const ComposerInput: React.FC<ComposerInputProps> = ({
  text,
  isNote,
  isAiOn,
  onChangeText,
  onQuickRepliesPress,
}) => {
  const { t } = useTranslation('conversation');
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const singleLineHeight = MIN_TOUCH_TARGET + LINE_HEIGHT * (fontScale - 1);
  const replyPlaceholder = isAiOn ? t('composer.takeOver') : t('composer.label');
  const replyColors = isFocused
    ? { backgroundColor: colors.surface, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant };

  return (
    <View
      style={[
        styles.frame,
        isNote
          ? { backgroundColor: colors.warningContainer, borderColor: colors.warning }
          : replyColors,
      ]}>
      <TextInput
        multiline
        autoFocus={isNote}
        aria-label={isNote ? t('add.note') : t('composer.label')}
        value={text}
        maxLength={MAX_MESSAGE_LENGTH}
        placeholder={isNote ? t('note.placeholder') : replyPlaceholder}
        placeholderTextColor={colors.textTertiary}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          text === '' && { maxHeight: singleLineHeight },
          { color: colors.textPrimary },
        ]}
      />
      {!isNote && (
        <PressableSurface
          aria-label={t('quickReplies.title')}
          hitSlop={SPACING.xs}
          onPress={onQuickRepliesPress}
          style={styles.quickReplies}>
          <Icon name="lightning-bolt-outline" />
        </PressableSurface>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: MIN_TOUCH_TARGET / 2,
    borderWidth: BORDER_WIDTH,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -BORDER_WIDTH,
    maxHeight: 130,
    paddingLeft: SPACING.md,
    paddingVertical: 11,
    fontSize: 16,
    lineHeight: LINE_HEIGHT,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },

  quickReplies: { width: 36, height: INNER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
