export const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 3;

/** Fits a seven-digit amount at the default text size. */
const MIN_COLUMN_WIDTH = 60;

interface ChartDimensions {
  viewportWidth: number;
  columnCount: number;
  fontScale: number;
}

/** When the columns overflow, half of one shows at the edge to signal that the chart scrolls. */
export function getColumnWidth({ viewportWidth, columnCount, fontScale }: ChartDimensions): number {
  const minWidth = MIN_COLUMN_WIDTH * fontScale;
  const capacity = viewportWidth / minWidth;
  const visibleCount = columnCount <= capacity ? columnCount : Math.round(capacity) - 0.5;
  return Math.max(minWidth, viewportWidth / visibleCount);
}

export function getBarHeight(amountYen: number, maxAmountYen: number): number {
  return Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * amountYen) / Math.max(1, maxAmountYen));
}
