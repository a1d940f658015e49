import moment from 'moment-timezone';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Line, Rect } from 'react-native-svg';

import type { RevenueBucket } from '@core/api';
import { Row, Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { useReportFormatters } from '../hooks/useReportFormatters';
import { computeAxisMaximum } from '../services/chartScale';
import { ChartSurface } from './ChartSurface';

interface RevenueChartProps {
  series: RevenueBucket[];
  valueText: string;
  selectedIndex: number | undefined;
  onSelect(index: number | undefined): void;
}

const HEIGHT = 116;
const MAX_BAR_WIDTH = 32;
const SEGMENT_GAP = 1.5;
const GRID_FRACTIONS = [1, 0.5, 0];

export const RevenueChart: React.FC<RevenueChartProps> = ({ series, ...selectionProps }) => {
  const { t } = useTranslation('reports');
  const colors = useColors();
  const { formatAmount } = useReportFormatters();
  const axisMaximum = computeAxisMaximum(Math.max(...series.map(({ revenue }) => Number(revenue))));
  const labelIndexes = [0, Math.floor((series.length - 1) / 2), series.length - 1];
  const isMonthly = series.some(
    ({ from, to }) => moment.utc(to).diff(moment.utc(from), 'weeks') > 0,
  );
  const formatAxisDate = (date: string) =>
    moment.utc(date).format(isMonthly ? 'MMM YYYY' : 'D MMM');

  const renderBar = (bucket: RevenueBucket, index: number, cellWidth: number) => {
    const width = Math.min(cellWidth * 0.72, MAX_BAR_WIDTH);
    const shape = { x: (index + 0.5) * cellWidth - width / 2, width, rx: Math.min(width / 3, 5) };
    const totalHeight = (Number(bucket.revenue) / axisMaximum) * HEIGHT;
    const aiHeight = (Number(bucket.aiRevenue) / axisMaximum) * HEIGHT;
    const teamHeight = totalHeight - aiHeight;
    return (
      <G key={bucket.from} opacity={(selectionProps.selectedIndex ?? index) === index ? 1 : 0.3}>
        <Rect
          {...shape}
          y={HEIGHT - totalHeight}
          height={Math.max(0, aiHeight - (teamHeight > 0 ? SEGMENT_GAP : 0))}
          fill={colors.chartAi}
        />
        <Rect {...shape} y={HEIGHT - teamHeight} height={teamHeight} fill={colors.chartPrimary} />
      </G>
    );
  };

  return (
    <Row style={styles.chart}>
      <View aria-hidden style={styles.amounts}>
        {GRID_FRACTIONS.map(fraction => (
          <Text key={fraction} variant="caption" color="textTertiary" maxFontSizeMultiplier={1.2}>
            {formatAmount(axisMaximum * fraction)}
          </Text>
        ))}
      </View>
      <View style={styles.plot}>
        <ChartSurface
          {...selectionProps}
          label={t('revenue.chart')}
          height={HEIGHT}
          columnCount={series.length}>
          {width => (
            <>
              {GRID_FRACTIONS.map(fraction => fraction * (HEIGHT - 1) + 0.5).map(y => (
                <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.outlineVariant} />
              ))}
              {series.map((bucket, index) => renderBar(bucket, index, width / series.length))}
            </>
          )}
        </ChartSurface>
        <Row aria-hidden style={series.length > 1 ? styles.dates : styles.singleDate}>
          {series
            .filter((_, index) => labelIndexes.includes(index))
            .map(({ from }) => (
              <Text key={from} variant="caption" color="textTertiary" maxFontSizeMultiplier={1.2}>
                {formatAxisDate(from)}
              </Text>
            ))}
        </Row>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start', marginTop: SPACING.md },
  amounts: { height: HEIGHT + SPACING.lg, marginTop: -SPACING.sm, justifyContent: 'space-between' },
  plot: { flex: 1, gap: SPACING.xs },
  dates: { justifyContent: 'space-between' },
  singleDate: { justifyContent: 'center' },
});
