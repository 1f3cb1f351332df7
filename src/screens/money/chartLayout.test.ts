import { getBarHeight, getColumnWidth } from './chartLayout';

it.each([
  [1, 1, 324],
  [4, 1, 81],
  [6, 1, 60],
  [30, 1, 60],
  [30, 2, 150],
])('gives %i columns at font scale %i a width of %i', (columnCount, fontScale, expectedWidth) => {
  expect(getColumnWidth({ viewportWidth: 324, columnCount, fontScale })).toBe(expectedWidth);
});

it('uses the minimum width before the viewport is measured', () => {
  expect(getColumnWidth({ viewportWidth: 0, columnCount: 3, fontScale: 1 })).toBe(60);
});

it('scales a bar to the largest amount', () => {
  expect(getBarHeight(500, 1000)).toBe(44);
});

it('keeps a bar visible when every amount is zero', () => {
  expect(getBarHeight(0, 0)).toBe(3);
});
