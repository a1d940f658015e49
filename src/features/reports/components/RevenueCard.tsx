import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, PressableSurface, Row, Text } from '@shared/components';
import { MIN_TOUCH_TARGET, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import type { ReportSectionProps } from '../figures.config';
import { useReportFormatters } from '../hooks/useReportFormatters';
import { ChangeTag } from './ChangeTag';
import { DefinitionButton } from './DefinitionButton';
import { RevenueChart } from './RevenueChart';

/** While a bar is selected, the headline shows that bar's revenue and opens its deals. */
export const RevenueCard: React.FC<ReportSectionProps> = ({ report, onRecordsOpen }) => {
  const { t } = useTranslation(['reports', 'common']);
  const colors = useColors();
  const { formatAmount, formatRange } = useReportFormatters();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const bucket = selectedIndex === undefined ? undefined : report.revenueSeries[selectedIndex];
  const { from, to, revenue, aiRevenue } = bucket ?? report;
  const split = t('revenue.split', {
    ai: formatAmount(aiRevenue),
    team: formatAmount(Number(revenue) - Number(aiRevenue)),
  });
  const legend = [
    { label: t('common:ai'), color: colors.chartAi },
    { label: t('revenue.team'), color: colors.chartPrimary },
  ];

  return (
    <Card style={styles.card}>
      <Row>
        <Row style={styles.title}>
          <Text
            role="heading"
            variant="label"
            weight="600"
            color="textSecondary"
            numberOfLines={1}
            style={styles.titleText}>
            {bucket ? formatRange(bucket) : t('revenue.title')}
          </Text>
          <DefinitionButton name={t('revenue.title')} figures={['revenue', 'aiRevenue']} />
        </Row>
        {legend.map(({ label, color }) => (
          <Row key={label} gap="xs">
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="label" color="textSecondary">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
      <Row gap="xs">
        <PressableSurface
          onPress={() => onRecordsOpen('revenue', { figure: 'wonDeals', from, to })}
          style={styles.headline}>
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.titleText}>
            {formatAmount(revenue)}
          </Text>
          {!bucket && (
            <ChangeTag kind="quantity" value={revenue} previousValue={report.previous.revenue} />
          )}
          <Text variant="label" color="textTertiary" numberOfLines={2} style={styles.detail}>
            {bucket ? split : t('change.from', { value: formatAmount(report.previous.revenue) })}
          </Text>
        </PressableSurface>
        {bucket && (
          <IconButton
            icon="close"
            label={t('common:close')}
            onPress={() => setSelectedIndex(undefined)}
          />
        )}
      </Row>
      {report.wonCount > 0 && (
        <RevenueChart
          series={report.revenueSeries}
          valueText={`${formatRange({ from, to })}: ${split}`}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, paddingBottom: SPACING.md },
  title: { flex: 1 },
  titleText: { flexShrink: 1 },
  swatch: { width: 9, height: 9, borderRadius: 3 },
  headline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
  },
  detail: { flexShrink: 1 },
});
