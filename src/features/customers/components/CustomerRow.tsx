import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Customer } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { FlexibleColumn, LeadScoreChip, Row, Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useIsLargeText } from '@shared/hooks';

import { CustomerAvatar } from './CustomerAvatar';

interface CustomerRowProps {
  customer: Customer;
  onPress(): void;
}

export const CustomerRow: React.FC<CustomerRowProps> = ({ customer, onPress }) => {
  const { t } = useTranslation('customers');
  const { formatDate, formatMoney, formatTime } = useFormatters();
  const { nextAppointmentAt, openQuoteTotal, openDealTitle, lastVisitAt } = customer;
  const isLargeText = useIsLargeText();
  const activity = [
    nextAppointmentAt &&
      t('activity.booked', {
        date: formatDate(nextAppointmentAt),
        time: formatTime(nextAppointmentAt),
      }),
    openQuoteTotal && t('activity.quoted', { amount: formatMoney(openQuoteTotal) }),
    openDealTitle && t('activity.interested', { title: openDealTitle }),
    lastVisitAt && t('activity.visited', { date: formatDate(lastVisitAt) }),
    customer.formattedPhone,
    customer.email,
    t('activity.added', { date: formatDate(customer.createdAt) }),
  ].find(Boolean);
  return (
    <TouchableRipple role="button" onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <CustomerAvatar customer={customer} />
        <Row style={styles.body}>
          <FlexibleColumn minWidth={112} style={styles.titles}>
            <Row gap="xs">
              <Text variant="titleSmall" numberOfLines={1} style={styles.name}>
                {customer.name}
              </Text>
              <LeadScoreChip score={customer.leadScore} />
            </Row>
            <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
              {activity}
            </Text>
          </FlexibleColumn>
          {Number(customer.totalSpent) > 0 && (
            <View style={isLargeText && styles.inlineAmount}>
              <Text weight="700" align="right">
                {formatMoney(customer.totalSpent, { isCompact: true })}
              </Text>
              <Text variant="caption" color="textTertiary" align="right">
                {t('spent')}
              </Text>
            </View>
          )}
        </Row>
      </Row>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 68, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  body: { flex: 1, flexWrap: 'wrap', rowGap: 0 },
  titles: { gap: 2 },
  inlineAmount: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  name: { flexShrink: 1 },
});
