import { addDaysToDate, countDaysBetween, getDateInZone, parseDate } from './dates';

it('parses a date as local midnight', () => {
  expect(parseDate('2027-01-01')).toEqual(new Date(2027, 0, 1));
});

it('adds days across the end of a year', () => {
  expect(addDaysToDate('2026-12-20', 28)).toBe('2027-01-17');
});

it('counts days across a leap day', () => {
  expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
});

it.each([
  ['Asia/Tokyo', '2027-01-01'],
  ['America/Los_Angeles', '2026-12-31'],
])('gives the date of an instant in %s', (timeZone, expectedDate) => {
  expect(getDateInZone(new Date('2026-12-31T20:00:00Z'), timeZone)).toBe(expectedDate);
});
