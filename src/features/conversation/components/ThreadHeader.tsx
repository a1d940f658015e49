import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Conversation } from '@core/api';
import { useMediaSource } from '@core/api/useMediaSource';
import { useFormatters } from '@core/i18n/useFormatters';
import {
  Avatar,
  BackButton,
  IconButton,
  LeadScoreChip,
  OverflowMenu,
  Row,
  Tag,
  Text,
} from '@shared/components';
import { PLATFORMS, SPACING } from '@shared/constants';
import { useConnection } from '@shared/hooks';

import { useConversationActions } from '../hooks/useConversationActions';
import type { ConversationAction } from '../hooks/useConversationActions';
import { useReplyWindow } from '../hooks/useReplyWindow';
import { AiSwitch } from './AiSwitch';
import { RoutingChips } from './RoutingChips';

interface ThreadHeaderProps {
  conversation: Conversation;
}

const MIN_REGULAR_WIDTH = 375;

export const ThreadHeader: React.FC<ThreadHeaderProps> = ({ conversation }) => {
  const { t } = useTranslation('conversation');
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { formatApproximateDuration } = useFormatters();
  const { isOffline } = useConnection();
  const { isOpen, remainingMs } = useReplyWindow(conversation);
  const { statusAction, unreadAction } = useConversationActions(conversation);
  const { customer, customerId, platform } = conversation;
  const imageSource = useMediaSource(customer.avatarUrl);
  const isCompact = width / fontScale < MIN_REGULAR_WIDTH;
  const hasShortAiLabel = ['on', 'off'].includes(conversation.aiState.status);
  const windowLabel = isOpen
    ? t('window.remaining', { duration: formatApproximateDuration(remainingMs) })
    : t('window.closed');
  const customerAction: ConversationAction = {
    icon: 'card-account-details-outline',
    label: t('actions.openCustomer'),
    onPress: () => navigation.navigate('Customer', { customerId }),
  };

  // An open thread would mark itself as read again.
  const handleUnreadPress = () => {
    navigation.goBack();
    unreadAction.onPress();
  };

  return (
    <View style={styles.header}>
      <Row style={styles.titleRow}>
        <BackButton />
        <Avatar
          customerId={customerId}
          name={customer.name}
          imageSource={imageSource}
          platform={platform}
          size={40}
        />
        <View style={styles.identity}>
          <Row gap="xs">
            <Text role="heading" variant="title" numberOfLines={1} style={styles.name}>
              {customer.name}
            </Text>
            {conversation.status === 'closed' ? (
              <Tag icon="check" label={t('closed')} />
            ) : (
              <LeadScoreChip score={customer.leadScore} />
            )}
          </Row>
          <Text variant="caption" color="textTertiary" numberOfLines={1}>
            {PLATFORMS[platform].name} · {isOffline ? t('reconnecting') : windowLabel}
          </Text>
        </View>
        {!isCompact && <IconButton {...customerAction} />}
        <OverflowMenu
          title={customer.name}
          actions={[
            isCompact && customerAction,
            statusAction,
            { ...unreadAction, onPress: handleUnreadPress },
          ]}
        />
      </Row>
      <Row style={styles.controls}>
        <RoutingChips
          conversation={conversation}
          hasChevrons={!isCompact}
          hasIcons={!isCompact && hasShortAiLabel}
        />
        <AiSwitch conversation={conversation} />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  titleRow: { gap: 0 },
  identity: { flex: 1, marginLeft: SPACING.md },
  name: { flexShrink: 1, marginRight: 2 },
  controls: { gap: 6, paddingHorizontal: SPACING.md },
});
