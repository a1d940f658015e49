import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReactToMessageMutation } from '@core/api';
import type { Message, Platform } from '@core/api';
import { useLinkActions } from '@core/services/useLinkActions';
import {
  ActionItem,
  BottomSheet,
  HelperText,
  PressableSurface,
  Row,
  SheetScrollView,
  Text,
} from '@shared/components';
import { MIN_TOUCH_TARGET, PLATFORMS, RADII, SPACING } from '@shared/constants';
import { useColors, useToast } from '@shared/hooks';
import type { SheetProps } from '@shared/hooks';

interface MessageMenuProps extends SheetProps {
  message: Message;
  platform: Platform;
  canReply: boolean;
  canReact: boolean;
  onReply(): void;
}

const EMOJIS = ['👍', '❤️', '😂', '😮', '😢', '🙏'];
const INSTAGRAM_EMOJIS = ['❤️'];

export const MessageMenu: React.FC<MessageMenuProps> = ({
  message,
  platform,
  canReply,
  canReact,
  onReply,
  ...sheetProps
}) => {
  const { t } = useTranslation('conversation');
  const colors = useColors();
  const { copyText } = useLinkActions();
  const { showApiError } = useToast();
  const [reactToMessage] = useReactToMessageMutation();

  const handleReact = (emoji: string) => {
    sheetProps.onClose();
    reactToMessage({
      id: message.id,
      reactionRequest: { emoji: emoji === message.businessReaction ? null : emoji },
    })
      .unwrap()
      .catch(showApiError);
  };
  const handleReply = () => {
    sheetProps.onClose();
    onReply();
  };
  const handleCopy = async () => {
    sheetProps.onClose();
    await copyText(message.text);
  };

  return (
    <BottomSheet {...sheetProps} title={t('menu.title')}>
      <SheetScrollView>
        {canReact && message.direction === 'in' && (
          <Row gap="xs" style={styles.emojis}>
            {(platform === 'instagram' ? INSTAGRAM_EMOJIS : EMOJIS).map(emoji => (
              <PressableSurface
                key={emoji}
                aria-selected={emoji === message.businessReaction}
                onPress={() => handleReact(emoji)}
                style={[
                  styles.emoji,
                  {
                    backgroundColor:
                      emoji === message.businessReaction ? colors.primary : colors.surfaceVariant,
                  },
                ]}>
                <Text variant="titleLarge" maxFontSizeMultiplier={1.2}>
                  {emoji}
                </Text>
              </PressableSurface>
            ))}
          </Row>
        )}
        <View style={styles.actions}>
          {canReply && message.externalId ? (
            <ActionItem icon="reply-outline" title={t('menu.reply')} onPress={handleReply} />
          ) : null}
          {message.text ? (
            <ActionItem icon="content-copy" title={t('menu.copy')} onPress={handleCopy} />
          ) : null}
        </View>
        {message.direction === 'out' && message.externalId ? (
          <HelperText>{t('menu.cannotRevise', { platform: PLATFORMS[platform].name })}</HelperText>
        ) : null}
      </SheetScrollView>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  emojis: { justifyContent: 'space-between' },
  emoji: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  actions: { marginHorizontal: -SPACING.lg },
});
