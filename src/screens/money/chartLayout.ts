export const MAX_BAR_HEIGHT = 88;
export const OVERFLOW_HINT_WIDTH = 24;
const MIN_BAR_HEIGHT = 3;

/** Fits a seven-digit amount at the default text size. */
const MIN_COLUMN_WIDTH = 60;

interface ChartDimensions {
  viewportWidth: number;
  columnCount: number;
  fontScale: number;
}

/** Whole columns fill the viewport. If some do not fit, `OVERFLOW_HINT_WIDTH` shows the next one. */
export function getColumnWidth({ viewportWidth, columnCount, fontScale }: ChartDimensions): number {
  const minWidth = MIN_COLUMN_WIDTH * fontScale;
  if (columnCount * minWidth <= viewportWidth) {
    return viewportWidth / columnCount;
  }
  const availableWidth = Math.max(minWidth, viewportWidth - OVERFLOW_HINT_WIDTH);
  return availableWidth / Math.floor(availableWidth / minWidth);
}

export function getBarHeight(amountYen: number, maxAmountYen: number): number {
  return Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * amountYen) / Math.max(1, maxAmountYen));
}
