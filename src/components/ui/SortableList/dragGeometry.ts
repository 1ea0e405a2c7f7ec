function sumHeights(rowHeights: number[]): number {
  return rowHeights.reduce((sum, height) => sum + height, 0);
}

/** How far the row at `sourceIndex` travels to reach `targetIndex`. Negative is upward. */
function getTravelDistance(rowHeights: number[], sourceIndex: number, targetIndex: number): number {
  return targetIndex < sourceIndex
    ? -sumHeights(rowHeights.slice(targetIndex, sourceIndex))
    : sumHeights(rowHeights.slice(sourceIndex + 1, targetIndex + 1));
}

/** Keeps the dragged row between the first and the last position. */
export function clampTranslation(
  rowHeights: number[],
  sourceIndex: number,
  translationY: number,
): number {
  const minTranslation = getTravelDistance(rowHeights, sourceIndex, 0);
  const maxTranslation = getTravelDistance(rowHeights, sourceIndex, rowHeights.length - 1);
  return Math.min(Math.max(translationY, minTranslation), maxTranslation);
}

/** The position that the dragged row is nearest to. */
export function findTargetIndex(
  rowHeights: number[],
  sourceIndex: number,
  translationY: number,
): number {
  const distances = rowHeights.map((_height, index) =>
    Math.abs(getTravelDistance(rowHeights, sourceIndex, index) - translationY),
  );
  return distances.indexOf(Math.min(...distances));
}

/** Whether the row at `index` moves up (-1), down (1) or not at all to vacate `targetIndex`. */
export function getShiftDirection(index: number, sourceIndex: number, targetIndex: number): number {
  if (index > sourceIndex && index <= targetIndex) {
    return -1;
  }
  return index < sourceIndex && index >= targetIndex ? 1 : 0;
}
