import React from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION, RADII, SPACING } from '../constants';
import { useColors, useHaptics } from '../hooks';

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange(value: boolean): void;
  isDisabled?: boolean;
}

export const Switch: React.FC<SwitchProps> = ({ label, value, onValueChange, isDisabled }) => {
  const colors = useColors();
  const haptics = useHaptics();
  const thumbStyle = useAnimatedStyle(() => {
    const timing = { duration: MOTION.CONTROL_MS };
    return {
      transform: [
        { translateX: withTiming(value ? 19 : 1, timing) },
        { scale: withTiming(value ? 1 : 0.72, timing) },
      ],
    };
  });

  const handlePress = () => {
    haptics.playSelection();
    onValueChange(!value);
  };

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      hitSlop={SPACING.sm}
      onPress={handlePress}
      style={[
        styles.track,
        {
          backgroundColor: value ? colors.primary : colors.surfaceVariant,
          borderColor: value ? colors.primary : colors.outline,
        },
        isDisabled && styles.disabled,
      ]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: value ? colors.onPrimary : colors.outline },
          thumbStyle,
        ]}
      />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  track: {
    width: 46,
    height: 28,
    borderRadius: RADII.full,
    borderWidth: 2,
    justifyContent: 'center',
  },
  thumb: { width: 22, height: 22, borderRadius: RADII.full },
  disabled: { opacity: 0.45 },
});
