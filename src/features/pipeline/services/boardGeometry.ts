import { SPACING } from '@shared/constants';

export const BOARD = {
  COLUMN_WIDTH: 175,
  COLUMN_GAP: SPACING.sm,
  COLUMN_PADDING: 6,
  MARGIN: SPACING.lg,
  OUTCOME_BAR_HEIGHT: 84,
  EDGE_WIDTH: 48,
  MAX_SCROLL_STEP: 10,
} as const;

export const COLUMN_STRIDE = BOARD.COLUMN_WIDTH + BOARD.COLUMN_GAP;

/** A column index, or one of the two targets below the columns. */
export type DropTarget = number | 'won' | 'lost';

export interface Point {
  x: number;
  y: number;
}

export interface Viewport {
  width: number;
  height: number;
  scrollOffset: number;
}

/** `pointer` is relative to the board. Above the board there is no target. */
export function findDropTarget(
  pointer: Point,
  viewport: Viewport,
  columnCount: number,
): DropTarget | null {
  if (pointer.y < 0) {
    return null;
  }
  if (pointer.y > viewport.height - BOARD.OUTCOME_BAR_HEIGHT) {
    return pointer.x < viewport.width / 2 ? 'won' : 'lost';
  }
  return clampValue(
    Math.floor((pointer.x + viewport.scrollOffset - BOARD.MARGIN) / COLUMN_STRIDE),
    0,
    columnCount - 1,
  );
}

/** Returns the scroll offset for the next frame. It moves faster the nearer `pointer` is to an edge. */
export function computeAutoScrollOffset(
  pointer: Point,
  viewport: Viewport,
  columnCount: number,
): number {
  const edgeDepth =
    pointer.x - clampValue(pointer.x, BOARD.EDGE_WIDTH, viewport.width - BOARD.EDGE_WIDTH);
  const step = clampValue(edgeDepth / BOARD.EDGE_WIDTH, -1, 1) * BOARD.MAX_SCROLL_STEP;
  const contentWidth = columnCount * COLUMN_STRIDE - BOARD.COLUMN_GAP + 2 * BOARD.MARGIN;
  return clampValue(viewport.scrollOffset + step, 0, Math.max(0, contentWidth - viewport.width));
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
