export type DayPart = 'morning' | 'afternoon' | 'evening';

/** `time` is `HH:mm`. The hours after midnight still count as evening. */
export function getDayPart(time: string): DayPart {
  if (time < '04:00' || time >= '18:00') {
    return 'evening';
  }
  return time < '11:00' ? 'morning' : 'afternoon';
}
