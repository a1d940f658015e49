import React from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface PressableSurfaceProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button of any shape that shrinks slightly while pressed. */
export const PressableSurface: React.FC<PressableSurfaceProps> = ({ style, ...pressableProps }) => {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.97 }] },
});
