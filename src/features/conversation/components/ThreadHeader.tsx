import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '@core/api';
import { useMediaSource } from '@core/api/useMediaSource';
import { useFormatters } from '@core/i18n/useFormatters';
import { Avatar, BackButton, LeadScoreChip, Row, Text } from '@shared/components';
import { PLATFORMS, SPACING } from '@shared/constants';
import { useConnection } from '@shared/hooks';

import { useReplyWindow } from '../hooks/useReplyWindow';
import { AiSwitch } from './AiSwitch';
import { AssigneeChip } from './AssigneeChip';

interface ThreadHeaderProps {
  conversation: Conversation;
}

export const ThreadHeader: React.FC<ThreadHeaderProps> = ({ conversation }) => {
  const { t } = useTranslation('conversation');
  const { formatApproximateDuration } = useFormatters();
  const { isOffline } = useConnection();
  const { isOpen, remainingMs } = useReplyWindow(conversation);
  const { customer, customerId, platform } = conversation;
  const imageSource = useMediaSource(customer.avatarUrl);
  const windowLabel = isOpen
    ? t('window.remaining', { duration: formatApproximateDuration(remainingMs) })
    : t('window.closed');

  return (
    <View style={styles.header}>
      <Row gap="xs">
        <BackButton />
        <Avatar
          customerId={customerId}
          name={customer.name}
          imageSource={imageSource}
          platform={platform}
          size={40}
        />
        <View style={styles.identity}>
          <Row>
            <Text role="heading" variant="title" numberOfLines={1} style={styles.name}>
              {customer.name}
            </Text>
            <LeadScoreChip score={customer.leadScore} />
          </Row>
          <Text
            variant="caption"
            color="textTertiary"
            numberOfLines={
              1
            }>{`${PLATFORMS[platform].name} · ${isOffline ? t('reconnecting') : windowLabel}`}</Text>
        </View>
      </Row>
      <Row style={styles.controls}>
        <AssigneeChip conversation={conversation} />
        <AiSwitch conversation={conversation} />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  identity: { flex: 1, marginHorizontal: SPACING.sm },
  name: { flexShrink: 1 },
  controls: { paddingHorizontal: SPACING.md },
});
