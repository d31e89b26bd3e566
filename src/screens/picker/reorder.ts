export function moveItem<Item>(
  items: Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const result = items.filter((_item, index) => index !== fromIndex);
  result.splice(toIndex, 0, items[fromIndex]);
  return result;
}

function sumHeights(rowHeights: number[]): number {
  return rowHeights.reduce((total, height) => total + height, 0);
}

/** The translation that puts the row at `fromIndex` exactly at `toIndex`. */
function getRestOffset(
  rowHeights: number[],
  fromIndex: number,
  toIndex: number,
): number {
  return toIndex >= fromIndex
    ? sumHeights(rowHeights.slice(fromIndex + 1, toIndex + 1))
    : -sumHeights(rowHeights.slice(toIndex, fromIndex));
}

/**
 * Where the row at `fromIndex` is drawn, and the index that it would take, after
 * a drag of `translationY`. Rows differ in height with badges and large text.
 */
export function resolveDrag(
  rowHeights: number[],
  fromIndex: number,
  translationY: number,
): { offset: number; toIndex: number } {
  const restOffsets = rowHeights.map((_height, index) =>
    getRestOffset(rowHeights, fromIndex, index),
  );
  const distances = restOffsets.map(rest => Math.abs(rest - translationY));
  return {
    offset: Math.max(
      Math.min(...restOffsets),
      Math.min(translationY, Math.max(...restOffsets)),
    ),
    toIndex: distances.indexOf(Math.min(...distances)),
  };
}

/** -1 or 1 when the row at `index` moves up or down to make room, otherwise 0. */
export function getShiftDirection(
  index: number,
  fromIndex: number,
  toIndex: number,
): number {
  if (index > fromIndex && index <= toIndex) {
    return -1;
  }
  return index < fromIndex && index >= toIndex ? 1 : 0;
}
