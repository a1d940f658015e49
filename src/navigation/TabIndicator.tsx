import React, { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@shared/hooks';

interface TabIndicatorProps {
  centerX: number;
  tabWidth: number;
}

const WIDTH = 96;
const HEIGHT = 76;
/** On narrower tabs the bell is compressed, so that it does not cover its neighbours. */
const FULL_SIZE_TAB_WIDTH = 73;
const SPRING = { stiffness: 260, damping: 26, mass: 1 };
const PLUNGER_DELAY_MS = 250;
const PLUNGER_STROKE = { duration: 60 };

/** The desk bell behind the active tab. It slides to the tab, then its plunger is pressed. */
export const TabIndicator: React.FC<TabIndicatorProps> = ({ centerX, tabWidth }) => {
  const colors = useColors();
  const position = useSharedValue(centerX);
  const plungerOffset = useSharedValue(0);
  const scaleX = Math.min(1, tabWidth / FULL_SIZE_TAB_WIDTH);
  const bellStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() - WIDTH / 2 }, { scaleX }],
  }));
  const plungerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: plungerOffset.get() }],
  }));

  useEffect(() => {
    position.set(withSpring(centerX, SPRING));
    plungerOffset.set(
      withDelay(
        PLUNGER_DELAY_MS,
        withSequence(withTiming(2, PLUNGER_STROKE), withTiming(0, PLUNGER_STROKE)),
      ),
    );
  }, [centerX, plungerOffset, position]);

  return (
    <Animated.View aria-hidden style={[styles.bell, bellStyle]}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d="M8 14V12.5C28 12.5 30 .5 48 .5S68 12.5 88 12.5V14Z" fill={colors.surface} />
        <Path
          d="M8 12.5C28 12.5 30 .5 48 .5S68 12.5 88 12.5"
          fill="none"
          stroke={colors.outlineVariant}
        />
        <Path d="M12 63V50a36 36 0 0 1 72 0v13q0 3-3 3H15q-3 0-3-3Z" fill={colors.primary} />
        <Rect x={46} y={10} width={4} height={5} fill={colors.primary} />
        <Rect x={9} y={68} width={78} height={4} rx={2} fill={colors.primary} />
      </Svg>
      <Animated.View style={[styles.plunger, { backgroundColor: colors.primary }, plungerStyle]} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  bell: { position: 'absolute', top: -13, left: 0, pointerEvents: 'none' },
  plunger: { position: 'absolute', top: 7, left: 41, width: 14, height: 4, borderRadius: 2 },
});
