import React, { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import type { Deal, PipelineColumn } from '@core/api';
import { PressableSurface, Row, Text } from '@shared/components';
import { FONT_SCALE, RADII, SHADOWS, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { useDealDrag } from '../hooks/useDealDrag';
import { BOARD, COLUMN_STRIDE } from '../services/boardGeometry';
import type { DropTarget } from '../services/boardGeometry';
import { DealCard } from './DealCard';
import { KanbanColumn } from './KanbanColumn';
import { OutcomeTargets } from './OutcomeTargets';

interface KanbanBoardProps {
  columns: PipelineColumn[];
  onDealPress(deal: Deal): void;
  onDealDrop(deal: Deal, target: DropTarget): void;
  onShowAllPress(stageId: string): void;
}

export const KanbanBoard: React.FC<KanbanBoardProps> = ({
  columns,
  onDealDrop,
  ...columnProps
}) => {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const {
    boardRef,
    scrollViewRef,
    cardPosition,
    draggedDeal,
    dropTarget,
    dragHandlers,
    recordScrollOffset,
  } = useDealDrag(columns.length, onDealDrop);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const visibleColumnCount = Math.round(useWindowDimensions().width / COLUMN_STRIDE);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: cardPosition.get().x }, { translateY: cardPosition.get().y }],
  }));

  return (
    <>
      <Row gap="xs" style={styles.minimap}>
        {columns.map(({ stage }, index) => {
          const isVisible =
            index >= firstVisibleIndex && index < firstVisibleIndex + visibleColumnCount;
          return (
            <PressableSurface
              key={stage.id}
              hitSlop={{ top: SPACING.sm, bottom: SPACING.sm }}
              onPress={() =>
                scrollViewRef.current?.scrollTo({
                  x: index * COLUMN_STRIDE,
                  animated: !isMotionReduced,
                })
              }
              style={styles.minimapStage}>
              <View
                style={[
                  styles.minimapBar,
                  { backgroundColor: isVisible ? colors.primary : colors.outlineVariant },
                ]}
              />
              <Text
                variant="micro"
                color={isVisible ? 'primaryText' : 'textTertiary'}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={FONT_SCALE.MAX_COMPACT}>
                {stage.name}
              </Text>
            </PressableSurface>
          );
        })}
      </Row>
      <View ref={boardRef} collapsable={false} style={styles.board}>
        <ScrollView
          ref={scrollViewRef}
          horizontal
          scrollEnabled={!draggedDeal}
          scrollEventThrottle={16}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.columns}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            recordScrollOffset(contentOffset.x);
            setFirstVisibleIndex(Math.round(contentOffset.x / COLUMN_STRIDE));
          }}>
          {columns.map((column, index) => (
            <KanbanColumn
              key={column.stage.id}
              {...columnProps}
              column={column}
              isDropTarget={dropTarget === index}
              draggedDealId={draggedDeal?.id}
              dragHandlers={dragHandlers}
            />
          ))}
        </ScrollView>
        {draggedDeal && (
          <>
            <OutcomeTargets dropTarget={dropTarget} />
            <Animated.View aria-hidden style={[styles.draggedCard, positionStyle]}>
              <View
                style={[
                  styles.cardOutline,
                  { borderColor: colors.primary },
                  !isMotionReduced && styles.tilted,
                ]}>
                <DealCard deal={draggedDeal} />
              </View>
            </Animated.View>
          </>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  minimap: { paddingHorizontal: BOARD.MARGIN },
  minimapStage: { flex: 1, gap: SPACING.xs, paddingBottom: SPACING.sm },
  minimapBar: { height: 4, borderRadius: RADII.full },
  board: { flex: 1, overflow: 'hidden' },
  columns: { gap: BOARD.COLUMN_GAP, paddingHorizontal: BOARD.MARGIN, paddingBottom: SPACING.lg },
  draggedCard: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: BOARD.COLUMN_WIDTH - BOARD.COLUMN_PADDING,
    pointerEvents: 'none',
  },
  cardOutline: { borderRadius: RADII.field + 2, borderWidth: 2, boxShadow: SHADOWS.drag },
  tilted: { transform: [{ scale: 1.04 }, { rotate: '-4deg' }] },
});
