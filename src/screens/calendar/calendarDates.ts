import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { MAX_DATE, MIN_DATE, parseDate, toDateString } from '@domain/dates';
import type { DateRange } from '@domain/doses/expandSchedules';

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthRange(date: string): DateRange {
  return { startDate: getMonthStart(date), endDate: toDateString(endOfMonth(parseDate(date))) };
}

/** The date to select `monthCount` months from `date`: `currentDate` in its month, else the first. */
export function getDateInOtherMonth(date: string, monthCount: number, currentDate: string): string {
  const monthStart = toDateString(addMonths(parseDate(getMonthStart(date)), monthCount));
  if (monthStart < MIN_DATE || monthStart > MAX_DATE) {
    return date;
  }
  return monthStart === getMonthStart(currentDate) ? currentDate : monthStart;
}
