import { buildDayAxis, offsetFollicles } from './chartLayout';

function buildPoint(day: number) {
  return { day, value: 12, comparator: null };
}

it('centres a single day on the axis', () => {
  const { minDay, maxDay } = buildDayAxis([buildPoint(9)], []);

  expect((minDay + maxDay) / 2).toBeCloseTo(9);
});

it('extends the axis over the overlay', () => {
  expect(buildDayAxis([buildPoint(3)], [buildPoint(14)]).maxDay).toBeGreaterThan(14);
});

it('labels only the latest of days that are too close', () => {
  expect(buildDayAxis([3, 12, 13, 14].map(buildPoint), []).labelledDays).toEqual([3, 14]);
});

it('labels the days of the overlay where there is room', () => {
  expect(buildDayAxis([buildPoint(3)], [2, 8, 12].map(buildPoint)).labelledDays).toEqual([
    3, 8, 12,
  ]);
});

it('separates follicles of equal size', () => {
  const points = (['left', 'left', 'right', 'right'] as const).map((side) => ({
    ...buildPoint(9),
    side,
  }));

  const days = offsetFollicles(points, buildDayAxis(points, [])).map(({ day }) => day);

  expect(new Set(days).size).toBe(4);
});
