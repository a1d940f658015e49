import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Conversation } from '@core/api';
import type { OutboxEntry } from '@core/outbox/outboxSlice';
import { useAccount, useMember } from '@core/session/sessionHooks';
import { MessageStatusIcon } from '@features/conversation';
import { AiLabel, Row, Text } from '@shared/components';
import { getFirstName } from '@shared/utils';

interface ConversationPreviewProps {
  conversation: Conversation;
  outboxEntry: OutboxEntry | undefined;
}

export const ConversationPreview: React.FC<ConversationPreviewProps> = ({
  conversation,
  outboxEntry,
}) => {
  const { t } = useTranslation('inbox');
  const userId = useAccount().user.id;
  const author = outboxEntry ? userId : conversation.lastMessageAuthor;
  const member = useMember(author);
  const outboxStatus = outboxEntry?.errorCode ? 'failed' : 'queued';
  const status = outboxEntry ? outboxStatus : conversation.lastMessageStatus;
  const text =
    (outboxEntry?.command.text ?? conversation.lastMessageText).replace(/\s+/g, ' ') || t('noText');
  const authorName = author === userId ? t('you') : member && getFirstName(member.name);
  const isUnanswered = conversation.unreadCount > 0 && author === 'customer';

  return (
    <Row gap="xs" style={styles.fill}>
      {author === 'ai' && <AiLabel />}
      {status && (authorName !== undefined || status === 'failed') && (
        <MessageStatusIcon status={status} />
      )}
      <Text
        color={isUnanswered ? 'textPrimary' : 'textTertiary'}
        numberOfLines={1}
        style={styles.fill}>
        {authorName ? `${authorName}: ${text}` : text}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
