const ROUND_FACTORS = [1, 2, 3, 4, 5, 6, 8];

/** Returns the smallest round number from 2 up that is at least `maxValue`. */
export function computeAxisMaximum(maxValue: number): number {
  const value = Math.max(maxValue, 2);
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * (ROUND_FACTORS.find(factor => factor * magnitude >= value) ?? 10);
}

/** Returns the index of the cell at `offset` when `length` is divided into `cellCount` cells. */
export function findCellIndex(offset: number, length: number, cellCount: number): number {
  return Math.max(0, Math.min(cellCount - 1, Math.floor((offset / length) * cellCount)));
}
