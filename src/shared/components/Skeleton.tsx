import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { MOTION } from '../constants';

/** Pulses the placeholder shapes of a layout. It appears late, so a fast load does not flicker. */
export const Skeleton: React.FC<ViewProps> = ({ style, children }) => {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(isMotionReduced ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      const halfPeriod = { duration: MOTION.SKELETON_PERIOD_MS / 2 };
      opacity.set(
        withDelay(
          MOTION.SKELETON_DELAY_MS,
          withSequence(withTiming(1), withRepeat(withTiming(0.55, halfPeriod), -1, true)),
        ),
      );
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, animatedStyle]}>
      {children}
    </Animated.View>
  );
};
