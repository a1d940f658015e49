import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DaySlots, Slot } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { PressableSurface, Text } from '@shared/components';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@shared/constants';
import { useColors, useHaptics } from '@shared/hooks';

interface SlotGridProps {
  day: DaySlots;
  isSelected(slot: Slot): boolean;
  isDisabled?: boolean;
  onSelect(slot: Slot): void;
}

const DAY_PERIODS = [
  { name: 'morning', startHour: 0, endHour: 12 },
  { name: 'afternoon', startHour: 12, endHour: 18 },
  { name: 'evening', startHour: 18, endHour: 24 },
] as const;

export const SlotGrid: React.FC<SlotGridProps> = ({ day, isSelected, isDisabled, onSelect }) => {
  const { t } = useTranslation('agenda');
  const colors = useColors();
  const haptics = useHaptics();
  const { toWorkspaceTime, formatTime } = useFormatters();

  const handlePress = (slot: Slot) => {
    haptics.playSelection();
    onSelect(slot);
  };

  if (day.slots.length === 0) {
    return (
      <Text variant="bodySmall" color="textSecondary">
        {day.isOpen ? t('slots.fullDay') : t('slots.closedDay')}
      </Text>
    );
  }
  return DAY_PERIODS.map(({ name, startHour, endHour }) => {
    const slots = day.slots.filter(
      slot =>
        toWorkspaceTime(slot.start).hour() >= startHour &&
        toWorkspaceTime(slot.start).hour() < endHour,
    );
    return (
      slots.length > 0 && (
        <View key={name}>
          <Text variant="label" weight="600" color="textSecondary">
            {t(`slots.${name}`)}
          </Text>
          <View style={styles.slots}>
            {slots.map(slot => (
              <View key={slot.start} style={styles.cell}>
                <PressableSurface
                  aria-selected={isSelected(slot)}
                  disabled={isDisabled}
                  onPress={() => handlePress(slot)}
                  style={[
                    styles.slot,
                    { backgroundColor: isSelected(slot) ? colors.primary : colors.surfaceVariant },
                  ]}>
                  <Text weight="600" color={isSelected(slot) ? 'onPrimary' : 'textPrimary'}>
                    {formatTime(slot.start)}
                  </Text>
                </PressableSurface>
              </View>
            ))}
          </View>
        </View>
      )
    );
  });
};

const styles = StyleSheet.create({
  slots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.xs,
    marginTop: SPACING.xs,
  },
  cell: { minWidth: '25%', padding: SPACING.xs },
  slot: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 6,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
