import { addDaysToDate } from '@domain/dates';
import { splitIntoWeeks } from './monthDays';

function listWeeks(startDate: string, dayCount: number) {
  const days = Array.from({ length: dayCount }, (_, index) => ({
    date: addDaysToDate(startDate, index),
  }));
  return splitIntoWeeks(days).map((week) =>
    week.map((day) => day?.date.slice(8) ?? '--').join(' '),
  );
}

test('a month that starts on a Friday is padded at both ends', () => {
  expect(listWeeks('2027-01-01', 31)).toEqual([
    '-- -- -- -- -- 01 02',
    '03 04 05 06 07 08 09',
    '10 11 12 13 14 15 16',
    '17 18 19 20 21 22 23',
    '24 25 26 27 28 29 30',
    '31 -- -- -- -- -- --',
  ]);
});

test('a February that starts on a Sunday has four weeks', () => {
  expect(listWeeks('2026-02-01', 28)).toHaveLength(4);
});
