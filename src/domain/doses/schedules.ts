import isEqual from 'fast-deep-equal';
import { sortBy } from '../collections';
import type { MedicationPlan, MedicationSchedule } from '../records';
import { MINUTE_MS, toEpochDay } from './zonedTime';

export type MedicationType = MedicationPlan['type'];

export const MEDICATION_TYPES = [
  'injection_pen',
  'injection_syringe',
  'oral',
  'vaginal',
  'nasal',
  'patch',
] as const satisfies MedicationType[];

/** What to take and when, without the instant from which it applies. */
export type Regimen = Pick<
  MedicationSchedule,
  'dose' | 'times' | 'startDate' | 'endDate' | 'intervalDays'
>;

/** The schedules of `plan` in the order that they apply. Of two at one instant, the later write is last. */
export function listPlanSchedules(
  plan: Pick<MedicationPlan, 'id'>,
  schedules: readonly MedicationSchedule[],
): MedicationSchedule[] {
  return sortBy(
    omitCancelledSchedules(schedules.filter((schedule) => schedule.planId === plan.id)),
    ({ effectiveAt, updatedAt, id }) => `${effectiveAt} ${updatedAt} ${id}`,
  );
}

/**
 * A stop deletes the later schedules that its phone knows. This drops those that it had not yet
 * received, which would otherwise restart the plan.
 */
function omitCancelledSchedules(
  planSchedules: readonly MedicationSchedule[],
): MedicationSchedule[] {
  const stops = planSchedules.filter(isStop);
  return planSchedules.filter(
    ({ effectiveAt, updatedAt }) =>
      !stops.some((stop) => stop.effectiveAt < effectiveAt && stop.updatedAt > updatedAt),
  );
}

/**
 * The schedule in effect during the minute of `instant`, or the first if none is yet.
 * `planSchedules` come from `listPlanSchedules`.
 */
export function findScheduleAt(
  planSchedules: readonly MedicationSchedule[],
  instant: Date,
): MedicationSchedule | undefined {
  const minuteEndMs = (Math.floor(instant.getTime() / MINUTE_MS) + 1) * MINUTE_MS;
  const effectiveSchedules = planSchedules.filter(
    ({ effectiveAt }) => Date.parse(effectiveAt) < minuteEndMs,
  );
  return effectiveSchedules.at(-1) ?? planSchedules[0];
}

export function isStop({ times }: Regimen): boolean {
  return times.length === 0;
}

export function isOnce({ times, startDate, endDate }: Regimen): boolean {
  return times.length === 1 && endDate === startDate;
}

/** The first epoch day, from `epochDay` on, that is a whole number of intervals after the start. */
export function getFirstDoseDay({ startDate, intervalDays }: Regimen, epochDay: number): number {
  const startDay = toEpochDay(startDate);
  return startDay + Math.ceil(Math.max(0, epochDay - startDay) / intervalDays) * intervalDays;
}

/**
 * False only if the plan has no dose after `date`, in any zone. It compares strings and converts
 * nothing, so it rejects years of ended plans cheaply.
 */
export function mayHaveDosesAfter(
  planSchedules: readonly MedicationSchedule[],
  date: string,
): boolean {
  const validSchedules = omitCancelledSchedules(planSchedules);
  const earlierSchedules = validSchedules.filter((schedule) => schedule.effectiveAt < date);
  return validSchedules.some(
    (schedule) =>
      !isStop(schedule) &&
      (schedule.endDate ?? date) >= date &&
      !earlierSchedules.some((successor) => successor.effectiveAt > schedule.effectiveAt),
  );
}

/** The schedules that follow the one in effect at `now`. */
export function listPlannedSchedules(
  planSchedules: readonly MedicationSchedule[],
  now: Date,
): MedicationSchedule[] {
  const currentSchedule = findScheduleAt(planSchedules, now);
  return currentSchedule ? planSchedules.slice(planSchedules.indexOf(currentSchedule) + 1) : [];
}

/** Ignores the ids of the times. */
export function isSameRegimen(regimen: Regimen, otherRegimen: Regimen): boolean {
  return isEqual(toComparable(regimen), toComparable(otherRegimen));
}

function toComparable({ dose, times, startDate, endDate, intervalDays }: Regimen): unknown[] {
  return [dose, times.map(({ time }) => time).sort(), startDate, endDate, intervalDays];
}
