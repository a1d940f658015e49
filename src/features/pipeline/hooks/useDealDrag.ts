import { useCallback, useEffect, useRef, useState } from 'react';
import type { ComponentRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Deal } from '@core/api';
import { useHaptics } from '@shared/hooks';

import { computeAutoScrollOffset, findDropTarget } from '../services/boardGeometry';
import type { DropTarget, Point } from '../services/boardGeometry';

/** `x` and `y` are relative to the card, and the absolute coordinates to the window. */
interface DragEvent extends Point {
  absoluteX: number;
  absoluteY: number;
}

export interface DragHandlers {
  onDragStart(deal: Deal, event: DragEvent): void;
  onDragMove(event: DragEvent): void;
  onDragEnd(deal: Deal, isCancelled: boolean): void;
}

const FRAME_INTERVAL_MS = 16;
/** A card that is picked up near an edge does not scroll the board until it has moved this far. */
const MIN_AUTO_SCROLL_DISTANCE = 12;

/** Tracks the dragged card and the target below it, and scrolls the board at its edges. */
export function useDealDrag(columnCount: number, onDrop: (deal: Deal, target: DropTarget) => void) {
  const haptics = useHaptics();
  const boardRef = useRef<ComponentRef<typeof View>>(null);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewport = useRef({ x: 0, y: 0, width: 0, height: 0, scrollOffset: 0 }).current;
  const gesture = useRef<{
    startEvent: DragEvent;
    latestEvent: DragEvent;
    target: DropTarget | null;
  }>(null);
  const cardPosition = useSharedValue<Point>({ x: 0, y: 0 });
  const [draggedDeal, setDraggedDeal] = useState<Deal | null>(null);
  const [dropTarget, setDropTarget] = useState<DropTarget | null>(null);

  const toBoardPoint = useCallback(
    (event: DragEvent) => ({ x: event.absoluteX - viewport.x, y: event.absoluteY - viewport.y }),
    [viewport],
  );

  const updateDropTarget = useCallback(
    (event: DragEvent) => {
      if (!gesture.current) {
        return;
      }
      const { startEvent, target: previousTarget } = gesture.current;
      const pointer = toBoardPoint(event);
      const target = findDropTarget(pointer, viewport, columnCount);
      gesture.current = { startEvent, latestEvent: event, target };
      cardPosition.set({ x: pointer.x - startEvent.x, y: pointer.y - startEvent.y });
      if (target !== previousTarget) {
        haptics.playSelection();
        setDropTarget(target);
      }
    },
    [cardPosition, columnCount, haptics, toBoardPoint, viewport],
  );

  useEffect(() => {
    if (!draggedDeal) {
      return undefined;
    }
    const timer = setInterval(() => {
      if (typeof gesture.current?.target !== 'number') {
        return;
      }
      const { startEvent, latestEvent } = gesture.current;
      const offset = computeAutoScrollOffset(toBoardPoint(latestEvent), viewport, columnCount);
      const hasMoved =
        Math.abs(latestEvent.absoluteX - startEvent.absoluteX) >= MIN_AUTO_SCROLL_DISTANCE;
      if (hasMoved && offset !== viewport.scrollOffset) {
        viewport.scrollOffset = offset;
        scrollViewRef.current?.scrollTo({ x: offset, animated: false });
        updateDropTarget(latestEvent);
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [columnCount, draggedDeal, updateDropTarget, toBoardPoint, viewport]);

  const dragHandlers: DragHandlers = {
    onDragStart(deal, event) {
      gesture.current = { startEvent: event, latestEvent: event, target: null };
      haptics.playMediumImpact();
      setDraggedDeal(deal);
      boardRef.current?.measureInWindow((x, y, width, height) => {
        Object.assign(viewport, { x, y, width, height });
        updateDropTarget(event);
      });
    },
    onDragMove: updateDropTarget,
    onDragEnd(deal, isCancelled) {
      const target = gesture.current?.target ?? null;
      gesture.current = null;
      setDraggedDeal(null);
      setDropTarget(null);
      if (target !== null && !isCancelled) {
        onDrop(deal, target);
      }
    },
  };

  /** During a drag the offset is ours; the scroll events only report it late. */
  const recordScrollOffset = (offset: number) => {
    if (!gesture.current) {
      viewport.scrollOffset = offset;
    }
  };

  return {
    boardRef,
    scrollViewRef,
    cardPosition,
    draggedDeal,
    dropTarget,
    dragHandlers,
    recordScrollOffset,
  };
}
