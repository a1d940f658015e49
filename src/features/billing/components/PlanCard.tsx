import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Plan } from '@core/services/vendorTypes';
import { Card, Row, Tag, Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { usePriceFormatter } from '../hooks/usePriceFormatter';

interface PlanCardProps {
  plan: Plan;
  isSelected: boolean;
  isCurrent?: boolean;
  leading?: React.ReactNode;
}

export const PLAN_CARD_HEIGHT = 68;

export const PlanCard: React.FC<PlanCardProps> = ({
  plan: { seats, price, currency },
  isSelected,
  isCurrent,
  leading,
}) => {
  const { t } = useTranslation('billing');
  const colors = useColors();
  const formatPrice = usePriceFormatter();
  return (
    <Card style={[styles.card, { borderColor: isSelected ? colors.primary : colors.surface }]}>
      {leading}
      <View style={styles.description}>
        <Row style={styles.title}>
          <Text variant="title">{t('seats', { count: seats })}</Text>
          {isCurrent && <Tag tone="success" label={t('current')} />}
          {!isCurrent && seats > 1 && (
            <Tag
              tone={isSelected ? 'primary' : 'neutral'}
              label={t('perSeat', { price: formatPrice(price / seats, currency) })}
            />
          )}
        </Row>
        <Text variant="label" color="textTertiary">
          {t('channels', { count: seats })}
        </Text>
      </View>
      <View>
        <Text variant="titleLarge" align="right">
          {formatPrice(price, currency)}
        </Text>
        <Text variant="caption" color="textTertiary" align="right">
          {t('perMonth')}
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    minHeight: PLAN_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
  },
  description: { flex: 1, gap: 2 },
  title: { flexWrap: 'wrap', rowGap: 0 },
});
