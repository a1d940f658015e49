import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Conversation } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { Icon, Row, Switch, Text } from '@shared/components';
import { useCurrentTime } from '@shared/hooks';

import { useUpdateConversation } from '../hooks/useUpdateConversation';

interface AiSwitchProps {
  conversation: Conversation;
}

export const AiSwitch: React.FC<AiSwitchProps> = ({ conversation: { id, aiEnabled, aiState } }) => {
  const { t } = useTranslation('conversation');
  const { formatTime } = useFormatters();
  const currentTime = useCurrentTime();
  const { updateConversation, pendingUpdate } = useUpdateConversation(id);

  const resumesAt = aiState.status === 'paused' ? aiState.resumesAt : undefined;
  const status = resumesAt && Date.parse(resumesAt) <= currentTime ? 'on' : aiState.status;
  const isUnavailable = status === 'workspace_off' || status === 'plan_expired';
  const color = status === 'on' ? 'ai' : 'textSecondary';

  return (
    <Row gap="xs" style={styles.control}>
      <Icon name="creation" size={16} color={color} />
      <Text variant="label" weight="600" color={color} style={styles.label}>
        {t(`ai.${status}`, { time: formatTime(resumesAt) })}
      </Text>
      <Switch
        label={t('ai.switch')}
        value={!isUnavailable && (pendingUpdate?.aiEnabled ?? aiEnabled)}
        isDisabled={isUnavailable}
        onValueChange={isEnabled => updateConversation({ aiEnabled: isEnabled })}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  control: { maxWidth: '55%', marginLeft: 'auto' },
  label: { flexShrink: 1, marginRight: 2 },
});
