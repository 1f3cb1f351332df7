import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { fromEpochDay, toEpochDay, toWallClock } from './doses/zonedTime';

// A calendar date is a `YYYY-MM-DD` string and a time of day is `HH:mm`. Both sort as text.

export const MIN_DATE = '1990-01-01';
export const MAX_DATE = '2100-12-31';

/** Returns local midnight. `new Date(date)` would return UTC midnight, which can be the day before. */
export function parseDate(date: string): Date {
  return parseISO(date);
}

/** Returns `time` on a fixed date that has no daylight-saving change, for a time picker. */
export function parseTime(time: string): Date {
  return parseISO(`2020-01-08T${time}`);
}

export function toDateString(value: Date): string {
  return lightFormat(value, 'yyyy-MM-dd');
}

export function toTimeString(value: Date): string {
  return lightFormat(value, 'HH:mm');
}

export function getDateInZone(instant: Date, timeZone: string): string {
  return toWallClock(instant, timeZone).date;
}

export function getTimeInZone(instant: Date, timeZone: string): string {
  return toWallClock(instant, timeZone).time;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}
