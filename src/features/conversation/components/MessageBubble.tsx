import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MessageStatus } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { AiLabel, Row, Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import type { ColorToken } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { MessageStatusIcon } from './MessageStatusIcon';

export type BubbleVariant = 'inbound' | 'outbound' | 'ai';

interface MessageBubbleProps extends React.PropsWithChildren {
  variant: BubbleVariant;
  text: string;
  createdAt: string;
  status: MessageStatus;
  authorName?: string;
}

const BUBBLE_COLORS: Record<
  BubbleVariant | 'failed',
  { fill: ColorToken; text: ColorToken; metadata: ColorToken }
> = {
  inbound: { fill: 'surfaceRaised', text: 'textPrimary', metadata: 'textTertiary' },
  outbound: { fill: 'primary', text: 'onPrimary', metadata: 'onPrimary' },
  ai: { fill: 'aiContainer', text: 'textPrimary', metadata: 'textSecondary' },
  failed: { fill: 'errorContainer', text: 'textPrimary', metadata: 'textSecondary' },
};

export const MessageBubble: React.FC<MessageBubbleProps> = ({
  variant,
  text,
  createdAt,
  status,
  authorName,
  children,
}) => {
  const { t } = useTranslation('conversation');
  const colors = useColors();
  const { formatTime } = useFormatters();
  const isFailed = status === 'failed';
  const tokens = BUBBLE_COLORS[isFailed ? 'failed' : variant];
  // On the primary fill an icon's color cannot distinguish "read", so a word does.
  const hasStatusLabel = status === 'read' && variant === 'outbound';

  const metadata = (
    <Row gap="xs" style={styles.metadata}>
      <Text variant="micro" weight="400" color={tokens.metadata}>
        {status === 'queued' ? t('status.queued') : formatTime(createdAt)}
        {hasStatusLabel && ` · ${t('status.read')}`}
      </Text>
      {variant !== 'inbound' && !isFailed && (
        <MessageStatusIcon
          status={status}
          color={variant === 'outbound' ? 'onPrimary' : undefined}
        />
      )}
    </Row>
  );

  return (
    <View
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
      <View style={styles.content}>
        <Text selectable color={tokens.text} style={styles.text}>
          {text}
        </Text>
        {variant !== 'ai' && metadata}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    gap: 2,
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
  text: { flexShrink: 1, maxWidth: '100%', fontSize: 16, lineHeight: 21 },
  metadata: { marginLeft: 'auto', minHeight: 17 },
});
