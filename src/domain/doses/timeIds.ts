import { sortBy } from '../collections';
import type { MedicationSchedule } from '../records';
import { NIGHT_END_TIME } from './doseAgenda';

type DoseTime = MedicationSchedule['times'][number];

const DAY_MINUTES = 24 * 60;

/**
 * Gives each of `times` the id of the nearest of `previousTimes`, each id once, and otherwise a
 * new id. A time is therefore a move whether the user changed a row, or removed one and added one.
 */
export function assignTimeIds(
  times: readonly string[],
  previousTimes: readonly DoseTime[],
  planSchedules: readonly MedicationSchedule[],
): DoseTime[] {
  const pairs = sortBy(
    times.flatMap((time) => previousTimes.map((previous) => ({ time, previous }))),
    ({ time, previous }) => {
      const distance = countMinutesBetween(time, previous.time);
      return Math.min(distance, DAY_MINUTES - distance);
    },
  );
  const idsByTime = new Map<string, string>();
  for (const { time, previous } of pairs) {
    if (!idsByTime.has(time) && ![...idsByTime.values()].includes(previous.id)) {
      idsByTime.set(time, previous.id);
    }
  }
  return [...times]
    .sort()
    .map((time) => ({ id: idsByTime.get(time) ?? buildTimeId(time, planSchedules), time }));
}

/**
 * An id such as `0800-1` that none of `planSchedules` uses. It is not random, so two phones that
 * add the same time offline agree on its doses' ids, and a log from one covers the other's dose.
 */
export function buildTimeId(time: string, planSchedules: readonly MedicationSchedule[]): string {
  const usedIds = new Set(planSchedules.flatMap(({ times }) => times.map(({ id }) => id)));
  const prefix = time.replace(':', '');
  let suffix = 1;
  while (usedIds.has(`${prefix}-${suffix}`)) {
    suffix += 1;
  }
  return `${prefix}-${suffix}`;
}

/** Whether the two times are an evening and the night after it, such as 23:00 and 00:30. */
export function crossesMidnight(time: string, otherTime: string): boolean {
  const includesNight = time < NIGHT_END_TIME || otherTime < NIGHT_END_TIME;
  return includesNight && countMinutesBetween(time, otherTime) > DAY_MINUTES / 2;
}

function countMinutesBetween(time: string, otherTime: string): number {
  return Math.abs(toMinutes(time) - toMinutes(otherTime));
}

function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
