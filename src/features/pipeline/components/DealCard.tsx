import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Deal } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useMember } from '@core/session/sessionHooks';
import { Card, Icon, LeadScoreChip, MemberAvatar, Row, Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';

interface DealCardProps {
  deal: Deal;
}

export const DealCard: React.FC<DealCardProps> = ({ deal }) => {
  const { t } = useTranslation('pipeline');
  const { formatMoney } = useFormatters();
  const owner = useMember(deal.ownerId);
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Text variant="bodySmall" weight="600" numberOfLines={1} style={styles.fill}>
          {deal.title}
        </Text>
        {deal.openedByAi && <Icon name="creation" size={14} color="ai" label={t('openedByAi')} />}
      </Row>
      <Text variant="caption" color="textTertiary" numberOfLines={1}>
        {deal.customerName}
      </Text>
      <Row gap="xs" style={styles.footer}>
        <Text weight="700" style={styles.value}>
          {formatMoney(deal.value, { isCompact: true })}
        </Text>
        <Row gap="xs">
          <LeadScoreChip score={deal.leadScore} />
          <MemberAvatar member={owner} />
        </Row>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { minHeight: 84, padding: 10, borderRadius: RADII.field },
  fill: { flex: 1 },
  footer: { flexWrap: 'wrap', marginTop: SPACING.sm },
  value: { flexGrow: 1 },
});
