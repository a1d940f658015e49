import moment from 'moment-timezone';
import React, { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { DaySlots } from '@core/api';
import { PressableSurface, Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { useToday } from '../hooks/useToday';

interface DayPickerProps {
  days: DaySlots[];
  date: string;
  onSelect(date: string): void;
}

const DAY_WIDTH = 66;
const DAY_GAP = 6;

export const DayPicker: React.FC<DayPickerProps> = ({ days, date, onSelect }) => {
  const { t } = useTranslation(['agenda', 'common']);
  const colors = useColors();
  const today = useToday();
  const scrollViewRef = useRef<React.ComponentRef<typeof ScrollView>>(null);
  const firstVisibleIndex = Math.max(0, days.findIndex(day => day.date === date) - 2);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.days}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({
          x: firstVisibleIndex * (DAY_WIDTH + DAY_GAP),
          animated: false,
        })
      }>
      {days.map(day => {
        const isSelected = day.date === date;
        const hasSlots = day.slots.length > 0;
        const selectedColor = isSelected ? 'onPrimary' : undefined;
        const emptyLabel = day.isOpen ? t('slots.full') : t('closed');
        return (
          <PressableSurface
            key={day.date}
            aria-selected={isSelected}
            onPress={() => onSelect(day.date)}
            style={[
              styles.day,
              {
                backgroundColor: hasSlots ? colors.surface : colors.surfaceVariant,
                borderColor: colors.outlineVariant,
              },
              isSelected && { backgroundColor: colors.primary, borderColor: colors.primary },
            ]}>
            <Text variant="caption" color={selectedColor ?? 'textSecondary'}>
              {day.date === today ? t('common:today') : moment.utc(day.date).format('ddd')}
            </Text>
            <Text
              variant="titleLarge"
              color={selectedColor ?? (hasSlots ? 'textPrimary' : 'textTertiary')}>
              {moment.utc(day.date).date()}
            </Text>
            <Text variant="micro" color={selectedColor ?? (hasSlots ? 'success' : 'textTertiary')}>
              {hasSlots ? t('slots.freeCount', { count: day.slots.length }) : emptyLabel}
            </Text>
          </PressableSurface>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  days: { gap: DAY_GAP, paddingHorizontal: SPACING.lg },
  day: {
    minWidth: DAY_WIDTH,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.banner,
    borderWidth: 1,
  },
});
