import { getBarHeight, getColumnWidth } from './chartLayout';

it.each([
  [1, 1, 315],
  [5, 1, 63],
  [30, 1, 70],
  [30, 2, 126],
])('gives %i columns at font scale %i a width of %i', (columnCount, fontScale, expectedWidth) => {
  expect(getColumnWidth({ viewportWidth: 315, columnCount, fontScale })).toBe(expectedWidth);
});

it('scales a bar to the largest amount', () => {
  expect(getBarHeight(500, 1000)).toBe(44);
});

it('keeps a bar visible when every amount is zero', () => {
  expect(getBarHeight(0, 0)).toBe(3);
});
