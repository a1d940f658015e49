import React, { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import type { Deal } from '@core/api';
import { PressableSurface } from '@shared/components';

import type { DragHandlers } from '../hooks/useDealDrag';
import { DealCard } from './DealCard';

interface DraggableDealCardProps extends DragHandlers {
  deal: Deal;
  isDragged: boolean;
  onPress(deal: Deal): void;
}

const LONG_PRESS_MS = 250;

export const DraggableDealCard: React.FC<DraggableDealCardProps> = ({
  deal,
  isDragged,
  onPress,
  onDragStart,
  onDragMove,
  onDragEnd,
}) => {
  const wasDragged = useRef(false);
  const dragGesture = usePanGesture({
    runOnJS: true,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: event => {
      wasDragged.current = true;
      onDragStart(deal, event);
    },
    onUpdate: onDragMove,
    onDeactivate: event => onDragEnd(deal, event.canceled),
  });
  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={isDragged && styles.dragged}>
        <PressableSurface
          onPressIn={() => {
            wasDragged.current = false;
          }}
          onPress={() => !wasDragged.current && onPress(deal)}>
          <DealCard deal={deal} />
        </PressableSurface>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ dragged: { opacity: 0.3 } });
