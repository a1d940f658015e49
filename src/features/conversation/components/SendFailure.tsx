import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Icon, Row, Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useErrorMessages } from '@shared/hooks';

import { useThreadActions } from '../hooks/useThreadActions';

interface SendFailureProps {
  code: string;
  onRetry?(): void;
  onDiscard?(): void;
}

export const SendFailure: React.FC<SendFailureProps> = ({ code, onRetry, onDiscard }) => {
  const { t } = useTranslation(['conversation', 'common']);
  const { describeCode } = useErrorMessages();
  const { openTemplates } = useThreadActions();
  return (
    <View style={styles.failure}>
      <Row>
        <Row gap="xs">
          <Icon name="alert-circle" size={16} color="error" />
          <Text variant="label" weight="600" color="error">
            {code === 'delivery_unconfirmed' ? t('status.unconfirmed') : t('status.failed')}
          </Text>
        </Row>
        {onDiscard && <Chip label={t('common:delete')} onPress={onDiscard} />}
        {onRetry && (
          <Chip
            label={t('common:retry')}
            leading={<Icon name="refresh" size={16} color="error" />}
            onPress={onRetry}
          />
        )}
      </Row>
      <Text variant="caption" color="textSecondary" align="right">
        {describeCode(code)}
      </Text>
      {code === 'window_closed' && openTemplates && (
        <Chip label={t('useTemplate')} onPress={openTemplates} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  failure: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    maxWidth: '90%',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
