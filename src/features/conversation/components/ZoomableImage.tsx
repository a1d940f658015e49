import { Image } from 'expo-image';
import React, { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { ActivityIndicator } from 'react-native-paper';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { MediaSource } from '@core/services/types';
import { DARK_COLORS } from '@shared/constants';

interface ZoomableImageProps {
  source: MediaSource;
  label: string;
  onError(): void;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

export const ZoomableImage: React.FC<ZoomableImageProps> = ({ source, label, onError }) => {
  const { width, height } = useWindowDimensions();
  const [isLoaded, setIsLoaded] = useState(false);
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const limitOffset = (value: number, size: number) => {
    'worklet';
    const limit = (size * (scale.get() - 1)) / 2;
    return clamp(value, -limit, limit);
  };
  const pinchAndPan = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange }) => {
        'worklet';
        scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      },
    }),
    usePanGesture({
      onUpdate: ({ changeX, changeY }) => {
        'worklet';
        const { x, y } = offset.get();
        offset.set({ x: limitOffset(x + changeX, width), y: limitOffset(y + changeY, height) });
      },
    }),
  );
  // As a simultaneous gesture, the tap would also recognize two quick pinches or pans.
  const gesture = useCompetingGestures(
    pinchAndPan,
    useTapGesture({
      numberOfTaps: 2,
      onActivate: () => {
        'worklet';
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      },
    }),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offset.get().x, width) },
      { translateY: limitOffset(offset.get().y, height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            source={source}
            accessibilityLabel={label}
            contentFit="contain"
            onLoad={() => setIsLoaded(true)}
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
        {!isLoaded && (
          <ActivityIndicator color={DARK_COLORS.textPrimary} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
