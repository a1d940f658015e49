import moment from 'moment-timezone';
import React from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableSurface, Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { useToday } from '../hooks/useToday';
import { listWeekDates } from '../services/gridLayout';

interface WeekStripProps {
  date: string;
  leftInset: number;
  onSelect(date: string): void;
}

export const WeekStrip: React.FC<WeekStripProps> = ({ date, leftInset, onSelect }) => {
  const colors = useColors();
  const today = useToday();
  return (
    <View style={[styles.strip, { paddingLeft: leftInset }]}>
      {listWeekDates(date).map(weekDate => {
        const day = moment.utc(weekDate);
        const isSelected = weekDate === date;
        return (
          <PressableSurface
            key={weekDate}
            aria-label={day.format('dddd D MMMM')}
            aria-selected={isSelected}
            onPress={() => onSelect(weekDate)}
            style={styles.day}>
            <Text
              variant="micro"
              weight={isSelected ? '700' : '500'}
              color={isSelected ? 'primaryText' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}>
              {day.format('ddd')}
            </Text>
            <View
              style={[
                styles.circle,
                weekDate === today && { backgroundColor: colors.primaryContainer },
                isSelected && { backgroundColor: colors.primary },
              ]}>
              <Text
                variant="titleSmall"
                color={isSelected ? 'onPrimary' : 'textPrimary'}
                maxFontSizeMultiplier={1.3}>
                {day.date()}
              </Text>
            </View>
          </PressableSurface>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingBottom: SPACING.sm },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  circle: {
    width: 34,
    height: 34,
    borderRadius: RADII.full,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
