import React, { useState } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import type { AccessibilityActionEvent, GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';

import { useHaptics } from '@shared/hooks';

import { findCellIndex } from '../services/chartScale';

interface ChartSurfaceProps {
  label: string;
  /** The selected cell's values, for screen readers. */
  valueText: string;
  height: number;
  columnCount: number;
  rowCount?: number;
  /** In row-major order. */
  selectedIndex: number | undefined;
  onSelect(index: number | undefined): void;
  children(width: number): React.ReactNode;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** An SVG canvas of equal cells, which a touch or a horizontal drag selects. Scrolling deselects. */
export const ChartSurface: React.FC<ChartSurfaceProps> = ({
  label,
  valueText,
  height,
  columnCount,
  rowCount = 1,
  selectedIndex,
  onSelect,
  children,
}) => {
  const haptics = useHaptics();
  const [width, setWidth] = useState(0);

  const handleTouch = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) => {
    const columnIndex = findCellIndex(
      I18nManager.isRTL ? width - locationX : locationX,
      width,
      columnCount,
    );
    const index = findCellIndex(locationY, height, rowCount) * columnCount + columnIndex;
    if (index !== selectedIndex) {
      haptics.playSelection();
      onSelect(index);
    }
  };

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const cellCount = rowCount * columnCount;
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(selectedIndex === undefined ? 0 : (selectedIndex + step + cellCount) % cellCount);
  };

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => width > 0}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      onResponderTerminate={() => onSelect(undefined)}
      style={{ height }}>
      <View style={[styles.canvas, I18nManager.isRTL && styles.mirrored]}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {children(width)}
          </Svg>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
