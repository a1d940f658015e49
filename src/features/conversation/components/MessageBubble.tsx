import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Attachment, MessageStatus } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { AiLabel, Row, Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import type { ColorToken } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { AttachmentView } from './AttachmentView';
import { MessageStatusIcon } from './MessageStatusIcon';
import { MessageText } from './MessageText';

export type BubbleVariant = 'inbound' | 'outbound' | 'ai';

interface MessageBubbleProps extends React.PropsWithChildren {
  variant: BubbleVariant;
  text: string;
  createdAt: string;
  status: MessageStatus;
  attachments: Attachment[];
  /** `text` describes missing content. */
  isPlaceholder?: boolean;
  isEdited?: boolean;
  authorName?: string;
  /** Shown above the content; `children` follow it. */
  header?: React.ReactNode;
  onLongPress?(): void;
}

const BUBBLE_COLORS: Record<
  BubbleVariant | 'failed' | 'sticker',
  { fill: ColorToken; text: ColorToken; metadata: ColorToken }
> = {
  inbound: { fill: 'surfaceRaised', text: 'textPrimary', metadata: 'textTertiary' },
  outbound: { fill: 'primary', text: 'onPrimary', metadata: 'onPrimary' },
  ai: { fill: 'aiContainer', text: 'textPrimary', metadata: 'textSecondary' },
  failed: { fill: 'errorContainer', text: 'textPrimary', metadata: 'textSecondary' },
  sticker: { fill: 'background', text: 'textPrimary', metadata: 'textTertiary' },
};

export const MessageBubble: React.FC<MessageBubbleProps> = ({
  variant,
  text,
  createdAt,
  status,
  attachments,
  isPlaceholder,
  isEdited,
  authorName,
  header,
  onLongPress,
  children,
}) => {
  const { t } = useTranslation('conversation');
  const colors = useColors();
  const { formatTime } = useFormatters();
  const isFailed = status === 'failed';
  const isStickerOnly =
    !text &&
    attachments.length === 1 &&
    attachments.every(({ type, url }) => type === 'sticker' && url);
  const appearance = isStickerOnly ? 'sticker' : variant;
  const tokens = BUBBLE_COLORS[isFailed ? 'failed' : appearance];
  const isOnPrimary = tokens.fill === 'primary';
  // On the primary fill an icon's color cannot distinguish "read", so a word does.
  const hasStatusLabel = status === 'read' && isOnPrimary;
  const isAudioOnly =
    !text &&
    attachments.length === 1 &&
    attachments.every(({ type, file }) => type === 'audio' && file);

  const attachmentViews = attachments.map((attachment, index) => (
    <AttachmentView
      key={index}
      attachment={attachment}
      isOnPrimary={isOnPrimary}
      onLongPress={onLongPress}
    />
  ));
  const metadata = (
    <Row
      gap="xs"
      accessible
      accessibilityActions={onLongPress && [{ name: 'activate', label: t('menu.title') }]}
      onAccessibilityAction={onLongPress}
      style={styles.metadata}>
      <Text variant="micro" weight="400" color={tokens.metadata}>
        {isEdited && `${t('edited')} · `}
        {status === 'queued' ? t('status.queued') : formatTime(createdAt)}
        {hasStatusLabel && ` · ${t('status.read')}`}
      </Text>
      {variant !== 'inbound' && !isFailed && (
        <MessageStatusIcon status={status} color={isOnPrimary ? 'onPrimary' : undefined} />
      )}
    </Row>
  );

  return (
    <Pressable
      accessible={false}
      onLongPress={onLongPress}
      testID="message-bubble"
      style={[
        styles.bubble,
        variant === 'inbound' ? styles.inbound : styles.outbound,
        { backgroundColor: colors[tokens.fill] },
        isFailed && [styles.failed, { borderColor: `${colors.error}66` }],
      ]}>
      {variant === 'ai' && (
        <Row>
          <AiLabel />
          {metadata}
        </Row>
      )}
      {authorName ? (
        <Text variant="caption" weight="700" color={tokens.metadata}>
          {authorName}
        </Text>
      ) : null}
      {header}
      {!isAudioOnly && attachmentViews}
      <View style={[styles.content, isAudioOnly && styles.singleLine]}>
        {isAudioOnly && attachmentViews}

        {text ? (
          <MessageText
            text={text}
            color={isPlaceholder ? tokens.metadata : tokens.text}
            isPlaceholder={isPlaceholder}
          />
        ) : null}
        {variant !== 'ai' && metadata}
      </View>
      {children}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    gap: 5,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.bubble,
  },
  inbound: { alignSelf: 'flex-start', borderBottomLeftRadius: 6 },
  outbound: { alignSelf: 'flex-end', borderBottomRightRadius: 6 },
  failed: { borderWidth: 1 },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.sm,
  },
  singleLine: { flexWrap: 'nowrap', alignItems: 'center' },
  metadata: { marginLeft: 'auto', minHeight: 17 },
});
