import React, { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { useFormatters } from '@core/i18n/useFormatters';
import { DATE_FORMAT } from '@core/services/dateTimePicker';
import { useServices } from '@core/services/ServicesContext';
import { Text } from '@shared/components';
import { MIN_TOUCH_TARGET, SPACING } from '@shared/constants';
import { useColors, useCurrentTime } from '@shared/hooks';

import type { AgendaView } from '../hooks/useAgenda';
import { computeVisibleRange, formatMinuteOfDay, listMinutes } from '../services/gridLayout';
import type { GridColumn } from '../services/gridLayout';
import { CurrentTimeIndicator } from './CurrentTimeIndicator';
import { TimeGridColumn } from './TimeGridColumn';

interface TimeGridProps {
  view: AgendaView;
  columns: GridColumn[];
  onTimePress(column: GridColumn, time: string): void;
  onDayPress(date: string): void;
  /** Receives 1 for the next day or week, and -1 for the previous one. */
  onSwipe(direction: number): void;
}

export const GUTTER_WIDTH = 48;
/** In the day view, each half hour is a touch target. */
const HOUR_HEIGHTS = { day: 2 * MIN_TOUCH_TARGET, week: 53 };
const SWIPE_DISTANCE = 60;
/** How much of the past stays visible above the current time when the grid opens. */
const INITIAL_LOOKBACK_MINUTES = 120;

export const TimeGrid: React.FC<TimeGridProps> = ({
  view,
  columns,
  onTimePress,
  onDayPress,
  onSwipe,
}) => {
  const colors = useColors();
  const { uses24HourClock } = useServices().locale;
  const now = useFormatters().toWorkspaceTime(useCurrentTime());
  const scrollViewRef = useRef<React.ComponentRef<typeof ScrollView>>(null);

  const visibleRange = computeVisibleRange(columns);
  const minuteHeight = HOUR_HEIGHTS[view] / 60;
  const getOffset = (minute: number) => (minute - visibleRange.start) * minuteHeight;
  const currentMinute = now.hour() * 60 + now.minute();
  const todayFlags = columns.map(column => column.date === now.format(DATE_FORMAT));
  const isNowVisible =
    todayFlags.includes(true) &&
    visibleRange.start <= currentMinute &&
    currentMinute <= visibleRange.end;
  const initialMinute =
    isNowVisible && view === 'day'
      ? currentMinute - INITIAL_LOOKBACK_MINUTES
      : visibleRange.start + 45;

  const swipeGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SPACING.xl, SPACING.xl],
    failOffsetY: [-SPACING.lg, SPACING.lg],
    onDeactivate: ({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
    },
  });

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, getOffset(initialMinute)),
          animated: false,
        })
      }
      style={{ backgroundColor: colors.surface }}
      contentContainerStyle={styles.content}>
      <GestureDetector gesture={swipeGesture}>
        <View
          testID="time-grid"
          collapsable={false}
          style={[styles.grid, { height: getOffset(visibleRange.end) }]}>
          {listMinutes(visibleRange, 60).map(minute => (
            <View
              key={minute}
              aria-hidden
              style={[
                styles.hourLine,
                { top: getOffset(minute), backgroundColor: colors.outlineVariant },
              ]}>
              <Text
                variant="micro"
                weight="400"
                color="textTertiary"
                align="right"
                allowFontScaling={false}
                style={styles.hourLabel}>
                {formatMinuteOfDay(minute, uses24HourClock ? 'HH:mm' : 'h A')}
              </Text>
            </View>
          ))}
          {columns.map(column => (
            <TimeGridColumn
              key={column.date + column.ownerId}
              column={column}
              visibleRange={visibleRange}
              minuteHeight={minuteHeight}
              isCompact={view === 'week'}
              onTimePress={onTimePress}
              onDayPress={onDayPress}
            />
          ))}
          {isNowVisible && (
            <CurrentTimeIndicator
              top={getOffset(currentMinute)}
              label={now.format(uses24HourClock ? 'HH:mm' : 'h:mm')}
              gutterWidth={GUTTER_WIDTH}
              todayFlags={todayFlags}
            />
          )}
        </View>
      </GestureDetector>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // The bottom padding keeps the last hour clear of the floating button.
  content: { paddingTop: SPACING.lg, paddingBottom: 88 },
  grid: { flexDirection: 'row', paddingLeft: GUTTER_WIDTH },
  hourLine: { position: 'absolute', left: GUTTER_WIDTH, right: 0, height: 1 },
  hourLabel: { position: 'absolute', top: -7, left: -GUTTER_WIDTH, width: GUTTER_WIDTH - 6 },
});
