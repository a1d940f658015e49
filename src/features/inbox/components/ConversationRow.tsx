import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Conversation } from '@core/api';
import { useMediaSource } from '@core/api/useMediaSource';
import { useFormatters } from '@core/i18n/useFormatters';
import { useMember } from '@core/session/sessionHooks';
import { useAppSelector } from '@core/storeHooks';
import type { ConversationAction } from '@features/conversation';
import { Avatar, Badge, LeadScoreChip, MemberAvatar, Row, Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useColors, useIsLargeText } from '@shared/hooks';

import { ConversationPreview } from './ConversationPreview';
import { HandoffLabel } from './HandoffLabel';

interface ConversationRowProps {
  conversation: Conversation;
  /** The swipe actions, for screen readers. */
  actions: ConversationAction[];
  isDisabled: boolean;
}

export const ConversationRow: React.FC<ConversationRowProps> = ({
  conversation,
  actions,
  isDisabled,
}) => {
  const { t } = useTranslation('inbox');
  const colors = useColors();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { formatTimeOrDate } = useFormatters();
  const { id: conversationId, customer, isUrgent, handoffAt, unreadCount } = conversation;
  const imageSource = useMediaSource(customer.avatarUrl);
  const assignee = useMember(conversation.assigneeId);
  const outboxEntry = useAppSelector(state =>
    state.outbox
      .filter(({ command }) => command.conversationId === conversationId && !command.isNote)
      .at(-1),
  );

  return (
    <TouchableRipple
      role="button"
      disabled={isDisabled}
      accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
      }
      onPress={() => navigation.navigate('Conversation', { conversationId })}
      style={isUrgent && { backgroundColor: colors.errorContainer }}>
      <Row gap="md" style={styles.row}>
        <Avatar
          customerId={conversation.customerId}
          name={customer.name}
          imageSource={imageSource}
          platform={conversation.platform}
        />
        <View style={styles.lines}>
          {isUrgent && handoffAt ? <HandoffLabel handoffAt={handoffAt} /> : null}
          <Row style={[styles.line, isLargeText && styles.wrappingLine]}>
            <Text
              variant="titleSmall"
              weight={unreadCount > 0 ? '700' : '600'}
              numberOfLines={1}
              style={isLargeText ? styles.fullWidthName : styles.name}>
              {customer.name}
            </Text>
            <LeadScoreChip score={customer.leadScore} />
            <Text
              variant="caption"
              weight={unreadCount > 0 ? '600' : '400'}
              color={unreadCount > 0 ? 'primaryText' : 'textTertiary'}
              style={styles.time}>
              {outboxEntry && !outboxEntry.errorCode
                ? t('queued')
                : formatTimeOrDate(conversation.lastMessageAt)}
            </Text>
          </Row>
          <Row style={styles.line}>
            <ConversationPreview conversation={conversation} outboxEntry={outboxEntry} />
            {unreadCount > 0 && <Badge count={unreadCount} />}
            <MemberAvatar isNeutral member={assignee} />
          </Row>
        </View>
      </Row>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 68, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  lines: { flex: 1, gap: 3 },
  line: { gap: 6 },
  wrappingLine: { flexWrap: 'wrap', rowGap: 0 },
  name: { flexShrink: 1 },
  fullWidthName: { width: '100%' },
  time: { flexShrink: 0, marginLeft: 'auto' },
});
