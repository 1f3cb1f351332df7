import { tzOffset } from '@date-fns/tz';

// Dose expansion converts many times, and a zone look-up is slow on the phone. These functions
// work on epoch numbers, and look a zone's offset up once for each week that has no transition.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;

const weekStartOffsets = new Map<string, number>();

/** The number of days from 1970-01-01 to a date, or to the UTC date of an instant. */
export function toEpochDay(dateOrInstant: string): number {
  return Math.floor(Date.parse(dateOrInstant) / DAY_MS);
}

export function fromEpochDay(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

/**
 * The instant at which clocks in `timeZone` show `time` on `date`. A time that occurs twice gives
 * its first occurrence. A time that daylight saving skips is read with the earlier offset.
 */
export function toInstant(date: string, time: string, timeZone: string): string {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const earlierOffsetMs = getOffsetMs(timeZone, wallClockMs - DAY_MS);
  const laterOffsetMs = getOffsetMs(timeZone, wallClockMs + DAY_MS);
  const offsetMs =
    [earlierOffsetMs, laterOffsetMs].find(
      (candidateMs) => getOffsetMs(timeZone, wallClockMs - candidateMs) === candidateMs,
    ) ?? earlierOffsetMs;
  return new Date(wallClockMs - offsetMs).toISOString();
}

export function toWallClock(
  instant: Date | string,
  timeZone: string,
): { date: string; time: string } {
  const instantMs = new Date(instant).getTime();
  const text = new Date(instantMs + getOffsetMs(timeZone, instantMs)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

function getOffsetMs(timeZone: string, instantMs: number): number {
  const weekIndex = Math.floor(instantMs / WEEK_MS);
  const startOffset = getWeekStartOffset(timeZone, weekIndex);
  const hasTransition = startOffset !== getWeekStartOffset(timeZone, weekIndex + 1);
  return (hasTransition ? tzOffset(timeZone, new Date(instantMs)) : startOffset) * MINUTE_MS;
}

function getWeekStartOffset(timeZone: string, weekIndex: number): number {
  const key = `${timeZone} ${weekIndex}`;
  const offset = weekStartOffsets.get(key) ?? tzOffset(timeZone, new Date(weekIndex * WEEK_MS));
  weekStartOffsets.set(key, offset);
  return offset;
}
