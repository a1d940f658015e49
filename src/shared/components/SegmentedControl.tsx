import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { FONT_SCALE, RADII, SHADOWS, SPACING } from '../constants';
import { useColors, useHaptics } from '../hooks';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  style?: StyleProp<ViewStyle>;
}

const HIT_SLOP = { top: 5, bottom: 5 };

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const haptics = useHaptics();

  const handlePress = (nextValue: Value) => {
    haptics.playSelection();
    onChange(nextValue);
  };

  return (
    <View
      role="radiogroup"
      style={[styles.track, { backgroundColor: colors.surfaceVariant }, style]}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <PressableSurface
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={HIT_SLOP}
            onPress={() => handlePress(segment.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.selectedSegment, boxShadow: SHADOWS.card },
            ]}>
            <Text
              variant="bodySmall"
              weight="600"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={FONT_SCALE.MAX_COMPACT}>
              {segment.label}
            </Text>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADII.full },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 34,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
