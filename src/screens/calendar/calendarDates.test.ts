import { getDateInOtherMonth, getMonthRange } from './calendarDates';

it('includes the leap day in February', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

it.each([
  ['the first day of another month', '2027-01-31', 1, '2027-02-01'],
  ['the current date in its month', '2027-02-01', -1, '2027-01-11'],
  ['the same date before the supported range', '1990-01-15', -1, '1990-01-15'],
])('selects %s', (_name, date, monthCount, expectedDate) => {
  expect(getDateInOtherMonth(date, monthCount, '2027-01-11')).toBe(expectedDate);
});
