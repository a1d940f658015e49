import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Quote } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { Row, Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { computeQuoteTotals } from '../services/quoteTotals';

type QuoteTotalsProps = Pick<Quote, 'lines' | 'discountPct' | 'taxPct'>;

/** The last part of a card. */
export const QuoteTotals: React.FC<QuoteTotalsProps> = ({ lines, discountPct, taxPct }) => {
  const { t } = useTranslation('quotes');
  const colors = useColors();
  const { formatMoney } = useFormatters();
  const totals = computeQuoteTotals(lines, discountPct, taxPct);
  const renderRow = (label: string, amount: string, color?: 'success') => (
    <Row style={styles.row}>
      <Text variant="bodySmall" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodySmall" weight="500" color={color}>
        {amount}
      </Text>
    </Row>
  );
  return (
    <>
      <View style={styles.breakdown}>
        {renderRow(t('totals.subtotal'), formatMoney(totals.subtotal))}
        {Number(discountPct) > 0 &&
          renderRow(
            t('totals.discount', { percentage: discountPct }),
            `−${formatMoney(totals.discount)}`,
            'success',
          )}
        {Number(taxPct) > 0 &&
          renderRow(t('totals.tax', { percentage: taxPct }), formatMoney(totals.tax))}
      </View>
      <Row style={[styles.row, styles.total, { backgroundColor: colors.primaryContainer }]}>
        <Text variant="title">{t('totals.total')}</Text>
        <Text variant="headline">{formatMoney(totals.total)}</Text>
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  breakdown: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexWrap: 'wrap', justifyContent: 'space-between' },
  total: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
