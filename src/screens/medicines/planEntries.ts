import { groupBy, sortBy } from '@domain/collections';
import { findLastRegimen } from '@domain/doses/reviseSchedules';
import { listRunningPlans } from '@domain/doses/runningPlans';
import { findScheduleAt, isOnce, isStop, listPlanSchedules } from '@domain/doses/schedules';
import { toWallClock } from '@domain/doses/zonedTime';
import type { MedicationPlan, MedicationSchedule } from '@domain/records';
import { formatShortDate } from '@i18n/format';
import { i18n } from '@i18n/i18n';

export interface PlanEntry {
  id: string;
  plan: MedicationPlan;
  status: 'running' | 'ended';
  planSchedules: MedicationSchedule[];
  /** What is taken now, or what was taken last. */
  regimen: MedicationSchedule | undefined;
}

/** Running plans by name, then ended plans with the most recently changed first. */
export function listPlanEntries(
  plans: readonly MedicationPlan[],
  schedules: readonly MedicationSchedule[],
  now: Date,
): PlanEntry[] {
  const schedulesByPlan = groupBy(schedules, (schedule) => schedule.planId);

  function toEntry(plan: MedicationPlan, status: PlanEntry['status']): PlanEntry {
    const planSchedules = listPlanSchedules(plan, schedulesByPlan.get(plan.id) ?? []);
    return {
      id: plan.id,
      plan,
      status,
      planSchedules,
      regimen: findLastRegimen(planSchedules, now),
    };
  }

  const runningPlans = listRunningPlans(plans, schedules, now);
  const endedEntries = plans
    .filter((plan) => !runningPlans.includes(plan))
    .map((plan) => toEntry(plan, 'ended'));
  return [
    ...runningPlans.map((plan) => toEntry(plan, 'running')),
    ...sortBy(endedEntries, (entry) => entry.planSchedules.at(-1)?.effectiveAt ?? '', 'descending'),
  ];
}

/** When the plan starts, ends or was stopped. Empty if its summary already says all of that. */
export function getPlanPeriodText({ plan, planSchedules }: PlanEntry, now: Date): string {
  const schedule = findScheduleAt(planSchedules, now);
  if (!schedule || isOnce(schedule)) {
    return '';
  }
  const currentDate = toWallClock(now, plan.timeZone).date;
  const date = formatShortDate(schedule.startDate, currentDate);
  if (isStop(schedule)) {
    return i18n.t('medicines.schedule.stoppedOn', { date });
  }
  if (schedule.endDate === null) {
    return i18n.t('medicines.schedule.from', { date });
  }
  const endDate = formatShortDate(schedule.endDate, currentDate);
  return i18n.t('medicines.schedule.period', { date, endDate });
}
