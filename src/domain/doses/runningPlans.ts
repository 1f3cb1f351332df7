import { groupBy, sortBy } from '../collections';
import type { MedicationPlan, MedicationSchedule } from '../records';
import { expandSchedules, type ScheduledDose } from './expandSchedules';
import { getFirstDoseDay, isStop, listPlanSchedules, mayHaveDosesAfter } from './schedules';
import { fromEpochDay, toEpochDay } from './zonedTime';

/** The plans that have a dose at or after `now`, by name. A plan that starts later is running. */
export function listRunningPlans(
  plans: readonly MedicationPlan[],
  schedules: readonly MedicationSchedule[],
  now: Date,
): MedicationPlan[] {
  const schedulesByPlan = groupBy(schedules, (schedule) => schedule.planId);
  const earliestDate = fromEpochDay(toEpochDay(now.toISOString()) - 2);
  const runningPlans = plans.filter((plan) => {
    const planSchedules = schedulesByPlan.get(plan.id) ?? [];
    return (
      mayHaveDosesAfter(planSchedules, earliestDate) &&
      listNextDoses(plan, planSchedules, now, 1).length > 0
    );
  });
  return sortBy(runningPlans, (plan) => plan.name);
}

/** The first `count` scheduled doses of `plan` at or after `from`, however far away they are. */
export function listNextDoses(
  plan: Pick<MedicationPlan, 'id' | 'timeZone'>,
  schedules: readonly MedicationSchedule[],
  from: Date,
  count: number,
): ScheduledDose[] {
  const fromInstant = from.toISOString();
  const planSchedules = listPlanSchedules(plan, schedules);
  const doses = new Map<string, ScheduledDose>();
  for (const schedule of planSchedules.filter((candidate) => !isStop(candidate))) {
    // Up to three dose days around the UTC date can lie before `from` in the plan's zone.
    const earliestDay = Math.max(toEpochDay(fromInstant), toEpochDay(schedule.effectiveAt)) - 1;
    const firstDay = getFirstDoseDay(schedule, earliestDay);
    const lastDay = firstDay + (count + 2) * schedule.intervalDays;
    const range = { startDate: fromEpochDay(firstDay), endDate: fromEpochDay(lastDay) };
    expandSchedules(plan, planSchedules, range).forEach((dose) => doses.set(dose.id, dose));
  }
  const nextDoses = [...doses.values()].filter((dose) => dose.scheduledAt >= fromInstant);
  return sortBy(nextDoses, (dose) => dose.scheduledAt).slice(0, count);
}
