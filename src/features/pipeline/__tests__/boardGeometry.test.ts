import { COLUMN_STRIDE, computeAutoScrollOffset, findDropTarget } from '../services/boardGeometry';

const VIEWPORT = { width: 390, height: 500, scrollOffset: 0 };
const COLUMN_COUNT = 4;

it('includes the scroll offset in the target column', () => {
  const viewport = { ...VIEWPORT, scrollOffset: COLUMN_STRIDE };

  expect(findDropTarget({ x: 250, y: 100 }, viewport, COLUMN_COUNT)).toBe(2);
});

it.each([
  [100, 'won'],
  [300, 'lost'],
])('maps x = %d at the bottom to %s', (x, expected) => {
  expect(findDropTarget({ x, y: 480 }, VIEWPORT, COLUMN_COUNT)).toBe(expected);
});

it('has no target above the board', () => {
  expect(findDropTarget({ x: 100, y: -1 }, VIEWPORT, COLUMN_COUNT)).toBeNull();
});

it.each([
  [0, 90],
  [200, 100],
  [390, 110],
])('scrolls from offset 100 with the pointer at x = %d to %d', (x, expected) => {
  expect(
    computeAutoScrollOffset({ x, y: 100 }, { ...VIEWPORT, scrollOffset: 100 }, COLUMN_COUNT),
  ).toBe(expected);
});

it('does not scroll a board that fits the screen', () => {
  expect(computeAutoScrollOffset({ x: 390, y: 100 }, VIEWPORT, 1)).toBe(0);
});
