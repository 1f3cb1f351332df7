import { sortBy } from '../collections';
import type { MedicationPlan, MedicationSchedule } from '../records';
import { buildDoseId } from './doseIds';
import { getFirstDoseDay, listPlanSchedules } from './schedules';
import { fromEpochDay, toEpochDay, toInstant } from './zonedTime';

/** Both dates are included, and are in each plan's own time zone. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface ScheduledDose {
  id: string;
  /** In the plan's time zone. */
  date: string;
  timeId: string;
  scheduledAt: string;
  dose: string;
}

type ZonedPlan = Pick<MedicationPlan, 'id' | 'timeZone'>;

/**
 * The doses of `plan` in `range`, in time order. Schedules of other plans are ignored. The server
 * has the same function, and test/vectors/doseExpansion.json holds both to the same results.
 */
export function expandSchedules(
  plan: ZonedPlan,
  schedules: readonly MedicationSchedule[],
  range: DateRange,
): ScheduledDose[] {
  const planSchedules = listPlanSchedules(plan, schedules);
  const doses = new Map<string, ScheduledDose>();
  planSchedules.forEach((schedule, index) => {
    // A schedule matters only until the next one. A margin of one day covers every zone's offset.
    const nextSchedule = planSchedules[index + 1];
    const firstDay = Math.max(toEpochDay(range.startDate), toEpochDay(schedule.effectiveAt) - 1);
    const lastDay = Math.min(
      toEpochDay(range.endDate),
      toEpochDay(schedule.endDate ?? range.endDate),
      nextSchedule ? toEpochDay(nextSchedule.effectiveAt) + 1 : Infinity,
    );
    applySchedule(doses, listOccurrences(plan, schedule, firstDay, lastDay), schedule.effectiveAt);
  });
  return sortBy([...doses.values()], ({ scheduledAt, id }) => `${scheduledAt} ${id}`);
}

/** Replaces, adds and removes only those `doses` that are not yet due at `effectiveAt`. */
function applySchedule(
  doses: Map<string, ScheduledDose>,
  occurrences: readonly ScheduledDose[],
  effectiveAt: string,
): void {
  const replaceableDoses = new Map(
    [...doses].filter(([, dose]) => dose.scheduledAt >= effectiveAt),
  );
  replaceableDoses.forEach(({ id }) => doses.delete(id));

  for (const occurrence of occurrences.filter(({ id }) => !doses.has(id))) {
    const replacedDose = replaceableDoses.get(occurrence.id);
    if (occurrence.scheduledAt >= effectiveAt) {
      doses.set(occurrence.id, occurrence);
    } else if (replacedDose) {
      // The dose moved to a time that has passed. It keeps its old time on this date.
      doses.set(occurrence.id, { ...occurrence, scheduledAt: replacedDose.scheduledAt });
    }
  }
}

function listOccurrences(
  plan: ZonedPlan,
  schedule: MedicationSchedule,
  firstDay: number,
  lastDay: number,
): ScheduledDose[] {
  const occurrences: ScheduledDose[] = [];
  for (
    let day = getFirstDoseDay(schedule, firstDay);
    day <= lastDay;
    day += schedule.intervalDays
  ) {
    const date = fromEpochDay(day);
    for (const { id: timeId, time } of schedule.times) {
      occurrences.push({
        id: buildDoseId({ planId: plan.id, date, timeId }),
        date,
        timeId,
        scheduledAt: toInstant(date, time, plan.timeZone),
        dose: schedule.dose,
      });
    }
  }
  return occurrences;
}
