import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetHandoffSummaryQuery } from '@core/api';
import type { Conversation } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { Card, Icon, Row, Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

/** Offline, it shows only the reason, which the cached conversation holds. */
export const HandoffSummary: React.FC<{ conversation: Conversation }> = ({ conversation }) => {
  const { t } = useTranslation('assistant', { keyPrefix: 'handoff' });
  const colors = useColors();
  const { formatTime } = useFormatters();
  const { data: summary } = useGetHandoffSummaryQuery({ id: conversation.id });
  const reason = conversation.handoffReason ?? summary?.reason;
  if (!reason) {
    return null;
  }

  const rows = [
    { label: t('question'), value: summary?.question },
    { label: t('services'), value: summary?.serviceNames },
    { label: t('reason'), value: t(`reasons.${reason}`) },
  ].filter(row => row.value);
  return (
    <Card>
      <Row gap="xs" style={[styles.section, { backgroundColor: colors.aiContainer }]}>
        <Icon name="creation" size={16} color="ai" />
        <Text variant="label" weight="600" color="ai" style={styles.fill}>
          {t('title')}
        </Text>
        {summary && (
          <Text variant="caption" color="textSecondary">
            {formatTime(summary.createdAt)}
          </Text>
        )}
      </Row>
      <View style={styles.section}>
        {rows.map(({ label, value }, index) => (
          <Row key={label} accessible style={styles.row}>
            <Text variant="label" weight="400" color="textSecondary" style={styles.label}>
              {label}
            </Text>
            <Text
              variant="label"
              weight={index === 0 ? '600' : '400'}
              numberOfLines={3}
              style={styles.fill}>
              {value}
            </Text>
          </Row>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  row: { alignItems: 'flex-start' },
  label: { minWidth: 56 },
  fill: { flex: 1 },
});
