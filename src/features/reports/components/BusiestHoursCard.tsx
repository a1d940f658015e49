import moment from 'moment-timezone';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { useServices } from '@core/services/ServicesContext';
import { Icon, PressableSurface, Row, Text } from '@shared/components';
import { MIN_TOUCH_TARGET } from '@shared/constants';
import { useColors } from '@shared/hooks';

import type { ReportSectionProps } from '../figures.config';
import { ChartSurface } from './ChartSurface';
import { ReportCard } from './ReportCard';

const HOUR_COUNT = 24;
const LABELLED_HOURS = [0, 6, 12, 18];
const ROW_HEIGHT = 20;
const CELL_GAP = 2;

const formatWeekday = (index: number) =>
  moment
    .utc()
    .isoWeekday(index + 1)
    .format('ddd');

/** A heat map whose selection starts at the busiest hour. */
export const BusiestHoursCard: React.FC<ReportSectionProps> = ({
  report: { busiestHours: hours },
  onRecordsOpen,
}) => {
  const { t } = useTranslation('reports');
  const colors = useColors();
  const { uses24HourClock } = useServices().locale;
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const counts = hours.flat();
  const maxCount = Math.max(...counts);
  const selectedIndex = touchedIndex ?? counts.indexOf(maxCount);
  const formatHour = (hour: number) =>
    moment.utc({ hour }).format(uses24HourClock ? 'HH:mm' : 'h A');
  const weekdayIndex = Math.floor(selectedIndex / HOUR_COUNT);
  const selectedHour = selectedIndex % HOUR_COUNT;
  const time = `${formatWeekday(weekdayIndex)} ${formatHour(selectedHour)}`;
  const valueText = t('busiestHours.value', { time, count: counts[selectedIndex] });
  const handleValuePress = () =>
    onRecordsOpen(
      'busiestHours',
      { figure: 'conversations', weekday: weekdayIndex + 1, hour: selectedHour },
      time,
    );

  const renderCells = (width: number) =>
    counts.map((count, index) => (
      <Rect
        key={index}
        x={((index % HOUR_COUNT) * width) / HOUR_COUNT + CELL_GAP / 2}
        y={Math.floor(index / HOUR_COUNT) * ROW_HEIGHT + CELL_GAP / 2}
        width={width / HOUR_COUNT - CELL_GAP}
        height={ROW_HEIGHT - CELL_GAP}
        rx={3}
        fill={count > 0 ? colors.chartPrimary : colors.surfaceVariant}
        fillOpacity={count > 0 ? 0.15 + (0.85 * count) / maxCount : 1}
        stroke={index === selectedIndex ? colors.textPrimary : 'none'}
        strokeWidth={1.5}
      />
    ));

  return (
    <ReportCard
      title={t('busiestHours.title')}
      figures={['busiestHours']}
      emptyMessage={maxCount === 0 ? t('channels.empty') : undefined}>
      <PressableSurface onPress={handleValuePress} style={styles.value}>
        <Text variant="label" weight="600" color="primaryText" style={styles.column}>
          {valueText}
        </Text>
        <Icon name="chevron-right" color="primaryText" />
      </PressableSurface>
      <Row style={styles.chart}>
        <View aria-hidden>
          {hours.map((_, index) => (
            <Text
              key={index}
              variant="caption"
              color="textTertiary"
              allowFontScaling={false}
              style={styles.weekday}>
              {formatWeekday(index)}
            </Text>
          ))}
        </View>
        <View style={styles.column}>
          <ChartSurface
            label={t('busiestHours.title')}
            valueText={valueText}
            height={hours.length * ROW_HEIGHT}
            rowCount={hours.length}
            columnCount={HOUR_COUNT}
            selectedIndex={selectedIndex}
            onSelect={setTouchedIndex}>
            {renderCells}
          </ChartSurface>
          <Row aria-hidden gap="xs">
            {LABELLED_HOURS.map(hour => (
              <Text
                key={hour}
                variant="caption"
                color="textTertiary"
                maxFontSizeMultiplier={1.2}
                style={styles.column}>
                {formatHour(hour)}
              </Text>
            ))}
          </Row>
        </View>
      </Row>
    </ReportCard>
  );
};

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET },
  chart: { alignItems: 'flex-start' },
  weekday: { lineHeight: ROW_HEIGHT },
  column: { flex: 1 },
});
