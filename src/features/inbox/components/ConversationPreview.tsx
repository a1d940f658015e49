import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Conversation } from '@core/api';
import type { OutboxEntry } from '@core/outbox/outboxSlice';
import { useAccount } from '@core/session/sessionHooks';
import { useAppSelector } from '@core/storeHooks';
import { ATTACHMENT_ICONS, MessageStatusIcon, useAttachmentLabels } from '@features/conversation';
import { AiLabel, Icon, Row, Text } from '@shared/components';

import { useAuthorPrefix } from '../hooks/useAuthorPrefix';

interface ConversationPreviewProps {
  conversation: Conversation;
  outboxEntry: OutboxEntry | undefined;
}

export const ConversationPreview: React.FC<ConversationPreviewProps> = ({
  conversation,
  outboxEntry,
}) => {
  const { t } = useTranslation(['inbox', 'conversation']);
  const { describeAttachment } = useAttachmentLabels();
  const userId = useAccount().user.id;
  const draft = useAppSelector(state => state.conversations.drafts[conversation.id]);
  const { author, status, text, attachment } = outboxEntry
    ? ({
        author: userId,
        status: outboxEntry.errorCode ? 'failed' : 'queued',
        text: outboxEntry.command.text,
        attachment: outboxEntry.attachment,
      } as const)
    : {
        author: conversation.lastMessageAuthor,
        status: conversation.lastMessageStatus,
        text: conversation.lastMessageText,
        attachment: conversation.lastMessageAttachment,
      };
  const authorPrefix = useAuthorPrefix(author);
  const isUnanswered = conversation.unreadCount > 0 && author === 'customer';

  const describeMissingText = () => {
    if (attachment) {
      return describeAttachment(attachment);
    }
    if (conversation.lastMessageContext) {
      return t(`conversation:context.${conversation.lastMessageContext.kind}`);
    }
    return conversation.isLastMessageDeleted ? t('conversation:unsent') : t('noText');
  };
  const renderText = (content: string) => (
    <Text
      color={isUnanswered ? 'textPrimary' : 'textTertiary'}
      numberOfLines={1}
      style={styles.fill}>
      {content.replace(/\s+/g, ' ')}
    </Text>
  );

  if (draft && !isUnanswered) {
    return (
      <Row gap="xs" style={styles.fill}>
        <Text weight="600" color="warning">
          {t('draft')}
        </Text>
        {renderText(draft.text)}
      </Row>
    );
  }
  return (
    <Row gap="xs" style={styles.fill}>
      {author === 'ai' && <AiLabel />}
      {status && (authorPrefix !== '' || status === 'failed') && (
        <MessageStatusIcon status={status} />
      )}
      {attachment && <Icon name={ATTACHMENT_ICONS[attachment.type]} size={16} />}
      {renderText(authorPrefix + (text || describeMissingText()))}
    </Row>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
