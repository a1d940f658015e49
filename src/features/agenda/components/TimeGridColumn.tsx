import moment from 'moment-timezone';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { TIME_FORMAT } from '@core/services/dateTimePicker';
import { useMember } from '@core/session/sessionHooks';
import { Text } from '@shared/components';
import { useColors } from '@shared/hooks';

import { formatMinuteOfDay, listClosedRanges, listMinutes } from '../services/gridLayout';
import type { GridColumn, MinuteRange } from '../services/gridLayout';
import { AppointmentBlock } from './AppointmentBlock';

interface TimeGridColumnProps {
  column: GridColumn;
  visibleRange: MinuteRange;
  minuteHeight: number;
  isCompact: boolean;
  onTimePress(column: GridColumn, time: string): void;
  onDayPress(date: string): void;
}

const BOOKING_STEP_MINUTES = 30;

export const TimeGridColumn: React.FC<TimeGridColumnProps> = ({
  column,
  visibleRange,
  minuteHeight,
  isCompact,
  onTimePress,
  onDayPress,
}) => {
  const { t } = useTranslation('agenda');
  const colors = useColors();
  const ownerName = useMember(column.ownerId)?.name;
  const measureRange = ({ start, end }: MinuteRange) => ({
    top: (start - visibleRange.start) * minuteHeight,
    height: (end - start) * minuteHeight,
  });
  const getPressedStyle = ({ pressed }: { pressed: boolean }) => [
    styles.fill,
    pressed && { backgroundColor: `${colors.primary}1F` },
  ];

  const timeTargets = listMinutes(visibleRange, BOOKING_STEP_MINUTES)
    .map(minute => formatMinuteOfDay(minute, TIME_FORMAT))
    .map(time => (
      <Pressable
        key={time}
        role="button"
        aria-label={t('bookAt', { time, name: ownerName })}
        onPress={() => onTimePress(column, time)}
        style={getPressedStyle}
      />
    ));

  return (
    <View style={[styles.column, { borderLeftColor: colors.outlineVariant }]}>
      {listClosedRanges(column, visibleRange).map(range => (
        <View
          key={range.start}
          style={[
            styles.closedRange,
            measureRange(range),
            { backgroundColor: `${colors.outline}1F` },
          ]}>
          {column.openRanges.length === 0 && (
            <Text
              variant="micro"
              color="textSecondary"
              allowFontScaling={false}
              style={styles.closedLabel}>
              {t('closed')}
            </Text>
          )}
        </View>
      ))}
      {!isCompact && timeTargets}
      {column.blocks.map(block => (
        <AppointmentBlock
          key={block.appointment.id}
          block={block}
          isCompact={isCompact}
          {...measureRange(block)}
        />
      ))}
      {isCompact && (
        <Pressable
          role="button"
          aria-label={`${moment.utc(column.date).format('dddd')}, ${t('bookingCount', { count: column.blocks.length })}`}
          onPress={() => onDayPress(column.date)}
          style={getPressedStyle}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, borderLeftWidth: 1 },
  closedRange: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  closedLabel: { marginTop: 180 },
});
